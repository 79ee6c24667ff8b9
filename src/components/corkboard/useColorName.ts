import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import type { CardColor } from '@/core/model/card';
import { useProject } from '@/hooks/useProject';

/** A colour in words: what the project calls it, or else its own name. */
export function useColorName(): (color: CardColor) => string {
  const { t } = useTranslation('cards');
  const names = useProject((project) => project.colorNames);
  return useCallback((color) => names[color] ?? t(`colors.${color}`), [names, t]);
}
