// The lives that fast-check draws: plain data, so a failing one can be shrunk and printed.
import fc from 'fast-check';

import { DAY, HOUR, MINUTE, SECOND } from '../phone/time';

type ValueOf<Drawn> = Drawn extends fc.Arbitrary<infer Value> ? Value : never;

/** Among them: half-hour offsets and changes, changes at midnight, and both sides of the date line. */
const ZONES = [
  'Europe/Berlin',
  'Europe/London',
  'America/Chicago',
  'America/Santiago',
  'Asia/Kathmandu',
  'Australia/Lord_Howe',
  'Pacific/Auckland',
  'Pacific/Honolulu',
];

const upTo = (max: number, min = 0) => fc.integer({ min, max });
const oneIn = (chances: number) => upTo(chances - 1).map((drawn) => drawn === chances - 1);

const weighted = <Drawn extends fc.Arbitrary<unknown>>(...choices: [number, Drawn][]) =>
  fc.oneof(...choices.map(([weight, arbitrary]) => ({ weight, arbitrary }))) as fc.Arbitrary<
    ValueOf<Drawn>
  >;

const deed = <const Type extends string, Fields extends object>(
  type: Type,
  fields?: { [Name in keyof Fields]: fc.Arbitrary<Fields[Name]> },
) =>
  fc.record({ type: fc.constant(type), ...fields }, { noNullPrototype: true }) as fc.Arbitrary<
    { type: Type } & Fields
  >;

const shape = <Fields extends object>(fields: {
  [Name in keyof Fields]: fc.Arbitrary<Fields[Name]>;
}) => fc.record(fields, { noNullPrototype: true }) as fc.Arbitrary<Fields>;

/** Chooses among the alarms or reports that there are at the time. */
const pick = upTo(999);

const setting = shape({
  time: weighted(
    [4, shape({ minutes: fc.constantFrom(390, 420, 421, 425, 430, 450) })],
    [2, shape({ minutes: fc.constantFrom(0, 30, 90, 135, 150, 1410, 1439) })],
    [2, shape({ minutes: upTo(1439) })],
    [1, shape({ fromNow: upTo(12) })],
  ),
  weekdays: weighted(
    [3, fc.constant([0, 1, 2, 3, 4, 5, 6])],
    [2, fc.subarray([0, 1, 2, 3, 4, 5, 6])],
    [3, fc.constant([])],
  ),
  inDays: weighted([2, fc.constant(null)], [1, upTo(12)]),
  sound: upTo(5),
  vibrate: fc.boolean(),
  volume: upTo(100),
  snoozeMinutes: weighted([2, fc.constant(5)], [1, upTo(30, 1)]),
  maxSnoozes: upTo(4),
  fadeInSeconds: weighted([4, fc.constant(0)], [1, upTo(60)]),
  awakeCheckMinutes: weighted([4, fc.constant(null)], [1, upTo(15, 3)]),
  battle: oneIn(3),
});

const linger = deed('linger', {
  ms: weighted([20, upTo(70 * SECOND)], [4, upTo(6 * MINUTE)], [1, upTo(18 * MINUTE)]),
});

const wakeStep = weighted(
  [5, deed('finishMission')],
  [4, deed('snooze')],
  [2, deed('startMission')],
  [2, linger],
);

const dayStep = weighted(
  [6, deed('add', { setting })],
  [5, deed('edit', { pick, setting, retime: fc.boolean() })],
  [2, deed('duplicate', { pick })],
  [4, deed('toggle', { pick })],
  [5, deed('remove', { pick, undo: oneIn(3) })],
  [4, deed('skip', { pick, all: oneIn(4), undo: oneIn(5) })],
  [2, deed('pause', { pick, all: oneIn(4), days: upTo(9, 1), undo: oneIn(5) })],
  [3, deed('resume', { pick, all: fc.boolean() })],
  [3, deed('nap', { minutes: fc.constantFrom(10, 20, 30, 90) })],
  [2, deed('test')],
  [1, deed('callOff', { pick })],
  [4, deed('alreadyUp', { ms: upTo(40 * SECOND), abandon: oneIn(4) })],
  [3, deed('deleteReport', { pick })],
  [1, deed('crossBorder', { zone: fc.constantFrom(...ZONES) })],
  [2, deed('backUp')],
  [
    1,
    weighted(
      [9, deed('restore')],
      [1, deed('eraseAll')],
      [2, deed('stackAlarms', { setting, gap: upTo(3) })],
    ),
  ],
  [5, linger],
);

