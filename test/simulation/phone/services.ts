import { createExpoNotifier } from '../../../src/notifications/expoNotifier';
import type { Clock } from '../../../src/services/types/Clock';
import type { Services } from '../../../src/services/types/Services';
import { sequentialIds } from '../../support/sequentialIds';
import { createStandInDocuments } from '../../support/standInDocuments';
import { createStandInHandset } from '../../support/standInHandset';
import { createStandInMotion } from '../../support/standInMotion';
import { createStandInSoundFiles } from '../../support/standInSoundFiles';
import { createStandInSpeaker } from '../../support/standInSpeaker';
import { inHand } from './modules/inHand';
import type { Phone } from './phone';

/** Installs the app on a phone. Each launch gets the production notifier over the phone's own. */
export function installOn(phone: Phone, languageTags = ['en-US']) {
  Object.assign(inHand, { phone, openedPages: [] });
  const soundFiles = createStandInSoundFiles();
  const documents = createStandInDocuments();
  const newId = sequentialIds();

  return function launch() {
    const app = phone.startProcess();
    const handset = createStandInHandset({ languageTags });
    const clock: Clock = {
      now: () => phone.time.now,
      zone: () => phone.time.zone,
      after(delayMs, run) {
        const timer = { atElapsed: phone.time.elapsed + Math.max(1, delayMs), run };
        app.timers.add(timer);
        return () => void app.timers.delete(timer);
      },
    };
    return {
      clock,
      handset,
      soundFiles,
      documents,
      newId,
      lifecycle: { isForeground: () => app.foreground, onChange: app.foregroundListeners.add },
      notifier: createExpoNotifier({ clock, handset }),
      keyValues: phone.disk.asyncStorage,
      speaker: createStandInSpeaker(soundFiles),
      motion: createStandInMotion(),
      random: phone.random,
    } satisfies Services;
  };
}
