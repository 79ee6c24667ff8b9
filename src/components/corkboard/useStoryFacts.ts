import { startTransition, useEffect, useState } from 'react';

import { storyFacts, type StoryFacts } from '@/core/cards/storyFacts';
import type { Project } from '@/core/model/project';
import { paginateInSlices } from '@/core/pages/paginate';
import { useLibrary } from '@/hooks/useLibrary';

import { useCurrentProject } from './useCurrentProject';

const SLICE_MS = 8;

/**
 * The pages and lengths of the cards, worked out in slices between frames. They follow a change to the cards at once,
 * and one to the text after `textRestMs` with no other. Nothing is worked out while the screen is not active.
 */
export function useStoryFacts(isActive: boolean, textRestMs: number): StoryFacts {
  const { store } = useLibrary();
  const currentProject = useCurrentProject();
  const [facts, setFacts] = useState(() => storyFacts(currentProject()!));

  useEffect(() => {
    if (!isActive) return undefined;
    let measured: Project | undefined;
    let timer: ReturnType<typeof setTimeout> | undefined;

    const measure = (project: Project, slices: ReturnType<typeof paginateInSlices>): void => {
      const deadline = Date.now() + SLICE_MS;
      let slice = slices.next();
      while (!slice.done && Date.now() < deadline) slice = slices.next();
      if (!slice.done) timer = setTimeout(() => measure(project, slices));
      else startTransition(() => setFacts(storyFacts(project, slice.value)));
    };
    const follow = (): void => {
      const project = currentProject();
      if (!project || project === measured) return;
      clearTimeout(timer);
      const wait = project.cards === measured?.cards ? textRestMs : 0;
      timer = setTimeout(() => measure(project, paginateInSlices(project)), wait);
      measured = project;
    };

    follow();
    const unsubscribe = store.subscribe(follow);
    return () => {
      unsubscribe();
      clearTimeout(timer);
    };
  }, [isActive, textRestMs, store, currentProject]);

  return facts;
}
