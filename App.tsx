import { preventAutoHideAsync } from 'expo-splash-screen';
import { useState, type ReactElement } from 'react';
import { createRuntime } from './src/application/runtime';
import { RunningApp } from './src/navigation/RunningApp';
import type { Services } from './src/services/types/Services';

interface Props {
  services: Services;
}

void preventAutoHideAsync();

export function App({ services }: Props): ReactElement {
  const [runtime] = useState(() => createRuntime(services));
  return <RunningApp runtime={runtime} />;
}
