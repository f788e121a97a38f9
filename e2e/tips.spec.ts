import { startMessengers, WEBHOOK_PATH } from '../apps/server/src/testing/messengers.ts';
import { expect, test } from './support/test.ts';

const vendors = await startMessengers();
test.use({ community: { services: [vendors.service] } });
test.afterAll(() => vendors.stop());

test('one member gives a tip, a follower hears of it and confirms it, and it is withdrawn', async ({
  member,
}) => {
  const [anna, ben] = await Promise.all([
    member({ displayName: 'Anna', homeAirport: 'FRA' }),
    member({ displayName: 'Ben' }),
  ]);

  await ben.page.goto('/channels');
  await ben.page.getByRole('link', { name: /FRA.*Frankfurt/ }).click();
  await ben.page.getByRole('button', { name: 'Folgen' }).click();
  await expect
    .poll(async () => (await ben.api('GET /channels')).some(({ following }) => following))
    .toBe(true);

  await anna.page.goto('/community');
  await anna.page.getByRole('link', { name: /^FRA/ }).click();
  await anna.page.getByRole('link', { name: 'Tipp geben' }).click();
  await anna.page.getByRole('button', { name: 'In 30 Min.' }).click();
  await anna.page.getByRole('button', { name: 'Tipp senden' }).click();
  await expect(anna.page.getByText('Nenne die Kennung oder den Typ.')).toBeVisible();
  await anna.page.getByLabel('Kennung', { exact: true }).fill('10+01');
  await anna.page.getByLabel('Notiz (optional)').fill('Staatsbesuch');
  await anna.page.getByRole('button', { name: 'Tipp senden' }).click();
  await expect(anna.page.getByTestId('tip')).toContainText('Noch unbestätigt');

  await ben.page.goto('/today');
  await expect(ben.page.getByTestId('doubt')).toHaveText('Tipp: von Anna, noch unbestätigt');
  await ben.page.goto('/inbox');
  await ben.page.getByRole('link', { name: /Tipp: 10\+01.*Staatsbesuch/ }).click();
  await ben.page.getByText('Stimmt', { exact: true }).click();
  await expect(anna.page.getByTestId('tip')).toContainText('1-mal bestätigt');

  await anna.page.getByTestId('tip').getByRole('button', { name: 'Mehr' }).click();
  await anna.page.getByRole('button', { name: 'Bearbeiten' }).click();
  await anna.page.getByLabel('Notiz (optional)').fill('Der Kanzler');
  await anna.page.getByRole('button', { name: 'Speichern' }).click();
  await expect(ben.page.getByTestId('tip')).toContainText('Der Kanzler');

  await anna.page.getByTestId('tip').getByRole('button', { name: 'Mehr' }).click();
  await anna.page.getByRole('button', { name: 'Zurückziehen' }).click();
  await expect(anna.page.getByText('Tipp zurückziehen?')).toBeVisible();
  await anna.page.getByRole('button', { name: 'Zurückziehen' }).click();
  await expect(anna.page.getByText('Gerade kein Tipp.')).toBeVisible();
  await expect(ben.page.getByText('Diesen Tipp gibt es nicht mehr.')).toBeVisible();
});

test('an admin connects an airport to Discord, and disconnects it', async ({ member }) => {
  const { page } = await member({ role: 'admin', homeAirport: 'FRA' });
  await page.goto('/admin');
  await page.getByRole('link', { name: /Telegram und Discord/ }).click();
  await page.getByRole('button', { name: 'Kanal verbinden' }).click();
  await page.getByText('Discord', { exact: true }).click();
  await page.getByLabel('Webhook-URL').fill('unser Kanal');
  await page.getByRole('button', { name: 'Verbinden', exact: true }).click();
  await expect(page.getByText('Die URL beginnt mit')).toBeVisible();
  await page.getByLabel('Webhook-URL').fill(`https://discord.com/api${WEBHOOK_PATH}`);
  await page.getByRole('button', { name: 'Verbinden', exact: true }).click();
  await expect(page.getByText('4711 · Letzte Nachricht')).toBeVisible({ timeout: 15_000 });
  expect(vendors.messages).toHaveLength(1);

  await page.getByRole('button', { name: 'Trennen' }).click();
  await page.getByRole('button', { name: 'Trennen' }).last().click();
  await expect(page.getByText('Noch ist kein Flughafen verbunden.')).toBeVisible();
});
