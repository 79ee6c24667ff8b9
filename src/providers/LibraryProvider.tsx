import { useEffect, type ReactElement, type ReactNode } from 'react';

import type { Library } from '@/core/library/library';
import { appLibrary } from '@/platform/library';
import { saveOnLeaving } from '@/platform/storage';
import { onUncaughtError } from '@/platform/uncaughtErrors';

import { LibraryContext } from './libraryContext';
import { rescueText } from './rescueText';

interface LibraryProviderProps {
  library?: Library;
  children: ReactNode;
}

export function LibraryProvider({ library = appLibrary, children }: LibraryProviderProps): ReactElement {
  useEffect(() => void library.start(), [library]);
  useEffect(() => saveOnLeaving(library), [library]);
  useEffect(() => onUncaughtError((error) => rescueText(library, error)), [library]);
  return <LibraryContext value={library}>{children}</LibraryContext>;
}
