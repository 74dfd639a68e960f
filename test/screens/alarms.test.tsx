import { screen } from '@testing-library/react-native';
import { instant } from '../support/fakeClock';
import { solveQuestions } from '../support/playMissions';
import {
  app,
  armed,
  DAILY,
  expectText,
  launch,
  MONDAY,
  nextRing,
  press,
  rows,
  send,
  speakTo,
  swipe,
  THIRTY,
  TUESDAY,
  typeTime,
} from './alarmScreens';

describe('the alarm list', () => {
  test('a fresh install shows three empty states and asks for nothing', async () => {
    await launch({ notifications: 'askable' });
    expectText('No alarms yet');
    expectText(/Keep a backup alarm/);
    expect(screen.getByRole('button', { name: 'Create' })).toBeOnTheScreen();
    expect(screen.queryByTestId('notifications-off')).toBeNull();
    await press('Reports', 'tab');
    expectText('Your first morning report appears after a wake-up.');
    await press('Progress', 'tab');
    expectText('No progress yet');
    expect([app.scheduled(), app.phone.notifier.promptCount()]).toEqual([[], 0]);
  });

  test('a swiped alarm comes back with Undo, and so do its notifications', async () => {
    await launch({ alarms: [DAILY] });
    const [stored, scheduled] = [app.stored('alarms'), app.scheduled()];
    await swipe(0, -60);
    expect(rows()).toHaveLength(1);
    await swipe(0, -220);
    expectText('No alarms yet');
    expect([app.stored('alarms'), app.scheduled()]).toEqual([[], []]);
    await press('Undo');
    expect(rows()).toHaveLength(1);
    expect([app.stored('alarms'), app.scheduled()]).toEqual([stored, scheduled]);
  });

  test('after two deletions by screen reader, Undo brings back only the second', async () => {
    await launch({ alarms: [{ label: 'A' }, { hour: 8, label: 'B' }] });
    await speakTo(screen.getByRole('button', { name: /^07:00, A/ }), 'delete');
    await app.advance(1000);
    await speakTo(screen.getByRole('button', { name: /^08:00, B/ }), 'delete');
    await press('Undo');
    expect(app.stored('alarms')).toMatchObject([{ id: 'alarm-2', label: 'B' }]);
    expect(armed()).toEqual([instant('2026-06-01T08:00')]);
  });

  test('a toggle disarms and arms its alarm, and draws no other row', async () => {
    await launch({ alarms: THIRTY });
    expect(rows()).toHaveLength(30);
    const toggleOf = (time) => screen.getByRole('switch', { name: `Alarm ${time}` });
    const summaryOf = (time) =>
      screen.getByRole('button', { name: new RegExp(`^${time}`) }).props.onAccessibilityAction;
    const [own, neighbor] = ['07:00', '07:01'].map(summaryOf);

    await send(toggleOf('07:00'), 'press');
    expect(app.stored('alarms')[0].enabled).toBe(false);
    expect(armed('alarm-1@')).toEqual([]);
    expect(nextRing()).toHaveTextContent(/07:01/);
    // A row makes new handlers whenever it is drawn.
    expect(summaryOf('07:00')).not.toBe(own);
    expect(summaryOf('07:01')).toBe(neighbor);

    await send(toggleOf('07:00'), 'press');
    expectText('Rings in 1 h');
    expect(armed('alarm-1@')[0]).toBe(MONDAY);
  });

  test('the time until the next ring runs down', async () => {
    await launch({ alarms: [DAILY] });
    await app.advanceTo('2026-06-01T06:02');
    expect(nextRing()).toHaveTextContent(/07:00Today · in 58 min/);
  });

  test('a 12-hour phone gets AM and PM', async () => {
    const alarms = [
      { hour: 0, minute: 5 },
      { hour: 12, minute: 5 },
      { hour: 19, minute: 30 },
    ];
    await launch({ alarms, region: { uses24Hours: false } });
    [/^12:05 AM/, /^12:05 PM/, /^7:30 PM/].forEach((time, index) =>
      expect(rows()[index]).toHaveTextContent(time),
    );
    expect(nextRing()).toHaveTextContent(/12:05 PM/);
  });

  test('only the alarm whose scheduling failed shows "Not armed"', async () => {
    await launch({ alarms: [{ hour: 8 }] });
    app.phone.notifier.scheduling.failWhen(({ sessionId }) => !sessionId?.startsWith('alarm-1'));
    await press('New alarm');
    await press('Save');
    expect(rows()[0]).toHaveTextContent(/^07:00.*Not armed/);
    expect(rows()[1]).not.toHaveTextContent(/Not armed/);
    expect(app.stored('alarms')).toHaveLength(2);
    expect(armed()).toEqual([instant('2026-06-01T08:00')]);
  });

  test('a refused prompt keeps the alarm, and the red banner leads to the fix', async () => {
    await launch({ notifications: 'askable' });
    app.phone.notifier.answerPromptWith('askable');
    await press('Create');
    await press('Save');
    expect([app.stored('alarms').length, app.scheduled()]).toEqual([1, []]);

    app.phone.notifier.answerPromptWith('denied');
    await press('Allow notifications');
    await press('Open settings');
    expect(app.phone.notifier.settingsOpened()).toHaveLength(1);

    await app.background();
    app.phone.notifier.setPermission('granted');
    await app.foreground();
    expect(screen.queryByTestId('notifications-off')).toBeNull();
    expect(armed()).toEqual([MONDAY]);
  });
});

