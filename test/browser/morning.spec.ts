import { solveQuestion } from '../support/solveQuestion';
import { historyOf, storeHistory } from '../support/storedHistory';
import { createTestPhone } from '../support/testPhone';
import { expect, test } from './support/fixtures';
import { jumpTo } from './support/openPreview';

test('a whole morning works by keyboard, survives a reload and calls no other origin', async ({
  page,
  openApp,
  baseURL,
}) => {
  const origins = new Set();
  page.on('request', (request) => origins.add(new URL(request.url()).origin));

  async function tabTo(name: string | RegExp) {
    const target = page.getByRole('button', { name, exact: true });
    await expect(target).toBeVisible();
    for (let stop = 0; stop < 60; stop += 1) {
      if (await target.evaluate((element) => element === document.activeElement)) break;
      await page.keyboard.press('Tab');
    }
    await expect(target).toBeFocused();
    await page.keyboard.press('Enter');
  }

  await openApp({ at: '2026-06-01T06:55' });
  await tabTo('New alarm');
  await tabTo('Save');
  await expect(page.getByTestId('alarm-row')).toBeVisible();
  await jumpTo(page, '2026-06-01T07:00');
  await page.keyboard.press('Escape');
  await tabTo('Snooze');
  await expect(page.getByRole('tab', { name: 'Alarms' })).toBeVisible();
  await jumpTo(page, '2026-06-01T07:06');
  await expect(page.getByRole('button', { name: 'Snooze', exact: true })).toBeVisible();
  await tabTo('Start mission');
  for (let solved = 0; solved < 3; solved += 1) {
    const question = await page.getByTestId('question').innerText();
    await page.keyboard.type(`${solveQuestion(question)}\n`);
  }
  await tabTo(/report/);
  await expect(page.getByLabel('Snoozes: 1')).toBeVisible();

  await page.reload();
  await page.getByRole('tab', { name: 'Reports' }).click();
  await page.getByTestId('report-row').click();
  await expect(page.getByTestId('timeline-event').first()).toContainText('07:00:00');
  expect([...origins]).toEqual([new URL(baseURL).origin]);
});

test('scrolling reaches the oldest archived report', async ({ page, openApp }) => {
  const phone = createTestPhone();
  await storeHistory(phone, historyOf({ days: 100 }));
  await openApp({ storage: phone.keyValues.snapshot() });
  await page.getByRole('tab', { name: 'Reports' }).click();
  await page.getByTestId('report-row').first().hover();

  await expect(async () => {
    await page.mouse.wheel(0, 1500);
    await expect(page.getByRole('button', { name: /21 February/ })).toBeVisible({ timeout: 200 });
  }).toPass({ intervals: [50] });
});
