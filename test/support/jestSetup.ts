import { configure } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// It asks for the UI thread's runtime, which Jest has not, and the library's own set-up misses it.
jest.mock(
  'react-native-gesture-handler/lib/module/handlers/gestures/installUIRuntimeBindings',
  () => ({
    installUIRuntimeBindings() {},
  }),
);

// The test renderer has no native views, and the sheet warns if its scroll view lacks a handle.
jest.mock('@gorhom/bottom-sheet/src/utilities/findNodeHandle', () => ({ findNodeHandle: () => 1 }));

// The bottom sheet hands its hooks dependency lists, and Reanimated warns of each.
jest.mock('react-native-reanimated', () => {
  const reanimated = jest.requireActual('react-native-reanimated');
  reanimated.configureReanimatedLogger({ level: reanimated.ReanimatedLogLevel.error });
  return reanimated;
});

jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate', 'clearImmediate'] });

// On fake timers, so a slow machine waits no less.
configure({ asyncUtilTimeout: 2000 });

// The preset's window is a tablet's, with text at 200%.
const PHONE_SCREEN = { width: 390, height: 844, scale: 3, fontScale: 1 };
Dimensions.set({ window: PHONE_SCREEN, screen: PHONE_SCREEN });
