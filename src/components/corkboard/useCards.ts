import { useMemo } from 'react';

import type { IndexCard } from '@/core/model/card';
import { living } from '@/core/model/lists';
import { useProject } from '@/hooks/useProject';

/** The cards on the board, in order. */
export function useCards(): readonly IndexCard[] {
  const cards = useProject((project) => project.cards);
  return useMemo(() => living(cards), [cards]);
}
