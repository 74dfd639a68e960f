import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Dimensions } from 'react-native';
import {
  enterAnswer,
  fight,
  findOddTiles,
  hitPoints,
  press,
  pressMove,
  shownQuestion,
  shownTiles,
  solveQuestions,
  tapNumbers,
} from '../support/playMissions';
import { renderApp } from '../support/renderApp';
import { solveQuestion } from '../support/solveQuestion';
import { revealCollections } from './revealCollections';

const MISSIONS = {
  arithmetic: { difficulty: 'easy', questionCount: 2 },
  colorTile: { gridSize: 3, rounds: 2 },
  numberOrder: { count: 10 },
  walking: { steps: 20 },
  shake: { shakes: 10 },
  battle: { difficulty: 'normal' },
};

const alarmWith = (type, config = MISSIONS[type]) => ({
  hour: 7,
  minute: 0,
  mission: { type, config },
});

async function startMission(type, { config = undefined, prepare = undefined, ...phone } = {}) {
  const app = await renderApp({
    alarms: [alarmWith(type, config)],
    openAt: '2026-06-01T07:00:05',
    ...phone,
  });
  prepare?.(app.phone);
  await press('Start mission');
  await app.settle();
  return app;
}

const detailsOf = (app, type) =>
  app
    .stored('timeline')
    .filter((event) => event.type === type)
    .map(({ detail }) => detail);
const progress = () => screen.getByTestId('mission-progress');
const note = () => screen.getByTestId('fallback-note');
const spoken = () =>
  jest
    .mocked(AccessibilityInfo.announceForAccessibilityWithOptions)
    .mock.calls.map(([text]) => text);

async function expectCompleted(app, type) {
  await app.settle();
  expect(screen.getByText('Good morning')).toBeOnTheScreen();
  expect(detailsOf(app, 'missionCompleted')).toEqual([type]);
  expect(app.phone.speaker.isAudible()).toBe(false);
  expect(app.scheduled()).toEqual([]);
  expect(app.phone.motion.watcherCount()).toBe(0);
}

const spies = [];
function spyOnModule(path, name) {
  spies.push(jest.spyOn(jest.requireActual(`../../src/${path}`), name));
  return spies.at(-1);
}
afterEach(() => spies.splice(0).forEach((spy) => spy.mockRestore()));

describe('from ring to report', () => {
  it.each([
    ['arithmetic', 'Arithmetic', () => solveQuestions(2)],
    ['colorTile', 'Color tile', (app) => findOddTiles(app, 2)],
    ['numberOrder', 'Number order', () => tapNumbers(1, 2, 3, 4, 5, 6, 7, 8, 9, 10)],
    ['walking', 'Walking', (app) => app.perform(() => app.phone.motion.walk(23))],
    ['shake', 'Shake', (app) => app.perform(() => app.phone.motion.shake(12))],
    ['battle', 'Battle', (app) => fight(app, 'best')],
  ])('plays %s', async (type, name, play) => {
    const app = await startMission(type);
    await play(app);
    await expectCompleted(app, type);
    expect(detailsOf(app, 'missionFailedAttempt')).toEqual([]);

    await press(/report/i);
    await app.settle();
    expect(screen.getByText('Timeline')).toBeOnTheScreen();
    expect(screen.getAllByText(new RegExp(name))[0]).toBeOnTheScreen();
  });
});

