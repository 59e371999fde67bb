import { Keyboard } from 'react-native';

import type { SourceTarget } from '@/constants/routes';

import { useAppNavigation } from './use-app-navigation';

/** Returns a function that opens the Source viewer, which steps through `targets`. */
export function useOpenSources(): (targets: SourceTarget[], targetIndex?: number) => void {
  const navigation = useAppNavigation();
  return (targets, targetIndex = 0) => {
    Keyboard.dismiss();
    navigation.navigate('SourceViewer', { targets, targetIndex });
  };
}
