import { act, screen, within } from '@testing-library/react-native';
import { instant } from '../support/fakeClock';
import { press, shownQuestion, solveQuestions } from '../support/playMissions';
import { renderApp, type TestApp } from '../support/renderApp';

const DAILY = { repeatDays: [0, 1, 2, 3, 4, 5, 6], label: 'Work' };
const RINGING = '2026-06-01T07:00:10';

const button = (name: string) => screen.queryByRole('button', { name });

async function tap(app: TestApp, name: string | RegExp) {
  await press(name);
  await app.settle();
}

async function getUp(app: TestApp) {
  await tap(app, 'Start mission');
  await solveQuestions(3);
  await app.settle();
  expect(screen.getByText('Good morning')).toBeOnTheScreen();
  await tap(app, /report/);
}

test('the last snooze hides the button, and the report counts it after a restart', async () => {
  const app = await renderApp({
    alarms: [{ ...DAILY, maxSnoozes: 1, volume: 60 }],
    openAt: RINGING,
  });
  expect(screen.getByText('07:00')).toBeOnTheScreen();
  expect(app.phone.speaker.playing()).toMatchObject([{ volume: 0.6, loop: true }]);
  await tap(app, 'Snooze');
  expect(app.phone.speaker.isAudible()).toBe(false);
  expect(app.scheduled()[0].fireAt).toBe(instant('2026-06-01T07:05:10'));

  await app.kill();
  await app.advanceTo('2026-06-01T07:05:20');
  await app.tapNotification();
  expect(button('Snooze')).toBeNull();
  await getUp(app);
  expect(screen.getByLabelText('Snoozes: 1')).toBeOnTheScreen();

  await app.relaunch();
  expect(app.stored('sessions')).toMatchObject([{ state: 'completed', snoozeCount: 1 }]);
  expect(app.scheduled()[0].fireAt).toBe(instant('2026-06-02T07:00'));
});

test("a snooze shows its countdown, though the app was left on yesterday's report", async () => {
  const app = await renderApp({ alarms: [DAILY], openAt: RINGING });
  await getUp(app);
  await app.background();
  await app.advanceTo('2026-06-02T07:00:10');
  await app.tapNotification();
  await tap(app, 'Snooze');
  expect(screen.getByTestId('snooze-card')).toHaveTextContent(/5:00 left/);
  await getUp(app);
  await tap(app, 'Back');
  expect(screen.getAllByTestId('report-row')).toHaveLength(2);
});

test('a double tap on Snooze reaches no switch in the list beneath', async () => {
  const app = await renderApp({ alarms: [DAILY], openAt: '2026-06-01T06:59:59' });
  await app.advance(1000);
  await press('Snooze');
  await act(() => app.phone.clock.advance(0));
  expect([button('Snooze'), screen.queryByRole('switch')]).toEqual([null, null]);
  await app.settle();
  expect(screen.getByRole('switch')).toBeChecked();
});

test('the sound returns after 30 idle seconds, and the mission keeps its progress', async () => {
  const app = await renderApp({ alarms: [DAILY], openAt: RINGING });
  await tap(app, 'Start mission');
  await solveQuestions(1);
  const question = shownQuestion();
  await app.advance(29_000);
  expect([app.phone.speaker.isAudible(), app.phone.handset.isVibrating()]).toEqual([false, false]);

  await app.advance(1000);
  expect([app.phone.speaker.isAudible(), app.phone.handset.isVibrating()]).toEqual([true, true]);
  expect(screen.getByText('Keep going to quiet it')).toBeOnTheScreen();
  expect(shownQuestion()).toBe(question);
  await solveQuestions(2);
  await app.settle();
  expect(screen.getByText('Good morning')).toBeOnTheScreen();
});

test('a snooze that cannot be scheduled keeps ringing and says why', async () => {
  const app = await renderApp({ alarms: [DAILY], openAt: RINGING });
  app.phone.notifier.scheduling.failAlways();
  await tap(app, 'Snooze');
  expect(screen.getByText(/wouldn’t schedule the next ring/)).toBeOnTheScreen();
  expect(app.phone.speaker.isAudible()).toBe(true);
});

test('two alarms of one minute share a screen and a mission, on a 12-hour phone', async () => {
  const time = { hour: 0, minute: 5 };
  const app = await renderApp({
    alarms: [
      { ...time, label: 'Flight' },
      { ...time, label: 'Taxi' },
    ],
    region: { uses24Hours: false },
    openAt: '2026-06-02T00:05:10',
  });
  expect(screen.getByText('12:05 AM')).toBeOnTheScreen();
  expect(screen.getByText('Flight')).toBeOnTheScreen();
  expect(screen.getByText('Also ringing: Taxi')).toBeOnTheScreen();
  await getUp(app);
  expect(screen.getAllByTestId('timeline-event')[0]).toHaveTextContent(/12:05:00\sAM/);
  expect(app.stored('sessions').map(({ state }) => state)).toEqual(['completed', 'completed']);
  expect(app.scheduled()).toEqual([]);
});

describe('"Still awake?"', () => {
  async function upAndAsked() {
    const app = await renderApp({ alarms: [{ ...DAILY, awakeCheckMinutes: 3 }], openAt: RINGING });
    await getUp(app);
    return app;
  }

  test('is answered with a button, which the report shows', async () => {
    const app = await upAndAsked();
    await app.advanceTo('2026-06-01T07:03:25');
    expect(screen.getByText('0:45')).toBeOnTheScreen();
    await tap(app, 'I’m awake');
    expect(
      within(screen.getAllByTestId('timeline-event').at(-1)).getByText('You answered in time'),
    ).toBeOnTheScreen();
    expect(app.scheduled()[0].fireAt).toBe(instant('2026-06-02T07:00'));
  });

  test('rings a closed app again, and both rings share one report', async () => {
    const app = await upAndAsked();
    await app.kill();
    await app.advanceTo('2026-06-01T07:04:15');
    await app.tapNotification();
    await getUp(app);
    expect(screen.getByText('“Still awake?” went unanswered')).toBeOnTheScreen();
    expect(screen.getAllByText('Alarm rang')).toHaveLength(2);
    await tap(app, 'Back');
    expect(screen.getAllByTestId('report-row')).toHaveLength(1);
  });
});
