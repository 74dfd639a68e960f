import { defaultSettings } from '../../domain/alarms/draft';
import type { WakeSettings } from '../../domain/alarms/types';
import { needsMotionPermission } from '../../domain/missions/fallback';
import type { Inspection } from '../../domain/readiness/types';
import { FIRST_SOUND_ID, isBundledSoundId } from '../../domain/sounds/bundled';
import type { AlertTone } from '../../notifications/AlarmNotifier';
import type { Runtime } from '../runtime';
import { readStepAccess } from './readStepAccess';

export const toneOf = ({ soundId, vibrate }: WakeSettings): AlertTone => ({
  soundId: isBundledSoundId(soundId) ? soundId : FIRST_SOUND_ID,
  vibrate,
});

async function hasSoundFile({ services, store }: Runtime, soundId: string): Promise<boolean> {
  const sound = store.getState().sounds[soundId];
  return sound ? services.soundFiles.locate(sound.fileUri).then(Boolean, () => false) : false;
}

/** Asks the phone about all that a ring, or else a new alarm, depends on. Never prompts or rejects. */
export async function inspectPhone(
  runtime: Runtime,
  settings: WakeSettings = defaultSettings(runtime.store.getState().preferences),
): Promise<Inspection> {
  const [obstacles, stepAccess, soundFileFound] = await Promise.all([
    runtime.services.notifier.inspect(toneOf(settings)).catch(() => null),
    needsMotionPermission(settings.mission) ? readStepAccess(runtime) : null,
    isBundledSoundId(settings.soundId) ? null : hasSoundFile(runtime, settings.soundId),
  ]);
  return { obstacles, stepAccess, soundFileFound };
}
