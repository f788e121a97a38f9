import { uploadPost } from '../apps/server/src/testing/posts.ts';
import { compose, photos, pressPublish } from './support/composer.ts';
import { button } from './support/locators.ts';
import { expect, test } from './support/test.ts';

test('an admin lowers a quota, the member sees what they use, and a further post says why it fails', async ({
  member,
}) => {
  const [lena, admin] = await Promise.all([member({ displayName: 'Lena Quota' }), member({ role: 'admin' })]);
  await uploadPost(lena);
  await admin.page.goto('/admin');
  await admin.page.getByRole('link', { name: /Speicher/ }).click();

  async function setQuota(row, gigabytes) {
    await button(admin.page, row).click();
    await admin.page.getByLabel('Gigabyte').fill(gigabytes);
    await button(admin.page, 'Speichern').click();
  }
  await setQuota(/Kontingent je Mitglied/, '2,5');
  await expect(button(admin.page, /Lena Quota.*von 2,5\sGB/)).toBeVisible();
  await setQuota(/Lena Quota/, '0');
  await expect(button(admin.page, /Lena Quota.*Eigenes Kontingent/)).toBeVisible();

  await lena.page.goto('/settings');
  await lena.page.getByRole('link', { name: /Speicher/ }).click();
  await expect(lena.page.getByText('1 Datei')).toBeVisible();
  await expect(lena.page.getByRole('alert')).toContainText('Dein Speicher ist voll');
  await compose(lena.page, await photos(1));
  await pressPublish(lena.page);
  await expect(lena.page.getByText('Dein Speicher reicht dafür nicht').first()).toBeVisible();

  await setQuota(/Lena Quota/, '');
  await expect(button(admin.page, /Lena Quota.*von 2,5\sGB/)).toBeVisible();
});
