import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import appConfig from '../../app.json';
import { instant } from '../support/fakeClock';
import { renderApp } from '../support/renderApp';
import { solveQuestion } from '../support/solveQuestion';
import { createTestPhone } from '../support/testPhone';

let app;

async function press(name, role = 'button') {
  await fireEvent.press(screen.getByRole(role, { name }));
  await app.settle();
}

async function openSettings(options) {
  app = await renderApp(options);
  await press('Settings', 'tab');
}

async function openTonight(options) {
  app = await renderApp({ alarms: [{}], ...options });
  await press('Ready for tonight');
}

const expectText = (text) => expect(screen.getByText(text)).toBeOnTheScreen();

describe('the test alarm', () => {
  test('it rings from its notification and leaves a report with both times', async () => {
    await openSettings();
    await press(/Test alarm in 1 minute/);
    expectText('Rings in 1:00');
    expect(app.scheduled()[0].fireAt).toBe(instant('2026-06-01T06:01'));
    await app.advance(2000);
    expectText('Rings in 0:58');

    await app.kill();
    await app.advanceTo('2026-06-01T06:01:20');
    await app.tapNotification();
    await app.advance(3000);
    await press('Start mission');
    for (let solved = 0; solved < 3; solved += 1) {
      const answer = solveQuestion(screen.getByTestId('question').children.join(''));
      for (const key of [...String(answer), 'Submit']) await press(key);
    }
    await press('See report');

    expectText('Morning report');
    expect(screen.getByText('Rang at').parent.parent).toHaveTextContent(/06:01:00/);
    expect(screen.getByText('Opened at').parent.parent).toHaveTextContent(/06:01:20/);
    expect(app.stored('sessions')).toMatchObject([
      {
        state: 'completed',
        rangAt: '2026-06-01T04:01:00.000Z',
        openedAt: '2026-06-01T04:01:20.000Z',
      },
    ]);
    expect(app.scheduled()).toEqual([]);

    await press('Back');
    expect(screen.getByRole('tab', { name: 'Reports' })).toBeSelected();
    expect(screen.getByTestId('report-row')).toHaveTextContent(/Test/);
  });

  test('asks for what the chosen mission needs, and can be called off', async () => {
    await openSettings({ notifications: 'askable', motion: 'askable' });
    await press(/Test mission/);
    await press(/Walking/);
    await press('Use this mission');
    await press(/Test alarm in 1 minute/);
    expect([app.phone.notifier.promptCount(), app.phone.motion.promptCount()]).toEqual([1, 1]);
    expect(app.stored('rings')).toMatchObject([
      { armed: true, settings: { missionType: 'walking' } },
    ]);
    expect(screen.getAllByText('Allowed')).toHaveLength(2);

    await press('Cancel the test alarm');
    expect([app.stored('rings'), app.scheduled()]).toEqual([[], []]);
  });

  test('without notifications it says to keep the app open, and rings there', async () => {
    await openSettings({ notifications: 'denied' });
    await press(/Test alarm in 1 minute/);
    expectText(/Keep Morrowkin open/);
    await app.advance(60_000);
    expect(screen.getByRole('button', { name: 'Start mission' })).toBeOnTheScreen();
  });
});

describe('Settings', () => {
  test('a permission is asked for while it can be, then sought in system settings', async () => {
    await openSettings({ notifications: 'denied', motion: 'askable' });
    app.phone.motion.answerPromptWith('denied');
    await press(/Motion/);
    expect(app.phone.handset.settingsVisitCount()).toBe(0);
    await press(/Motion/);
    await press(/Notifications/);
    expect(app.phone.handset.settingsVisitCount()).toBe(1);
    expect(app.phone.notifier.settingsOpened()).toHaveLength(1);

    await app.background();
    app.phone.notifier.setPermission('granted');
    app.phone.motion.setPermission('granted');
    await app.foreground();
    expect(screen.getAllByText('Allowed')).toHaveLength(2);
  });

  test('snooze defaults stop at their limits, and reach new alarms only', async () => {
    await openSettings({ alarms: [{}] });
    await press('Increase Snooze length');
    await fireEvent(screen.getByRole('button', { name: 'Decrease Maximum snoozes' }), 'longPress');
    await app.advance(1000);
    expect(screen.getByRole('button', { name: 'Decrease Maximum snoozes' })).toBeDisabled();

    await press('New alarm');
    await press('Save');
    expect(app.stored('alarms')).toMatchObject([
      { snoozeMinutes: 5, maxSnoozes: 3 },
      { snoozeMinutes: 6, maxSnoozes: 0 },
    ]);
  });

  test('theme and language apply at once and outlast a restart', async () => {
    await openSettings();
    const version = () => screen.getByText(`Morrowkin ${appConfig.expo.version}`);
    expect(version()).toHaveStyle({ color: '#1E130E' });
    await press('Night', 'radio');
    await press(/Language/);
    await press('Español', 'radio');
    expectText('Apariencia');

    await app.relaunch();
    await press('Ajustes', 'tab');
    expect(version()).toHaveStyle({ color: '#F4ECE3' });
  });

  test('the backup-alarm notice tells what silences this kind of phone', async () => {
    await openSettings();
    await press(/Keep a backup alarm/);
    expect(screen.queryByText('Silent mode') !== null).toBe(Platform.OS === 'ios');
    expect(screen.queryByText(/Force stop and/) !== null).toBe(Platform.OS === 'android');
  });
});

