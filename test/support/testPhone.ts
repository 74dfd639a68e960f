import type { RegionalSettings } from '../../src/services/types/Handset';
import type { Services } from '../../src/services/types/Services';
import { createAppProcess } from './appProcess';
import { createFakeClock, type Time } from './fakeClock';
import { seededRandom } from './seededRandom';
import { sequentialIds } from './sequentialIds';
import { createStandInDocuments } from './standInDocuments';
import { createStandInHandset } from './standInHandset';
import { createStandInKeyValues } from './standInKeyValues';
import { createStandInLifecycle } from './standInLifecycle';
import { createStandInMotion, type MotionOptions } from './standInMotion';
import { createStandInNotifier, type NotifierOptions } from './standInNotifier';
import { createStandInSoundFiles } from './standInSoundFiles';
import { createStandInSpeaker } from './standInSpeaker';

export interface PhoneOptions extends NotifierOptions, MotionOptions {
  at?: Time;
  zone?: string;
  region?: Partial<RegionalSettings>;
  storage?: Record<string, string>;
  seed?: number;
}

function createDevices(options: PhoneOptions) {
  const clock = createFakeClock(options.at, options.zone);
  const lifecycle = createStandInLifecycle(clock);
  const soundFiles = createStandInSoundFiles();
  return {
    clock,
    lifecycle,
    notifier: createStandInNotifier(clock, lifecycle, options),
    keyValues: createStandInKeyValues(options.storage),
    speaker: createStandInSpeaker(soundFiles),
    soundFiles,
    documents: createStandInDocuments(),
    motion: createStandInMotion(options),
    handset: createStandInHandset(options.region),
    newId: sequentialIds(),
    random: seededRandom(options.seed),
  } satisfies Services;
}

export type TestPhone = ReturnType<typeof createTestPhone>;

/** A phone of stand-ins. Its time, storage, files and notifications outlive the app. */
export function createTestPhone(options: PhoneOptions = {}) {
  const devices = createDevices(options);
  const newProcess = () => createAppProcess(devices, createDevices({ at: devices.clock.now() }));
  let app = newProcess();

  function kill() {
    app.kill();
    for (const device of Object.values(devices)) if ('forgetApp' in device) device.forgetApp();
    devices.lifecycle.setForeground(false);
  }

  return {
    ...devices,
    /** Those of the latest launch. A new phone has the app launched, in the foreground. */
    get services(): Services {
      return app.services;
    },
    kill,
    /** Kills the app, and drops its notifications too. */
    forceStop() {
      kill();
      devices.notifier.dropAll();
    },
    /** Kills the app if it runs, and gives the services for a new run in the foreground. */
    launch(): Services {
      kill();
      app = newProcess();
      devices.lifecycle.setForeground(true);
      return app.services;
    },
  };
}
