import type { OpenProject } from '@/core/library/library';
import type { Project } from '@/core/model/project';

import { useLibraryState } from './useLibraryState';
import { useProjectId } from './useProjectId';

type Ready = Extract<OpenProject, { status: 'ready' }>;

/** Part of the open project. `select` must return a value that is stable while the project is: derive lists outside. */
export function useProject<Value>(select: (project: Project) => Value): Value {
  const projectId = useProjectId();
  // The project's layout draws its screens only while it is ready.
  return useLibraryState((state) => select((state.projects[projectId] as Ready).project));
}
