import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Consumes Android's back button while the calling component is mounted. */
export function useBackHandler(onBack: () => void): void {
  useEffect(() => {
    if (Platform.OS !== 'android') return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [onBack]);
}
