import type { Page } from '@playwright/test';
import { expect } from './test.ts';

const SLOW = { timeout: 90_000 };

export const tap = (page: Page, name: string) =>
  page.getByRole('button', { name, exact: true }).last().click();
export const openTab = (page: Page, name: string) => page.getByRole('tab', { name, exact: true }).click();

/** Gives the preview. */
export async function openStudio(page: Page) {
  await tap(page, 'Studio');
  const preview = page.getByRole('img', { name: 'Vorschau' });
  await expect(preview).toBeVisible(SLOW);
  return preview;
}

export async function finishEdit(page: Page) {
  await tap(page, 'Fertig');
  await expect(page.getByRole('img', { name: 'Vorschau' })).toBeHidden(SLOW);
}
