import type { ParseKeys } from 'i18next';
import type { TestPhone } from '../../test/support/testPhone';
import type { Time } from '../../test/support/fakeClock';
import { solveQuestion } from '../../test/support/solveQuestion';
import { byName, byTestId, type Role } from './hands';
import type { Step } from './scene';

type Values = Record<string, string | number>;

// Controls are named by the keys of their copy, so that every scene plays in every language.
const pressing =
  (role: Role) =>
  (key: ParseKeys, values: Values = {}): Step =>
  ({ page, t }) =>
    byName(page, role, t(key, values).trim()).click();

export const press = pressing('button');
export const choose = pressing('radio');
export const flip = pressing('switch');

export const openTab = (tab: 'Alarms' | 'Reports' | 'Progress' | 'Settings') =>
  pressing('tab')(`common.tabs.${tab}`);

/** For a button far down a long list, which draws only what is near the screen. */
export const seekAndPress =
  (key: ParseKeys, values: Values = {}): Step =>
  async ({ page, t, scrollOn }) => {
    const button = byName(page, 'button', t(key, values));
    for (let tries = 0; tries < 40 && !(await button.isVisible()); tries += 1) await scrollOn();
    await button.click();
  };

export const pressEnding =
  (key: ParseKeys): Step =>
  ({ page, t }) =>
    page.getByRole('button', { name: new RegExp(`${t(key)}$`) }).click();

export const pressNamed =
  (name: string): Step =>
  ({ page }) =>
    byName(page, 'button', name).click();

export const pressTestId =
  (testId: string): Step =>
  ({ page }) =>
    byTestId(page, testId).first().click();

export const fill =
  (key: ParseKeys, text: string): Step =>
  ({ page, t }) =>
    byName(page, 'textbox', t(key)).fill(text);

export const raiseKeyboard: Step = (hands) => hands.raiseKeyboard();

export const scrollTo =
  (key: ParseKeys): Step =>
  ({ page, t }) =>
    page
      .getByText(t(key), { exact: true })
      .last()
      .evaluate((element) => element.scrollIntoView({ block: 'center' }));

export const waitUntil =
  (time: Time): Step =>
  ({ phone }) =>
    phone.evaluate(({ clock }, until) => clock.advanceTo(until), time);

export const wait =
  (ms: number): Step =>
  ({ phone }) =>
    phone.evaluate(({ clock }, span) => clock.advance(span), ms);

/** Runs in the page, so it can use nothing from around it. */
export const onPhone =
  (act: (phone: TestPhone) => unknown): Step =>
  ({ phone }) =>
    phone.evaluate(act);

export const answer =
  (verdict: 'right' | 'wrong'): Step =>
  async ({ page }) => {
    const solution = solveQuestion(await byTestId(page, 'question').innerText());
    await page.keyboard.type(`${verdict === 'right' ? solution : solution + 1}\n`);
  };

const BEATEN_BY = { fire: 'water', water: 'leaf', leaf: 'fire' } as const;

export const strike =
  (choice: 'best' | 'worst'): Step =>
  async ({ page, t }) => {
    const plate = await byTestId(page, 'wild-plate').getAttribute('aria-label');
    const wild = Object.values(BEATEN_BY).find((element) =>
      plate?.endsWith(t(`creatures.elements.${element}`)),
    );
    if (!wild) throw new Error(`“${plate}” names no element`);
    const best = BEATEN_BY[wild];
    const element = choice === 'best' ? best : BEATEN_BY[best];
    await byName(page, 'button', t(`creatures.elements.${element}`)).click();
  };

/** Strikes until one of the two is down. */
export const fight =
  (choice: 'best' | 'worst'): Step =>
  async (hands) => {
    const beaten = hands.page.locator('[data-testid$="-plate"][aria-valuenow="0"]');
    do {
      await strike(choice)(hands);
      await wait(900)(hands);
      await hands.untilStill();
    } while ((await beaten.count()) === 0);
  };