describe('a snoozed alarm', () => {
  test.each([
    ['switched off', () => press('Alarm 07:00', 'switch')],
    ['deleted', () => swipe(0, -220)],
  ])('still rings once it is %s, and then leaves nothing scheduled', async (_, change) => {
    await launch({ alarms: [DAILY], openAt: MONDAY });
    await press('Snooze');
    await app.advance(2000);
    expect(screen.getByTestId('snooze-card')).toHaveTextContent(/4:58.*again at 07:05/);
    await change();
    expectText(/later rings only/);
    expect(armed()).toEqual([instant('2026-06-01T07:05')]);

    await press('Start mission');
    await solveQuestions(3);
    await app.advance(2000);
    expect(app.stored('sessions')).toMatchObject([{ state: 'completed', snoozeCount: 1 }]);
    expect(app.scheduled()).toEqual([]);
  });

  test('warns to keep the app open while notifications are denied', async () => {
    await launch({ alarms: [DAILY], at: '2026-06-01T06:59', notifications: 'denied' });
    await app.advanceTo(MONDAY);
    await press('Snooze');
    expect(screen.getByTestId('snooze-card')).toHaveTextContent(/Keep Morrowkin open/);
    await press(/^07:00/);
    expectText(/later rings only/);
  });
});

describe("a row's actions", () => {
  test('Skip next can be undone, and holds through a launch', async () => {
    await launch({ alarms: [DAILY] });
    await send(screen.getByRole('button', { name: /^07:00/ }), 'longPress');
    await press(/Skip next/);
    await press('Undo');
    expect(armed()[0]).toBe(MONDAY);

    await press('More for 07:00');
    await press(/Skip next/);
    await app.relaunch();
    expect(rows()[0]).toHaveTextContent(/Skips Mon, Jun 1/);
    expect(nextRing()).toHaveTextContent(/Tomorrow/);
    expect(app.stored('alarms')).toMatchObject([{ skippedDates: ['2026-06-01'] }]);
    expect(app.scheduled()[0].fireAt).toBe(TUESDAY);
  });

  test('skipping all spares an alarm that was set for a date', async () => {
    await launch({ alarms: [DAILY, { hour: 4, chosenDate: '2026-06-22' }] });
    await press('Skip or pause all');
    await press(/Skip next/);
    expect(armed('alarm-1')[0]).toBe(TUESDAY);
    expect(armed('alarm-2')).toEqual([instant('2026-06-22T04:00')]);
  });

  test('pausing all arms the first rings after the pause, and one alarm can resume', async () => {
    await launch({ alarms: [DAILY, { ...DAILY, hour: 8 }] });
    await press('Skip or pause all');
    await press(/Pause until a date/);
    await press(/June 15/);
    rows().forEach((row) => expect(row).toHaveTextContent(/Paused until Mon, Jun 15/));
    expect(armed().slice(0, 2)).toEqual([instant('2026-06-15T07:00'), instant('2026-06-15T08:00')]);

    await press('More for 07:00');
    await press(/Resume/);
    expect(app.stored('alarms').map(({ pausedUntil }) => pausedUntil ?? null)).toEqual([
      null,
      '2026-06-15',
    ]);
    expect([armed('alarm-1')[0], armed('alarm-2')[0]]).toEqual([
      MONDAY,
      instant('2026-06-15T08:00'),
    ]);
  });

  test('Duplicate starts a new alarm from the old one', async () => {
    await launch({ alarms: [{ label: 'Gym', volume: 35 }] });
    await press('More for 07:00, Gym');
    await press(/Duplicate/);
    await typeTime('7', '20');
    await press('Save');
    expect(app.stored('alarms')).toMatchObject([
      { id: 'alarm-1', minute: 0 },
      { label: 'Gym', volume: 35, minute: 20 },
    ]);
    expect(armed()).toEqual([MONDAY, instant('2026-06-01T07:20')]);
  });

  test('"I\'m already up" comes two hours before a ring, and its mission clears that ring', async () => {
    await launch({ alarms: [DAILY], at: '2026-06-01T04:59' });
    expect(screen.queryByText('I’m already up')).toBeNull();
    await app.advanceTo('2026-06-01T05:00');
    await press('I’m already up');
    expect(armed()[0]).toBe(MONDAY);
    await solveQuestions(3);
    await app.advance(2000);
    expect(app.stored('sessions')).toMatchObject([{ state: 'completed' }]);
    expect(app.scheduled()[0].fireAt).toBe(TUESDAY);
  });
});

describe('rings without a row', () => {
  test('a nap takes two taps, counts down, and can be canceled', async () => {
    await launch({ notifications: 'askable' });
    await press('Nap');
    await press(/^20\s+min/);
    await app.advance(5000);
    expect(screen.getByTestId('pending-ring')).toHaveTextContent(/Nap · 06:20Rings in 19 min 55 s/);
    expect([app.stored('alarms'), armed()]).toEqual([[], [instant('2026-06-01T06:20')]]);
    await press('Cancel nap');
    expect([app.stored('rings'), app.scheduled()]).toEqual([[], []]);
  });

  test('"Still awake?" says when it will ask', async () => {
    await launch({ alarms: [{ awakeCheckMinutes: 5 }], openAt: MONDAY });
    await press('Start mission');
    await solveQuestions(3);
    await app.advance(2000);
    await app.relaunch();
    expect(screen.getByTestId('awake-check')).toHaveTextContent(/07:05Asks in 4 min/);
    expect(app.stored('rings')).toMatchObject([{ kind: 'recheck' }]);
    expect(armed()).toHaveLength(1);
  });
});