describe('Arithmetic', () => {
  it('answers a wrong answer with a new question and one failed attempt, and keeps the right ones', async () => {
    const app = await startMission('arithmetic');
    await solveQuestions(1);
    const missed = shownQuestion();
    await enterAnswer(solveQuestion(missed) + 1);
    await press('Submit');
    await app.settle();

    expect(shownQuestion()).not.toBe(missed);
    expect(screen.getByText('Not quite. Try this one.')).toBeOnTheScreen();
    expect(spoken().at(-1)).toBe(`Not quite. Try this one.\n1 of 2\n${shownQuestion()}`);
    await solveQuestions(1);
    await expectCompleted(app, 'arithmetic');
    expect(detailsOf(app, 'missionFailedAttempt')).toEqual(['wrongAnswer']);
  });

  it.each([
    ['7 − 7', 0, 'easy', 0.3],
    ['99 × 99 + 99', 9900, 'hard', 0.9999],
  ])('takes %s = %i from the keypad', async (question, answer, difficulty, draw) => {
    const { startQuiz } = jest.requireActual('../../src/domain/missions/arithmetic');
    spyOnModule('domain/missions/arithmetic', 'startQuiz').mockImplementation((level) =>
      startQuiz(level, () => draw),
    );
    const app = await startMission('arithmetic', { config: { difficulty, questionCount: 1 } });
    expect(shownQuestion()).toBe(question);
    await press('5');
    await press('Delete digit');
    await enterAnswer(answer);
    await expectCompleted(app, 'arithmetic');
  });

  it('keeps its progress when the sound returns, the phone turns and the app is left', async () => {
    const app = await startMission('arithmetic');
    await solveQuestions(1);
    await press('4');
    const question = shownQuestion();
    await app.advance(30_000);
    expect(app.phone.speaker.isAudible()).toBe(true);

    const upright = Dimensions.get('window');
    await app.perform(() => Dimensions.set({ window: { ...upright, width: 844, height: 390 } }));
    await app.background();
    await app.foreground();
    await app.perform(() => Dimensions.set({ window: upright }));
    await app.perform(() => press('2'));

    expect(shownQuestion()).toBe(question);
    expect(progress()).toHaveTextContent('1 of 2');
    expect(screen.getByLabelText('Your answer')).toHaveDisplayValue('42');
    expect(app.phone.speaker.isAudible()).toBe(false);
  });
});

describe('boards', () => {
  it('sends Number order back to 0 after 1, 2, 4, and counts no double tap', async () => {
    const app = await startMission('numberOrder');
    await tapNumbers(1, 1, 2);
    expect(progress()).toHaveTextContent('2 of 10');
    await tapNumbers(4, 4);
    await app.settle();
    expect(progress()).toHaveTextContent('0 of 10');
    expect(detailsOf(app, 'missionFailedAttempt')).toEqual(['wrongNumber']);
  });

  it('deals a Color tile round anew after a wrong tap, and takes no guess meanwhile', async () => {
    const app = await startMission('colorTile');
    await findOddTiles(app, 1);
    const { colors, odd, usual } = shownTiles();
    for (const tile of [usual, usual, odd]) await fireEvent.press(tile);
    await app.advance(1200);
    expect(shownTiles().colors).not.toEqual(colors);
    expect(progress()).toHaveTextContent('1 of 2');
    expect(detailsOf(app, 'missionFailedAttempt')).toEqual(['wrongTile']);
  });
});

describe('sensors', () => {
  it('quiets the alarm for a counted step, but not for a report of none', async () => {
    const app = await startMission('walking');
    await app.advance(30_000);
    await app.perform(() => app.phone.motion.walk(0));
    expect(app.phone.speaker.isAudible()).toBe(true);
    await app.perform(() => app.phone.motion.walk(7));
    expect(app.phone.speaker.isAudible()).toBe(false);
    expect(progress()).toHaveTextContent('7 of 20');
  });

  it('draws no text again for samples that are not shakes', async () => {
    const texts = spyOnModule('theme/typography', 'useTypeStyle');
    const app = await startMission('shake');
    texts.mockClear();
    await app.perform(() => {
      for (let sample = 0; sample < 50; sample += 1) app.phone.motion.accelerate(1 + sample / 50);
    });
    expect(texts).not.toHaveBeenCalled();
    await app.perform(() => app.phone.motion.accelerate(2.3));
    expect(texts).toHaveBeenCalled();
    expect(progress()).toHaveTextContent('1 of 10');
  });
});

