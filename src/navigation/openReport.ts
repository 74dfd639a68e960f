import {
  CommonActions,
  type NavigationAction,
  type NavigationState,
} from '@react-navigation/native';

/** Puts a report over the Reports tab. An editor that a ring interrupted keeps its unsaved draft. */
export function openReport(stack: NavigationState, sessionId: string): NavigationAction {
  const beneath = stack.routes
    .filter(({ name }) => name === 'Tabs' || name === 'AlarmEditor')
    .map((route) => (route.name === 'Tabs' ? { ...route, params: { screen: 'Reports' } } : route));
  const report = { key: `Report-${sessionId}`, name: 'Report', params: { sessionId } };
  return CommonActions.reset({ ...stack, index: beneath.length, routes: [...beneath, report] });
}
