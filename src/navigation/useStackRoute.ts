import { useRoute, type RouteProp } from '@react-navigation/native';
import type { StackRoutes } from './routes';

export function useStackRoute<Name extends keyof StackRoutes>(
  name: Name,
): RouteProp<StackRoutes, Name> {
  const route = useRoute<RouteProp<StackRoutes, Name>>();
  if (route.name !== name) throw new Error(`Expected the route ${name}, and this is ${route.name}`);
  return route;
}
