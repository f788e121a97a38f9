import type { Page } from '@playwright/test';
import sharp from 'sharp';
import { WIDE } from './support/browser.ts';
import { compose, isUpload, photo, pressPublish } from './support/composer.ts';
import { button, field } from './support/locators.ts';
import { expect, test } from './support/test.ts';

async function signIn(page: Page, email: string, password: string) {
  await field(page, 'E-Mail').fill(email);
  await field(page, 'Passwort').fill(password);
  await button(page, 'Anmelden').click();
}

async function askForMail(page: Page, way: string, email: string) {
  await button(page, way).click();
  await field(page, 'E-Mail').fill(email);
  await button(page, 'E-Mail senden').click();
}

const storedOnDevice = (page: Page) =>
  page.evaluate(async () => {
    const result = <Value>(request: IDBRequest<Value>) =>
      new Promise<Value>((resolve) => (request.onsuccess = () => resolve(request.result)));
    const stored: unknown[] = [{ ...localStorage }];
    for (const { name } of await indexedDB.databases()) {
      const database = await result(indexedDB.open(name!));
      for (const store of database.objectStoreNames) {
        stored.push(await result(database.transaction(store).objectStore(store).getAll()));
      }
    }
    return JSON.stringify(stored);
  });

test('a deep link survives the sign-in, and a wrong password is told on the form', async ({
  member,
  page,
}) => {
  const lena = await member();
  await page.goto('/settings/blocked');
  await signIn(page, lena.email, 'not the password');
  await expect(page.getByRole('alert')).toHaveText('E-Mail oder Passwort stimmt nicht.');
  await expect(field(page, 'E-Mail')).toHaveValue(lena.email);

  await signIn(page, ` ${lena.email.toUpperCase()} `, lena.password);
  await expect(page.getByRole('heading', { name: 'Blockierte Mitglieder' })).toBeVisible();
});

test('a sign-in link cannot send anyone to another site', async ({ member, page, server }) => {
  const lena = await member();
  await page.goto('/sign-in?next=//elsewhere.example');
  await signIn(page, lena.email, lena.password);
  await expect(page).toHaveURL(`${server.url}/`);
});

test('the sign-up names each fault beside its field, and the terms can be read without losing input', async ({
  page,
}) => {
  await page.goto('/');
  await page.getByRole('tab', { name: 'Registrieren' }).click();
  await field(page, 'E-Mail').fill('lena');
  await field(page, 'Passwort').fill('kurz');
  await button(page, 'Konto anlegen').click();
  await expect(page.getByRole('alert')).toHaveText([
    'Bitte ausfüllen.',
    'Das ist keine gültige E-Mail-Adresse.',
    'Mindestens 8 Zeichen.',
    'Ohne diese Bestätigung geht es leider nicht.',
  ]);

  await page.getByRole('link', { name: 'Nutzungsbedingungen' }).click();
  await expect(page.getByText('Du bist mindestens 16 Jahre alt.')).toBeVisible();
  await button(page, 'Zurück').click();
  await expect(field(page, 'E-Mail')).toHaveValue('lena');
});

test('a magic link makes an account, which then asks for a name and the terms; a used link says so', async ({
  page,
  server,
}) => {
  await page.goto('/friends');
  await askForMail(page, 'Ohne Passwort anmelden', 'neu@members.example');
  const { link } = await server.nextMail('neu@members.example');
  await page.goto(link);

  await expect(field(page, 'Name')).toHaveValue('');
  await field(page, 'Name').fill('Mara');
  await page.getByRole('switch', { name: /mindestens 16/ }).click();
  await button(page, 'Weiter').click();
  await expect(page.getByRole('heading', { name: 'Freunde' })).toBeVisible();
  await expect(page).toHaveURL(`${server.url}/friends`);
  await page.goto('/settings');
  await expect(page.getByRole('link', { name: /Mara/ })).toBeVisible();

  await page.goto(link);
  await expect(page.getByText('Der Code oder Link ist falsch oder abgelaufen.')).toBeVisible();
});

test('a code resets a forgotten password', async ({ member, page, server }) => {
  const lena = await member();
  await page.goto('/');
  await askForMail(page, 'Passwort vergessen?', lena.email);
  const { code } = await server.nextMail(lena.email);
  await field(page, 'Code').fill(`${code.slice(0, 3)} ${code.slice(3)}`);
  await button(page, 'Code bestätigen').click();
  await field(page, 'Neues Passwort').fill('ein neues Passwort');
  await button(page, 'Passwort ändern').click();
  await expect(page.getByText('Dein Passwort ist geändert.')).toBeVisible();

  await page.goto('/settings');
  await button(page, 'Abmelden').click();
  await signIn(page, lena.email, 'ein neues Passwort');
  await expect(page.getByRole('heading', { name: 'Feed' })).toBeVisible();
});

test('an email address changes once it is confirmed', async ({ member, server }) => {
  const { page, email } = await member();
  await page.goto('/settings/email');
  await page.getByRole('textbox').fill(email);
  await button(page, 'E-Mail ändern').click();
  await expect(page.getByText('Das ist deine bisherige Adresse.')).toBeVisible();
  await field(page, 'Neue E-Mail-Adresse').fill('anders@members.example');
  await button(page, 'E-Mail ändern').click();
  await expect(field(page, 'Code')).toBeVisible();

  await page.goto((await server.nextMail('anders@members.example')).link);
  await expect(page.getByText('anders@members.example')).toBeVisible();
});

