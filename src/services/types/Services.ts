import type { AlarmNotifier } from '../../notifications/AlarmNotifier';
import type { Clock } from './Clock';
import type { Documents } from './Documents';
import type { Handset } from './Handset';
import type { KeyValueStore } from './KeyValueStore';
import type { Lifecycle } from './Lifecycle';
import type { Motion } from './Motion';
import type { SoundFiles } from './SoundFiles';
import type { Speaker } from './Speaker';

/** All that the app needs from outside. Each entry point hands it a set. */
export interface Services {
  clock: Clock;
  lifecycle: Lifecycle;
  notifier: AlarmNotifier;
  keyValues: KeyValueStore;
  speaker: Speaker;
  soundFiles: SoundFiles;
  documents: Documents;
  motion: Motion;
  handset: Handset;
  newId(): string;
  /** Uniform in [0, 1). */
  random(): number;
}
