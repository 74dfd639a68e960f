import { translator } from '../../i18n/translator';
import type { AlertTone } from '../../notifications/AlarmNotifier';
import { parseAlertId } from '../../notifications/alertId';
import type { Plan, PlannedAlert } from '../../notifications/planner';
import { createWording, isSameVoice, readsAlike, type Voice } from '../../notifications/wording';
import { succeeds } from '../../services/succeeds';
import type { Services } from '../../services/types/Services';
import { selectMayNotify } from '../selectors/alarms';
import { selectRingingSessions } from '../selectors/wake';
import type { State } from '../state';

/** Brings the phone in line with a plan, and resolves to the planned alerts that it now holds. */
export type Scheduler = (plan: Plan, state: State) => Promise<Set<string>>;

export function createScheduler({ notifier, handset }: Services): Scheduler {
  // Empty at launch, so all is submitted again: Android can list alarms that it has dropped.
  const submitted = new Map<string, PlannedAlert>();
  const understoodIds = new Set<string | null>();
  let listed = new Set<string>();
  let inexact: boolean | null = false;
  let lastVoice: Voice | undefined;

  /** While records are unreadable, a notification that they might explain is left alone. */
  function cancellable(ids: readonly string[], state: State): string[] {
    const { alarms, rings, sessions } = state.storage.faults;
    if (!alarms && !rings && !sessions) return [...ids];
    for (const id of Object.keys(state.sessions)) understoodIds.add(id);
    for (const { id, kind, alarmId } of Object.values(state.rings)) {
      if (kind !== 'alarm' || state.alarms[alarmId ?? '']) understoodIds.add(id);
    }
    return ids.filter((id) => understoodIds.has(parseAlertId(id).sessionId));
  }

  const hasRoomFor = (id: string): boolean => listed.has(id) || listed.size <= notifier.capacity;

  async function cancel(ids: readonly string[]): Promise<void> {
    // A call that fails may still have cancelled some.
    for (const id of ids) submitted.delete(id);
    if (ids.length > 0 && (await succeeds(notifier.cancel(ids)))) {
      for (const id of ids) listed.delete(id);
    }
  }

  /** Allowing exact alarms does not make exact those that were scheduled without. */
  async function noticeExactness(tone: AlertTone): Promise<void> {
    const obstacles = await notifier.inspect(tone).catch(() => null);
    const answer = obstacles && Boolean(obstacles.inexactAlarms);
    if (answer === null || answer !== inexact) submitted.clear();
    inexact = answer;
  }

  return async (plan, state) => {
    const regional = handset.regionalSettings();
    const t = await translator(state.preferences.language, regional);
    const voice = { t, zone: state.phone.zone, uses24Hours: regional.uses24Hours };
    if (lastVoice && !isSameVoice(voice, lastVoice)) submitted.clear();
    lastVoice = voice;
    const word = createWording(voice);
    const wanted = selectMayNotify(state) ? plan.alerts : [];
    if (wanted[0]) await noticeExactness(word(wanted[0]));

    const answer = await notifier.getScheduledIds().catch(() => null);
    if (answer) listed = new Set(answer);
    for (const id of submitted.keys()) if (!answer || !listed.has(id)) submitted.delete(id);
    const plannedIds = new Set(plan.alerts.map(({ id }) => id));
    const unwanted = [...listed].filter((id) => !plannedIds.has(id));
    const stale = cancellable(unwanted, state).sort(
      (a, b) => parseAlertId(b).at - parseAlertId(a).at,
    );

    // New alerts go in before old ones go out, so that a kill halfway never leaves silence.
    const held = new Set<string>();
    for (const planned of wanted) {
      const { id, at } = planned;
      while (!hasRoomFor(id) && stale.length > 0) await cancel(stale.splice(0, 1));
      const isDue = !readsAlike(planned, submitted.get(id)) && hasRoomFor(id);
      if (isDue && (await succeeds(notifier.schedule(word(planned), at)))) {
        listed.add(id);
        submitted.set(id, planned);
      }
      if (submitted.has(id)) held.add(id);
    }
    // Where a new alert was refused, a ringing session's old ones are better than none.
    const ringingIds = selectRingingSessions(state).map(({ id }): string | null => id);
    const isSpare = (id: string): boolean => !ringingIds.includes(parseAlertId(id).sessionId);
    await cancel(held.size < wanted.length ? stale.filter(isSpare) : stale);
    return held;
  };
}
