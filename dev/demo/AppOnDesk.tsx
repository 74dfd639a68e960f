import { randomUUID } from 'expo-crypto';
import { useEffect, useState, type ReactElement } from 'react';
import { createRuntime } from '../../src/application/runtime';
import { RunningApp } from '../../src/navigation/RunningApp';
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

/** The app, with its runtime lent to the panel. */
export function AppOnDesk({ desk }: Props): ReactElement {
  const [runtime] = useState(() => createRuntime(servicesOn(desk)));

  useEffect(
    () =>
      runtime.store.subscribe(({ type }) => {
        if (type === 'storage/load') desk.runtime.set(runtime);
      }),
    [desk, runtime],
  );

  return <RunningApp runtime={runtime} />;
}
