import { photo, pick, pressPublish } from './support/composer.ts';
import { button } from './support/locators.ts';
import { signUp } from './support/sign-up.ts';
import { expect, test } from './support/test.ts';

test('acceptance 1: completing the profile ticks pin 1 of 5, and Skip opens the feed', async ({ page }) => {
  await signUp(page);
  await button(page, 'Profil ausfüllen').click();
  await page.getByLabel('Über dich').fill('Am liebsten Frachter.');
  await button(page, 'Speichern').click();
  await expect(button(page, 'Profil, erledigt')).toBeVisible();
  await expect(page.getByText('1/5 geschafft')).toBeVisible();

  await button(page, 'Überspringen').click();
  await expect(page.getByRole('heading', { name: 'Feed' })).toBeVisible();
  await expect(page.getByRole('note')).toContainText('Tippe auf einen Ort');

  await page.goto('/settings');
  await page.getByRole('link', { name: 'Erste Schritte' }).click();
  await expect(page.getByText('1/5 geschafft')).toBeVisible();
});

test('a newcomer ticks all five pins, in any order', async ({ page, member }) => {
  await member({ displayName: 'Jonas' });
  await signUp(page);
  const begin = async (pin: string, action: string) => {
    await button(page, `${pin}, offen`).click();
    await button(page, action).click();
  };

  await begin('Freund finden', 'Spotter suchen');
  await page.getByLabel('Spotter nach Namen suchen').fill('Jonas');
  await button(page, 'Hinzufügen').click();
  await expect(button(page, 'Angefragt')).toBeVisible();
  await button(page, 'Zurück').click();

  await begin('Heimatflughafen', 'Flughafen wählen');
  await page.getByRole('button', { name: /^FRA/ }).click();
  await expect(page.getByText('2/5 geschafft')).toBeVisible();

  await begin('Erster Alarm', 'Alarm anlegen');
  await page.getByRole('textbox', { name: 'Kennung' }).fill('D-ABYT');
  await button(page, 'Alarm anlegen').click();
  await expect(page.getByText('3/5 geschafft')).toBeVisible();

  await begin('Erster Beitrag', 'Foto teilen');
  await pick(page, await photo('first'));
  await expect(button(page, 'Entfernen')).toBeVisible();
  await pressPublish(page);
  await page.getByRole('link', { name: /Erste Schritte/ }).click();

  await begin('Profil', 'Profil ausfüllen');
  await button(page, 'Speichern').click();
  await expect(page.getByText('5/5 geschafft').last()).toBeVisible({ timeout: 90_000 });
  await button(page, 'Zum Feed').click();
  await expect(page.getByRole('heading', { name: 'Feed' })).toBeVisible();
});

test("an area's tip shows once, also across devices", async ({ page, browser, watch }) => {
  await signUp(page);
  const remembered = page.waitForResponse(/onboarding\/tips\/community/);
  await page.goto('/community');
  await expect(page.getByRole('note')).toContainText('Hier triffst du andere Spotter.');
  await remembered;
  await button(page, 'Hinweis ausblenden').click();
  await expect(page.getByRole('note')).toBeHidden();

  await using device = await watch(
    await browser.newContext({ storageState: await page.context().storageState() }),
  );
  const other = await device.newPage();
  await other.goto('/profile');
  await expect(other.getByRole('note')).toContainText('Deine Beiträge');
  await other.getByRole('link', { name: 'Community' }).click();
  await expect(other.getByRole('heading', { name: 'Community' })).toBeVisible();
  await expect(other.getByRole('note')).toBeHidden();
});
