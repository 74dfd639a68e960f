import type { TFunction } from 'i18next';
import { FIRST_SOUND_ID, isBundledSoundId } from '../domain/sounds/bundled';
import type { TimeOfDay } from '../domain/time/types';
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

export const isSameVoice = (a: Voice, b: Voice): boolean =>
  a.t === b.t && a.zone === b.zone && a.uses24Hours === b.uses24Hours;

/** Whether two alerts of one id would be worded the same, which is quicker to tell than to word. */
export const readsAlike = ({ rings }: PlannedAlert, other: PlannedAlert | undefined): boolean =>
  rings.length === other?.rings.length &&
  rings.every(({ settings }, index) => settings === other.rings[index]?.settings);

/** Words a plan's alerts. An alarm's rings and follow-ups read alike, so each text is made once. */
export function createWording({
  t,
  zone,
  uses24Hours,
}: Voice): (alert: PlannedAlert) => AlarmAlert {
  const bodies = new Map<string, string>();
  function bodyOf(kind: 'ring' | 'followUp', time: TimeOfDay): string {
    const key = `${kind} ${time.hour}:${time.minute}`;
    const body =
      bodies.get(key) ?? t(`notifications.${kind}`, { time: formatClock(time, uses24Hours, t) });
    bodies.set(key, body);
    return body;
  }

  return ({ id, kind, rings }) => {
    const [lead] = rings;
    if (!lead || kind === 'prompt' || kind === 'notice') {
      const message = kind === 'prompt' ? 'prompt' : 'notice';
      return {
        id,
        sessionId: lead?.id ?? null,
        title: t(`notifications.${message}.title`),
        body: t(`notifications.${message}.body`),
        soundId: null,
        vibrate: true,
      };
    }
    const { soundId } = lead.settings;
    return {
      id,
      sessionId: lead.id,
      title: [...new Set(rings.map((ring) => ringTitle(ring, t)))].join(' · '),
      body: bodyOf(kind, wallTimeIn(lead.scheduledFor, zone)),
      // A notification can play only what is built into the app.
      soundId: isBundledSoundId(soundId) ? soundId : FIRST_SOUND_ID,
      vibrate: rings.some(({ settings }) => settings.vibrate),
    };
  };
}
