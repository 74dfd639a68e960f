import type { Page } from '@playwright/test';
import { UNCOVERED } from './hands';

const TARGET_POINTS = 44;
const ROLES = ['button', 'checkbox', 'link', 'radio', 'slider', 'spinbutton', 'switch', 'tab'];
const CONTROLS = `:is(a, button, input, ${ROLES.map((role) => `[role="${role}"]`).join(', ')})`;

/** Controls that are too small for a thumb. */
export const smallTargets = (page: Page) =>
  page.evaluate(
    ([selector, least]) =>
      [...document.querySelectorAll<HTMLElement>(selector)]
        .filter((control) => control.checkVisibility())
        .filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < least)
        .map(
          ({ ariaLabel, innerText, offsetWidth, offsetHeight }) =>
            `“${ariaLabel ?? innerText}” is ${offsetWidth} × ${offsetHeight}`,
        ),
    [CONTROLS + UNCOVERED, TARGET_POINTS] as const,
  );

/** Text that is cut short or off the screen, and words that are broken for want of room. */
export const crampedText = (page: Page) =>
  page.evaluate((uncovered) => {
    const found = new Set<string>();
    for (const element of document.querySelectorAll<HTMLElement>(
      `#root [dir]:not(input)${uncovered}`,
    )) {
      if (element.scrollWidth > element.clientWidth + 1) found.add(`“${element.innerText}” is cut`);
      const { left, right } = element.getBoundingClientRect();
      let inSidewaysList = false;
      for (let outer = element.parentElement; outer; outer = outer.parentElement) {
        inSidewaysList ||= right > innerWidth && getComputedStyle(outer).overflowX === 'auto';
      }
      if ((left < -1 || right > innerWidth + 1) && !inSidewaysList) {
        found.add(`“${element.innerText}” leaves the screen`);
      }
      for (const node of element.childNodes) {
        for (const { 0: word, index } of node.nodeValue?.matchAll(/[\p{L}\d:]+/gu) ?? []) {
          const range = new Range();
          range.setStart(node, index);
          range.setEnd(node, index + word.length);
          const lines = new Set([...range.getClientRects()].map(({ top }) => Math.round(top)));
          const afterHyphen = node.nodeValue?.[index - 1] === '\u00ad';
          if (lines.size > (afterHyphen ? 2 : 1)) found.add(`“${word}” is broken`);
        }
      }
    }
    return [...found];
  }, UNCOVERED);
