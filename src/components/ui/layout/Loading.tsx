import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { useTheme } from '@/theme/useTheme';

export function Loading(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View className="flex-1 items-center justify-center p-8">
      <ActivityIndicator aria-label={t('loading')} color={colors.accent} />
    </View>
  );
}
