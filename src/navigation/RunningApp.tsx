import { useEffect, type ReactElement } from 'react';
import {
  initialWindowMetrics,
  SafeAreaProvider,
  type Metrics,
} from 'react-native-safe-area-context';
import type { Runtime } from '../application/runtime';
import { RuntimeContext } from '../hooks/useRuntime';
import { Shell } from './Shell';

interface Props {
  runtime: Runtime;
}

/** A browser has no metrics at launch, and without any the provider would first draw nothing. */
const UNMEASURED: Metrics = {
  insets: { top: 0, right: 0, bottom: 0, left: 0 },
  frame: { x: 0, y: 0, width: 0, height: 0 },
};

/** Runs a runtime for as long as its screens are shown. */
export function RunningApp({ runtime }: Props): ReactElement {
  useEffect(() => {
    void runtime.start();
    return () => runtime.stop();
  }, [runtime]);

  return (
    <RuntimeContext value={runtime}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics ?? UNMEASURED}>
        <Shell />
      </SafeAreaProvider>
    </RuntimeContext>
  );
}