const failureRate = weighted([3, fc.constant(0)], [1, fc.constantFrom(0.05, 0.3, 0.6, 1)]);

const visitOf = <Drawn>(step: fc.Arbitrary<Drawn>) =>
  deed('visit', {
    by: fc.constantFrom('tap', 'tap', 'icon', 'iconAfterSwiping'),
    startsHidden: oneIn(6),
    steps: fc.array(step, { maxLength: 3 }),
    failureRates: weighted(
      [4, fc.constant(undefined)],
      [
        1,
        shape({
          read: failureRate,
          write: failureRate,
          schedule: failureRate,
          cancel: failureRate,
          query: failureRate,
        }),
      ],
    ),
    /** The launch is part 0 of a visit, and each step is a part. */
    kill: weighted(
      [2, fc.constant(undefined)],
      [1, shape({ inPart: upTo(2), atStep: weighted([2, upTo(50)], [1, upTo(200)]) })],
    ),
    leave: fc.constantFrom('lock', 'lock', 'kill'),
  });

const phoneEvent = weighted(
  [4, deed('travel', { zone: fc.constantFrom(...ZONES) })],
  [
    1,
    deed('setClock', {
      errorMs: weighted([2, upTo(90 * MINUTE, -90 * MINUTE)], [1, upTo(2 * DAY, -2 * DAY)]),
    }),
  ],
  [3, deed('switchOff', { ms: weighted([3, upTo(5 * MINUTE)], [1, upTo(10 * HOUR)]) })],
  [2, deed('forceStop')],
  [1, deed('revoke', { what: fc.constantFrom('notifications', 'exactAlarms', 'sound') })],
  [5, deed('putPhoneRight')],
  [3, deed('evictApp')],
);

const errand = shape({
  when: weighted(
    [3, shape({ afterMs: upTo(5 * HOUR) })],
    [
      1,
      shape({
        beforeRingMs: weighted([1, upTo(SECOND)], [1, upTo(3 * MINUTE)], [1, upTo(2 * HOUR)]),
      }),
    ],
  ),
  deed: weighted([3, visitOf(dayStep)], [1, phoneEvent]),
});

const reaction = shape({
  afterMs: weighted([6, upTo(70 * SECOND)], [3, upTo(12 * MINUTE)], [1, upTo(80 * MINUTE)]),
  deed: weighted([20, visitOf(weighted([12, wakeStep], [1, dayStep]))], [1, phoneEvent]),
});

const eventfulDay = shape({
  errands: fc.array(errand, { maxLength: 2 }),
  /** What the sleeper does each time that something sounds. Then they get up, or sleep on. */
  reactions: fc.array(reaction, { maxLength: 3 }),
  sleepsThrough: oneIn(8),
  /** Days that follow without a touch of the phone. */
  daysAway: weighted([60, fc.constant(0)], [1, upTo(12, 1)]),
});

const ORDINARY_DAY: ValueOf<typeof eventfulDay> = {
  errands: [],
  reactions: [],
  sleepsThrough: false,
  daysAway: 0,
};

const day = weighted([2, fc.constant(ORDINARY_DAY)], [1, eventfulDay]);

export const lives = (maxDays: number, minDays = 0) =>
  fc.noBias(
    shape({
      startAt: upTo(Date.UTC(2027, 0, 1), Date.UTC(2026, 0, 1)),
      zone: fc.constantFrom(...ZONES),
      seed: fc.noShrink(fc.nat()),
      traySize: weighted([5, fc.constant(50)], [1, fc.constant(25)]),
      usualAlarm: setting,
      days: fc.array(day, { minLength: minDays, maxLength: maxDays, size: 'max' }),
    }),
  );

export type Life = ValueOf<ReturnType<typeof lives>>;
export type Setting = ValueOf<typeof setting>;
export type Step = ValueOf<typeof wakeStep> | ValueOf<typeof dayStep>;
export type Visit = ValueOf<ReturnType<typeof visitOf<Step>>>;
export type PhoneDeed = ValueOf<typeof phoneEvent>;
