import { useEffect } from 'react';
import { BackHandler } from 'react-native';

/** Keeps Android's back button from the navigator while mounted, and calls `onBack` instead. */
export function useHardwareBack(onBack) {
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [onBack]);
}
