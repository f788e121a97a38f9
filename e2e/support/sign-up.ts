import { expect, type Page } from '@playwright/test';
import { button } from './locators.ts';

export async function signUp(page: Page) {
  await page.goto('/');
  await page.getByRole('tab', { name: 'Registrieren' }).click();
  await page.getByLabel('Name').fill('Lena Brandt');
  await page.getByLabel('E-Mail').fill('lena@members.example');
  await page.getByLabel('Passwort').fill('ein gutes Passwort');
  await page.getByRole('switch', { name: /mindestens 16/ }).click();
  await button(page, 'Konto anlegen').click();
  await expect(page.getByText('0/5 geschafft')).toBeVisible();
}
