import { describe, expect, it } from 'vitest';
import { selectIsNotArmed } from '../../../src/application/selectors/alarms';
import { newDraft } from '../../../src/domain/alarms/draft';
import { DEFAULT_PREFERENCES } from '../../../src/domain/preferences';
import { bedside } from '../../support/bedside';
import { instant } from '../../support/fakeClock';

const DRAFT = newDraft(DEFAULT_PREFERENCES);
const ONCE = { repeatDays: [] };

describe('saving', () => {
  it.each([
    [{ hour: 24 }, 'outOfRange', 'hour'],
    [{ minute: 1.5 }, 'outOfRange', 'minute'],
    [{ volume: 101 }, 'outOfRange', 'volume'],
    [{ snoozeMinutes: 0 }, 'outOfRange', 'snoozeMinutes'],
    [{ maxSnoozes: 11 }, 'outOfRange', 'maxSnoozes'],
    [{ awakeCheckMinutes: 2 }, 'outOfRange', 'awakeCheckMinutes'],
    [{ mission: { type: 'shake', config: { shakes: 9 } } }, 'outOfRange', 'mission'],
    [{ label: 'x'.repeat(41) }, 'labelTooLong', 'label'],
    [{ chosenDate: '2026-05-31' }, 'datePassed', 'chosenDate'],
  ])('refuses %j', async (changes, code, field) => {
    const app = await bedside();
    const result = app.dispatch({ type: 'alarms/save', id: 'a', draft: { ...DRAFT, ...changes } });
    expect(result).toEqual({ ok: false, error: { code, field } });
    expect(app.state().alarms).toEqual({});
  });

  it('counts an emoji as one character of a label', async () => {
    const app = await bedside();
    await app.save('a', { label: '\u{1F305}'.repeat(40) });
    expect(app.phone.notifier.scheduled()[0].title).toBe('\u{1F305}'.repeat(40));
  });

  it('refuses a 31st alarm, and still edits the 30th and rings a test', async () => {
    const app = await bedside();
    for (let minute = 0; minute < 30; minute += 1) await app.save(`a${minute}`, { minute });
    const result = app.dispatch({ type: 'alarms/save', id: 'more', draft: DRAFT });
    expect(result.error.code).toBe('alarmLimit');
    await app.save('a29', { hour: 6, minute: 30 });
    await app.act({ type: 'rings/test', id: 'test', mission: DRAFT.mission });
    expect(app.armed().slice(0, 2)).toEqual([
      instant('2026-06-01T06:01'),
      instant('2026-06-01T06:30'),
    ]);
  });

  it('shows only the alarm whose scheduling failed as not armed, until a retry works', async () => {
    const app = await bedside();
    app.phone.notifier.scheduling.failWhen(({ title }) => title === 'B');
    await app.save('a');
    await app.save('b', { label: 'B', hour: 8 });
    expect(['a', 'b'].map((id) => selectIsNotArmed(app.state(), id))).toEqual([false, true]);
    expect(app.stored('alarms').map(({ scheduledIds }) => scheduledIds.length > 0)).toEqual([
      true,
      false,
    ]);

    app.phone.notifier.scheduling.heal();
    await app.until('2026-06-01T06:01');
    expect(selectIsNotArmed(app.state(), 'b')).toBe(false);
    expect(app.armed()).toContain(instant('2026-06-01T08:00'));
  });

  it('starts no session for a notification from before an edit', async () => {
    const app = await bedside();
    await app.save('a', ONCE);
    app.phone.notifier.cancelling.failAlways();
    await app.save('a', { ...ONCE, hour: 9 });
    app.phone.kill();
    await app.until('2026-06-01T07:00');
    app.phone.notifier.tap();
    await app.relaunch();
    expect(app.stage()).toBe('none');
    expect(app.stored('sessions')).toEqual([]);
  });
});