describe('fallbacks', () => {
  it.each(['denied', 'askable'])(
    'turn Walking into 50 shakes, without a prompt, when motion is %s',
    async (motion) => {
      const app = await startMission('walking', { motion });
      expect(note()).toHaveTextContent(/needs motion permission/);
      await app.perform(() => app.phone.motion.shake(49));
      expect(progress()).toHaveTextContent('49 of 50');
      await app.perform(() => app.phone.motion.shake(1));
      await expectCompleted(app, 'shake');
      expect(detailsOf(app, 'missionStarted')).toEqual(['walking', 'shake:motionDenied']);
      expect(app.phone.motion.promptCount()).toBe(0);
    },
  );

  it.each([
    ['are missing', async () => false],
    ['fail', () => Promise.reject(new Error('sensor service died'))],
    ['never answer', () => new Promise(() => {})],
  ])('end in three questions when the sensors %s', async (_, answer) => {
    const prepare = ({ motion }) =>
      Object.assign(motion, { hasPedometer: answer, hasAccelerometer: answer });
    const app = await startMission('walking', { prepare });
    await app.advance(2000);
    await app.advance(2000);
    expect(note()).toHaveTextContent(/Motion can’t be sensed/);
    await solveQuestions(3);
    await expectCompleted(app, 'arithmetic');
    expect(detailsOf(app, 'missionStarted')).toEqual([
      'walking',
      'shake:noPedometer',
      'arithmetic:noAccelerometer',
    ]);
  });

  it('offer five questions after 45 seconds without progress', async () => {
    const app = await startMission('shake');
    await app.advance(40_000);
    await app.perform(() => app.phone.motion.shake());
    await app.advance(44_000);
    expect(screen.queryByText('Can’t do this now')).toBeNull();
    await app.advance(1000);
    await press('Can’t do this now');
    await solveQuestions(5);
    await expectCompleted(app, 'arithmetic');
    expect(detailsOf(app, 'missionStarted')).toEqual(['shake', 'arithmetic:cannotDo']);
  });

  it('offer them at once with a screen reader', async () => {
    jest.mocked(AccessibilityInfo.isScreenReaderEnabled).mockResolvedValue(true);
    await startMission('colorTile');
    jest.mocked(AccessibilityInfo.isScreenReaderEnabled).mockResolvedValue(false);
    await press('Can’t do this now');
    expect(progress()).toHaveTextContent('0 of 5');
  });

  function breakComponent(path, name) {
    spies.push(jest.spyOn(console, 'error').mockImplementation(() => {}));
    spyOnModule(`screens/missions/${path}/${name}`, name).mockImplementation(() => {
      throw new Error('broken on purpose');
    });
  }

  it('replace a mission that crashes with Arithmetic', async () => {
    breakComponent('battle', 'Stage');
    const app = await startMission('battle');
    expect(note()).toHaveTextContent(/stopped working/);
    await solveQuestions(3);
    await expectCompleted(app, 'arithmetic');
    expect(detailsOf(app, 'missionStarted')).toEqual(['battle', 'arithmetic:crashed']);
    expect(app.stored('creatures')).toEqual([]);
  });

  it('leave a way to stop the alarm when Arithmetic crashes too', async () => {
    breakComponent('components', 'MissionFrame');
    const app = await startMission('numberOrder');
    for (let solved = 0; solved < 3; solved += 1) {
      await fireEvent.changeText(
        screen.getByLabelText('Your answer'),
        `${solveQuestion(shownQuestion())}`,
      );
      await press('Submit');
    }
    await expectCompleted(app, 'arithmetic');
  });
});

