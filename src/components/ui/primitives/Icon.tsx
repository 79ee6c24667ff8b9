import { memo, type FC, type ReactElement } from 'react';
import type { SvgProps } from 'react-native-svg';

import type { ColorRole } from '@/theme/palette';
import { useTheme } from '@/theme/useTheme';

/** The default export of `lucide-static/icons/<name>.svg`. */
export type Glyph = FC<SvgProps>;

interface Props {
  glyph: Glyph;
  size?: number;
  color?: ColorRole;
  strokeWidth?: number;
}

export const Icon = memo(function Icon({
  glyph: Drawing,
  size = 22,
  color = 'soft',
  strokeWidth = 1.4,
}: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <Drawing
      aria-hidden
      viewBox="0 0 24 24"
      width={size}
      height={size}
      color={colors[color]}
      strokeWidth={strokeWidth}
      style={{ flexShrink: 0 }}
    />
  );
});
