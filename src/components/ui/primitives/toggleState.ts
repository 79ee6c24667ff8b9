import { Platform } from 'react-native';

/** Marks a button as on or off. React Native has no `aria-pressed`, and browsers allow no `aria-selected` there. */
export function toggleState(on: boolean | undefined): object {
  return Platform.OS === 'web' ? { 'aria-pressed': on } : { 'aria-selected': on };
}
