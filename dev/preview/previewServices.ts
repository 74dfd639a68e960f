import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { deviceSpeaker } from '../../src/services/device/speaker';
import type { Clock } from '../../src/services/types/Clock';
import type { Services } from '../../src/services/types/Services';
import { browserClock } from './browserClock';
import { browserDocuments } from './browserDocuments';
import { browserHandset } from './browserHandset';
import { browserLifecycle } from './browserLifecycle';
import { browserMotion } from './browserMotion';
import { createBrowserNotifier } from './browserNotifier';
import { browserSoundFiles } from './browserSoundFiles';

export function createPreviewServices(clock: Clock = browserClock): Services {
  return {
    clock,
    lifecycle: browserLifecycle,
    handset: browserHandset,
    keyValues: AsyncStorage,
    notifier: createBrowserNotifier(clock),
    get speaker() {
      return deviceSpeaker;
    },
    get soundFiles() {
      return browserSoundFiles;
    },
    get documents() {
      return browserDocuments;
    },
    get motion() {
      return browserMotion;
    },
    newId: () => randomUUID(),
    random: Math.random,
  };
}
