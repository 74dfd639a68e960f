import { preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect, useState, type ReactElement } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { createRuntime } from './src/application/runtime';
import { RuntimeContext } from './src/hooks/useRuntime';
import { Shell } from './src/navigation/Shell';
import type { Services } from './src/services/types/Services';

interface Props {
  services: Services;
}

void preventAutoHideAsync();

export function App({ services }: Props): ReactElement {
  const [runtime] = useState(() => createRuntime(services));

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
