import { useProject } from '@/hooks/useProject';

/** What the project's story is made of, as the strings name it. */
export function useStoryUnit(): 'scenes' | 'chapters' {
  return useProject((project) => (project.kind === 'screenplay' ? 'scenes' : 'chapters'));
}
