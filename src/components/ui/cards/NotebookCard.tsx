import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { idFraction } from '@/theme/idFraction';
import { useTheme } from '@/theme/useTheme';

import { Grain } from '../primitives/Grain';

interface Props extends ViewProps {
  /** The card leans by up to half a degree, always the same way for one id. */
  tiltId?: string;
}

/** The grained surface of every card. It has no padding, so that a `Touchable` can fill it. */
export function NotebookCard({ tiltId, className = '', style, children, ...rest }: Props): ReactElement {
  const { shadows } = useTheme();
  const degrees = tiltId === undefined ? 0 : idFraction(tiltId) - 0.5;
  return (
    <View
      className={`rounded-2xl border border-hairline bg-card ${className}`}
      style={[{ boxShadow: shadows.resting, transform: [{ rotate: `${degrees.toFixed(2)}deg` }] }, style]}
      {...rest}
    >
      <Grain />
      {children}
    </View>
  );
}
