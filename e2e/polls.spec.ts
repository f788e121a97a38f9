import { expect, test } from './support/test.ts';

test('a poll shows live results in the feed, and a vote can change until it closes', async ({ member }) => {
  const [anna, ben] = await Promise.all([member(), member()]);
  await anna.page.goto('/polls');
  await anna.page.getByRole('link', { name: 'Umfrage starten' }).first().click();
  await anna.page.getByLabel('Frage', { exact: true }).fill('Wohin am Sonntag?');
  await anna.page.getByLabel('Antwort 1').fill('Zürich');
  await anna.page.getByLabel('Antwort 2').fill('Zürich');
  await anna.page.getByRole('button', { name: 'Umfrage starten' }).click();
  await expect(anna.page.getByText('Diese Antwort gibt es schon.')).toBeVisible();
  await anna.page.getByLabel('Antwort 2').fill('München');
  await anna.page.getByRole('button', { name: 'Umfrage starten' }).click();
  await anna.page.getByRole('radio', { name: /Zürich/ }).click();

  await ben.page.goto('/');
  await ben.page.getByRole('radio', { name: /München/ }).click();
  await expect(anna.page.getByRole('radio', { name: 'München 50 %' })).toBeVisible();
  await ben.page.getByRole('radio', { name: /Zürich/ }).click();
  await expect(anna.page.getByRole('radio', { name: 'Zürich 100 %' })).toBeChecked();

  await anna.page.getByRole('button', { name: 'Mehr' }).click();
  await anna.page.getByText('Jetzt beenden').click();
  await anna.page.getByRole('button', { name: 'Jetzt beenden' }).click();
  await expect(ben.page.getByText('2 Stimmen · Beendet')).toBeVisible();
  await expect(ben.page.getByRole('radio', { name: /Zürich/ })).toBeHidden();
});
