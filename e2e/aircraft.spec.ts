import { randomUUID } from 'node:crypto';
import { uploadPost } from '../apps/server/src/testing/posts.ts';
import { onlyPost } from './support/composer.ts';
import { button } from './support/locators.ts';
import { expect, test } from './support/test.ts';

test('a member proposes a livery, and it is listed once a moderator verifies it', async ({ member }) => {
  const { page } = await member();
  await page.goto('/liveries?q=sonnenflug');
  await button(page, 'Lackierung vorschlagen').first().click();
  await page.getByLabel('Kennung', { exact: true }).fill('daxrt');
  await button(page, 'Typ: Auswählen').click();
  await page.getByLabel('Modell oder Code').fill('74H');
  await page.getByText('Boeing 747-8', { exact: true }).click();
  await page.getByLabel('Name der Lackierung').fill('Sonnenflug');
  await button(page, 'Vorschlag senden').click();
  await expect(page.getByText('Wird geprüft')).toBeVisible();

  const moderator = await member({ role: 'mod' });
  await moderator.page.goto('/admin/liveries');
  await button(moderator.page, 'Bestätigen').click();
  await expect(moderator.page.getByText('Keine offenen Vorschläge.')).toBeVisible();

  await page.reload();
  await expect(page.getByRole('link', { name: /D-AXRT.*Sonnenflug.*Boeing 747-8/ })).toBeVisible();
});

test('a moderator previews a list with a bad row, then imports it', async ({ member }) => {
  const { page, api } = await member({ role: 'mod' });
  await page.goto('/admin/livery-import');
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Datei wählen').click();
  const buffer = Buffer.from('Kennung;Lackierung\ndaxkm;Alpenglühen\nD!;Nichts');
  await (await chooser).setFiles({ name: 'liste.csv', mimeType: 'text/csv', buffer });
  await expect(page.getByText('„D!“ ist keine Kennung.')).toBeVisible();
  await button(page, '1 Änderung übernehmen').click();
  await expect(page.getByText('Gespeichert')).toBeVisible();
  expect((await api('GET /liveries', { query: { q: 'daxkm' } })).items).toMatchObject([
    { name: 'Alpenglühen' },
  ]);
});

test('one tap under a post confirms a livery of the list', async ({ member }) => {
  const anna = await member();
  const id = await uploadPost(anna, { registration: 'SX-DVQ' });
  await onlyPost(anna);
  await anna.page.goto('/liveries?q=SX-DVQ');
  await expect(anna.page.getByText('Ungeprüft', { exact: true })).toBeVisible();
  await anna.page.goto(`/post/${id}`);
  const saved = anna.page.waitForResponse(
    (response) => response.request().method() === 'PUT' && response.url().endsWith('/livery-check'),
  );
  await anna.page.getByRole('button', { name: 'Ja', exact: true }).click();
  await saved;
  await anna.page.goto('/liveries?q=SX-DVQ');
  await expect(anna.page.getByText('Gesehen', { exact: true })).toBeVisible();
});

test("an aircraft's past shows each flight once, and no forecast that nothing bore out", async ({
  member,
  server,
}) => {
  const { page } = await member();
  const arrival = (farAirport: string, time: string, certainty: 'confirmed' | 'likely') => ({
    id: randomUUID(),
    registration: 'D-AIZZ',
    registrationKey: 'DAIZZ',
    airport: 'FRA',
    direction: 'arr' as const,
    scheduledAt: `2026-10-09T${time}Z`,
    source: 'file',
    farAirport,
    certainty,
  });
  await server.db
    .insertInto('sightings')
    .values([
      arrival('LHR', '08:00', 'confirmed'),
      arrival('PMI', '12:00', 'confirmed'),
      arrival('OSL', '18:00', 'likely'),
    ])
    .execute();
  await server.db
    .insertInto('legs')
    .values({ registration: 'D-AIZZ', fromAirport: 'PMI', toAirport: 'FRA', landing: '2026-10-09T12:04Z' })
    .execute();
  await page.goto('/aircraft/D-AIZZ');
  await expect(page.getByText(/→ FRA/)).toHaveText(['LHR → FRA', 'PMI → FRA']);
});
