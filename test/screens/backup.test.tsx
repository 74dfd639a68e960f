import { fireEvent, screen } from '@testing-library/react-native';
import { instant } from '../support/fakeClock';
import { renderApp, type TestApp } from '../support/renderApp';
import { livedIn } from '../unit/backup/livedIn';

async function press(app: TestApp, name: string | RegExp, role = 'button') {
  await fireEvent.press(await screen.findByRole(role, { name }));
  await app.settle();
}

const openSettings = (app: TestApp) => press(app, 'Settings', 'tab');

describe('Your data', () => {
  it('brings back an alarm with its imported sound, armed, after all data was deleted', async () => {
    const { phone } = await livedIn();
    const [content] = phone.soundFiles.kept.values();
    const app = await renderApp({ phone });
    await openSettings(app);
    await press(app, /Back up /);
    expect(screen.getByText('Backup saved')).toBeOnTheScreen();

    await press(app, /Delete all data/);
    await press(app, 'Delete everything');
    expect([phone.keyValues.values.size, phone.soundFiles.kept.size]).toEqual([0, 0]);
    expect(app.scheduled()).toEqual([]);

    phone.notifier.setPermission('askable');
    phone.notifier.answerPromptWith('granted');
    phone.documents.offer(phone.documents.saved()[0]!.text);
    await press(app, /Restore /);
    for (const line of ['Alarms: 1', 'Reports: 46', 'Creatures: 2', 'Imported sounds: 1']) {
      expect(screen.getByLabelText(line)).toBeOnTheScreen();
    }
    expect(app.stored('alarms')).toEqual([]);
    await press(app, 'Replace and restore');

    const [sound] = app.stored('sounds');
    expect(app.stored('alarms')).toMatchObject([{ label: 'Work', soundId: sound?.id }]);
    expect([...phone.soundFiles.kept]).toEqual([[sound?.fileUri, content]]);
    expect(app.scheduled()[0]?.fireAt).toBe(instant('2026-06-01T07:00'));

    await app.background();
    await app.advanceTo('2026-06-01T07:00:05');
    await app.tapNotification();
    expect(phone.speaker.playing()).toMatchObject([
      { source: { uri: `file:///documents/${sound?.fileUri}` } },
    ]);
  });

  it('says why a file was refused, and waits with restoring and deleting during a snooze', async () => {
    const app = await renderApp({ alarms: [{ hour: 6, minute: 1 }] });
    await openSettings(app);
    app.phone.documents.offer('{"format":"morrowkin-backup","version":2}');
    await press(app, /Restore /);
    expect(screen.getByText(/A newer version.*Nothing was changed/)).toBeOnTheScreen();
    await press(app, 'Got it');

    await app.advanceTo('2026-06-01T06:01');
    await app.dispatch({ type: 'wake/snooze', sessionId: 'alarm-1@2026-06-01T06:01' });
    await openSettings(app);
    expect(screen.getByRole('button', { name: /Restore / })).toBeDisabled();
    expect(screen.getByRole('button', { name: /Delete all data/ })).toBeDisabled();
    expect(screen.getByText(/Finish its mission before/)).toBeOnTheScreen();
  });
});

describe('The alarm list', () => {
  it('reports alarms that cannot be read, keeps them armed, and reads them on request', async () => {
    const app = await renderApp({ alarms: [{}] });
    const scheduled = app.scheduled();
    app.phone.keyValues.reads.failWhen((key) => key === 'morrowkin.alarms');
    await app.relaunch();
    expect(screen.getByText('Couldn’t read your alarms')).toBeOnTheScreen();
    expect(app.scheduled()).toEqual(scheduled);

    app.phone.keyValues.reads.heal();
    await press(app, 'Try again');
    expect(screen.queryByText('Couldn’t read your alarms')).toBeNull();
    expect(screen.getAllByTestId('alarm-row')).toHaveLength(1);
  });

  it('reports damage until it is acknowledged, and a failed write until one succeeds', async () => {
    const app = await renderApp({ storage: { 'morrowkin.creatures': 'torn' } });
    expect(screen.getByText(/Check your progress/)).toBeOnTheScreen();
    await press(app, 'Got it');
    expect(screen.queryByText(/Check your progress/)).toBeNull();
    expect(app.phone.keyValues.values.get('morrowkin.damaged.creatures.1')).toBe('torn');

    app.phone.keyValues.writes.failAlways();
    await app.dispatch({ type: 'preferences/change', changes: { maxSnoozes: 1 } });
    expect(screen.getByText('Your latest changes aren’t saved')).toBeOnTheScreen();
    app.phone.keyValues.writes.heal();
    await press(app, 'Try again');
    expect(screen.queryByText('Your latest changes aren’t saved')).toBeNull();
    expect(app.stored('preferences')).toMatchObject([{ maxSnoozes: 1 }]);
  });
});
