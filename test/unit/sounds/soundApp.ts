import { importSound } from '../../../src/application/usecases/importSound';
import { newDraft } from '../../../src/domain/alarms/draft';
import type { AlarmDraft } from '../../../src/domain/alarms/types';
import { DEFAULT_PREFERENCES } from '../../../src/domain/preferences';
import { launchRuntime } from '../../support/launchRuntime';
import { dispatchOrThrow } from '../../support/seedPhone';
import type { AudioFile } from '../../support/standInSoundFiles';
import { createTestPhone } from '../../support/testPhone';

export async function soundApp(phone = createTestPhone()) {
  const runtime = await launchRuntime(phone);

  async function tryImport(file?: AudioFile) {
    phone.soundFiles.offer(file);
    const result = await importSound(runtime);
    await runtime.settled();
    return result;
  }

  async function addSound(file?: AudioFile) {
    const result = await tryImport(file);
    if (!result.ok || !result.value) throw new Error(`Not imported: ${JSON.stringify(result)}`);
    return result.value;
  }

  async function saveAlarm(id: string, changes: Partial<AlarmDraft>) {
    const draft = { ...newDraft(DEFAULT_PREFERENCES), ...changes };
    dispatchOrThrow(runtime.store, { type: 'alarms/save', id, draft });
    await runtime.settled();
  }

  return { phone, runtime, tryImport, addSound, saveAlarm };
}
