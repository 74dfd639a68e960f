import { expect, it } from 'vitest';
import { WEEKDAYS } from '../../../src/domain/time/calendar';
import { bedside } from '../../support/bedside';
import { instant } from '../../support/fakeClock';

const ONCE = { repeatDays: [] };

it.each([
  [
    'across the end of summer time',
    'Europe/Berlin',
    '2026-10-23T12:00',
    { hour: 8, repeatDays: [1] },
    '2026-10-26T07:00Z',
  ],
  ['across its start', 'Europe/London', '2030-03-30T08:00', {}, '2030-03-31T06:00Z'],
  [
    'later today',
    'Europe/Berlin',
    '2026-06-01T06:00',
    { ...ONCE, minute: 30 },
    '2026-06-01T05:30Z',
  ],
  [
    'for the current minute',
    'Europe/Berlin',
    '2026-06-01T07:30',
    { ...ONCE, minute: 30 },
    '2026-06-02T05:30Z',
  ],
  [
    'for a skipped time',
    'Europe/Berlin',
    '2026-03-28T23:00',
    { hour: 2, minute: 30 },
    '2026-03-29T03:30+02:00',
  ],
  [
    'for a repeated time',
    'Europe/Berlin',
    '2026-10-24T23:00',
    { hour: 2, minute: 30 },
    '2026-10-25T02:30+02:00',
  ],
])('arms one ring %s', async (_, zone, at, draft, expected) => {
  const app = await bedside({ zone, at });
  await app.save('a', draft);
  const sameDay = app.armed().filter((ring) => ring < instant(expected) + 12 * 3_600_000);
  expect(sameDay).toEqual([instant(expected)]);
  expect(app.stored('rings')).toContainEqual(
    expect.objectContaining({ scheduledFor: new Date(expected).toISOString(), armed: true }),
  );
});

it('rings on exactly the chosen days, for each of the 127 sets', async () => {
  const app = await bedside({ at: '2026-05-31T00:00' });
  for (let set = 1; set < 128; set += 1) {
    const repeatDays = WEEKDAYS.filter((day) => set & (1 << day));
    await app.save('a', { repeatDays });
    const week = app.armed().filter((at) => at < instant('2026-06-07T00:00'));
    expect(week.map((at) => new Date(at).getUTCDay())).toEqual(repeatDays);
    expect(app.stored('alarms')[0].repeatDays).toEqual(repeatDays);
  }
});

it('follows the wall clock into a new zone once the app is opened', async () => {
  const app = await bedside({ at: '2026-06-01T20:00' });
  await app.save('a');
  await app.setForeground(false);
  app.phone.clock.setZone('Europe/London');
  await app.setForeground(true);
  expect(app.phone.notifier.scheduled()[0].fireAt).toBe(instant('2026-06-02T06:00Z'));
  expect(app.stored('rings')[0].scheduledFor).toBe('2026-06-02T06:00:00.000Z');
});

it('still rings when the zone jumps over its time while the app is open', async () => {
  const app = await bedside({ at: '2026-06-01T06:30', zone: 'Europe/London' });
  await app.save('a');
  app.phone.clock.setZone('Europe/Berlin');
  await app.phone.clock.advance(60_000);
  expect(app.stage()).toBe('ringing');
});

it('keeps a chosen date through relaunches', async () => {
  const app = await bedside({ zone: 'America/Chicago', at: '2026-09-18T21:00' });
  await app.save('a', { ...ONCE, chosenDate: '2026-09-22' });
  await app.sleepUntil('2026-09-19T21:00');
  await app.sleepUntil('2026-09-21T08:00');
  expect(app.armed()).toEqual([instant('2026-09-22T12:00Z')]);
  expect(app.stored('alarms')[0].enabled).toBe(true);
});

it('does not replay a completed ring when the clock is set back', async () => {
  const app = await bedside();
  await app.save('a');
  await app.sleepUntil('2026-06-01T07:01');
  await app.complete();
  await app.act({ type: 'reports/delete', report: Object.values(app.state().sessions)[0] });
  app.phone.clock.setTime('2026-06-01T06:00');
  await app.relaunch();
  expect(app.armed()[0]).toBe(instant('2026-06-02T07:00'));
  expect(app.stored('sessions')).toEqual([]);
});

it('arms again the rings that a wrong clock marked missed', async () => {
  const app = await bedside();
  await app.save('daily');
  await app.save('once', { ...ONCE, hour: 9 });
  await app.sleepUntil('2027-06-01T12:00');
  expect(app.stored('sessions')).toHaveLength(9);

  app.phone.clock.setTime('2026-06-01T06:05');
  await app.relaunch();
  expect(app.armed().slice(0, 2)).toEqual([
    instant('2026-06-01T07:00'),
    instant('2026-06-01T09:00'),
  ]);
  expect(app.stored('sessions')).toEqual([]);
  expect(app.state().tally.mornings).toEqual({});
});
