import type { TFunction } from 'i18next';
import { MAX_ALARMS, MAX_LABEL_LENGTH } from '../../../domain/alarms/limits';
import type { AlarmDraft } from '../../../domain/alarms/types';
import type { Refusal } from '../../../domain/result';
import { typedBounds } from './typedTime';

/** A card of the form, or whether there is `room` for another alarm at all. */
export type Question =
  'time' | 'repeat' | 'label' | 'mission' | 'sound' | 'snooze' | 'extras' | 'room';

const QUESTIONS: Record<string, Question> = {
  hour: 'time',
  minute: 'time',
  repeatDays: 'repeat',
  label: 'label',
  mission: 'mission',
  soundId: 'sound',
  volume: 'sound',
  vibrate: 'sound',
  snoozeEnabled: 'snooze',
  snoozeMinutes: 'snooze',
  maxSnoozes: 'snooze',
  chosenDate: 'extras',
  fadeInSeconds: 'extras',
  awakeCheckMinutes: 'extras',
} satisfies Record<keyof AlarmDraft, Question>;

export const questionOf = ({ field = '' }: Refusal): Question => QUESTIONS[field] ?? 'room';

export function describeFault(
  { code, field }: Refusal,
  uses24Hours: boolean,
  t: TFunction,
): string {
  if (code === 'alarmLimit') return t('alarms.refused.limit', { limit: MAX_ALARMS });
  if (code === 'labelTooLong') return t('editor.errors.labelTooLong', { limit: MAX_LABEL_LENGTH });
  if (code === 'datePassed') return t('editor.errors.datePassed');
  if (field !== 'hour' && field !== 'minute') return t('editor.errors.invalid');
  return t(`editor.errors.${field}`, { ...typedBounds(field, uses24Hours) });
}
