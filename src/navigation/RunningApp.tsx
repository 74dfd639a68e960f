import { useEffect, type ReactElement } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import type { Runtime } from '../application/runtime';
import { RuntimeContext } from '../hooks/useRuntime';
import { Shell } from './Shell';

interface Props {
  runtime: Runtime;
}

/** Runs a runtime for as long as its screens are shown. */
export function RunningApp({ runtime }: Props): ReactElement {
  useEffect(() => {
    void runtime.start();
    return () => runtime.stop();
  }, [runtime]);

  return (
    <RuntimeContext value={runtime}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <Shell />
      </SafeAreaProvider>
    </RuntimeContext>
  );
}
