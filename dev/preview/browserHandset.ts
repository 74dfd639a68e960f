import type { Weekday } from '../../src/domain/time/types';
import { SECOND } from '../../src/domain/time/units';
import { deviceHandset } from '../../src/services/device/handset';
import type { Handset, RegionalSettings } from '../../src/services/types/Handset';

/** Not every browser has it. Monday is 1 and Sunday 7. */
type WithWeekInfo = Intl.Locale & { getWeekInfo?(): { firstDay: number } };

let region: RegionalSettings | undefined;

function readRegion(): RegionalSettings {
  const locale: WithWeekInfo = new Intl.Locale(navigator.language);
  return {
    languageTags: navigator.languages,
    uses24Hours: !new Intl.DateTimeFormat(locale, { hour: 'numeric' }).resolvedOptions().hour12,
    firstWeekday: ((locale.getWeekInfo?.().firstDay ?? 1) % 7) as Weekday,
  };
}

function buzz(): void {
  // A page may vibrate only once it has been touched.
  if ('vibrate' in navigator && navigator.userActivation.hasBeenActive) navigator.vibrate(600);
}

export const browserHandset: Handset = {
  regionalSettings: () => (region ??= readRegion()),

  vibrate() {
    buzz();
    const timer = setInterval(buzz, SECOND);
    return () => clearInterval(timer);
  },

  keepAwake: () => deviceHandset.keepAwake(),

  async openAppSettings() {
    alert('Change this page’s permissions with the icon beside its address, then reload it.');
  },
};
