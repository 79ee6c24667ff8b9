import { createContext, useContext } from 'react';

export const ProjectIdContext = createContext('');

/** The project whose screens these are. */
export function useProjectId(): string {
  return useContext(ProjectIdContext);
}
