import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';

/** What axe rates serious or critical, one line for each element. */
export async function seriousViolations(page: Page) {
  // The legacy mode spares opening a second page, which only frames of other origins need.
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    .setLegacyMode()
    .analyze();
  const lines: string[] = [];
  for (const { id, impact, nodes } of violations) {
    if (impact !== 'serious' && impact !== 'critical') continue;
    for (const { html, target } of nodes) {
      // Of a row that is half scrolled away, axe compares the name with only the words in view.
      if (id === 'label-content-name-mismatch' && (await crossesBottom(page, target))) continue;
      lines.push(`${id}: ${html}`);
    }
  }
  return lines;
}

const crossesBottom = (page: Page, selector: unknown) =>
  page.locator(String(selector)).evaluate((element) => {
    const { top, bottom } = element.getBoundingClientRect();
    return top < innerHeight && bottom > innerHeight;
  });
