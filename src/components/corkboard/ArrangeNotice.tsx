import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/primitives/AppText';
import { Chip } from '@/components/ui/primitives/Chip';
import { ordersDiffer } from '@/core/cards/arrange';
import { memoizeByIdentity } from '@/core/model/memoize';
import { useProject } from '@/hooks/useProject';

import type { Arranging } from './useArranging';
import { useStoryUnit } from './useStoryUnit';

const isOutOfOrder = memoizeByIdentity(ordersDiffer);

/** It is under the board, so that it is always in view and its coming moves no card. */
export function ArrangeNotice({ arranging }: { arranging: Arranging }): ReactElement | null {
  const { t } = useTranslation('cards');
  const unit = useStoryUnit();
  if (!useProject(isOutOfOrder)) return null;
  return (
    <View
      role="status"
      className="flex-row flex-wrap items-center justify-between gap-x-6 border-t border-edge bg-raised px-[18px] py-1"
    >
      <AppText color="soft" className="shrink pt-1" style={{ fontSize: 13 }}>
        {t(`arrange.${unit}.differs`)}
      </AppText>
      <View className="shrink flex-row flex-wrap gap-x-2">
        <Chip label={t(`arrange.${unit}.text`)} onPress={arranging.arrangeText} />
        <Chip label={t('arrange.cards')} onPress={arranging.arrangeCards} />
      </View>
    </View>
  );
}
