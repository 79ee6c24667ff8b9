import { Platform, type TextInputProps } from 'react-native';

import type { Theme } from './useTheme';

/** The colours of a `TextInput` that its style cannot set. */
export function fieldColors({ colors, scheme }: Theme): TextInputProps {
  const shared = { placeholderTextColor: colors.muted, keyboardAppearance: scheme };
  if (Platform.OS !== 'android') return { ...shared, selectionColor: colors.accent };
  // Android paints a selection in the very colour it is given, and the solid accent would hide the text.
  return {
    ...shared,
    selectionColor: `${colors.accent}52`,
    cursorColor: colors.accent,
    selectionHandleColor: colors.accent,
  };
}
