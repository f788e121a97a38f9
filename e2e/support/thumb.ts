import type { Locator } from '@playwright/test';
import { expect } from './test.ts';

/** What a toast or a transition covers comes into sight by itself. */
const PASSING_MS = 10_000;

/** Runs in the page. A footer, the tab bar or the floating button hides a thing as well as the screen's edge does. */
function isInSight(element: Element) {
  const { x, y, width, height } = element.getBoundingClientRect();
  return [y + height / 4, y + (3 * height) / 4].every((level) =>
    element.contains(document.elementFromPoint(x + width / 2, level)),
  );
}

/** Does what a member's thumb does, and counts it. */
export class Thumb {
  readonly effort = { taps: 0, scrolls: 0 };

  async find(target: Locator) {
    await expect(target).toBeVisible();
    try {
      await expect.poll(() => target.evaluate(isInSight), { timeout: PASSING_MS }).toBe(true);
    } catch {
      this.effort.scrolls++;
      await target.evaluate((element) => element.scrollIntoView({ block: 'center', inline: 'center' }));
    }
  }

  async tap(target: Locator) {
    await this.find(target);
    this.effort.taps++;
    await target.click();
  }

  /** A field that opens with the focus takes no tap. */
  async type(field: Locator, text: string) {
    await this.find(field);
    if (!(await field.evaluate((element) => element.matches(':focus')))) await this.tap(field);
    await field.fill(text);
  }
}