describe('a one-time alarm', () => {
  it('stays on during its session without arming tomorrow, and goes off when completed', async () => {
    const app = await bedside();
    await app.save('a', ONCE);
    await app.sleepUntil('2026-06-01T07:01');
    expect(app.stored('alarms')[0].enabled).toBe(true);
    expect(app.armed()).toEqual([]);
    await app.complete();
    expect(app.stored('alarms')[0]).toMatchObject({ enabled: false, scheduledIds: [] });
    expect(app.phone.notifier.scheduled()).toEqual([]);
  });

  it.each([
    ['relabeled', (app) => app.save('a', { ...ONCE, label: 'Train' }), []],
    ['paused', (app) => app.act({ type: 'alarms/pause', ids: ['a'], until: '2026-06-08' }), []],
    ['given a new time', (app) => app.save('a', { ...ONCE, hour: 9 }), ['2026-06-01T09:00']],
  ])('rings again only at a new time, when %s during its snooze', async (_, change, rings) => {
    const app = await bedside();
    await app.save('a', ONCE);
    await app.sleepUntil('2026-06-01T07:01');
    await app.snooze();
    await change(app);
    await app.complete();
    expect(app.stored('alarms')[0].enabled).toBe(rings.length > 0);
    expect(app.armed()).toEqual(rings.map((time) => instant(time)));
  });

  it.each([
    ['granted', ['missed']],
    ['denied', []],
  ])('goes off when left until 08:01 with notifications %s', async (notifications, reports) => {
    const app = await bedside({ notifications });
    await app.save('a', ONCE);
    await app.sleepUntil('2026-06-01T08:01');
    expect(app.stored('alarms')[0].enabled).toBe(false);
    expect(app.stored('sessions').map(({ state }) => state)).toEqual(reports);
    expect(app.phone.notifier.scheduled()).toEqual([]);
  });

  it('rings tomorrow when it is switched on again after an early mission', async () => {
    const app = await bedside();
    await app.save('a', ONCE);
    await app.act({ type: 'wake/startEarly', alarmId: 'a' });
    await app.complete();
    await app.act({ type: 'alarms/switch', id: 'a', enabled: true });
    expect(app.armed()).toEqual([instant('2026-06-02T07:00')]);
  });
});

describe('skipping and pausing', () => {
  it('keeps a skip through a relaunch, and can take it back', async () => {
    const app = await bedside();
    await app.save('a');
    await app.act({ type: 'alarms/skipNext', ids: ['a'] });
    await app.relaunch();
    expect(app.phone.notifier.scheduled()[0].fireAt).toBe(instant('2026-06-02T07:00'));
    expect(app.stored('alarms')[0].skippedDates).toEqual(['2026-06-01']);
    await app.act({ type: 'alarms/resume', ids: ['a'] });
    expect(app.armed()[0]).toBe(instant('2026-06-01T07:00'));
  });

  it.each([[{}], [ONCE]])('arms the first ring after a pause at once (%j)', async (draft) => {
    const app = await bedside();
    await app.save('a', draft);
    await app.act({ type: 'alarms/pause', ids: ['a'], until: '2026-07-20' });
    expect(app.phone.notifier.scheduled()[0].fireAt).toBe(instant('2026-07-20T07:00'));
    await app.act({ type: 'alarms/resume', ids: ['a'] });
    expect(app.armed()[0]).toBe(instant('2026-06-01T07:00'));
  });

  it('undoes a skip without switching on an alarm that was switched off since', async () => {
    const app = await bedside();
    await app.save('a');
    await app.save('b', { hour: 8 });
    const alarms = Object.values(app.state().alarms);
    await app.act({ type: 'alarms/skipNext', ids: ['a', 'b'] });
    await app.act({ type: 'alarms/switch', id: 'a', enabled: false });
    await app.act({ type: 'alarms/restore', alarms });
    expect(app.stored('alarms').map(({ enabled }) => enabled)).toEqual([false, true]);
    expect(app.armed()[0]).toBe(instant('2026-06-01T08:00'));
  });

  it('keeps a skip when the label changes, and ends it when the time does', async () => {
    const app = await bedside();
    await app.save('a');
    await app.act({ type: 'alarms/skipNext', ids: ['a'] });
    await app.save('a', { label: 'Work' });
    expect(app.armed()[0]).toBe(instant('2026-06-02T07:00'));
    await app.save('a', { hour: 8 });
    expect(app.armed()[0]).toBe(instant('2026-06-01T08:00'));
  });
});
