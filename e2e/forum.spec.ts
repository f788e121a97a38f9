import { plainImage } from '../apps/server/src/testing/media.ts';
import { openListening } from './support/broadcasts.ts';
import { expect, test } from './support/test.ts';

test('a topic with an image reaches the feed, gets an upvote and a reply, and is locked', async ({
  member,
}) => {
  const [anna, ben] = await Promise.all([member({ role: 'mod' }), member({ displayName: 'Ben' })]);
  await openListening(anna, '/forum');
  await anna.page.getByRole('link', { name: 'Thema starten' }).first().click();
  await anna.page.getByRole('button', { name: 'Foto und Technik' }).click();
  await anna.page.getByLabel('Titel').fill('Sonderlackierung im Gegenlicht');
  const chooser = anna.page.waitForEvent('filechooser');
  await anna.page.getByRole('button', { name: 'Foto wählen' }).click();
  await (
    await chooser
  ).setFiles({ name: 'a.jpg', mimeType: 'image/jpeg', buffer: await plainImage().jpeg().toBuffer() });
  await expect(anna.page.getByRole('button', { name: 'Foto wählen' })).toBeHidden();
  await anna.page.getByRole('button', { name: 'Thema starten' }).click();
  await expect(anna.page.getByRole('button', { name: 'Foto', exact: true })).toBeVisible();

  await ben.page.goto('/');
  await ben.page.getByRole('button', { name: 'Hochstimmen: 0' }).click();
  await ben.page.getByRole('link', { name: /Sonderlackierung im Gegenlicht/ }).click();
  await ben.page.getByRole('button', { name: 'Antworten' }).click();
  await ben.page.getByLabel('Deine Antwort').fill('Eine Blende überbelichten.');
  await ben.page.getByRole('button', { name: 'Antwort senden' }).click();
  await expect(ben.page.getByRole('link', { name: /^Ben/ })).toBeVisible();

  await expect(anna.page.getByText('Eine Blende überbelichten.')).toBeVisible();

  await anna.page.goto('/inbox');
  await anna.page.getByText('Ben hat im Forum geantwortet').click();
  await expect(anna.page.getByRole('button', { name: 'Hochstimmen: 1' })).toBeVisible();
  await anna.page.getByRole('button', { name: 'Mehr' }).first().click();
  await anna.page.getByRole('dialog').getByText('Schließen', { exact: true }).click();
  await expect(anna.page.getByText('Geschlossen')).toBeVisible();

  await ben.page.goto('/forum');
  await ben.page.getByLabel('Im Forum suchen').fill('Zürich');
  await expect(ben.page.getByText('Dazu gibt es noch kein Thema.')).toBeVisible();
  await ben.page.getByLabel('Im Forum suchen').fill('Lackierungen');
  await ben.page.getByRole('link', { name: /Sonderlackierung im Gegenlicht/ }).click();
  await expect(ben.page.getByText('Dieses Thema ist geschlossen.')).toBeVisible();
});
