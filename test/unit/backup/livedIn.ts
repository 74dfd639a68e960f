import type { Runtime } from '../../../src/application/runtime';
import { importSound } from '../../../src/application/usecases/importSound';
import { pickBackup } from '../../../src/application/usecases/pickBackup';
import { readEveryReport } from '../../../src/application/usecases/readEveryReport';
import { restoreBackup } from '../../../src/application/usecases/restoreBackup';
import { saveBackup } from '../../../src/application/usecases/saveBackup';
import type { AlarmDraft } from '../../../src/domain/alarms/types';
import { MINUTE } from '../../../src/domain/time/units';
import { launchRuntime } from '../../support/launchRuntime';
import { dispatchOrThrow } from '../../support/seedPhone';
import { anAlarm, historyOf, storeHistory } from '../../support/storedHistory';
import { createTestPhone, type TestPhone } from '../../support/testPhone';

export interface RunningApp {
  phone: TestPhone;
  runtime: Runtime;
}

export const launched = async (phone = createTestPhone()): Promise<RunningApp> => ({
  phone,
  runtime: await launchRuntime(phone),
});

async function winTestBattle({ phone, runtime: { store } }: RunningApp) {
  const sessionId = 'test-battle';
  dispatchOrThrow(store, {
    type: 'rings/test',
    id: sessionId,
    mission: { type: 'battle', config: { difficulty: 'hard' } },
  });
  await phone.clock.advance(2 * MINUTE);
  dispatchOrThrow(store, { type: 'wake/startMission', sessionId });
  const victory = {
    leadSpeciesId: 'kindlepip',
    wildSpeciesId: 'radlop',
    difficulty: 'hard',
  } as const;
  dispatchOrThrow(store, {
    type: 'mission/complete',
    sessionId,
    result: { type: 'battle', victory },
  });
}

/** An app with something in every collection. Its alarms ring with an imported sound. */
export async function livedIn({
  days = 45,
  alarms = [{}] as Partial<AlarmDraft>[],
  soundName = 'Rooster.wav',
} = {}) {
  const phone = createTestPhone();
  await storeHistory(phone, historyOf({ days }));
  const app = await launched(phone);
  const { store } = app.runtime;

  phone.soundFiles.offer({
    name: soundName,
    bytes: new TextEncoder().encode(`RIFF....WAVE${soundName}`),
  });
  await importSound(app.runtime);
  const [soundId] = Object.keys(store.getState().sounds);
  alarms.forEach((changes, index) =>
    dispatchOrThrow(store, {
      type: 'alarms/save',
      id: `alarm-${index + 1}`,
      draft: anAlarm({ soundId, ...changes }),
    }),
  );
  dispatchOrThrow(store, { type: 'preferences/change', changes: { theme: 'night' } });
  await winTestBattle(app);
  await app.runtime.settled();
  return app;
}

export async function backupTextOf({ phone, runtime }: RunningApp) {
  const result = await saveBackup(runtime);
  if (!result.ok) throw new Error(`The backup was refused: ${result.error.code}`);
  return phone.documents.saved().at(-1)!.text;
}

export async function restoreFrom(text: string, { phone, runtime }: RunningApp) {
  phone.documents.offer(text);
  const picked = await pickBackup(runtime);
  const result = picked.ok ? await restoreBackup(runtime, picked.value) : picked;
  await runtime.settled();
  return result.ok ? 'restored' : result.error.code;
}

/** All that the sleeper owns, without what belongs to one phone: paths and notification ids. */
export async function belongingsOf({ phone, runtime }: RunningApp) {
  const { alarms, sounds, outcomes, tally, creatures, achievements, preferences, storage } =
    runtime.store.getState();
  return {
    outcomes,
    tally,
    creatures,
    achievements,
    preferences,
    faults: storage.faults,
    alarms: Object.values(alarms).map((alarm) => ({ ...alarm, scheduledIds: [] })),
    sounds: Object.values(sounds).map(({ fileUri, ...sound }) => ({
      ...sound,
      content: phone.soundFiles.kept.get(fileUri),
    })),
    reports: await readEveryReport(runtime),
  };
}
