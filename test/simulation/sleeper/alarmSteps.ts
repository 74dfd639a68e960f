import type { Action } from '../../../src/application/actions';
import { selectExtraRings } from '../../../src/application/selectors/alarms';
import { askForNotifications } from '../../../src/application/usecases/askForNotifications';
import { draftOf } from '../../../src/domain/alarms/draft';
import type { Alarm, AlarmDraft } from '../../../src/domain/alarms/types';
import { defaultMission } from '../../../src/domain/missions/catalog';
import { BUNDLED_SOUND_IDS } from '../../../src/domain/sounds/bundled';
import type { AlarmEdit } from '../oracle/alarms';
import { withExtra } from '../oracle/books';
import { dateOf, dayAt, dayOf, instantOn } from '../oracle/wallClock';
import { MINUTE, type Time } from '../phone/time';
import type { Hands } from './hands';
import type { Setting } from './life';
import { callOffRing } from './wakeSteps';

interface Target {
  pick: number;
  all?: boolean;
  undo?: boolean;
}

const clockFace = (minutes: number) => ({
  hour: Math.floor(minutes / 60) % 24,
  minute: minutes % 60,
});
const minutesOf = ({ hour, minute }: AlarmDraft) => hour * 60 + minute;
const timingOf = ({ hour, minute, repeatDays, chosenDate }: AlarmDraft) => ({
  hour,
  minute,
  repeatDays,
  chosenDate,
});
const datedOf = ({ chosenDate }: AlarmDraft) => (chosenDate ? dayOf(chosenDate) : null);
const rowsOf = (alarms: Alarm[]) =>
  alarms.map((alarm) => ({ id: alarm.id, dated: datedOf(alarm) }));
const idsOf = (alarms: Alarm[]) => alarms.map(({ id }) => id);

function draftFrom(setting: Setting, { now, zone }: Time): AlarmDraft {
  const { time, weekdays, inDays, sound, battle, ...rest } = setting;
  const today = dayAt(now, zone);
  const minutesNow = Math.floor((now - instantOn(today, 0, zone)) / MINUTE);
  return {
    ...rest,
    ...clockFace('minutes' in time ? time.minutes : minutesNow + time.fromNow),
    label: '',
    repeatDays: weekdays as AlarmDraft['repeatDays'],
    chosenDate: weekdays.length === 0 && inDays !== null ? dateOf(today + inDays) : null,
    mission: defaultMission(battle ? 'battle' : 'arithmetic'),
    soundId: BUNDLED_SOUND_IDS[sound]!,
    snoozeEnabled: true,
  };
}

function targeted({ state }: Hands, { pick, all }: Target, onlyEnabled = false) {
  const alarms = Object.values(state().alarms).filter(({ enabled }) => enabled || !onlyEnabled);
  return all ? alarms : alarms.filter((_, index) => index === pick % alarms.length);
}

/** Each save gets a label of its own, by which a lost edit shows. */
function save({ state, press, oracle, newName }: Hands, typed: AlarmDraft, id = newName('alarm')) {
  const draft = { ...typed, label: newName('label') };
  const before = state().alarms[id];
  if (!press({ type: 'alarms/save', id, draft })) return false;
  oracle.edit({
    type: 'save',
    choice: { id, label: draft.label, minutes: minutesOf(draft), weekdays: draft.repeatDays },
    dated: datedOf(draft),
    retimed: !before || JSON.stringify(timingOf(before)) !== JSON.stringify(timingOf(draft)),
  });
}

async function change(
  hands: Hands,
  alarms: Alarm[],
  action: Action,
  edit: AlarmEdit,
  undo = false,
) {
  const { press, oracle } = hands;
  const notes = alarms.map(({ id }) => oracle.books().alarms[id]!);
  const canUndo = undo && oracle.isSure();
  if (alarms.length === 0 || !press(action)) return false;
  oracle.edit(edit);
  if (!canUndo) return;
  await hands.look();
  if (press({ type: 'alarms/restore', alarms })) oracle.edit({ type: 'undo', notes });
}

