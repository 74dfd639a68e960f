import { act, screen, userEvent, within } from '@testing-library/react-native';
import { EMPTY_DATA } from '../../src/application/state';
import { indexById } from '../../src/domain/byId';
import { createVault } from '../../src/services/storage/vault';
import { instant } from '../support/fakeClock';
import { renderApp, type AppOptions, type TestApp } from '../support/renderApp';
import { solveQuestion } from '../support/solveQuestion';
import { createTestPhone } from '../support/testPhone';
import { revealCollections } from './revealCollections';

const DAILY = {
  hour: 7,
  minute: 0,
  repeatDays: [0, 1, 2, 3, 4, 5, 6],
  mission: { type: 'arithmetic', config: { difficulty: 'easy', questionCount: 1 } },
} as const;
const BATTLE = { ...DAILY, mission: { type: 'battle', config: { difficulty: 'normal' } } } as const;

let app: TestApp;

async function press(name: string | RegExp, role = 'button') {
  await userEvent.press(screen.getByRole(role, { name }));
  await app.settle();
}

async function start(
  options: AppOptions = {},
  roster: [speciesId: string, level: number, xp: number][] = [],
) {
  const phone = createTestPhone(options);
  const creatures = roster.map(([speciesId, level, xp], index) => ({
    id: speciesId,
    speciesId,
    level,
    xp,
    discoveredAt: instant('2026-05-20T07:00') + index * 1000,
  }));
  if (creatures.length > 0) {
    const { keyValues, clock } = phone.services;
    await createVault(keyValues, clock).replaceAll(
      { ...EMPTY_DATA, creatures: indexById(creatures) },
      [],
    );
  }
  app = await renderApp({ ...options, phone });
}

async function calculateAwake(time = '2026-06-01T07:00') {
  await app.background();
  await app.advanceTo(time);
  await app.foreground();
  await press('Start mission');
  await app.advance(12_000);
  for (const digit of String(solveQuestion(screen.getByTestId('question').children.join(''))))
    await press(digit);
  await press('Submit');
  await app.advance(1000);
}

/** The fight itself is played in the mission tests. Here the opponent has to be a known one. */
async function beat(wildSpeciesId: string) {
  await press('Start mission');
  const victory = { leadSpeciesId: 'kindlepip', wildSpeciesId, difficulty: 'normal' } as const;
  await app.dispatch({
    type: 'mission/complete',
    sessionId: app.state().wake.playingId,
    result: { type: 'battle', victory },
  });
}

async function leaveForProgress() {
  await press('See report');
  await press('Back');
  await press('Progress', 'tab');
}

const isArmed = (time: string) => app.scheduled().some(({ fireAt }) => fireAt === instant(time));

describe('the Progress tab', () => {
  it('is empty on a fresh install, and can show what there is to earn', async () => {
    await start();
    await press('Progress', 'tab');
    expect(screen.getByText('No progress yet')).toBeOnTheScreen();

    await press('See what’s ahead');
    await revealCollections(app);
    expect(screen.getAllByLabelText(/Undiscovered/)).toHaveLength(12);
    await press('7-day streak, 0 of 7, Locked');
    expect(screen.getByText('Get up on 7 alarm days in a row.')).toBeOnTheScreen();
  });

  it('shows a starter with 20 xp and the first wake after one battle', async () => {
    await start({ alarms: [BATTLE], openAt: '2026-06-01T07:00' });
    await beat('radlop');
    expect(screen.getByText('Kindlepip joined you')).toBeOnTheScreen();
    expect(screen.getByText('Radlop joined you')).toBeOnTheScreen();
    expect(screen.getByText('Kindlepip gained 20 xp')).toBeOnTheScreen();

    await leaveForProgress();
    await revealCollections(app);
    expect(screen.getByTestId('lead-creature')).toHaveTextContent(/Kindlepip.*Level 120 \/ 100 xp/);
    expect(screen.getByLabelText('First wake, Jun 1, 2026, Unlocked')).toBeOnTheScreen();
    expect(screen.getByLabelText('10 battles won, 1 of 10, Locked')).toBeOnTheScreen();
    expect(screen.getAllByLabelText(/Undiscovered/)).toHaveLength(10);
  });

  it('keeps a new lead after a restart', async () => {
    await start({}, [
      ['kindlepip', 2, 40],
      ['tubbleby', 50, 0],
    ]);
    await press('Progress', 'tab');
    await revealCollections(app);
    await press('Make lead: Tubbleby');

    await app.relaunch();
    await press('Progress', 'tab');
    await revealCollections(app);
    const lead = within(screen.getByTestId('lead-creature'));
    expect(lead.getByText('Tubbleby')).toBeOnTheScreen();
    expect(lead.getByText('Highest level')).toBeOnTheScreen();
    expect(screen.getByLabelText('Make lead: Kindlepip')).toBeOnTheScreen();
  });

  it('has a page for each creature, which keeps what is still ahead a secret', async () => {
    await start({}, [
      ['kindlepip', 1, 0],
      ['brollop', 3, 0],
    ]);
    await press('Progress', 'tab');
    await revealCollections(app);
    await press('No. 9, Undiscovered, Leaf');
    expect(screen.getByText('Who could this be?')).toBeOnTheScreen();
    expect(screen.queryByText(/Radlop|Root Thump/)).toBeNull();

    await press('Back');
    await press('No. 7, Brollop, Water');
    expect(screen.getByText('Puddle Twirl')).toBeOnTheScreen();
    expect(screen.getByText('With you since May 20, 2026')).toBeOnTheScreen();
    expect(screen.getByLabelText('Form at level 3, reached')).toBeOnTheScreen();
    expect(screen.getByLabelText('Form at level 6, not reached yet')).toBeOnTheScreen();
    await press('Make lead');
    expect(app.stored('preferences')).toMatchObject([{ leadSpeciesId: 'brollop' }]);
  });
});

