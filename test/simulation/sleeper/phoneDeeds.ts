import { IMPORTANCE } from '../phone/android';
import type { Phone } from '../phone/phone';
import { MINUTE, SECOND } from '../phone/time';
import type { Hands } from './hands';
import type { PhoneDeed } from './life';

function allowSound({ android, ios }: Phone, allowed: boolean) {
  if (ios) ios.settings.allowsSound = allowed;
  android?.channels.forEach(
    (channel) => (channel.importance = allowed ? IMPORTANCE.HIGH : IMPORTANCE.LOW),
  );
}

/** The zone changes under the open app, which has a minute to notice. */
export function crossBorder({ phone, oracle, wait }: Hands, { zone }: { zone: string }) {
  phone.time.zone = zone;
  oracle.timeChanged();
  return wait(MINUTE + SECOND);
}

/** What happens to the phone behind the app's back. */
export async function doToPhone({ phone, oracle }: Hands, deed: PhoneDeed, startAt: number) {
  function setClock(errorMs: number) {
    const shift = startAt + phone.time.elapsed + errorMs - phone.time.now;
    if (shift === 0) return;
    phone.shiftClock(shift);
    oracle.timeChanged();
  }

  switch (deed.type) {
    case 'travel':
      phone.time.zone = deed.zone;
      return oracle.timeChanged();
    case 'setClock':
      return setClock(deed.errorMs);
    case 'switchOff':
      return phone.switchOffFor(deed.ms);
    case 'evictApp':
      return phone.kill();
    case 'forceStop':
      phone.kill();
      return phone.android?.forceStop();
    case 'revoke':
      if (deed.what === 'notifications') return phone.allowNotifications(false);
      if (deed.what === 'sound') return allowSound(phone, false);
      phone.kill();
      return phone.android?.allowExactAlarms(false);
    case 'putPhoneRight':
      if (phone.center.permission === 'denied') phone.allowNotifications(true);
      phone.android?.allowExactAlarms(true);
      allowSound(phone, true);
      return setClock(0);
  }
}
