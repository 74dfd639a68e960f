import { checkDraft } from '../../domain/alarms/draft';
import { MAX_ALARMS } from '../../domain/alarms/limits';
import { skipsAhead } from '../../domain/alarms/occurrences';
import { switchedOn } from '../../domain/alarms/oneTime';
import type { Alarm, AlarmDraft } from '../../domain/alarms/types';
import { withEntities, withoutIds } from '../../domain/byId';
import { accept, refuse } from '../../domain/result';
import type { Moment } from '../../domain/time/types';
import { todayOf } from '../../domain/time/zone';
import { comingRings } from '../../domain/wake/rings';
import type { AlarmAction } from '../actions';
import type { State } from '../state';
import { withFreshRings } from '../transitions/freshRings';
import type { Handled } from './handled';

const UNINTERRUPTED = { skippedDates: [], pausedUntil: null } as const;

function put(state: State, changed: readonly Alarm[], moment: Moment): Handled {
  const alarms = withEntities(state.alarms, changed);
  const adds = changed.some(({ id }) => !state.alarms[id]);
  if (adds && Object.keys(alarms).length > MAX_ALARMS) return refuse('alarmLimit');
  return accept(withFreshRings({ ...state, alarms }, moment));
}

const timingOf = ({ hour, minute, repeatDays, chosenDate }: AlarmDraft): string =>
  [hour, minute, chosenDate, ...repeatDays].join();

function save(state: State, id: string, typed: AlarmDraft, moment: Moment): Handled {
  const checked = checkDraft(typed, moment);
  if (!checked.ok) return checked;
  const draft = checked.value;
  const known = state.alarms[id];
  const base = known ?? { id, createdAt: moment.now, scheduledIds: [], ...UNINTERRUPTED };
  // Whoever sets a new time expects it to ring, so that ends a skip or a pause.
  const retimed = known &&
    timingOf(known) !== timingOf(draft) && { ...UNINTERRUPTED, dueDate: null };
  const edited = { dueDate: null, ...base, ...draft, ...retimed, enabled: true };
  const alarm = switchedOn(edited, state, moment);
  if (alarm.chosenDate !== draft.chosenDate) return refuse('datePassed', 'chosenDate');
  return put(state, [alarm], moment);
}

const switchedOff = (alarm: Alarm): Alarm => ({
  ...alarm,
  ...UNINTERRUPTED,
  enabled: false,
  dueDate: null,
});

function remove(state: State, alarm: Alarm, moment: Moment): State {
  // Its rings go while it is still known: those of an unknown alarm stay if alarms are unreadable.
  const alarms = withEntities(state.alarms, [switchedOff(alarm)]);
  const silenced = withFreshRings({ ...state, alarms }, moment);
  return { ...silenced, alarms: withoutIds(silenced.alarms, [alarm.id]) };
}

export function handleAlarms(state: State, action: AlarmAction, moment: Moment): Handled {
  const changeEnabled = (ids: readonly string[], change: (alarm: Alarm) => Alarm): Handled => {
    const alarms = ids.flatMap((id) => state.alarms[id] ?? []).filter(({ enabled }) => enabled);
    return put(state, alarms.map(change), moment);
  };

  switch (action.type) {
    case 'alarms/save':
      return save(state, action.id, action.draft, moment);
    case 'alarms/switch': {
      const alarm = state.alarms[action.id];
      if (!alarm) return refuse('unknownAlarm');
      if (alarm.enabled === action.enabled) return accept(state);
      const switched = action.enabled
        ? switchedOn({ ...alarm, ...UNINTERRUPTED }, state, moment)
        : switchedOff(alarm);
      return put(state, [switched], moment);
    }
    case 'alarms/delete': {
      const alarm = state.alarms[action.id];
      return alarm ? accept(remove(state, alarm, moment)) : refuse('unknownAlarm');
    }
    case 'alarms/restore': {
      // One that was switched off since stays off.
      const alarms = action.alarms.filter(({ id }) => state.alarms[id]?.enabled !== false);
      return put(state, alarms, moment);
    }
    case 'alarms/skipNext':
      return changeEnabled(action.ids, (alarm) => {
        const next = comingRings(alarm, state, moment, 1).map(({ date }) => date);
        return { ...alarm, skippedDates: [...skipsAhead(alarm, moment), ...next] };
      });
    case 'alarms/pause':
      if (action.until <= todayOf(moment)) return refuse('datePassed', 'pausedUntil');
      return changeEnabled(action.ids, (alarm) =>
        switchedOn({ ...alarm, skippedDates: [], pausedUntil: action.until }, state, moment),
      );
    case 'alarms/resume':
      return changeEnabled(action.ids, (alarm) =>
        alarm.pausedUntil === null
          ? { ...alarm, ...UNINTERRUPTED }
          : switchedOn({ ...alarm, ...UNINTERRUPTED }, state, moment),
      );
  }
}
