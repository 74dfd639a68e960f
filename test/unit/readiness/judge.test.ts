import { expect, it } from 'vitest';
import { defaultSettings } from '../../../src/domain/alarms/draft';
import { DEFAULT_PREFERENCES } from '../../../src/domain/preferences';
import { judgeReadiness } from '../../../src/domain/readiness/judge';

const ring = (scheduledFor, { settings, ...rest } = {}) => ({
  id: `ring-${scheduledFor}`,
  kind: 'alarm',
  armed: true,
  scheduledFor,
  settings: { ...defaultSettings(DEFAULT_PREFERENCES), ...settings },
  ...rest,
});

const judge = ({ inspection, ...evening } = {}) =>
  judgeReadiness({
    rings: [ring(1)],
    failedRingIds: [],
    firstUnarmedAt: null,
    notificationsAllowed: true,
    inspection: { obstacles: {}, stepAccess: null, soundFileFound: null, ...inspection },
    ...evening,
  });

const reporting = (obstacles) => ({ inspection: { obstacles } });

it('clears only what the phone reported', () => {
  expect(judge(reporting({ soundsOff: false }))).toMatchObject({
    verdict: 'ready',
    problems: [],
    cleared: ['notificationsOff', 'soundsOff', 'silentAlarm'],
  });
});

it.each([
  ['notificationsOff', { notificationsAllowed: false }],
  ['notArmed', { failedRingIds: ['ring-1'] }],
  ['silentAlarm', { rings: [ring(1, { settings: { volume: 0, vibrate: false } })] }],
  ...['inexactAlarms', 'channelBlocked', 'channelSilenced', 'doNotDisturb', 'soundsOff'].map(
    (obstacle) => [obstacle, reporting({ [obstacle]: true })],
  ),
])('%s puts the morning at risk', (concern, evening) => {
  expect(judge(evening)).toMatchObject({
    verdict: 'atRisk',
    problems: [{ concern, silencing: true }],
  });
  expect(judge(evening).cleared).not.toContain(concern);
});

it.each([
  ['alertsOff', reporting({ alertsOff: true })],
  ['unanswered', reporting(null)],
  ['unanswered', { notificationsAllowed: null }],
  ['motionDenied', { inspection: { stepAccess: 'denied' } }],
  ['motionDenied', { inspection: { stepAccess: 'askable' } }],
  ['noStepCounter', { inspection: { stepAccess: 'absent' } }],
  ['soundMissing', { inspection: { soundFileFound: false } }],
])('%s calls for caution, since the alarm still sounds', (concern, evening) => {
  expect(judge(evening)).toMatchObject({
    verdict: 'caution',
    problems: [{ concern, silencing: false }],
  });
});

it('accepts an alarm that only vibrates', () => {
  expect(judge({ rings: [ring(1, { settings: { volume: 0 } })] }).verdict).toBe('ready');
});

it('tells denied notifications as one problem, and vouches for none of their settings', () => {
  const readiness = judge({
    notificationsAllowed: false,
    failedRingIds: ['ring-1'],
    ...reporting({ soundsOff: true, channelBlocked: false }),
  });
  expect(readiness.problems).toEqual([{ concern: 'notificationsOff', silencing: true }]);
  expect(readiness.cleared).toEqual(['silentAlarm']);
});

it('puts what silences first', () => {
  const { problems } = judge({ failedRingIds: ['ring-1'], ...reporting({ alertsOff: true }) });
  expect(problems.map(({ concern }) => concern)).toEqual(['notArmed', 'alertsOff']);
});

it('does not take a test or a nap for an alarm', () => {
  expect(judge({ rings: [ring(1, { kind: 'test' }), ring(2, { kind: 'nap' })] })).toMatchObject({
    verdict: 'noAlarm',
    nextRing: null,
    armedThrough: null,
  });
});

it('is armed through the last ring before the first gap', () => {
  const rings = [ring(1), ring(2), ring(9)];
  expect(judge({ rings }).armedThrough).toBe(rings[2]);
  expect(judge({ rings, firstUnarmedAt: 3 }).armedThrough).toBe(rings[1]);
  expect(judge({ rings, firstUnarmedAt: 1 }).armedThrough).toBeNull();
});
