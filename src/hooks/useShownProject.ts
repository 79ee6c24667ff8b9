import { useIsFocused } from 'expo-router';
import { useState } from 'react';

import type { Project } from '@/core/model/project';

import { useProject } from './useProject';

/** The open project, held still while another screen covers this one, so that typing there redraws nothing here. */
export function useShownProject(): Project {
  const isFocused = useIsFocused();
  const [shown, setShown] = useState<Project>();
  const project = useProject((latest) => (isFocused ? latest : (shown ?? latest)));
  if (project !== shown) setShown(project);
  return project;
}
