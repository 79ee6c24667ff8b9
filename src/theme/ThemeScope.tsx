import { vars } from 'nativewind';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { useTheme } from './useTheme';

/** Gives the colour classes their values. A `Modal` needs one of its own. */
export function ThemeScope({ children }: { children: ReactNode }): ReactElement {
  const { colors } = useTheme();
  const variables = useMemo(
    () => vars(Object.fromEntries(Object.entries(colors).map(([role, color]) => [`--${role}`, color]))),
    [colors],
  );
  return (
    <View className="flex-1" style={variables}>
      {children}
    </View>
  );
}
