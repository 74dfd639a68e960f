import { Buffer } from 'node:buffer';
import type { Page } from '@playwright/test';
import { audioFixture, wavOf } from '../support/audioFixtures';
import { seriousViolations } from './support/accessibility';
import { expect, test } from './support/fixtures';
import { jumpTo } from './support/openPreview';
import { heard, listen } from './support/sound';

const button = (page: Page, name: string) => page.getByRole('button', { name, exact: true });

async function openPicker(page: Page) {
  await button(page, 'New alarm').click();
  await page.getByTestId('sound-field').click();
}

async function pick(page: Page, name: string, buffer: Buffer) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Import').click();
  await (await chooser).setFiles({ name, buffer, mimeType: 'application/octet-stream' });
}

const keptFileCount = (page: Page) =>
  page.evaluate(
    () =>
      new Promise((resolve) => {
        const opening = indexedDB.open('morrowkin-sounds');
        opening.onsuccess = () => {
          const counting = opening.result.transaction('files').objectStore('files').count();
          counting.onsuccess = () => resolve(counting.result);
        };
      }),
  );

test.beforeEach(({ page }) => listen(page));

test('a 12 MB file is refused with a message, as is each other bad file', async ({
  page,
  openApp,
}) => {
  await openApp();
  await openPicker(page);
  for (const [name, content, reason] of [
    ['big.wav', wavOf(1600), 'is larger than 10 MB'],
    ['long.wav', wavOf(301), 'is longer than 5 minutes'],
    [
      'long.mp3',
      Buffer.concat(Array(160).fill(audioFixture('bare-vbr.mp3'))),
      'is longer than 5 minutes',
    ],
    ['void.mp3', Buffer.alloc(0), 'is empty'],
    ['torn.m4a', audioFixture('tone.m4a').subarray(0, 2000), 'is damaged'],
    ['hollow.wav', wavOf(0), 'is damaged'],
    ['page.mp3', Buffer.from('<html>Not found</html>'), 'isn’t an audio file'],
    ['film.m4a', audioFixture('silent-video.mp4'), 'isn’t an audio file'],
  ] as const) {
    await pick(page, name, content);
    await expect(page.getByText(`“${name}” ${reason}`)).toBeInViewport();
    await expect(page.getByTestId('sound-row')).toHaveCount(6);
  }
  expect(await keptFileCount(page)).toBe(0);
});

test('a file of every format imports and plays', async ({ page, openApp }) => {
  await openApp();
  await openPicker(page);
  for (const [name, extension, fixture] of [
    ['Canción de mañana 🐓', '.MP3', 'cover-art.mp3'],
    ['Variable rate', '.mp3', 'bare-vbr.mp3'],
    ['Voice memo', '.M4A', 'tone.m4a'],
    ['Misnamed', '.mp3', 'tone.m4a'],
    ['Recorder', '.aac', 'tone.aac'],
    ['No extension', '', 'tone.wav'],
    ['Lossless', '.flac', 'tone.flac'],
    ['Vorbis', '.ogg', 'tone.ogg'],
    ['Voice message', '.opus', 'tone.opus'],
  ]) {
    await pick(page, name + extension, audioFixture(fixture));
    await expect(page.getByTestId('sound-row').filter({ hasText: name })).toContainText('0:02');
    await button(page, `Play ${name}`).click();
    await expect.poll(() => heard(page), { intervals: [50] }).toMatchObject([{ loop: false }]);
  }
  await expect(button(page, 'Play Voice message')).toBeVisible();
  await expect(page.getByText('Can’t be played')).toHaveCount(0);
  expect(await keptFileCount(page)).toBe(9);
  expect(await seriousViolations(page)).toEqual([]);
});

test('a ring plays at its volume, goes round, and is muted by the mission', async ({
  page,
  openApp,
}) => {
  await openApp({ alarms: [{ soundId: 'klaxon', volume: 35 }] });
  await expect(page.getByTestId('alarm-row')).toBeVisible();
  await jumpTo(page, '2026-06-01T07:00');
  await expect
    .poll(() => heard(page))
    .toEqual([
      { source: expect.stringContaining('klaxon'), volume: 0.35, loop: true, wentRound: true },
    ]);
  await button(page, 'Start mission').click();
  await expect.poll(() => heard(page)).toEqual([]);
});

test('an imported sound rings after a reload', async ({ page, openApp }) => {
  await openApp();
  await openPicker(page);
  await pick(page, 'Song.mp3', audioFixture('cover-art.mp3'));
  await expect(page.getByRole('radio', { name: 'Song' })).toBeChecked();
  await button(page, 'Done').click();
  await button(page, 'Save').click();
  await expect(page.getByTestId('alarm-row')).toBeVisible();
  await page.reload();
  await expect(page.getByTestId('alarm-row')).toBeVisible();
  await jumpTo(page, '2026-06-01T07:00');
  await expect
    .poll(() => heard(page))
    .toMatchObject([{ source: expect.stringMatching(/^blob:/), wentRound: true }]);
});

test('a ring whose autoplay is blocked starts at the first touch, with its own sound', async ({
  page,
  openApp,
}) => {
  // Every script that Playwright runs counts as a gesture, so Chromium's own block cannot be met.
  await page.addInitScript(() => {
    const { play } = HTMLMediaElement.prototype;
    HTMLMediaElement.prototype.play = () =>
      Promise.reject(new DOMException('No gesture yet', 'NotAllowedError'));
    addEventListener('pointerup', () => (HTMLMediaElement.prototype.play = play), true);
  });
  await openApp({ alarms: [{ soundId: 'bugle' }], openAt: '2026-06-01T07:00:05' });
  await expect(button(page, 'Start mission')).toBeVisible();
  await page.clock.runFor(7000);
  expect(await heard(page)).toEqual([]);
  await page.touchscreen.tap(195, 120);
  await expect
    .poll(() => heard(page))
    .toMatchObject([{ source: expect.stringContaining('bugle') }]);
});