describe('Good morning', () => {
  it('gives the time taken and the streak, and names an achievement only once', async () => {
    await start({ alarms: [DAILY] });
    await calculateAwake();
    expect(screen.getByLabelText('Mission time: 0:12')).toBeOnTheScreen();
    expect(screen.getByText('First wake')).toBeOnTheScreen();
    expect(screen.queryByText(/Still awake|within the hour/)).toBeNull();
    await press('See report');

    await calculateAwake('2026-06-02T07:00');
    expect(screen.getByLabelText('Day streak: 2')).toBeOnTheScreen();
    expect(screen.queryByText('First wake')).toBeNull();
  });

  it.each([
    [1, 90, 'Reached level 2', '10 / 200 xp'],
    [2, 180, 'A new form at level 3', '0 / 300 xp'],
  ])('celebrates growing out of level %i', async (level, xp, news, carriedOver) => {
    await start({ alarms: [BATTLE], openAt: '2026-06-01T07:00' }, [['kindlepip', level, xp]]);
    await beat('kindlepip');
    expect(screen.getByText(news)).toBeOnTheScreen();
    expect(screen.getByText(carriedOver)).toBeOnTheScreen();
    expect(screen.queryByText('New creature')).toBeNull();
  });

  it('is not dismissed by a double tap on the last key of a mission', async () => {
    await start({ alarms: [DAILY], openAt: '2026-06-01T07:00' });
    await press('Start mission');
    const sessionId = app.state().wake.playingId;
    await act(async () => {
      app
        .runtime()
        .store.dispatch({ type: 'mission/complete', sessionId, result: { type: 'arithmetic' } });
      await app.phone.clock.advance(0);
    });

    await press('See report');
    expect(screen.getByText('Good morning')).toBeOnTheScreen();
    await press('See report');
    expect(screen.queryByText('Good morning')).toBeNull();
  });

  it('says when it will ask "Still awake?"', async () => {
    await start({ alarms: [{ ...DAILY, awakeCheckMinutes: 5 }] });
    await calculateAwake();
    expect(screen.getByText('“Still awake?” at 07:05')).toBeOnTheScreen();
  });

  it('skips the alarms of the coming hour for today only, and can undo that', async () => {
    await start({
      alarms: [
        DAILY,
        { ...DAILY, minute: 20, label: 'Backup' },
        { ...DAILY, minute: 45 },
        { ...DAILY, hour: 9 },
      ],
    });
    await calculateAwake();
    expect(screen.getByText('07:20 (Backup) and 07:45')).toBeOnTheScreen();
    const armed = () =>
      ['01T07:20', '01T07:45', '01T09:00', '02T07:20'].map((time) => isArmed(`2026-06-${time}`));

    await press('Skip them this time');
    expect(screen.getByText('2 alarms skipped this time')).toBeOnTheScreen();
    expect(armed()).toEqual([false, false, true, true]);

    await press('Undo');
    expect(armed()).toEqual([true, true, true, true]);
  });
});
