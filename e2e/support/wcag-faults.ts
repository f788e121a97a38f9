import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';

const RULES = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa', 'best-practice'];
const PINS = '.maplibregl-marker';

const axe = (page: Page) =>
  new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    // No screen has a frame here, and this mode needs no second tab.
    .setLegacyMode()
    .withTags(RULES);

/** What axe finds on the page, in an open sheet and on a map's pins. */
export async function wcagFaults(page: Page) {
  const { violations } = await axe(page).exclude(PINS).analyze();
  if (await page.locator(PINS).count()) {
    // Pins lie where their places are, which WCAG exempts from the spacing of targets.
    violations.push(...(await axe(page).include(PINS).disableRules('target-size').analyze()).violations);
  }
  return violations.map(
    ({ id, nodes }) => `${id}: ${nodes[0]?.html.replace(/ (class|style)="[^"]*"/g, '').slice(0, 200)}`,
  );
}