describe('Battle', () => {
  it('gives a fresh install the starter with 20 xp, and the first wake', async () => {
    const app = await startMission('battle');
    await fight(app, 'best');
    await app.perform(() => press(/report/i));
    await app.perform(() => press('Back'));
    await app.perform(() => fireEvent.press(screen.getByRole('tab', { name: 'Progress' })));
    await revealCollections(app);

    expect(app.stored('creatures')).toContainEqual(
      expect.objectContaining({ speciesId: 'kindlepip', level: 1, xp: 20 }),
    );
    expect(screen.getByTestId('lead-creature')).toHaveTextContent(/Kindlepip.*20 \/ 100 xp/);
    expect(screen.getByLabelText(/^First wake.*Unlocked/i)).toBeOnTheScreen();
  });

  it('plays one turn for a double tap, and speaks it', async () => {
    const app = await startMission('battle');
    const before = hitPoints('wild');
    await pressMove('best');
    const after = hitPoints('wild');
    await pressMove('best');
    await app.advance(1000);
    expect(hitPoints('wild')).toBe(after);
    expect(spoken().slice(-2)).toEqual([
      `A mighty hit for ${before - after}!`,
      expect.stringContaining(`Kindlepip has ${hitPoints('lead')} left.`),
    ]);
  });

  it('counts a win when the phone is locked before the cheering ends', async () => {
    const app = await startMission('battle');
    while (hitPoints('wild') > 0) {
      await app.advance(1000);
      await pressMove('best');
    }
    await app.background();
    expect(detailsOf(app, 'missionCompleted')).toEqual(['battle']);
    expect(app.scheduled()).toEqual([]);
  });

  it('starts again at full hit points after a loss, which is a failed attempt', async () => {
    const app = await startMission('battle', { config: { difficulty: 'hard' } });
    const full = [hitPoints('lead'), hitPoints('wild')];
    await fight(app, 'worst');
    expect([hitPoints('lead'), hitPoints('wild')]).toEqual(full);
    expect(detailsOf(app, 'missionFailedAttempt')).toEqual(['battleLost']);
    await fight(app, 'best');
    await expectCompleted(app, 'battle');
  });
});

describe('the picker', () => {
  async function openSettingsOf(name, options = {}) {
    const app = await renderApp({ alarms: [alarmWith('arithmetic')], ...options });
    await app.perform(() => press('New alarm'));
    await app.perform(() => fireEvent.press(screen.getByTestId('mission-field')));
    await app.perform(() => press(new RegExp(`^${name}\\.`)));
    return app;
  }

  it('saves a mission with its settings, which stop at their bounds', async () => {
    const app = await openSettingsOf('Color tile', { alarms: [] });
    for (let presses = 0; presses < 4; presses += 1) await press('Increase Grid size');
    await press('Decrease Rounds');
    await app.perform(() => press('Use this mission'));
    await app.perform(() => press('Save'));
    expect(app.stored('alarms')).toMatchObject([
      { missionType: 'colorTile', missionConfig: { gridSize: 6, rounds: 4 } },
    ]);
  });

  it('records nothing of a battle won in Preview, and leaves the alarm armed', async () => {
    const app = await openSettingsOf('Battle');
    const before = { stored: app.phone.keyValues.snapshot(), scheduled: app.scheduled() };
    await app.perform(() => press('Preview'));
    await fight(app, 'best');
    expect(screen.getByText('That stops the alarm')).toBeOnTheScreen();
    expect(before.scheduled).not.toEqual([]);
    expect({ stored: app.phone.keyValues.snapshot(), scheduled: app.scheduled() }).toEqual(before);
  });

  it('asks for motion to preview Walking, and lets go of the sensor when it is left', async () => {
    const app = await openSettingsOf('Walking', { motion: 'askable' });
    await app.perform(() => press('Preview'));
    expect(app.phone.motion.promptCount()).toBe(1);
    expect(app.phone.motion.watcherCount()).toBe(1);
    expect(app.phone.handset.isKeptAwake()).toBe(true);
    await app.perform(() => press('Leave preview'));
    expect(app.phone.handset.isKeptAwake()).toBe(false);
    expect(app.phone.motion.watcherCount()).toBe(0);
    expect(screen.getByRole('button', { name: 'Use this mission' })).toBeOnTheScreen();
  });

  it('ends a preview when a real alarm rings', async () => {
    const app = await openSettingsOf('Shake', { at: '2026-06-01T06:59' });
    await app.perform(() => press('Preview'));
    await app.advanceTo('2026-06-01T07:00');
    expect(app.phone.motion.watcherCount()).toBe(0);
    expect(app.phone.speaker.isAudible()).toBe(true);
    await app.perform(() => press('Start mission'));
    await solveQuestions(2);
    await expectCompleted(app, 'arithmetic');
  });
});
