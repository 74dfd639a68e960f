import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { Coverable } from '../components/layout/Coverable';
import { TabBarScope } from '../components/layout/TabBarFrost';
import { TabActionsContext } from '../components/layout/TabPage';
import { Trouble } from '../components/layout/Trouble';
import { AlarmListScreen } from '../screens/alarms/AlarmListScreen';
import { BedtimeActions } from './BedtimeActions';
import { ProgressScreen, ReportsScreen, SettingsScreen } from './deferredScreens';
import { FrostedTabBar } from './FrostedTabBar';
import type { TabRoutes } from './routes';

const Tab = createBottomTabNavigator<TabRoutes>();

const HEADER_ACTIONS = <BedtimeActions />;

const drawTabBar = (props: BottomTabBarProps): ReactElement => <FrostedTabBar {...props} />;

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
  return (
    <Coverable covered={!useIsFocused()}>
      <ErrorBoundary FallbackComponent={Trouble}>{children}</ErrorBoundary>
    </Coverable>
  );
}
