import type { PlannedRing } from '../wake/types';
import {
  OBSTACLES,
  type Check,
  type Concern,
  type Evening,
  type Problem,
  type Readiness,
  type Verdict,
} from './types';

/** With any of these the alarm still sounds on time. */
const MILD: readonly Concern[] = [
  'alertsOff',
  'motionDenied',
  'noStepCounter',
  'soundMissing',
  'unanswered',
];

/** True is a problem and false is in order. Undefined was not seen, and is never called fine. */
type Finding = readonly [Check, boolean | undefined];

function findingsOf(evening: Evening, ring: PlannedRing | null): Finding[] {
  const allowed = evening.notificationsAllowed;
  const { obstacles, stepAccess, soundFileFound } = evening.inspection;
  const countsSteps = stepAccess !== null && stepAccess !== 'absent';
  // With notifications off, all their settings read as off too. That is one problem, not five.
  const telling = allowed === false ? { inexactAlarms: obstacles?.inexactAlarms } : obstacles;
  return [
    ['notificationsOff', allowed === null ? undefined : !allowed],
    ...OBSTACLES.map((obstacle): Finding => [obstacle, telling?.[obstacle]]),
    ['silentAlarm', ring ? ring.settings.volume === 0 && !ring.settings.vibrate : undefined],
    ['soundMissing', soundFileFound === null ? undefined : !soundFileFound],
    ['motionDenied', countsSteps ? stepAccess !== 'granted' : undefined],
  ];
}

function mishapsOf(evening: Evening, ring: PlannedRing | null): Concern[] {
  const { notificationsAllowed: allowed, failedRingIds, inspection } = evening;
  const mishaps: Concern[] = [];
  if (allowed && ring && failedRingIds.includes(ring.id)) mishaps.push('notArmed');
  if (allowed === null || inspection.obstacles === null) mishaps.push('unanswered');
  if (inspection.stepAccess === 'absent') mishaps.push('noStepCounter');
  return mishaps;
}

function verdictOf(ring: PlannedRing | null, problems: readonly Problem[]): Verdict {
  if (!ring) return 'noAlarm';
  if (problems.some(({ silencing }) => silencing)) return 'atRisk';
  return problems.length > 0 ? 'caution' : 'ready';
}

/** Whether the next alarm will wake the sleeper, as far as the phone lets the app know. */
export function judgeReadiness(evening: Evening): Readiness {
  const alarmRings = evening.rings.filter(({ kind }) => kind === 'alarm');
  const nextRing = alarmRings[0] ?? null;
  const findings = findingsOf(evening, nextRing);
  const checksFound = (found: boolean): Check[] =>
    findings.filter(([, finding]) => finding === found).map(([concern]) => concern);
  const problems = [...checksFound(true), ...mishapsOf(evening, nextRing)]
    .map((concern) => ({ concern, silencing: !MILD.includes(concern) }))
    .sort((one, other) => Number(other.silencing) - Number(one.silencing));
  const armed = alarmRings.filter(
    (ring) => ring.armed && ring.scheduledFor < (evening.firstUnarmedAt ?? Infinity),
  );

  return {
    verdict: verdictOf(nextRing, problems),
    nextRing,
    problems,
    cleared: checksFound(false),
    armedThrough: armed.at(-1) ?? null,
  };
}
