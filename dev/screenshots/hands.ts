import type { JSHandle, Locator, Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import type { TestPhone } from '../../test/support/testPhone';

export type Role = Parameters<Page['getByRole']>[0];

/** What a step has to work with. */
export interface Hands {
  page: Page;
  phone: JSHandle<TestPhone>;
  t: TFunction;
  raiseKeyboard(): Promise<void>;
  untilStill(): Promise<void>;
  /** Scrolls the topmost page or sheet by a screenful. False at its end. */
  scrollOn(): Promise<boolean>;
}

/** Leaves out what lies under a sheet, a panel or another screen. */
export const UNCOVERED = ':not([inert] *, [aria-hidden="true"], [aria-hidden="true"] *)';

export const byTestId = (page: Page, testId: string): Locator =>
  page.locator(`[data-testid="${testId}"]${UNCOVERED}:visible`);

/** A row's name runs on into its detail, so a name matches by its beginning. */
export function byName(page: Page, role: Role, name: string): Locator {
  const beginning = new RegExp(`^${name.replace(/[^\p{L}\d ]/gu, '.')}(?!\\d)`, 'i');
  return page.getByRole(role, { name: beginning }).first();
}
