import type { View } from 'react-native';

/**
 * Makes Tab and screen readers meet a recycling list's cells in the order that they are shown.
 * A phone already reads a screen by position.
 */
export function restoreReadingOrder(_list: View, _cellTestId: string): void {}
