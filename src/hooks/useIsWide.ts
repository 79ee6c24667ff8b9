import { useWindowDimensions } from 'react-native';

/** Whether there is room for a side panel: a tablet or a desktop, but not a phone on its side. */
export function useIsWide(): boolean {
  const { width, height } = useWindowDimensions();
  return width >= 700 && height >= 500;
}
