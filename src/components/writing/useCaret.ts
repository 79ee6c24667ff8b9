import { useStore } from 'zustand';

import { useWriting } from './useWriting';
import type { Caret } from './writingContext';

/** Follows the caret, and renders again only when the selected value changes. */
export function useCaret<Value>(selector: (caret: Caret) => Value): Value {
  return useStore(useWriting().caret, selector);
}
