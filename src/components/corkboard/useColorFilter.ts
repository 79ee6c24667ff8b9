import { useMemo, useState } from 'react';

import type { CardColor, IndexCard } from '@/core/model/card';

interface ColorFiltering {
  readonly filter: CardColor | undefined;
  readonly shown: readonly IndexCard[];
  setFilter(color: CardColor | undefined): void;
}

/** The filter lets go when its last card does, so that the board is never blank while it has cards. */
export function useColorFilter(cards: readonly IndexCard[]): ColorFiltering {
  const [filter, setFilter] = useState<CardColor>();
  const shown = useMemo(() => (filter ? cards.filter(({ color }) => color === filter) : cards), [cards, filter]);
  if (filter && shown.length === 0) setFilter(undefined);
  return { filter, shown, setFilter };
}
