import type { Action } from '../../src/application/actions';
import { SPECIES, STARTER_SPECIES_ID } from '../../src/domain/creatures/species';
import type { AttemptFailure, MissionType } from '../../src/domain/missions/types';
import { pickOne, randomInteger, type Random } from '../../src/domain/random';
import { MINUTE, SECOND } from '../../src/domain/time/units';
import type { WakeSession } from '../../src/domain/wake/types';

/** An action, and how long after the one before it comes. */
export type Step = [waitMs: number, action: Action];

const HABITS: Record<MissionType, { seconds: number; snoozes: number[]; slip?: AttemptFailure }> = {
  arithmetic: { seconds: 34, snoozes: [0, 0, 1, 1, 2], slip: 'wrongAnswer' },
  colorTile: { seconds: 22, snoozes: [0, 1, 1, 2], slip: 'wrongTile' },
  numberOrder: { seconds: 28, snoozes: [0, 0, 1, 3], slip: 'wrongNumber' },
  walking: { seconds: 55, snoozes: [0, 0, 0, 0, 1] },
  shake: { seconds: 18, snoozes: [0, 1, 2] },
  battle: { seconds: 40, snoozes: [0, 0, 0, 1, 1], slip: 'battleLost' },
};

/** What a sleeper does about a ring. */
export function sampleMorning({ id: sessionId, settings }: WakeSession, random: Random): Step[] {
  const { type } = settings.mission;
  const { seconds, snoozes, slip } = HABITS[type];
  const about = (typical: number): number =>
    randomInteger({ min: typical * 0.5 * SECOND, max: typical * 1.5 * SECOND }, random);
  const tap = (): Step => [
    about(45),
    { type: 'phone/foreground', deliveredIds: [], tappedSessionId: sessionId },
  ];
  const snooze = (): Step[] => [
    [about(4), { type: 'wake/snooze', sessionId }],
    [0, { type: 'wake/settleSnooze', armed: true }],
    [settings.snoozeMinutes * MINUTE, { type: 'phone/tick' }],
    tap(),
  ];
  const mistakes: Step[] =
    slip && random() < 0.3 ? [[about(12), { type: 'mission/fail', sessionId, failure: slip }]] : [];
  const victory = {
    leadSpeciesId: STARTER_SPECIES_ID,
    wildSpeciesId: pickOne(SPECIES, random).id,
    difficulty: 'normal',
  } as const;
  const result = type === 'battle' ? { type, victory } : { type };

  return [
    tap(),
    ...Array.from({ length: pickOne(snoozes, random) }, snooze).flat(),
    [about(6), { type: 'wake/startMission', sessionId }],
    ...mistakes,
    [about(seconds), { type: 'mission/complete', sessionId, result }],
  ];
}
