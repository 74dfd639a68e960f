import {
  CommonActions,
  type NavigationAction,
  type NavigationState,
} from '@react-navigation/native';

/** Puts a report over the Reports tab. An editor that a ring interrupted keeps its unsaved draft. */
export const openReport =
  (sessionId: string) =>
  ({ routes }: NavigationState): NavigationAction => {
    const beneath = routes
      .filter(({ name }) => name === 'Tabs' || name === 'AlarmEditor')
      .map((route) =>
        route.name === 'Tabs' ? { ...route, params: { screen: 'Reports' } } : route,
      );
    return CommonActions.reset({
      index: beneath.length,
      routes: [
        ...beneath.map(({ key, name, params }) => ({ key, name, params })),
        { name: 'Report', params: { sessionId } },
      ],
    });
  };
