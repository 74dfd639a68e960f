import { solveQuestion } from '../support/solveQuestion';
import { seriousViolations } from './support/accessibility';
import { expect, test } from './support/fixtures';
import { drag } from './support/touch';

async function startMission(page, openApp, type, config) {
  await openApp({
    alarms: [{ hour: 7, minute: 0, mission: { type, config } }],
    openAt: '2026-06-01T07:00:05',
  });
  await page.getByRole('button', { name: /Start mission|Mission starten/ }).click();
}

/** Gives the page an accelerometer that reads `window.g`, fifty times a second. */
const addAccelerometer = (page) =>
  page.addInitScript(`setInterval(() => {
    const accelerationIncludingGravity = { x: 0, y: 0, z: 9.81 * (window.g ?? 1) };
    dispatchEvent(new DeviceMotionEvent('devicemotion', { accelerationIncludingGravity }));
  }, 20)`);

/** How far a mission reaches past its frame, and which of its buttons are under 44 points. */
const misfitOf = (frame) =>
  frame.evaluate((element) => ({
    across: element.scrollWidth - element.clientWidth,
    down: element.scrollHeight - element.clientHeight,
    small: [...element.querySelectorAll('button')]
      .filter((button) => Math.min(button.offsetWidth, button.offsetHeight) < 44)
      .map((button) => button.ariaLabel),
  }));

// A browser has no system bars, so each window is smaller by those of the phone that it stands for.
const WINDOWS = [
  { width: 320, height: 568 - 20 },
  { width: 360, height: 640 - 72 },
  { width: 667, height: 375 },
];

const LARGEST = [
  { type: 'arithmetic', config: { difficulty: 'hard', questionCount: 10 } },
  { type: 'colorTile', config: { gridSize: 6, rounds: 10 } },
  { type: 'numberOrder', config: { count: 25 } },
  { type: 'shake', config: { shakes: 200 } },
  { type: 'battle', config: { difficulty: 'hard' } },
  { type: 'walking', config: { steps: 500 }, played: 'shake' },
  { type: 'walking', config: { steps: 500 }, played: 'arithmetic' },
];

for (const locale of ['en-US', 'de-DE']) {
  test.describe(`on small phones in ${locale}`, () => {
    test.use({ locale, viewport: WINDOWS[0] });

    for (const { type, config, played = type } of LARGEST) {
      test(`${played} ${played === type ? 'at its largest' : 'as a fallback'} fits`, async ({
        page,
        openApp,
      }) => {
        if (played === 'shake') await addAccelerometer(page);
        await startMission(page, openApp, type, config);
        const frame = page.getByTestId(`mission-${played}`);
        await expect(frame).toBeVisible();
        await expect(page.getByTestId('fallback-note')).toHaveCount(played === type ? 0 : 1);
        await page.clock.fastForward(45_000);

        for (const size of WINDOWS) {
          await page.setViewportSize(size);
          await expect
            .poll(() => misfitOf(frame), `${size.width} wide`)
            .toEqual({ across: 0, down: 0, small: [] });
          await expect(frame).toBeInViewport({ ratio: 1 });
        }
        expect(await seriousViolations(page)).toEqual([]);
      });
    }
  });
}

test('a hardware keyboard solves Arithmetic, also after a click on the keypad', async ({
  page,
  openApp,
}) => {
  await startMission(page, openApp, 'arithmetic', { difficulty: 'medium', questionCount: 2 });
  const typeAnswer = async () =>
    page.keyboard.type(`${solveQuestion(await page.getByTestId('question').innerText())}\n`);

  await typeAnswer();
  await expect(page.getByTestId('mission-progress')).toHaveText('1 of 2');
  await page.getByRole('button', { name: '8', exact: true }).click();
  await page.keyboard.press('Backspace');
  await typeAnswer();
  await expect(page.getByRole('heading', { name: 'Good morning' })).toBeVisible();
});

test('a key counts once for each tap, and not for a finger that slides off', async ({
  page,
  openApp,
}) => {
  await startMission(page, openApp, 'arithmetic', { difficulty: 'hard', questionCount: 1 });
  const key = (name) => page.getByRole('button', { name, exact: true });
  await key('7').tap();
  await key('7').tap();
  await drag(key('5'), { dx: 120 });
  await key('1').tap();
  await expect(page.getByRole('textbox')).toHaveValue('771');
});

test("the browser's motion events count as shakes", async ({ page, openApp }) => {
  await addAccelerometer(page);
  await startMission(page, openApp, 'shake', { shakes: 10 });
  await expect(page.getByTestId('mission-progress')).toHaveText('0 of 10');
  await page.evaluate('window.g = 2.5');
  await expect(page.getByRole('heading', { name: 'Good morning' })).toBeVisible();
});
