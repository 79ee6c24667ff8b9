import { use } from 'react';

import type { Library } from '@/core/library/library';
import { LibraryContext } from '@/providers/libraryContext';

export function useLibrary(): Library {
  const library = use(LibraryContext);
  if (!library) throw new Error('useLibrary needs a LibraryProvider above it');
  return library;
}
