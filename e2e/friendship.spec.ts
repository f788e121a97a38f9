import { makeFriends } from '../apps/server/src/testing/friends.ts';
import { uploadPost } from '../apps/server/src/testing/posts.ts';
import { expect, test } from './support/test.ts';

test('a member is found by name, sees the request arrive and accepts it', async ({ member }) => {
  const [lena, jonas] = await Promise.all([
    member({ displayName: 'Lena Brandt' }),
    member({ displayName: 'Jonas Müller' }),
  ]);
  const joined = jonas.page.waitForEvent('websocket').then((socket) => socket.waitForEvent('framereceived'));
  await jonas.page.goto('/friends');
  await expect(jonas.page.getByText('Noch keine Freunde.')).toBeVisible();
  await joined;

  await lena.page.goto('/friends');
  await lena.page.getByLabel('Spotter nach Namen suchen').fill('müller');
  await lena.page.getByRole('button', { name: 'Hinzufügen' }).click();
  await expect(lena.page.getByRole('button', { name: 'Angefragt' })).toBeVisible();

  await jonas.page.getByRole('button', { name: 'Annehmen' }).click();
  await expect(lena.page.getByRole('button', { name: 'Befreundet' })).toBeVisible();
});

test('a block ends the friendship and can be lifted in the settings', async ({ member }) => {
  const [lena, jonas] = await Promise.all([member(), member({ displayName: 'Jonas' })]);
  await makeFriends(lena, jonas);
  const { page } = lena;
  await page.goto('/friends');
  await page.getByRole('button', { name: 'Befreundet' }).click();
  await page.getByRole('button', { name: 'Blockieren' }).click();
  await page
    .getByRole('dialog', { name: 'Jonas blockieren?' })
    .getByRole('button', { name: 'Blockieren' })
    .click();
  await expect(page.getByText('Noch keine Freunde.')).toBeVisible();

  await page.goto('/settings/blocked');
  await page.getByRole('button', { name: 'Freigeben' }).click();
  await expect(page.getByText('Du hast niemanden blockiert.')).toBeVisible();
  expect(await jonas.api('GET /friends')).toEqual([]);
});

test("an invite link leads to the member's page, where they can be added or reported", async ({
  member,
  server,
}) => {
  const [lena, jonas] = await Promise.all([
    member({}, { permissions: ['clipboard-read', 'clipboard-write'] }),
    member(),
  ]);
  await lena.page.addInitScript(() => Reflect.deleteProperty(Navigator.prototype, 'share'));
  await lena.page.goto('/friends');
  await lena.page.getByRole('button', { name: 'Einladungslink teilen' }).first().click();
  await expect(lena.page.getByText('Link kopiert')).toBeVisible();

  const { page } = jonas;
  await page.goto(await lena.page.evaluate(() => navigator.clipboard.readText()));
  await page.getByRole('button', { name: 'Hinzufügen' }).click();
  await expect(page.getByRole('button', { name: 'Angefragt' })).toBeVisible();

  await page.getByRole('button', { name: 'Mehr' }).click();
  await page.getByRole('button', { name: 'Melden' }).click();
  await page.getByRole('radio', { name: 'Spam oder Werbung' }).click();
  await page.getByRole('button', { name: 'Meldung senden' }).click();
  await expect(page.getByText('Die Moderation schaut sich das an.')).toBeVisible();
  expect(await server.db.selectFrom('reports').selectAll().execute()).toMatchObject([
    { targetId: lena.id, reason: 'spam' },
  ]);
});

test('a newcomer who knows no name asks someone who has posted, who sees the request in Community', async ({
  member,
  server,
}) => {
  const [{ page }, jonas] = await Promise.all([member(), member({ displayName: 'Jonas' })]);
  await uploadPost(jonas);
  await server.jobsDone();
  await page.goto('/friends');
  await page.getByRole('button', { name: 'Hinzufügen' }).click();
  await expect(page.getByRole('button', { name: 'Angefragt' })).toHaveCount(1);

  await jonas.page.goto('/community');
  await expect(jonas.page.getByRole('link', { name: /Freunde 1 Anfrage/ })).toBeVisible();
});
