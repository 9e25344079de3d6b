import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';

import type { RootStackParamList } from '@/types/routes';

export type AppNavigation = NativeStackNavigationProp<RootStackParamList>;

/** Outside a screen (in a sheet's content) it has `navigate` and `goBack`, but not `push`. */
export function useAppNavigation(): AppNavigation {
  return useNavigation<AppNavigation>();
}