describe('Ready for tonight', () => {
  test('gives the date that alarms are armed through, and a sound test for the rest', async () => {
    await openTonight({ alarms: [{ repeatDays: [0, 1, 2, 3, 4, 5, 6], soundId: 'bugle' }] });
    expectText('You’re all set');
    expectText('Armed through Mon, Jun 8, 07:00');
    expectText(/can’t see/);

    await press(/Play a sound test/);
    expect(app.phone.speaker.playing()).toMatchObject([{ source: { bundledId: 'bugle' } }]);
    await press('Back');
    expect(app.phone.speaker.playing()).toEqual([]);
  });

  test('a problem that silences shows on the list, has its fix a tap away, and clears', async () => {
    app = await renderApp({ alarms: [{}], obstacles: { doNotDisturb: true } });
    await press(/Do Not Disturb is on/);
    expectText('Your alarm may not wake you');
    await press('Let alarms through');
    expect(app.phone.notifier.settingsOpened()).toEqual(['doNotDisturb']);

    app.phone.notifier.setObstacles({ doNotDisturb: false });
    await app.advance(3000);
    expectText('You’re all set');
    await press('Back');
    expect(screen.queryByTestId('tonight-prompt')).toBeNull();
  });

  test('asks for both permissions, and then arms the alarm', async () => {
    const mission = { type: 'walking', config: { steps: 20 } };
    await openTonight({ notifications: 'askable', motion: 'askable', alarms: [{ mission }] });
    expect(screen.queryByText(/Armed through/)).toBeNull();
    await press('Allow notifications');
    expectText('Almost ready');
    await press('Allow motion');
    expectText('You’re all set');
    expect(app.scheduled()[0].fireAt).toBe(instant('2026-06-01T07:00'));
  });

  test('tries again to arm a ring that the phone refused', async () => {
    const phone = createTestPhone();
    phone.notifier.scheduling.failAlways();
    await openTonight({ phone });
    expectText('The phone refused your next ring');
    phone.notifier.scheduling.heal();
    await press('Try again');
    expectText('You’re all set');
    expect(app.scheduled()[0].fireAt).toBe(instant('2026-06-01T07:00'));
  });

  test('leads from a silent alarm or a lost sound to its editor', async () => {
    const sound = {
      id: 'lost',
      name: 'Lost',
      kind: 'imported',
      fileUri: 'sounds/lost.mp3',
      durationSec: 9,
    };
    await openTonight({
      alarms: [{ volume: 0, vibrate: false }],
      actions: [{ type: 'sounds/add', sound }],
    });
    await press('Edit the alarm');
    await fireEvent(screen.getByRole('adjustable', { name: 'Volume' }), 'accessibilityAction', {
      nativeEvent: { actionName: 'increment' },
    });
    await press('Save');
    expect(app.stored('alarms')).toMatchObject([{ volume: 5 }]);
    expectText('You’re all set');

    const draft = { ...app.state().alarms['alarm-1'], soundId: 'lost' };
    await app.dispatch({ type: 'alarms/save', id: 'alarm-1', draft });
    await press('Choose another sound');
    expectText('Edit alarm');
  });

  test('says so when nothing will ring', async () => {
    await openTonight({ alarms: [] });
    expectText('No alarm is set');
    await press('Set an alarm');
    await press('Save');
    expectText('You’re all set');
  });
});
