import { fireEvent, screen } from '@testing-library/react-native';
import { renderApp, type AppOptions } from '../support/renderApp';
import type { AudioFile } from '../support/standInSoundFiles';

async function openPicker(options?: AppOptions) {
  const app = await renderApp(options);

  async function tap(element: Parameters<typeof fireEvent.press>[0]) {
    await fireEvent.press(element);
    await app.settle();
  }
  const press = (name: string) => tap(screen.getByRole('button', { name }));

  function pick(file: AudioFile) {
    app.phone.soundFiles.offer(file);
    return press('Import');
  }

  await press('New alarm');
  await tap(screen.getByTestId('sound-field'));
  return { ...app, tap, press, pick };
}

const choice = (name: string) => screen.getByRole('radio', { name: new RegExp(`^${name},`) });

test('a 12 MB file is refused with a message, as is each other bad file', async () => {
  const app = await openPicker();
  const refusals: [AudioFile, RegExp][] = [
    [{ name: 'big.mp3', sizeBytes: 12_000_000 }, /“big.mp3” is larger than 10 MB/],
    [{ name: 'long.mp3', durationSec: 360 }, /“long.mp3” is longer than 5 minutes/],
    [{ name: 'void.mp3', sizeBytes: 0 }, /“void.mp3” is empty/],
    [{ name: 'torn.mp3', durationSec: null }, /“torn.mp3” is damaged/],
    [
      { name: '<b>$t(common.on)', bytes: new Uint8Array(9) },
      /“<b>\$t\(common.on\)” isn’t an audio/,
    ],
  ];
  for (const [file, message] of refusals) {
    await app.pick(file);
    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(screen.getAllByTestId('sound-row')).toHaveLength(6);
  }
  expect(app.stored('sounds')).toEqual([]);
  expect(app.phone.soundFiles.kept.size + app.phone.soundFiles.cached.size).toBe(0);
});

test('one preview plays at a time, choosing plays too, and leaving stops it', async () => {
  const app = await openPicker();
  const playing = () => app.phone.speaker.playing().map(({ source }) => source);

  await app.press('Play Belfry');
  expect(playing()).toEqual([{ bundledId: 'belfry' }]);
  expect(choice('Daybreak')).toBeChecked();
  await app.tap(choice('Bugle'));
  expect(playing()).toEqual([{ bundledId: 'bugle' }]);
  await app.press('Stop Bugle');
  expect(playing()).toEqual([]);

  await app.press('Play Klaxon');
  await app.perform(app.phone.speaker.finishPlaying);
  await app.press('Play Klaxon');
  await app.press('Done');
  expect(playing()).toEqual([]);
  await app.press('Save');
  expect(app.stored('alarms')).toMatchObject([{ soundId: 'bugle' }]);
  expect(app.scheduled()[0]).toMatchObject({ soundId: 'bugle' });
});

test('an imported sound is chosen, renamed, and rings', async () => {
  const app = await openPicker();
  await app.pick({ name: 'Coq au réveil.WAV', durationSec: 83 });
  expect(choice('Coq au réveil')).toBeChecked();
  expect(screen.getByText('1:23')).toBeOnTheScreen();

  await app.press('Rename or delete Coq au réveil');
  await fireEvent.changeText(screen.getByLabelText('Name'), ' ');
  await app.press('Rename');
  expect(screen.getByText('Give the sound a name.')).toBeOnTheScreen();
  await fireEvent.changeText(screen.getByLabelText('Name'), 'Rooster');
  await app.press('Rename');
  await app.press('Done');
  expect(screen.getByTestId('sound-field')).toHaveTextContent(/Rooster/);

  await app.press('Save');
  await app.kill();
  await app.advanceTo('2026-06-01T07:00');
  await app.tapNotification();
  const uri = expect.stringContaining(app.stored('sounds')[0].fileUri);
  expect(app.phone.speaker.playing()).toEqual([{ source: { uri }, volume: 0.8, loop: true }]);
});

test('deleting a sound names its alarms and moves them, and the open form, to Daybreak', async () => {
  const sound = {
    id: 'hen',
    name: 'Hen',
    kind: 'imported',
    fileUri: 'sounds/hen.mp3',
    durationSec: 9,
  } as const;
  const app = await openPicker({
    alarms: [
      { label: 'Farm', soundId: 'hen' },
      { hour: 8, label: 'Office', soundId: 'bugle' },
    ],
    actions: [{ type: 'sounds/add', sound }],
  });
  await app.tap(choice('Hen'));
  expect(screen.getByText('Can’t be played. Daybreak rings instead.')).toBeOnTheScreen();

  await app.press('Rename or delete Hen');
  await app.press('Delete sound');
  expect(screen.getByText('This alarm will ring with Daybreak instead:')).toBeOnTheScreen();
  expect(screen.getByText('Farm')).toBeOnTheScreen();
  await app.press('Delete');

  expect(screen.getAllByTestId('sound-row')).toHaveLength(6);
  await app.press('Done');
  await app.press('Save');
  expect(app.stored('alarms').map(({ soundId }) => soundId)).toEqual([
    'daybreak',
    'bugle',
    'daybreak',
  ]);
  expect(app.stored('sounds')).toEqual([]);
});
