import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** While a part of the screen is open, Android's Back closes that part instead of leaving the screen. */
export function useAndroidBack(isOpen: boolean, onClose: () => void): void {
  const takesBack = useIsFocused() && isOpen && Platform.OS === 'android';
  const close = useEffectEvent(onClose);
  useEffect(() => {
    if (!takesBack) return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      close();
      return true;
    });
    return () => subscription.remove();
  }, [takesBack]);
}
