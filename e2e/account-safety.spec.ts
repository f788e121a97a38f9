import { signInWithPassword, storageWith } from './support/browser.ts';
import { button, field } from './support/locators.ts';
import { expect, test } from './support/test.ts';

test('a device that is signed out from the list leaves the app at once', async ({
  member,
  page: lost,
  server,
}) => {
  const lena = await member();
  const [{ localStorage: stored }] = storageWith(
    server.url,
    await signInWithPassword(server.url, lena),
  ).origins;
  await lost.addInitScript(([{ name, value }]) => localStorage.setItem(name, value), stored);
  const joined = lost.waitForEvent('websocket').then((socket) => socket.waitForEvent('framereceived'));
  await lost.goto('/settings');
  await joined;

  const { page } = lena;
  await page.goto('/settings');
  await page.getByRole('link', { name: 'Angemeldete Geräte' }).click();
  await expect(button(page, 'Abmelden')).toHaveCount(2);
  await button(page, 'Abmelden').last().click();
  await page.getByRole('dialog').getByRole('button', { name: 'Abmelden' }).click();
  await expect(button(lost, 'Anmelden')).toBeVisible();
  await expect(button(page, 'Abmelden')).toHaveCount(1);
  await expect(page.getByText('Dieses Gerät')).toBeVisible();
});

test('an old session changes the address with its password and a code, and the password with a code', async ({
  member,
  server,
}) => {
  const { page, password } = await member();
  const email = 'anders@members.example';
  server.clock.advance({ minutes: 11 });
  await page.goto('/settings/email');
  await field(page, 'Neue E-Mail-Adresse').fill(email);
  await button(page, 'E-Mail ändern').click();
  await field(page, 'Bisheriges Passwort').fill('geraten');
  await button(page, 'Weiter').click();
  await expect(page.getByText('Das ist nicht dein bisheriges Passwort.')).toBeVisible();
  await field(page, 'Bisheriges Passwort').fill(password);
  await button(page, 'Weiter').click();
  await field(page, 'Code').fill((await server.nextMail(email)).code);
  await button(page, 'Code bestätigen').click();
  await expect(page.getByText('Deine E-Mail-Adresse ist geändert.')).toBeVisible();

  await page.goto('/settings/password');
  await field(page, 'Neues Passwort').fill('ein neues Passwort');
  await button(page, 'Passwort ändern').click();
  await button(page, 'Code per E-Mail senden').click();
  await field(page, 'Code').fill((await server.nextMail(email)).code);
  await button(page, 'Code bestätigen').click();
  await expect(page.getByText('Dein Passwort ist geändert.')).toBeVisible();
  await signInWithPassword(server.url, { email, password: 'ein neues Passwort' });
});

test.describe('where addresses are confirmed', () => {
  test.use({ community: { settings: { SMTP_URL: 'smtp://127.0.0.1' } } });

  const account = { email: 'mara@members.example', password: 'mein eigenes Passwort' };

  async function registerAfterStranger(page, server) {
    const body = JSON.stringify({ ...account, password: 'das des Fremden' });
    await fetch(`${server.url}/auth/v1/signup`, { method: 'POST', body });
    await server.nextMail(account.email);
    await page.goto('/');
    await page.getByRole('tab', { name: 'Registrieren' }).click();
    await field(page, 'Name').fill('Mara');
    await field(page, 'E-Mail').fill(account.email);
    await field(page, 'Passwort').fill(account.password);
    await page.getByRole('switch', { name: /mindestens 16/ }).click();
    await button(page, 'Konto anlegen').click();
    return server.nextMail(account.email);
  }

  test('a code keeps the password that was typed on this device', async ({ page, server }) => {
    await field(page, 'Code').fill((await registerAfterStranger(page, server)).code);
    await button(page, 'Code bestätigen').click();
    await expect(page.getByText('Willkommen an Bord')).toBeVisible();
    await signInWithPassword(server.url, account);
  });

  test('a link asks for the password again', async ({ page, server }) => {
    await page.goto((await registerAfterStranger(page, server)).link);
    await field(page, 'Name').fill('Mara');
    await page.getByRole('switch', { name: /mindestens 16/ }).click();
    await button(page, 'Weiter').click();
    await field(page, 'Neues Passwort').fill(account.password);
    await button(page, 'Passwort ändern').click();
    await expect(page.getByText('Dein Passwort ist geändert.')).toBeVisible();
    await signInWithPassword(server.url, account);
  });
});
