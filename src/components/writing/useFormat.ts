import { useStore } from 'zustand';

import type { Format } from '@/editor/protocol';

import { useSession } from './useSession';

/** Part of the formatting at the caret, or nothing until the editor has started. */
export function useFormat<Value>(select: (format: Format) => Value): Value | undefined {
  return useStore(useSession().state, ({ format }) => format && select(format));
}
