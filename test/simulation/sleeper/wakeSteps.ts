import { selectNextRing } from '../../../src/application/selectors/alarms';
import {
  selectAskingRing,
  selectOpenSessions,
  selectPlayingSession,
  selectRingingSessions,
  selectWakeStage,
} from '../../../src/application/selectors/wake';
import { SPECIES, STARTER_SPECIES_ID } from '../../../src/domain/creatures/species';
import type { MissionResult } from '../../../src/domain/missions/types';
import { withCompletion, withExtra, withoutExtra, withSnoozes } from '../oracle/books';
import { MINUTE } from '../phone/time';
import type { Hands } from './hands';

const VICTORY: MissionResult = {
  type: 'battle',
  victory: {
    leadSpeciesId: STARTER_SPECIES_ID,
    wildSpeciesId: SPECIES[4].id,
    difficulty: 'normal',
  },
};
const VICTORY_XP = 20;

export async function snooze({ state, press, oracle, phone, wait }: Hands) {
  const ringing = selectRingingSessions(state());
  if (!ringing[0] || !press({ type: 'wake/snooze', sessionId: ringing[0].id })) return false;
  const ends = ringing
    .filter(({ snoozeCount, settings }) => snoozeCount < settings.maxSnoozes)
    .map(({ id, settings }) => [id, phone.time.now + settings.snoozeMinutes * MINUTE]);
  oracle.attempt('snoozes', (books) => withSnoozes(books, Object.fromEntries(ends)));
  await wait();
  if (state().wake.snoozeFailed) oracle.refused('snoozes');
}

export function startMission({ state, press, oracle }: Hands) {
  const lead = selectRingingSessions(state())[0] ?? selectOpenSessions(state())[0];
  if (!lead || !press({ type: 'wake/startMission', sessionId: lead.id })) return false;
  if (lead.state !== 'snoozed') return;
  oracle.attempt('snoozes', (books) => withSnoozes(books, { [lead.id]: undefined }));
}

export async function finishMission(hands: Hands) {
  const { state, press, oracle, phone } = hands;
  if (startMission(hands) !== false) await hands.look();
  const played = selectPlayingSession(state());
  if (!played) return false;

  const isOwnAffair = played.kind === 'test' || played.kind === 'nap';
  const others = selectOpenSessions(state()).filter(({ id }) => !isOwnAffair && id !== played.id);
  const closed = [played, ...others];
  const { type } = played.settings.mission;
  const { now } = phone.time;
  press({
    type: 'mission/complete',
    sessionId: played.id,
    result: type === 'battle' ? VICTORY : { type },
  });
  oracle.attempt('missions', (books) =>
    withCompletion(books, closed, type === 'battle' ? VICTORY_XP : 0, state().storage),
  );

  const asking = closed.find(
    ({ id, settings }) => settings.awakeCheckMinutes !== null && !state().sessions[`${id}+recheck`],
  );
  if (!asking) return;
  const at = now + (asking.settings.awakeCheckMinutes! + 1) * MINUTE;
  oracle.attempt('extras', (books) =>
    withExtra(books, { id: `${asking.id}+recheck`, kind: 'recheck', at }, now),
  );
}

export async function alreadyUp(hands: Hands, { ms, abandon }: { ms: number; abandon: boolean }) {
  const alarmId = selectNextRing(hands.state())?.alarmId;
  if (!alarmId || !hands.press({ type: 'wake/startEarly', alarmId })) return false;
  await hands.wait(ms);
  await hands.look();
  if (abandon) hands.press({ type: 'wake/abandonEarly' });
  else await finishMission(hands);
}

export function callOffRing({ press, oracle }: Hands, id: string) {
  if (!press({ type: 'rings/cancel', id })) return false;
  oracle.attempt('extras', (books) => withoutExtra(books, id));
}

export const linger = ({ wait }: Hands, { ms }: { ms: number }) => wait(ms);

/** Does whatever the screen demands, until the alarm list shows. */
export async function getUp(hands: Hands) {
  let patience = 50;
  for (let stage; (stage = selectWakeStage(hands.state())) !== 'none'; await hands.look()) {
    if (patience-- === 0) throw new Error(`The alarm cannot be stopped: ${stage}`);
    if (stage === 'asking') callOffRing(hands, selectAskingRing(hands.state())!.id);
    else if (stage !== 'greeting') await finishMission(hands);
    else if (hands.press({ type: 'wake/leaveGreeting' })) hands.press({ type: 'wake/reportShown' });
  }
}
