import { randomUUID } from 'node:crypto';
import { WIDE } from './support/browser.ts';
import { button } from './support/locators.ts';
import { expect, test } from './support/test.ts';

test('three reports hide a topic, a moderator removes it, and the appeal brings it back', async ({
  member,
}) => {
  const [author, reporter, moderator] = await Promise.all([member(), member(), member({ role: 'mod' })]);
  const [{ id: categoryId }] = await author.api('GET /forum/categories');
  const params = { id: randomUUID() };
  await author.api('PUT /threads/:id', {
    params,
    body: { categoryId, title: 'Objektiv zu verkaufen', body: '' },
  });
  await reporter.page.goto('/forum');
  await reporter.page.getByRole('link', { name: /Objektiv/ }).click();
  await expect(button(reporter.page, 'Antworten')).toBeVisible();
  await button(reporter.page, 'Zurück').click();
  for (const { api } of [reporter, moderator, await member()]) {
    await api('POST /reports', { body: { targetType: 'thread', targetId: params.id, reason: 'spam' } });
  }
  expect((await reporter.api('GET /threads')).items).toEqual([]);
  await reporter.page.getByRole('link', { name: /Objektiv/ }).click();
  await expect(reporter.page.getByText('Das gibt es nicht')).toBeVisible();
  await expect(button(reporter.page, 'Antworten')).toBeHidden();

  async function decide(verb, reason) {
    await moderator.page.goto('/admin');
    await moderator.page.getByRole('link', { name: /Meldungen 1 offen/ }).click();
    await moderator.page.getByRole('button', { name: verb }).click();
    await moderator.page.getByLabel('Begründung').fill(reason);
    await moderator.page.getByRole('dialog').getByRole('button', { name: verb }).click();
    await expect(moderator.page.getByText('Nichts zu prüfen.')).toBeVisible();
  }
  await decide('Entfernen', 'Kein Marktplatz');

  await author.page.goto('/inbox');
  await author.page.getByText('Kein Marktplatz').first().click();
  await author.page.getByRole('button', { name: 'Widerspruch einlegen' }).click();
  await author.page.getByLabel('Begründung').fill('Ich verschenke es');
  await author.page.getByRole('dialog').getByRole('button', { name: 'Widerspruch einlegen' }).click();
  await expect(author.page.getByText('Dein Widerspruch wird geprüft.')).toBeVisible();

  await decide('Freigeben', 'Dann passt es');
  expect((await reporter.api('GET /threads')).items).toHaveLength(1);
  await moderator.page.goto('/admin/log');
  await expect(moderator.page.getByText(/Objektiv zu verkaufen.*Freigegeben/s)).toBeVisible();
});

test('a suspension closes the open app at once and leaves the reason in reach', async ({ member }) => {
  const [anna, admin] = await Promise.all([member({ displayName: 'Anna' }, WIDE), member({ role: 'admin' })]);
  await anna.page.goto('/community');
  await admin.page.goto('/admin/members');
  await admin.page.getByRole('button', { name: /Anna/ }).click();
  await admin.page.getByText('Konto sperren').click();
  await admin.page.getByLabel('Begründung').fill('Beleidigungen');
  await admin.page.getByRole('button', { name: 'Konto sperren' }).click();

  await expect(anna.page.getByRole('heading', { name: 'Konto ruht' })).toBeVisible();
  await expect(anna.page.getByRole('navigation')).toBeHidden();

  const refused = [];
  anna.page.on('response', (response) => response.status() === 403 && refused.push(response.url()));
  await anna.page.getByRole('link', { name: 'Begründung und Widerspruch' }).click();
  await expect(anna.page.getByText('Beleidigungen')).toBeVisible();
  await anna.page.reload();
  await expect(anna.page.getByText('Beleidigungen')).toBeVisible();
  await anna.page.getByRole('button', { name: 'Zurück' }).click();
  await anna.page.getByRole('link', { name: 'Export und Löschung' }).click();
  await expect(anna.page.getByRole('button', { name: 'Export anfordern' })).toBeVisible();
  await anna.page.goto('/');
  await expect(anna.page.getByRole('heading', { name: 'Konto ruht' })).toBeVisible();
  expect(refused).toEqual([]);
});

test('a role is given only after a question', async ({ member }) => {
  const [anna, { page }] = await Promise.all([member({ displayName: 'Anna' }), member({ role: 'admin' })]);
  await page.goto('/admin/members');
  await button(page, /Anna/).click();
  await button(page, 'Rolle geben: Admin').click();
  const question = page.getByRole('dialog', { name: 'Rolle von Anna ändern?' });
  await expect(question).toBeVisible();
  expect(await anna.api('GET /me')).toMatchObject({ role: 'user' });
  await question.getByRole('button', { name: 'Rolle geben: Admin' }).click();
  await expect(button(page, /Anna Admin/)).toBeVisible();
});
