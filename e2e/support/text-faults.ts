import type { Page } from '@playwright/test';

/** Runs in the page. */
function findFaults() {
  const SLACK = 2;
  const RAW = /\{\{|\bundefined\b|\bNaN\b|\[object |Invalid Date/;
  const LABELS = '[role=tab], nav, h1';

  const sticksOut = (inner: DOMRect, outer: DOMRect) => ({
    sideways: inner.left < outer.left - SLACK || inner.right > outer.right + SLACK,
    // A glyph's box is a little higher than its line.
    upright: inner.top < outer.top - inner.height / 4 || inner.bottom > outer.bottom + inner.height / 4,
  });

  /** Whether the text leaves a box that is filled or that clips, up to the first one that scrolls that way. */
  function leavesItsBox(text: DOMRect, element: Element) {
    const fixed = { sideways: true, upright: true };
    for (let box = element.parentElement; box; box = box.parentElement) {
      const { overflowX, overflowY, backgroundColor } = getComputedStyle(box);
      if (overflowX === 'auto') fixed.sideways = false;
      if (overflowY === 'auto') fixed.upright = false;
      if (overflowX === 'visible' && backgroundColor === 'rgba(0, 0, 0, 0)') continue;
      const out = sticksOut(text, box.getBoundingClientRect());
      if ((fixed.sideways && out.sideways) || (fixed.upright && out.upright)) return true;
    }
    return false;
  }

  function faultOf(element: HTMLElement) {
    if (RAW.test(element.innerText)) return 'not filled in';
    const isShortened = element.scrollWidth > element.clientWidth + SLACK;
    if (isShortened && element.closest(LABELS)) return 'shortened';
    return leavesItsBox(element.getBoundingClientRect(), element) ? 'cut off' : undefined;
  }

  const scope = [...document.querySelectorAll('[role=dialog]')].at(-1) ?? document;
  return [...scope.querySelectorAll<HTMLElement>('[dir=auto]:not(input, textarea, .maplibregl-marker *)')]
    .filter((element) => element.checkVisibility({ opacityProperty: true }) && element.innerText)
    .flatMap((element) => {
      const fault = faultOf(element);
      return fault ? `${fault}: "${element.innerText.slice(0, 60)}"` : [];
    });
}

/** Texts that are cut off, that run past the screen's edge, or that show a placeholder. */
export const textFaults = (page: Page) => page.evaluate(findFaults);
