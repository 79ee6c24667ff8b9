import type { FlashListRef } from '@shopify/flash-list';
import { useCallback, useEffect, useEffectEvent, useState, type RefObject } from 'react';

import type { IndexCard } from '@/core/model/card';

/** Scrolls a list to a card once the list has it, unless it is in view. `hiddenHeight` of the list is off the screen. */
export function useReveal(
  list: RefObject<FlashListRef<IndexCard> | null>,
  cards: readonly IndexCard[],
  hiddenHeight: number = 0,
): (card: Pick<IndexCard, 'id'>) => void {
  const [wanted, setWanted] = useState<{ id: string }>();

  const scrollTo = useEffectEvent((id: string) => {
    const index = cards.findIndex((card) => card.id === id);
    const slot = index < 0 ? undefined : list.current?.getLayout(index);
    if (!list.current || !slot) return;
    const top = list.current.getFirstItemOffset() + slot.y - list.current.getAbsoluteLastScrollOffset();
    if (top >= 0 && top + slot.height <= list.current.getWindowSize().height - hiddenHeight) return;
    void list.current.scrollToIndex({ index, viewPosition: hiddenHeight > 0 ? 0 : 0.3 });
  });
  useEffect(() => {
    if (!wanted) return undefined;
    const frame = requestAnimationFrame(() => scrollTo(wanted.id));
    return () => cancelAnimationFrame(frame);
  }, [wanted]);

  return useCallback(({ id }) => setWanted({ id }), []);
}
