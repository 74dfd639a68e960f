import { randomUUID } from 'expo-crypto';
import { useEffect, useState, type ReactElement } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { createRuntime } from '../../src/application/runtime';
import { RuntimeContext } from '../../src/hooks/useRuntime';
import { Shell } from '../../src/navigation/Shell';
import { deviceSpeaker } from '../../src/services/device/speaker';
import type { Services } from '../../src/services/types/Services';
import { browserDocuments } from '../preview/browserDocuments';
import { browserHandset } from '../preview/browserHandset';
import { soundFilesIn } from '../preview/browserSoundFiles';
import type { Desk } from './desk/desk';

interface Props {
  desk: Desk;
}

const servicesOn = (desk: Desk): Services => ({
  clock: desk.clock,
  keyValues: desk.keyValues,
  motion: desk.motion,
  notifier: desk.notifier,
  lifecycle: desk.lifecycle,
  handset: { ...browserHandset, openAppSettings: desk.permissions.pointOut },
  speaker: deviceSpeaker,
  soundFiles: soundFilesIn('morrowkin-demo-sounds'),
  documents: browserDocuments,
  newId: () => randomUUID(),
  random: Math.random,
});

/** The app as App.tsx puts it together, with its runtime lent to the panel. */
export function AppOnDesk({ desk }: Props): ReactElement {
  const [runtime] = useState(() => createRuntime(servicesOn(desk)));

  useEffect(() => {
    void runtime.start().then(() => desk.runtime.set(runtime));
    return () => runtime.stop();
  }, [desk, runtime]);

  return (
    <RuntimeContext value={runtime}>
      <SafeAreaProvider>
        <Shell />
      </SafeAreaProvider>
    </RuntimeContext>
  );
}
