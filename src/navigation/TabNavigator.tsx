import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { memo, useDeferredValue, useMemo, type ReactElement, type ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { Coverable } from '../components/layout/Coverable';
import { TabBarScope } from '../components/layout/TabBarFrost';
import { TabActionsContext } from '../components/layout/TabPage';
import { Trouble } from '../components/layout/Trouble';
import { useIsCovered } from '../hooks/useIsCovered';
import { useWarmUp } from '../hooks/useWarmUp';
import { AlarmListScreen } from '../screens/alarms/AlarmListScreen';
import { BedtimeActions } from './BedtimeActions';
import { ProgressScreen, ReportsScreen, SettingsScreen } from './deferredScreens';
import { FrostedTabBar } from './FrostedTabBar';
import type { TabRoutes } from './routes';

const Tab = createBottomTabNavigator<TabRoutes>();

const LATER_TABS = { Reports: ReportsScreen, Progress: ProgressScreen, Settings: SettingsScreen };

const HEADER_ACTIONS = <BedtimeActions />;

const drawTabBar = (props: BottomTabBarProps): ReactElement => (
  <>
    <FrostedTabBar {...props} />
    <TabsAhead navigation={props.navigation} />
  </>
);

/** The alarm list is the first thing that the navigator shows, so the two load together. */
export function TabNavigator(): ReactElement {
  return (
    <TabBarScope>
      <TabActionsContext value={HEADER_ACTIONS}>
        <Tab.Navigator
          tabBar={drawTabBar}
          screenOptions={{ headerShown: false }}
          screenLayout={({ children }) => <TabScene>{children}</TabScene>}
        >
          <Tab.Screen name="Alarms" component={AlarmListScreen} />
          <Tab.Screen name="Reports" component={ReportsScreen} />
          <Tab.Screen name="Progress" component={ProgressScreen} />
          <Tab.Screen name="Settings" component={SettingsScreen} />
        </Tab.Navigator>
      </TabActionsContext>
    </TabBarScope>
  );
}

function TabScene({ children }: { children: ReactNode }): ReactElement {
  const focused = useIsFocused();
  // A tab that is drawn ahead is drawn in slices, so that it never holds up a tap.
  const isDrawn = useDeferredValue(true, focused) || focused;
  return (
    <Coverable wholly covered={!focused}>
      {isDrawn && <ErrorBoundary FallbackComponent={Trouble}>{children}</ErrorBoundary>}
    </Coverable>
  );
}

/** Once the first screen has settled, draws the other tabs behind it. */
const TabsAhead = memo(function TabsAhead({ navigation }: Pick<BottomTabBarProps, 'navigation'>) {
  const warmUps = useMemo(
    () =>
      Object.entries(LATER_TABS).map(([name, screen]) => async () => {
        await screen.preload();
        navigation.preload(name);
      }),
    [navigation],
  );
  useWarmUp(warmUps, !useIsCovered());
  return null;
});
