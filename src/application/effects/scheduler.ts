import { translator } from '../../i18n/translator';
import type { AlarmAlert } from '../../notifications/AlarmNotifier';
import { parseAlertId } from '../../notifications/alertId';
import type { Plan } from '../../notifications/planner';
import { createWording } from '../../notifications/wording';
import type { Services } from '../../services/types/Services';
import { selectMayNotify } from '../selectors/alarms';
import { selectRingingSessions } from '../selectors/wake';
import type { State } from '../state';

/** Brings the phone in line with a plan, and resolves to the planned alerts that it now holds. */
export type Scheduler = (plan: Plan, state: State) => Promise<Set<string>>;

const succeeds = (attempt: Promise<unknown>): Promise<boolean> =>
  attempt.then(
    () => true,
    () => false,
  );

export function createScheduler({ notifier, handset }: Services): Scheduler {
  // Empty at launch, so all is submitted again: Android can list alarms that it has dropped.
  const submitted = new Map<string, string>();
  const understoodIds = new Set<string | null>();
  let listed = new Set<string>();
  let inexact = false;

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

  async function cancel(ids: readonly string[]): Promise<void> {
    if (ids.length > 0 && (await succeeds(notifier.cancel(ids)))) {
      for (const id of ids) listed.delete(id);
    }
  }

  /** Allowing exact alarms does not make exact those that were scheduled without. */
  async function noticeExactness(alerts: readonly AlarmAlert[]): Promise<void> {
    const tone = alerts.find(({ soundId }) => soundId !== null);
    const obstacles = tone && (await notifier.inspect(tone).catch(() => undefined));
    if (!obstacles || inexact === Boolean(obstacles.inexactAlarms)) return;
    inexact = !inexact;
    submitted.clear();
  }

  return async (plan, state) => {
    const regional = handset.regionalSettings();
    const t = await translator(state.preferences.language, regional);
    const word = createWording({ t, zone: state.phone.zone, uses24Hours: regional.uses24Hours });
    const wanted = selectMayNotify(state) ? plan.alerts : [];
    await noticeExactness(wanted.map(word));

    listed = new Set(await notifier.getScheduledIds().catch(() => listed));
    for (const id of submitted.keys()) if (!listed.has(id)) submitted.delete(id);
    const plannedIds = new Set(plan.alerts.map(({ id }) => id));
    const unwanted = [...listed].filter((id) => !plannedIds.has(id));
    const stale = cancellable(unwanted, state).sort(
      (a, b) => parseAlertId(b).at - parseAlertId(a).at,
    );

    // New alerts go in before old ones go out, so that a kill halfway never leaves silence.
    const held = new Set<string>();
    for (const planned of wanted) {
      const alert = word(planned);
      const content = JSON.stringify(alert);
      const hasRoom = (): boolean => listed.has(alert.id) || listed.size <= notifier.capacity;
      while (!hasRoom() && stale.length > 0) await cancel(stale.splice(0, 1));
      const isDue = submitted.get(alert.id) !== content && hasRoom();
      if (isDue && (await succeeds(notifier.schedule(alert, planned.at)))) {
        listed.add(alert.id);
        submitted.set(alert.id, content);
      }
      if (submitted.has(alert.id)) held.add(alert.id);
    }
    // Where a new alert was refused, a ringing session's old ones are better than none.
    const ringingIds = selectRingingSessions(state).map(({ id }): string | null => id);
    const isSpare = (id: string): boolean => !ringingIds.includes(parseAlertId(id).sessionId);
    await cancel(held.size < wanted.length ? stale.filter(isSpare) : stale);
    return held;
  };
}
