import debounce from 'lodash/debounce';
import { useEffect, useMemo } from 'react';
import type { View } from 'react-native';

import { restoreReadingOrder } from '@/platform/readingOrder';

import type { DragStore } from './dragState';
import { CELL_TEST_ID } from './ShiftingCell';

const SCROLL_REST_MS = 150;

/** Restores the reading order when the items change. Call the result whenever the list recycles its cells. */
export function useReadingOrder(frame: View | null, items: readonly unknown[], drag: DragStore): () => void {
  const restoreSoon = useMemo(
    () => debounce(() => frame && !drag.getState() && restoreReadingOrder(frame, CELL_TEST_ID), SCROLL_REST_MS),
    [frame, drag],
  );
  useEffect(() => {
    restoreSoon();
    restoreSoon.flush();
    return restoreSoon.cancel;
  }, [items, restoreSoon]);
  return restoreSoon;
}
