import { useStore } from 'zustand';

import type { LibraryState } from '@/core/library/library';

import { useLibrary } from './useLibrary';

/** The selector must return a value that keeps its identity while it is unchanged. */
export function useLibraryState<Value>(select: (state: LibraryState) => Value): Value {
  return useStore(useLibrary().store, select);
}
