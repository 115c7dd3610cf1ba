import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { StackRoutes } from '../../constants/routes';

export const Stack = createNativeStackNavigator<StackRoutes>();
