import type { Page } from '@playwright/test';
import { Buffer } from 'node:buffer';
import { readFileSync } from 'node:fs';
import { seriousViolations } from './support/accessibility';
import { expect, test } from './support/fixtures';

const SOUND = readFileSync('test/fixtures/sounds/cover-art.mp3').toString('base64');

function sampleBackup() {
  const sample = JSON.parse(readFileSync('test/fixtures/format-1/backup.txt', 'utf8'));
  return { ...sample, sounds: [{ ...sample.sounds[0], extension: 'mp3', base64: SOUND }] };
}

const press = (page: Page, name: string | RegExp) => page.getByRole('button', { name }).click();
const openSettings = (page: Page) => page.getByRole('tab', { name: 'Settings' }).click();

async function download(page: Page, name: RegExp) {
  const [file] = await Promise.all([page.waitForEvent('download'), press(page, name)]);
  return { name: file.suggestedFilename(), text: readFileSync(await file.path(), 'utf8') };
}

async function restore(page: Page, text: string) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), press(page, /^Restore/)]);
  await chooser.setFiles({
    name: 'copy.json',
    mimeType: 'application/json',
    buffer: Buffer.from(text),
  });
  await expect(page.getByLabel('Reports: 32')).toBeVisible();
  expect(await seriousViolations(page)).toEqual([]);
  await press(page, 'Replace and restore');
  await expect(page.getByText('Backup restored').first()).toBeVisible();
}

test('a downloaded backup outlives "Delete all data", with its sound byte for byte', async ({
  page,
  openApp,
}) => {
  await openApp();
  await openSettings(page);
  await restore(page, `\ufeff${JSON.stringify(sampleBackup(), null, 2)}`.replaceAll('\n', '\r\n'));
  const backup = await download(page, /^Back up/);
  expect(backup.name).toMatch(/^morrowkin-backup-2026-06-01-06\d{4}\.json$/);

  await press(page, 'Delete all data');
  await press(page, 'Delete everything');
  await expect
    .poll(() =>
      page.evaluate(() => Object.keys(localStorage).filter((key) => key.startsWith('morrowkin.'))),
    )
    .toEqual([]);

  await restore(page, backup.text);
  await page.reload();
  await expect(page.getByTestId('alarm-row')).toHaveCount(2);
  await openSettings(page);
  expect(JSON.parse((await download(page, /^Back up/)).text).sounds).toEqual(sampleBackup().sounds);

  const { text } = await download(page, /^Export reports/);
  expect(text.match(/"Frühstück"/g)).toHaveLength(32);
});
