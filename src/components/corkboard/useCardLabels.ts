import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { formatEighths, type StoryFacts } from '@/core/cards/storyFacts';
import type { IndexCard } from '@/core/model/card';

import { useColorName } from './useColorName';

/** What a card shows besides its own words. */
export interface CardLabels {
  /** Its place on the whole board, from 1. */
  readonly number: number;
  readonly colorName: string;
  readonly isLinked: boolean;
  /** Its page and its length, once they are known. */
  readonly measures: string;
}

export function useCardLabels(cards: readonly IndexCard[], { linked }: StoryFacts): (card: IndexCard) => CardLabels {
  const { t } = useTranslation(['cards', 'common']);
  const colorName = useColorName();
  return useMemo(() => {
    const numbers = new Map(cards.map(({ id }, index) => [id, index + 1]));
    return ({ id, color }) => {
      const { page, eighths, words } = linked.get(id) ?? {};
      const measures = [
        page !== undefined && t('page', { page }),
        eighths !== undefined && t('eighths', { length: formatEighths(eighths) }),
        words !== undefined && t('common:words', { count: words }),
      ];
      return {
        number: numbers.get(id) ?? cards.length + 1,
        colorName: colorName(color),
        isLinked: linked.has(id),
        measures: measures.filter(Boolean).join(' · '),
      };
    };
  }, [cards, linked, colorName, t]);
}
