import { useCallback } from 'react';

import type { Project } from '@/core/model/project';
import { useLibrary } from '@/hooks/useLibrary';
import { useProjectId } from '@/hooks/useProjectId';

/** Reads the project when it is needed, so that typing in it redraws nothing. Once it has closed there is none. */
export function useCurrentProject(): () => Project | undefined {
  const { store } = useLibrary();
  const projectId = useProjectId();
  return useCallback(() => {
    const entry = store.getState().projects[projectId];
    return entry?.status === 'ready' ? entry.project : undefined;
  }, [store, projectId]);
}
