import type { TFunction } from 'i18next';
import type { Emphasis } from '../../../components/common/emphasis';
import type { IconName } from '../../../components/common/Icon';
import type { MissionType, SwapReason } from '../../../domain/missions/types';
import type { EventType, TimelineEvent } from '../../../domain/wake/types';

export interface EventDescription {
  icon: IconName;
  tone?: Emphasis;
  title: string;
  note?: string;
}

const LOOKS: Record<EventType, Pick<EventDescription, 'icon' | 'tone'>> = {
  rang: { icon: 'alarm', tone: 'solid' },
  opened: { icon: 'phone-portrait-outline' },
  snoozed: { icon: 'moon' },
  missionStarted: { icon: 'play' },
  missionFailedAttempt: { icon: 'close', tone: 'danger' },
  missionCompleted: { icon: 'checkmark', tone: 'success' },
  dismissed: { icon: 'sunny', tone: 'solid' },
};

export function describeEvent(event: TimelineEvent, t: TFunction): EventDescription {
  const plain = { ...LOOKS[event.type], title: t(`reports.events.${event.type}`) };
  if (event.detail === undefined) return plain;
  switch (event.type) {
    case 'snoozed':
      return { ...plain, note: t('common.span.minutes', { amount: event.detail }) };
    case 'missionStarted':
    case 'missionCompleted': {
      const [type, cause] = event.detail.split(':') as [MissionType, SwapReason?];
      const mission = t(`missions.names.${type}`);
      if (!cause) return { ...plain, note: mission };
      const note = t('reports.notes.swapped', { mission, reason: t(`reports.notes.${cause}`) });
      return { icon: 'swap-horizontal', title: t('reports.events.missionSwapped'), note };
    }
    default: {
      const title = event.detail === 'stillAwake' ? t('reports.events.stillAwake') : plain.title;
      return { ...plain, title, note: t(`reports.notes.${event.detail}`) };
    }
  }
}
