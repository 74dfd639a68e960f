import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { StackRoutes } from './routes';

type StackNavigation = NativeStackNavigationProp<StackRoutes>;

export const useStackNavigation = (): StackNavigation => useNavigation<StackNavigation>();
