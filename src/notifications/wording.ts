import type { TFunction } from 'i18next';
import { FIRST_SOUND_ID, isBundledSoundId } from '../domain/sounds/bundled';
import { wallTimeIn } from '../domain/time/zone';
import { formatClock } from '../i18n/format';
import { ringTitle } from '../i18n/ringTitle';
import type { AlarmAlert } from './AlarmNotifier';
import type { PlannedAlert } from './planner';

export interface Voice {
  t: TFunction;
  zone: string;
  uses24Hours: boolean;
}

/** Words a plan's alerts. A ring's ten follow-ups read the same, so each text is made once. */
export function createWording({
  t,
  zone,
  uses24Hours,
}: Voice): (alert: PlannedAlert) => AlarmAlert {
  const compose = ({ kind, rings }: PlannedAlert): Omit<AlarmAlert, 'id'> => {
    const [lead] = rings;
    if (!lead || kind === 'prompt' || kind === 'notice') {
      const message = kind === 'prompt' ? 'prompt' : 'notice';
      return {
        sessionId: lead?.id ?? null,
        title: t(`notifications.${message}.title`),
        body: t(`notifications.${message}.body`),
        soundId: null,
        vibrate: true,
      };
    }
    const { soundId } = lead.settings;
    const time = formatClock(wallTimeIn(lead.scheduledFor, zone), uses24Hours, t);
    return {
      sessionId: lead.id,
      title: [...new Set(rings.map((ring) => ringTitle(ring, t)))].join(' · '),
      body: t(`notifications.${kind}`, { time }),
      // A notification can play only what is built into the app.
      soundId: isBundledSoundId(soundId) ? soundId : FIRST_SOUND_ID,
      vibrate: rings.some(({ settings }) => settings.vibrate),
    };
  };

  const composed = new Map<string, Omit<AlarmAlert, 'id'>>();
  return (alert) => {
    const key = `${alert.kind} ${alert.rings[0]?.id}`;
    const content = composed.get(key) ?? compose(alert);
    composed.set(key, content);
    return { ...content, id: alert.id };
  };
}
