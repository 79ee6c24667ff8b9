import { useRouter } from 'expo-router';
import { useCallback, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { storageProblem } from '@/components/storage/storageProblem';
import { showToast } from '@/components/ui/layout/toasts';
import { routes } from '@/constants/routes';
import type { Library } from '@/core/library/library';
import { addDocuments, createProject } from '@/core/model/create';
import { createNote, isBlankNote, notesOf } from '@/core/model/notes';
import type { Project } from '@/core/model/project';
import { appEnvironment } from '@/platform/environment';
import { settingsStore } from '@/platform/settings';

import { provisionalProjectIds } from './provisionalProjects';
import { useLanguage } from './useLanguage';
import { useLibrary } from './useLibrary';

async function latestProject(library: Library, fallback: Pick<Project, 'title' | 'language'>): Promise<Project> {
  const latest = library.store.getState().summaries.find(({ deletedAt, conflictOf }) => !deletedAt && !conflictOf);
  if (latest) return library.open(latest.id);
  const project = createProject(appEnvironment, {
    ...fallback,
    kind: 'other',
    author: settingsStore.getState().authorName,
  });
  await library.add({ project, images: new Map() });
  provisionalProjectIds.add(project.id);
  return project;
}

/** Opens a fresh note. With no `projectId` it goes in the project last worked on, or in a new one if there is none. */
export function useQuickNote(projectId?: string): () => void {
  const { t } = useTranslation('outline');
  const router = useRouter();
  const library = useLibrary();
  const language = useLanguage();
  const isStarting = useRef(false);

  return useCallback(() => {
    const start = async (): Promise<void> => {
      const project = await (projectId
        ? library.open(projectId)
        : latestProject(library, { title: t('quickNote.project'), language }));
      const waiting = notesOf(project).find(isBlankNote);
      const note = waiting ?? createNote(appEnvironment, project);
      if (!waiting) library.update(project.id, (current) => addDocuments(current, note));
      router.navigate(routes.write(project.id, note.id));
    };
    if (isStarting.current) return;
    isStarting.current = true;
    start()
      .catch((error) => showToast({ message: storageProblem(error) }))
      .finally(() => (isStarting.current = false));
  }, [language, library, projectId, router, t]);
}
