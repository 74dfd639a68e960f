import { configure } from '@testing-library/react-native';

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

// The bottom sheet hands its hooks dependency lists, and Reanimated warns of each.
jest.mock('react-native-reanimated', () => {
  const reanimated = jest.requireActual('react-native-reanimated');
  reanimated.configureReanimatedLogger({ level: reanimated.ReanimatedLogLevel.error });
  return reanimated;
});

jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate', 'clearImmediate'] });

// On fake timers, so a slow machine waits no less.
configure({ asyncUtilTimeout: 2000 });
