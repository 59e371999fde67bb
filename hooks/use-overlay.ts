import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

import { registerOverlay } from '@/stores/overlay-store';

/**
 * For a sheet, dialog or menu that is open while mounted. Android's back button calls `onDismiss`
 * instead of leaving the screen, and screen readers skip the screen behind it.
 */
export function useOverlay(onDismiss: () => void): void {
  useEffect(() => registerOverlay(), []);
  useEffect(() => {
    if (Platform.OS !== 'android') return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onDismiss();
      return true;
    });
    return () => subscription.remove();
  }, [onDismiss]);
}