test('signing out leaves nothing of the member on the device', async ({ member }) => {
  const { page, id, email } = await member({ displayName: 'Lena Brandt' });
  await page.goto('/profile');
  await expect.poll(() => storedOnDevice(page)).toContain('Lena Brandt');

  await page.getByRole('link', { name: 'Einstellungen' }).click();
  await button(page, 'Abmelden').click();
  await expect(button(page, 'Anmelden')).toBeVisible();
  await expect(page).toHaveURL(/\/sign-in$/);
  await expect.poll(() => storedOnDevice(page)).not.toMatch(new RegExp(`Lena Brandt|${id}|${email}`));
});

test('signing out warns of an unsent post, and then removes it too', async ({ member }) => {
  const { page } = await member();
  await page.route(isUpload, (route) => route.abort());
  await compose(page, await photo('unsent'));
  await page.getByLabel('Beschreibung').fill('Noch nicht gesendet');
  await pressPublish(page);
  await expect(page.getByRole('heading', { name: 'Feed' })).toBeVisible();

  await page.goto('/settings');
  await button(page, 'Abmelden').click();
  const question = page.getByRole('dialog', { name: 'Trotzdem abmelden?' });
  await expect(question).toContainText('noch nicht gesendet');
  expect(await storedOnDevice(page)).toContain('Noch nicht gesendet');

  await question.getByRole('button', { name: 'Abmelden' }).click();
  await expect(button(page, 'Anmelden')).toBeVisible();
  await expect.poll(() => storedOnDevice(page)).not.toContain('Noch nicht gesendet');
});

test('while the server is unreachable, even an expired session stays, read-only', async ({ member }) => {
  const { page } = await member({ displayName: 'Lena Brandt' });
  await page.goto('/settings/profile');
  await expect.poll(() => storedOnDevice(page)).toContain('Lena Brandt');
  await page.evaluate(() => {
    localStorage.session = JSON.stringify({ ...JSON.parse(localStorage.session), expires_at: 1 });
  });

  const server = /\/(auth|functions)\/v1\/|config\.json/;
  await page.route(server, (route) => route.abort());
  await page.reload();
  await field(page, 'Name').fill('Lena B.');
  await expect(page.getByText(/^Offline · Stand/)).toBeVisible();
  await button(page, 'Speichern').click();
  await expect(page.getByRole('alert')).toContainText('Keine Verbindung');

  await page.unroute(server);
  await expect(page.getByText(/^Offline · Stand/)).toBeHidden({ timeout: 60_000 });
  await button(page, 'Speichern').click();
  await expect(page.getByRole('heading', { name: 'Lena B.' })).toBeVisible();
});

test('the profile takes a picture, and asks before typed text is lost', async ({ member }) => {
  const { page, api } = await member();
  await page.goto('/settings');
  await page.getByRole('link', { name: /members\.example/ }).click();
  await field(page, 'Über dich').fill('Am liebsten Frachter.');
  await button(page, 'Zurück').last().click();
  await button(page, 'Abbrechen').click();

  const buffer = await sharp({ create: { width: 400, height: 400, channels: 3, background: 'teal' } })
    .jpeg()
    .toBuffer();
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Foto wählen').click();
  await (await chooser).setFiles({ name: 'me.jpg', mimeType: 'image/jpeg', buffer });
  await expect(button(page, 'Entfernen')).toBeVisible({ timeout: 60_000 });
  await button(page, 'Speichern').click();
  await expect(page.getByRole('heading', { name: 'Einstellungen' })).toBeVisible();
  expect(await api('GET /me')).toMatchObject({ bio: 'Am liebsten Frachter.', avatarUrl: expect.any(String) });
});

test('language and theme hold at once and after a reload, and the server follows the device', async ({
  member,
}) => {
  const { page, api } = await member({}, { ...WIDE, timezoneId: 'Europe/Lisbon' });
  await page.goto('/settings');
  await page.getByRole('tab', { name: 'Dunkel' }).click();
  await page.getByRole('tab', { name: 'English' }).click();
  await expect.poll(() => api('GET /me')).toMatchObject({ language: 'en', timeZone: 'Europe/Lisbon' });

  await page.reload();
  await expect(page.getByRole('heading', { name: 'Settings' })).toHaveCSS('color', 'rgb(242, 245, 249)');
  await page.getByRole('navigation').getByRole('link', { name: 'Community' }).click();
  await expect(page.getByRole('heading', { name: 'Community' })).toBeVisible();
});

test.describe('in the demo', () => {
  test.use({ community: { demo: true } });

  test('one tap signs in as the admin', async ({ page }) => {
    await page.goto('/');
    await button(page, 'Als Admin').click();
    await page.getByRole('link', { name: 'Profil', exact: true }).click();
    await page.getByRole('link', { name: 'Einstellungen' }).click();
    await expect(page.getByRole('link', { name: /Verwaltung/ })).toBeVisible();
  });
});
