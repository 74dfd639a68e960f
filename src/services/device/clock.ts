import { getCalendars } from 'expo-localization';
import { SECOND } from '../../domain/time/units';
import type { Clock } from '../types/Clock';

let lastReading = { zone: 'UTC', at: -Infinity };

export const deviceClock: Clock = {
  now: () => Date.now(),

  // Every action asks for the zone, and reading it is a blocking native call. Android sends no
  // event when it changes, so a reading is kept for a second only.
  zone() {
    const at = Date.now();
    if (Math.abs(at - lastReading.at) >= SECOND) {
      lastReading = { zone: getCalendars()[0].timeZone ?? lastReading.zone, at };
    }
    return lastReading.zone;
  },

  after(delayMs, run) {
    const timer = setTimeout(run, delayMs);
    return () => clearTimeout(timer);
  },
};
