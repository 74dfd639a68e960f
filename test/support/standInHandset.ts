import type { RegionalSettings } from '../../src/services/types/Handset';

const DEFAULT_REGION: RegionalSettings = {
  languageTags: ['en-US'],
  uses24Hours: true,
  firstWeekday: 1,
};

function hold(holders: Set<symbol>) {
  const holder = Symbol();
  holders.add(holder);
  return () => void holders.delete(holder);
}

export function createStandInHandset(initial: Partial<RegionalSettings> = {}) {
  let region = { ...DEFAULT_REGION, ...initial };
  let settingsVisits = 0;
  const vibrations = new Set<symbol>();
  const wakeLocks = new Set<symbol>();

  return {
    regionalSettings: () => region,
    vibrate: () => hold(vibrations),
    keepAwake: () => hold(wakeLocks),
    async openAppSettings() {
      settingsVisits += 1;
    },

    isVibrating: () => vibrations.size > 0,
    isKeptAwake: () => wakeLocks.size > 0,
    settingsVisitCount: () => settingsVisits,
    setRegion(changes: Partial<RegionalSettings>) {
      region = { ...region, ...changes };
    },
    forgetApp() {
      vibrations.clear();
      wakeLocks.clear();
    },
  };
}
