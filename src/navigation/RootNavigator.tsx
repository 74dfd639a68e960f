import {
  DefaultTheme,
  NavigationContainer,
  useIsFocused,
  useNavigationContainerRef,
  type NavigationContainerRef,
} from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import { memo, useEffect, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { useTheme } from 'styled-components/native';
import { BackListener } from '../components/layout/BackListener';
import { Coverable } from '../components/layout/Coverable';
import { LayerHost } from '../components/layout/Layers';
import { useIsCovered } from '../hooks/useIsCovered';
import { useDispatch } from '../hooks/useRuntime';
import { useSelector } from '../hooks/useSelector';
import { useWarmUp } from '../hooks/useWarmUp';
import {
  AlarmEditorScreen,
  CreatureScreen,
  ReportScreen,
  SCREEN_WARM_UPS,
  SilencersScreen,
  TonightScreen,
} from './deferredScreens';
import { openReport } from './openReport';
import type { StackRoutes } from './routes';
import { TabNavigator } from './TabNavigator';
import { useStackNavigation } from './useStackNavigation';

interface Props {
  onReady: () => void;
}

const Stack = createNativeStackNavigator<StackRoutes>();

const FROM_THE_RIGHT: NativeStackNavigationOptions = {
  headerShown: false,
  animation: 'slide_from_right',
  // As on a phone, the screen beneath keeps its layout. Under a card a browser would discard it.
  presentation: Platform.OS === 'web' ? 'transparentModal' : 'card',
};

// It rises like a modal but stays a card of the stack: on iOS a native modal would cover a ring.
const AS_A_MODAL: NativeStackNavigationOptions = {
  animation: 'slide_from_bottom',
  animationDuration: 350,
  gestureEnabled: false,
};

export const RootNavigator = memo(function RootNavigator({ onReady }: Props): ReactElement {
  const { mode, colors } = useTheme();
  const container = useNavigationContainerRef<StackRoutes>();
  const [ready, setReady] = useState(false);
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: mode === 'night',
      colors: { ...DefaultTheme.colors, background: colors.page },
    }),
    [mode, colors],
  );

  return (
    <NavigationContainer
      ref={container}
      theme={theme}
      documentTitle={{ enabled: false }}
      onReady={() => {
        setReady(true);
        onReady();
      }}
    >
      {STACK}
      {ready && <Errands container={container} />}
    </NavigationContainer>
  );
});

const STACK = (
  <Stack.Navigator
    screenOptions={FROM_THE_RIGHT}
    screenLayout={({ children }) => <StackScene>{children}</StackScene>}
  >
    <Stack.Screen name="Tabs" component={TabNavigator} />
    <Stack.Screen name="AlarmEditor" component={AlarmEditorScreen} options={AS_A_MODAL} />
    <Stack.Screen name="Report" component={ReportScreen} />
    <Stack.Screen name="Creature" component={CreatureScreen} />
    <Stack.Screen name="Tonight" component={TonightScreen} />
    <Stack.Screen name="Silencers" component={SilencersScreen} />
  </Stack.Navigator>
);

/** Each screen hosts its own sheets and panels, so a screen above it covers them too. */
function StackScene({ children }: { children: ReactNode }): ReactElement {
  const navigation = useStackNavigation();
  return (
    <Coverable wholly covered={!useIsFocused()}>
      {Platform.OS === 'web' && (
        <BackListener onBack={() => navigation.canGoBack() && navigation.goBack()} />
      )}
      <LayerHost>{children}</LayerHost>
    </Coverable>
  );
}

/** What the navigator does unasked: it warms its screens, and opens the report of a wake-up. */
function Errands({ container }: { container: NavigationContainerRef<StackRoutes> }): null {
  const dispatch = useDispatch();
  const sessionId = useSelector((state) => state.wake.reportToShow);
  useWarmUp(SCREEN_WARM_UPS, !useIsCovered());

  useEffect(() => {
    const stack = container.getRootState();
    if (sessionId === null || !stack) return;
    container.dispatch(openReport(stack, sessionId));
    dispatch({ type: 'wake/reportShown' });
  }, [container, dispatch, sessionId]);

  return null;
}
