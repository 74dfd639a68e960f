import { screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import { instant } from '../support/fakeClock';
import {
  adjust,
  app,
  armed,
  expectText,
  fill,
  launch,
  MONDAY,
  nextRing,
  press,
  resize,
  rows,
  send,
  THIRTY,
  typeTime,
} from './alarmScreens';

beforeEach(() => resize(390, 844));

describe('the editor', () => {
  test('saves 07:00, Monday to Friday, with three easy questions', async () => {
    await launch({ at: '2026-05-30T10:00', notifications: 'askable' });
    await press('Create');
    expect(screen.queryByRole('button', { name: 'Delete' })).toBeNull();
    await typeTime('07', '00');
    for (const day of ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday'])
      await press(day, 'checkbox');
    await press('Save');

    expect(rows()[0]).toHaveTextContent(/^07:00.*Mon–Fri/);
    expect(nextRing()).toHaveTextContent(/07:00Mon, Jun 1/);
    expectText('Rings in 1 d 21 h');
    expect(app.stored('alarms')).toMatchObject([
      {
        hour: 7,
        minute: 0,
        repeatDays: [1, 2, 3, 4, 5],
        missionType: 'arithmetic',
        missionConfig: { difficulty: 'easy', questionCount: 3 },
      },
    ]);
    expect(armed().slice(0, 6)).toEqual(
      [1, 2, 3, 4, 5, 8].map((day) => instant(`2026-06-0${day}T07:00`)),
    );
  });

  test.each([
    ['06:00', 'Today · in 1 h 30 min', '2026-06-01T07:30'],
    ['07:30', 'Tomorrow · in 1 d', '2026-06-02T07:30'],
  ])('a one-time 07:30 saved at %s rings %s', async (now, words, ringsAt) => {
    await launch({ at: `2026-06-01T${now}` });
    await press('New alarm');
    await typeTime('7', '30');
    expectText(words);
    await press('Save');
    expect(app.stored('alarms')).toMatchObject([{ hour: 7, minute: 30, repeatDays: [] }]);
    expect(armed()).toEqual([instant(ringsAt)]);
  });

  test('every field is saved, and Walking asks for motion', async () => {
    await launch({ motion: 'askable' });
    await press('New alarm');
    await press('Weekends', 'checkbox');
    await fill('Label', '  {{x}} $t(common.save) <b>  ');
    await press(/^Mission:/);
    await press(/^Walking/);
    await press('Use this mission');
    await press(/^Sound:/);
    await press(/^Bugle/, 'radio');
    await press('Back');
    await adjust('Volume', 'decrement');
    expect(app.phone.speaker.playing()).toMatchObject([
      { source: { bundledId: 'bugle' }, volume: 0.75 },
    ]);
    await press('Vibration', 'switch');
    await press('Increase Snooze length');
    await press('Decrease Maximum snoozes');
    await press(/More options/);
    await adjust('Fade-in', 'increment');
    await press('Still awake?', 'switch');
    await press('Decrease Ask after');
    await press('Save');

    const label = '{{x}} $t(common.save) <b>';
    expect(app.stored('alarms')).toMatchObject([
      {
        label,
        repeatDays: [0, 6],
        missionType: 'walking',
        soundId: 'bugle',
        volume: 75,
        vibrate: false,
        snoozeMinutes: 6,
        maxSnoozes: 2,
        fadeInSeconds: 5,
        awakeCheckMinutes: 4,
      },
    ]);
    expect(screen.getByRole('switch', { name: `Alarm 07:00, ${label}` })).toBeChecked();
    expect(app.scheduled()[0]).toMatchObject({
      fireAt: instant('2026-06-06T07:00'),
      soundId: 'bugle',
      vibrate: false,
    });
    expect(app.phone.motion.promptCount()).toBe(1);
    expect(app.phone.speaker.playing()).toEqual([]);
  });

  test('a screen reader turns the wheels, past noon and past the hour', async () => {
    await launch({ alarms: [{ hour: 11 }], region: { uses24Hours: false } });
    await press(/^11:00 AM/);
    await adjust('Hour', 'increment');
    await adjust('Minute', 'decrement');
    expect(screen.getByRole('adjustable', { name: 'AM or PM' })).toHaveAccessibilityValue({
      text: 'PM',
    });
    await adjust('AM or PM', 'decrement');
    await press('Save');
    expect(app.stored('alarms')).toMatchObject([{ id: 'alarm-1', hour: 0, minute: 59 }]);
    expect(armed()).toEqual([instant('2026-06-02T00:59')]);
  });

  test.each([
    ['a thumb', 'scrollBeginDrag'],
    ['a mouse wheel', 'momentumScrollBegin'],
  ])('a wheel follows %s, and no scrolling that layout causes', async (_, beginning) => {
    await launch();
    await press('New alarm');
    const hours = () => screen.getAllByTestId('wheel-strip', { includeHiddenElements: true })[0];
    const scrollTo = (y) => send(hours(), 'scroll', { nativeEvent: { contentOffset: { y } } });
    const { contentOffset, snapToOffsets } = hours().props;
    await scrollTo(0);
    expectText('Today · in 1 h');
    await send(hours(), beginning);
    await scrollTo(contentOffset.y + snapToOffsets[2]);
    await press('Save');
    expect(armed()).toEqual([instant('2026-06-01T09:00')]);
  });

  test('a wheel that something else scrolled goes back to the time that will be saved', async () => {
    await launch();
    await press('New alarm');
    const [hours] = screen.getAllByTestId('wheel-strip', { includeHiddenElements: true });
    const { contentOffset, snapToOffsets } = hours.props;
    ScrollView.prototype.scrollTo.mockClear();
    await send(hours, 'scroll', {
      nativeEvent: { contentOffset: { y: contentOffset.y + snapToOffsets[2] } },
    });
    await app.perform(() => jest.advanceTimersByTime(1000));
    expect(ScrollView.prototype.scrollTo.mock.calls).toEqual([
      [{ y: contentOffset.y, animated: false }],
    ]);
    await press('Save');
    expect(armed()).toEqual([MONDAY]);
  });

  test('a wrong time and a long label are named, and the form keeps its values', async () => {
    await launch();
    await press('New alarm');
    await typeTime('25', '15');
    await fill('Label', 'x'.repeat(41));
    await press('Save');
    expectText('Enter an hour from 0 to 23.');
    await fill('Hour', '8');
    await press('Save');
    expectText('Shorten the label to 40 characters or fewer.');
    expect(screen.getByLabelText('Label')).toHaveDisplayValue('x'.repeat(41));
    expect([app.stored('alarms'), app.scheduled()]).toEqual([[], []]);
    await fill('Label', 'x'.repeat(40));
    await press('Save');
    expect(armed()).toEqual([instant('2026-06-01T08:15')]);
  });

  test('a 31st alarm is refused', async () => {
    await launch({ alarms: THIRTY });
    const scheduled = app.scheduled();
    await press('New alarm');
    await fill('Label', 'One more');
    await press('Save');
    expectText(/You have 30 alarms/);
    expect(screen.getByLabelText('Label')).toHaveDisplayValue('One more');
    expect([app.stored('alarms').length, app.scheduled()]).toEqual([30, scheduled]);
  });

  test('changes are discarded only after a question', async () => {
    await launch({ alarms: [{ label: 'Gym' }] });
    await press(/^07:00, Gym/);
    await press('Close');
    await press(/^07:00, Gym/);
    await fill('Label', 'Pool');
    await press('Close');
    await press('Keep editing');
    expect(screen.getByLabelText('Label')).toHaveDisplayValue('Pool');
    await press('Close');
    await press('Discard');
    expect(rows()[0]).toHaveTextContent(/Gym/);
    expect(app.stored('alarms')).toMatchObject([{ label: 'Gym' }]);
  });

  test('Delete closes it without a question, and can be undone', async () => {
    await launch({ alarms: [{ label: 'Gym' }] });
    await press(/^07:00, Gym/);
    await fill('Label', 'Pool');
    await press('Delete');
    expectText('No alarms yet');
    expect([app.stored('alarms'), app.scheduled()]).toEqual([[], []]);
    await press('Undo');
    expect(armed()).toEqual([MONDAY]);
  });

  test('a chosen date holds through two launches, and one that has passed is refused', async () => {
    await launch({ zone: 'America/Chicago', at: '2026-08-20T09:00' });
    await press('New alarm');
    await press('Every day', 'checkbox');
    await press(/More options/);
    await press(/^Date:/);
    await press(/August 20/);
    await press('Save');
    expectText(/That date and time have passed/);
    await press(/^Date:/);
    await press('Next month');
    await press(/September 22/);
    await press('Save');
    await app.relaunch();
    await app.relaunch();
    expect(rows()[0]).toHaveTextContent(/Tue, Sep 22/);
    expect(app.stored('alarms')).toMatchObject([{ chosenDate: '2026-09-22', repeatDays: [] }]);
    expect(armed()).toEqual([instant('2026-09-22T12:00Z')]);
  });
});

describe('on a tablet', () => {
  test('the editor stands beside the list, and loses no changes', async () => {
    resize(960, 600);
    await launch({ alarms: [{ label: 'Work' }, { hour: 9, label: 'Gym' }] });
    await fill('Label', 'Office');
    await app.perform(() => resize(600, 960));
    await app.perform(() => resize(960, 600));
    await press(/^09:00, Gym/);
    await press('Keep editing');
    await press('Save');

    await adjust('Minute', 'increment');
    await press(/^09:00, Gym/);
    await press('Discard');
    await adjust('Hour', 'increment');
    await press('Save');
    expect(app.stored('alarms')).toMatchObject([{ label: 'Office' }, { label: 'Gym' }]);
    expect(armed()).toEqual([MONDAY, instant('2026-06-01T10:00')]);

    await press('Delete');
    expect(screen.getByLabelText('Label')).toHaveDisplayValue('Office');
  });
});
