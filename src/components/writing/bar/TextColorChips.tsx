import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/primitives/AppText';
import { Chip } from '@/components/ui/primitives/Chip';
import { readableColor } from '@/editor/view/readableColor';
import { useTheme } from '@/theme/useTheme';

/** As they print on white. The screen shows each one lighter or darker, as the theme needs. */
const TEXT_COLORS = [
  ['red', '#c62828'],
  ['orange', '#b45309'],
  ['green', '#2e7d32'],
  ['blue', '#1565c0'],
  ['purple', '#7b1fa2'],
  ['grey', '#666666'],
] as const;

interface Props {
  value: string | null;
  onChange: (color: string | null) => void;
}

export function TextColorChips({ value, onChange }: Props): ReactElement {
  const { t } = useTranslation('writing');
  const { scheme } = useTheme();
  return (
    <View className="gap-0.5">
      <AppText kind="caption">{t('color')}</AppText>
      <View role="radiogroup" aria-label={t('color')} className="flex-row flex-wrap gap-x-2">
        <Chip role="radio" label={t('asStyle')} on={value === null} onPress={() => onChange(null)} />
        {TEXT_COLORS.map(([name, color]) => (
          <Chip
            key={name}
            role="radio"
            label={t(`colors.${name}`)}
            dot={readableColor(color, scheme)}
            on={value === color}
            onPress={() => onChange(color)}
          />
        ))}
      </View>
    </View>
  );
}
