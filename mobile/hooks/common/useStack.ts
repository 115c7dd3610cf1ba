import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { StackRoutes } from '../../constants/routes';

export type StackNavigation = NativeStackNavigationProp<StackRoutes>;

/** Typed navigation from any screen. Reach a tab by `popTo('Home', { screen })`. */
export function useStack(): StackNavigation {
  return useNavigation<StackNavigation>();
}
