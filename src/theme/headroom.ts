import { Platform, StyleSheet, type StyleProp, type TextStyle } from 'react-native';

import { TYPEFACE } from './typefaces';

/** Kalam's ascent and descent together, in ems. Our lines are tighter. */
const VOICE_HEIGHT = 1.594;

/**
 * Phones cut off whatever rises above a text's box, and iOS takes all that a tight line lacks from its top, where a
 * browser takes half. This gives the letters room, and leaves them and their neighbours where a browser puts them.
 */
export function withHeadroom(style: StyleProp<TextStyle>, fontScale: number): StyleProp<TextStyle> {
  if (Platform.OS === 'web') return style;
  const { fontFamily, fontSize = 0, lineHeight = 0, paddingTop = 0, marginTop = 0 } = StyleSheet.flatten(style);
  const lacking = (fontSize * VOICE_HEIGHT - lineHeight) * fontScale;
  if (fontFamily !== TYPEFACE.voice || lacking <= 0) return style;
  const top = Platform.OS === 'ios' ? lacking / 2 : 0;
  return [style, { paddingTop: Number(paddingTop) + lacking, marginTop: Number(marginTop) - lacking, top }];
}
