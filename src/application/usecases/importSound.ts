import { accept, refuse, type Result } from '../../domain/result';
import { identifyAudio, type AudioKind } from '../../domain/sounds/identify';
import { isTooLarge, isTooLong } from '../../domain/sounds/limits';
import { nameForFile } from '../../domain/sounds/names';
import type { Sound } from '../../domain/sounds/types';
import type { Services } from '../../services/types/Services';
import type { PickedFile } from '../../services/types/SoundFiles';
import type { Runtime } from '../runtime';
import { selectImportedSounds } from '../selectors/sounds';

export type ImportRefusal =
  'tooLarge' | 'tooLong' | 'empty' | 'notAudio' | 'damaged' | 'notCopied' | 'listUnreadable';

/** A file that cannot be removed now is swept away at the next launch. */
const leaveForSweep = (): void => undefined;

async function checkLength(
  { soundFiles, speaker }: Services,
  fileUri: string,
  kind: AudioKind,
): Promise<Result<number, ImportRefusal>> {
  const uri = await soundFiles.locate(fileUri).catch(() => null);
  if (!uri) return refuse('notCopied');
  const measured = await speaker.measure(uri);
  const seconds = measured === null ? 0 : (kind.seconds ?? measured);
  if (seconds === 0) return refuse('damaged');
  return isTooLong(seconds) ? refuse('tooLong') : accept(seconds);
}

async function adopt(runtime: Runtime, file: PickedFile): Promise<Result<Sound, ImportRefusal>> {
  const { services, store } = runtime;
  const { soundFiles } = services;
  if (file.sizeBytes === 0) return refuse('empty');
  if (isTooLarge(file.sizeBytes)) return refuse('tooLarge');
  const kind = identifyAudio(await soundFiles.readBytes(file));
  if (!kind) return refuse('notAudio');

  // It is tried where it will ring from, under the extension that its content calls for.
  const id = services.newId();
  const fileUri = await soundFiles.keep(file, `${id}.${kind.format}`);
  const length = await checkLength(services, fileUri, kind);
  if (!length.ok) {
    await soundFiles.remove(fileUri).catch(leaveForSweep);
    return length;
  }

  const takenNames = selectImportedSounds(store.getState()).map(({ name }) => name);
  const name = nameForFile(file.name, takenNames);
  const sound: Sound = { id, name, kind: 'imported', fileUri, durationSec: length.value };
  store.dispatch({ type: 'sounds/add', sound });
  return accept(sound);
}

/** Adds the file that the sleeper picks. Null if they cancel. A refusal's `field` is the file's name. */
export async function importSound(runtime: Runtime): Promise<Result<Sound | null, ImportRefusal>> {
  const { soundFiles } = runtime.services;
  const fault = runtime.store.getState().storage.faults.sounds;
  if (fault === 'unreadable' || fault === 'newer') return refuse('listUnreadable');

  let file: PickedFile | null = null;
  try {
    file = await soundFiles.pick();
    if (!file) return accept(null);
    const adopted = await adopt(runtime, file);
    return adopted.ok ? adopted : refuse(adopted.error.code, file.name);
  } catch {
    return refuse('notCopied');
  } finally {
    if (file) await soundFiles.discard(file).catch(leaveForSweep);
  }
}