export async function add(hands: Hands, { setting }: { setting: Setting }) {
  if (save(hands, draftFrom(setting, hands.phone.time)) === false) return false;
  await hands.perform(askForNotifications);
}

/** Saves them faster than the app can store them, and one more than it may hold. */
export function stackAlarms(hands: Hands, { setting, gap }: { setting: Setting; gap: number }) {
  const first = draftFrom(setting, hands.phone.time);
  for (let count = 0; count <= 30; count += 1) {
    save(hands, { ...first, ...clockFace(minutesOf(first) + count * gap) });
  }
}

export function clearOut({ state, press, oracle }: Hands) {
  for (const alarm of Object.values(state().alarms).slice(0, -1)) {
    press({ type: 'alarms/delete', id: alarm.id });
    oracle.edit({ type: 'delete', rows: rowsOf([alarm]) });
  }
}

export function edit(hands: Hands, step: Target & { setting: Setting; retime: boolean }) {
  const [alarm] = targeted(hands, step);
  if (!alarm) return false;
  const draft = draftFrom(step.setting, hands.phone.time);
  return save(hands, step.retime ? draft : { ...draft, ...timingOf(alarm) }, alarm.id);
}

export function duplicate(hands: Hands, step: Target) {
  const [alarm] = targeted(hands, step);
  return alarm ? save(hands, draftOf(alarm)) : false;
}

export function toggle(hands: Hands, step: Target) {
  const [alarm] = targeted(hands, step);
  if (!alarm) return false;
  const action = { type: 'alarms/switch', id: alarm.id, enabled: !alarm.enabled } as const;
  return change(hands, [alarm], action, {
    type: alarm.enabled ? 'switchOff' : 'switchOn',
    rows: rowsOf([alarm]),
  });
}

export function remove(hands: Hands, step: Target) {
  const alarms = targeted(hands, step);
  const action = { type: 'alarms/delete', id: alarms[0]?.id ?? '' } as const;
  return change(hands, alarms, action, { type: 'delete', rows: rowsOf(alarms) }, step.undo);
}

export function skip(hands: Hands, step: Target) {
  const alarms = targeted(hands, step, true);
  const action = { type: 'alarms/skipNext', ids: idsOf(alarms) } as const;
  return change(hands, alarms, action, { type: 'skip', rows: rowsOf(alarms) }, step.undo);
}

export function pause(hands: Hands, step: Target & { days: number }) {
  const alarms = targeted(hands, step, true);
  const until = dayAt(hands.phone.time.now, hands.phone.time.zone) + step.days;
  const action = { type: 'alarms/pause', ids: idsOf(alarms), until: dateOf(until) } as const;
  return change(hands, alarms, action, { type: 'pause', rows: rowsOf(alarms), until }, step.undo);
}

export function resume(hands: Hands, step: Target) {
  const alarms = targeted(hands, step, true);
  return change(
    hands,
    alarms,
    { type: 'alarms/resume', ids: idsOf(alarms) },
    { type: 'resume', rows: rowsOf(alarms) },
  );
}

export function nap({ press, oracle, phone, newName }: Hands, { minutes }: { minutes: number }) {
  const { now } = phone.time;
  const id = newName('nap');
  press({ type: 'rings/nap', id, minutes });
  oracle.attempt('extras', (books) =>
    withExtra(books, { id, kind: 'nap', at: now + minutes * MINUTE }, now),
  );
}

export function test({ press, oracle, phone, newName }: Hands) {
  const { now } = phone.time;
  const id = newName('test');
  press({ type: 'rings/test', id, mission: defaultMission() });
  oracle.attempt('extras', (books) =>
    withExtra(books, { id, kind: 'test', at: now + MINUTE }, now),
  );
}

export function callOff(hands: Hands, { pick }: Target) {
  const waiting = selectExtraRings(hands.state()).filter(({ kind }) => kind !== 'recheck');
  return waiting.length > 0 && callOffRing(hands, waiting[pick % waiting.length]!.id);
}
