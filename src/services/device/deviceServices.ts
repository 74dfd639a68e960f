import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import type { AlarmNotifier } from '../../notifications/AlarmNotifier';
import { createExpoNotifier } from '../../notifications/expoNotifier';
import type { Services } from '../types/Services';
import { deviceClock } from './clock';
import { deviceDocuments } from './documents';
import { deviceHandset } from './handset';
import { deviceLifecycle } from './lifecycle';
import { deviceMotion } from './motion';
import { deviceSoundFiles } from './soundFiles';
import { deviceSpeaker } from './speaker';

let notifier: AlarmNotifier | undefined;

/** With inline requires, a service behind a getter loads its library only when it is first used. */
export const deviceServices: Services = {
  clock: deviceClock,
  lifecycle: deviceLifecycle,
  handset: deviceHandset,
  keyValues: AsyncStorage,
  get notifier() {
    return (notifier ??= createExpoNotifier({ clock: deviceClock, handset: deviceHandset }));
  },
  get speaker() {
    return deviceSpeaker;
  },
  get soundFiles() {
    return deviceSoundFiles;
  },
  get documents() {
    return deviceDocuments;
  },
  get motion() {
    return deviceMotion;
  },
  newId: () => randomUUID(),
  random: Math.random,
};
