import { randomUUID } from 'node:crypto';
import { uploadPost } from '../apps/server/src/testing/posts.ts';
import { button, field } from './support/locators.ts';
import { expect, test } from './support/test.ts';

const PHOTO = { caption: 'Erstes Licht', registration: 'D-ABYT', airport: 'FRA' };

test('with scripts off, a stranger sees a shared photo, its preview and the highlights, until its author opts out', async ({
  member,
  server,
  browser,
}) => {
  const anna = await member({ displayName: 'Anna Adler' });
  const id = await uploadPost(anna, PHOTO);
  await anna.api('PUT /tips/:id', {
    params: { id: randomUUID() },
    body: { airport: 'FRA', direction: 'arr', expectedAt: '2026-10-10T14:05:00Z', registration: 'A6-EUV' },
  });
  await server.jobsDone();
  await anna.page.goto(`/post/${id}`);
  await button(anna.page, 'Teilen').click();
  await expect(anna.page.getByText('Nur Mitglieder können den Link öffnen.')).toBeVisible();
  await button(anna.page, 'Ändern').click();
  const consent = anna.page.getByRole('switch', { name: 'Meine Fotos öffentlich zeigen' });
  await consent.click();
  await expect(button(anna.page, 'Portfolio teilen')).toBeVisible();

  const page = await browser.newPage({ javaScriptEnabled: false });
  await page.goto(`/post/${id}`);
  await expect(page.getByRole('heading', { name: 'D-ABYT' })).toBeVisible();
  await expect(page.getByRole('img', { name: /Foto von Anna Adler/ })).toHaveJSProperty('naturalWidth', 60);
  const tag = (name) => page.locator(`meta[property="og:${name}"]`).getAttribute('content');
  expect([await tag('title'), await tag('description')]).toEqual([
    expect.stringContaining('D-ABYT'),
    'Erstes Licht',
  ]);
  const image = await tag('image');
  expect((await page.request.get(image)).headers()['content-type']).toBe('image/jpeg');
  await page.getByRole('link', { name: 'FRA · Frankfurt' }).click();
  await page.getByRole('link', { name: /A6-EUV.*16:05/ }).click();
  await expect(page.getByRole('heading', { name: 'A6-EUV' })).toBeVisible();

  await consent.click();
  await expect(consent).not.toBeChecked();
  await page.goto(`/post/${id}`);
  expect(await page.content()).not.toContain('Anna');
  expect((await page.request.get(image)).status()).toBe(404);
  await page.close();
});

test('joining leads back to the page, and members get the app at its address', async ({
  member,
  server,
  page,
}) => {
  const [anna, ben] = [await member({ isPublic: true }), await member()];
  const id = await uploadPost(anna, PHOTO);
  await server.jobsDone();
  const join = page.getByRole('link', { name: 'Kostenlos mitmachen' });

  await page.goto(`/post/${id}`);
  await join.click();
  await expect(page.getByRole('tab', { name: 'Registrieren', selected: true })).toBeVisible();
  await page.getByRole('tab', { name: 'Anmelden' }).click();
  await field(page, 'E-Mail').fill(ben.email);
  await field(page, 'Passwort').fill(ben.password);
  await button(page, 'Anmelden').click();
  await expect(page).toHaveURL(`/post/${id}`);
  await expect(page.getByText('Erstes Licht')).toBeVisible();
  expect(await (await page.reload()).text()).not.toContain('Erstes Licht');

  // A session from before there were public pages has no cookie.
  await anna.page.context().clearCookies();
  await anna.page.goto(`/post/${id}`);
  await expect(anna.page.getByPlaceholder('Kommentar')).toBeVisible();
  await expect(anna.page.getByRole('link', { name: 'Kostenlos mitmachen' })).toHaveCount(0);
});
