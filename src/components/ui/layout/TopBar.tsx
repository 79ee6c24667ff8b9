import BackGlyph from 'lucide-static/icons/arrow-left.svg';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '../primitives/IconButton';

interface Props {
  /** Usually from `useGoBack`. */
  onBack?: () => void;
  /** Fills the space between Back and the actions. */
  middle?: ReactNode;
  /** Icon buttons, and last a `CornerMenu`. */
  children?: ReactNode;
}

export function TopBar({ onBack, middle, children }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="min-h-[52px] flex-row items-center px-3">
      {onBack && <IconButton label={t('back')} glyph={BackGlyph} onPress={onBack} />}
      <View className="min-w-0 flex-1">{middle}</View>
      {children}
    </View>
  );
}
