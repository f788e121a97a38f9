import { expect, test } from './support/test.ts';

test('the banner comes and goes without a refresh, and YouTube loads only after a click', async ({
  member,
}) => {
  const [admin, anna] = await Promise.all([member({ role: 'admin' }), member()]);
  const embeds = [];
  await anna.page.route(/youtube/, (route) => {
    embeds.push(route.request().url());
    return route.fulfill({ contentType: 'text/html', body: '<p>Player</p>' });
  });
  async function save(state) {
    await admin.page.getByRole('dialog').getByText(state, { exact: true }).click();
    await admin.page.getByRole('button', { name: 'Speichern' }).click();
    await expect(admin.page.getByRole('dialog')).toBeHidden();
  }
  async function setState(state) {
    await admin.page.getByRole('button', { name: /Mittagswelle/ }).click();
    await save(state);
  }

  await admin.page.goto('/admin/streams');
  await admin.page.getByRole('button', { name: 'Stream planen' }).first().click();
  await admin.page.getByLabel('Titel').fill('Mittagswelle');
  await admin.page.getByLabel('YouTube-Link').fill('https://youtu.be/abc-DEF_123');
  await save('Geplant');
  await anna.page.goto('/live');
  await anna.page.getByRole('button', { name: 'Erinnern: Mittagswelle' }).click();
  await expect(anna.page.getByText('Wir melden uns')).toBeVisible();

  await anna.page.goto('/');
  await setState('Live');
  const banner = anna.page.getByRole('link', { name: /LIVE.*Mittagswelle/ });
  await banner.click();
  await expect.poll(async () => (await anna.api('GET /notifications')).items).toHaveLength(1);
  expect(embeds).toEqual([]);
  await anna.page.getByRole('button', { name: 'Stream laden' }).click();
  await expect(anna.page.frameLocator('iframe').getByText('Player')).toBeVisible();
  expect(embeds).toEqual([expect.stringContaining('/embed/abc-DEF_123')]);

  await anna.page.goBack();
  await expect(banner).toBeVisible();
  await setState('Beendet');
  await expect(banner).toBeHidden();
});
