import { useNavigation } from 'expo-router';
import { useEffect, useReducer, useState } from 'react';

import type { Project } from '@/core/model/project';

import { useProject } from './useProject';

/** The open project, held still while another screen covers this one, so that typing there redraws nothing here. */
export function useShownProject(): Project {
  // `useIsFocused` would also redraw this screen as it is covered, which delays the one that is opening.
  const navigation = useNavigation();
  const [, redraw] = useReducer((count: number) => count + 1, 0);
  useEffect(() => navigation.addListener('focus', redraw), [navigation]);

  const [shown, setShown] = useState<Project>();
  const project = useProject((latest) => (navigation.isFocused() ? latest : (shown ?? latest)));
  if (project !== shown) setShown(project);
  return project;
}
