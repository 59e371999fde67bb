import { useNavigation, type NavigationProp } from '@react-navigation/native';

import type { RootStackParamList } from '@/constants/routes';

export function useAppNavigation(): NavigationProp<RootStackParamList> {
  return useNavigation<NavigationProp<RootStackParamList>>();
}
