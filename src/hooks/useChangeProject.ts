import { useCallback } from 'react';

import type { ProjectChange } from '@/core/model/project';

import { useLibrary } from './useLibrary';
import { useProjectId } from './useProjectId';

/** Changes the open project. Pass `typing` from a text field, so that it is saved on the autosave timer. */
export function useChangeProject(): (change: ProjectChange, options?: { typing?: boolean }) => void {
  const library = useLibrary();
  const projectId = useProjectId();
  return useCallback((change, options) => library.update(projectId, change, options), [library, projectId]);
}
