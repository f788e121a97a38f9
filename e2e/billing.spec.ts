import { uploadPost } from '../apps/server/src/testing/posts.ts';
import { openListening } from './support/broadcasts.ts';
import { expect, test } from './support/test.ts';

test("an admin's ad shows in a free member's feed, until the admin grants them premium", async ({
  member,
  server,
}) => {
  const [{ page }, lena] = [await member({ role: 'admin' }), await member({ displayName: 'Lena' })];
  await page.goto('/admin/ads');
  await page.getByRole('button', { name: 'Anzeige anlegen' }).first().click();
  await page.getByLabel('Auftraggeber').fill('Fotoladen');
  await page.getByLabel('Titel').fill('Tele zum Leihen');
  await page.getByLabel('Link').fill('fotoladen.example');
  await page.getByRole('button', { name: 'Speichern' }).click();
  await expect(page.getByText('Der Link beginnt mit https://')).toBeVisible();
  await page.getByLabel('Link').fill('https://fotoladen.example');
  await page.getByRole('button', { name: 'Speichern' }).click();
  await expect(page.getByText('Fotoladen · https://fotoladen.example')).toBeVisible();

  await Promise.all([1, 2, 3].map(() => uploadPost(lena, {})));
  await server.jobsDone();
  await lena.page.setViewportSize({ width: 390, height: 2400 });
  await openListening(lena, '/');
  await expect(lena.page.getByText('Anzeige', { exact: true })).toBeVisible();
  await expect(lena.page.getByRole('link', { name: 'Tele zum Leihen' })).toBeVisible();

  await page.goto('/admin/members');
  await page.getByText('Lena').click();
  await page.getByText('Premium freischalten').click();
  await page.getByText('Für 3 Monate').click();
  await expect(lena.page.getByText('Tele zum Leihen')).toBeHidden();
  await lena.page.goto('/premium');
  await expect(lena.page.getByText('Gilt bis 10. Jan. 2027')).toBeVisible();
});

test.describe('in the demo', () => {
  test.use({ community: { settings: { DEMO: '1' } } });

  test('a labelled test purchase starts and ends premium', async ({ member }) => {
    const { page } = await member();
    await page.goto('/premium');
    await page.getByRole('button', { name: 'Testkauf starten' }).click();
    await expect(page.getByText('Du hast Premium')).toBeVisible();
    await page.getByRole('button', { name: 'Premium beenden (Test)' }).click();
    await expect(page.getByRole('button', { name: 'Testkauf starten' })).toBeVisible();
  });
});
