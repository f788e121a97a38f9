import type { Page } from '@playwright/test';
import { expect, test } from './support/test.ts';

const button = (page: Page, name: string) => page.getByRole('button', { name, exact: true });

async function signUp(page: Page) {
  await page.goto('/');
  await page.getByRole('tab', { name: 'Registrieren' }).click();
  await page.getByLabel('Name').fill('Lena Brandt');
  await page.getByLabel('E-Mail').fill('lena@members.example');
  await page.getByLabel('Passwort').fill('ein gutes Passwort');
  await page.getByRole('switch', { name: /mindestens 16/ }).click();
  await button(page, 'Konto anlegen').click();
  await expect(page.getByText('0/5 geschafft')).toBeVisible();
}

test('acceptance 1: completing the profile ticks pin 1 of 5, and Skip opens the feed', async ({ page }) => {
  await signUp(page);
  await button(page, 'Profil ausfüllen').click();
  await page.getByLabel('Über dich').fill('Am liebsten Frachter.');
  await button(page, 'Speichern').click();
  await expect(button(page, 'Profil, erledigt')).toBeVisible();
  await expect(page.getByText('1/5 geschafft')).toBeVisible();

  await button(page, 'Überspringen').click();
  await expect(page.getByRole('heading', { name: 'Feed' })).toBeVisible();

  await page.goto('/settings');
  await page.getByRole('link', { name: 'Erste Schritte' }).click();
  await expect(page.getByText('1/5 geschafft')).toBeVisible();
});

test("an area's tip shows once, also across devices", async ({ page, browser, watch }) => {
  await signUp(page);
  const remembered = page.waitForResponse(/onboarding\/tips\/community/);
  await page.goto('/community');
  await expect(page.getByRole('note')).toContainText('Hier triffst du andere Spotter.');
  await remembered;
  await button(page, 'Tipp ausblenden').click();
  await expect(page.getByRole('note')).toBeHidden();

  await using device = await watch(await browser.newContext({ storageState: await page.context().storageState() }));
  const other = await device.newPage();
  await other.goto('/profile');
  await expect(other.getByRole('note')).toContainText('Deine Beiträge');
  await other.getByRole('link', { name: 'Community' }).click();
  await expect(other.getByRole('heading', { name: 'Community' })).toBeVisible();
  await expect(other.getByRole('note')).toBeHidden();
});
