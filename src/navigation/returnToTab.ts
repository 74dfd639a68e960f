import {
  CommonActions,
  type NavigationAction,
  type NavigationState,
} from '@react-navigation/native';
import type { TabRoutes } from './routes';

/** Clears the stack down to a tab. An editor that a ring interrupted keeps its unsaved draft. */
export function returnToTab(
  stack: NavigationState,
  screen: keyof TabRoutes,
  onTop: NavigationState['routes'] = [],
): NavigationAction {
  const kept = stack.routes
    .filter(({ name }) => name === 'Tabs' || name === 'AlarmEditor')
    .map((route) => (route.name === 'Tabs' ? { ...route, params: { screen } } : route));
  const routes = [...kept, ...onTop];
  return CommonActions.reset({ ...stack, index: routes.length - 1, routes });
}
