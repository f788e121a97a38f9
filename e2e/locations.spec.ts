import { makeFriends } from '../apps/server/src/testing/friends.ts';
import { expect, test } from './support/test.ts';

const START = { latitude: 50.0267, longitude: 8.5584 };

test('acceptance 10: a friend sees the pin move, and vanish when sharing stops', async ({ member }) => {
  const lena = await member({ displayName: 'Lena', homeAirport: 'FRA' }, { geolocation: START });
  const jonas = await member({ homeAirport: 'FRA' });
  await makeFriends(lena, jonas);
  await Promise.all([lena, jonas].map(({ page }) => page.goto('/map?layer=friends')));
  await expect(jonas.page.getByText('Gerade teilt niemand')).toBeVisible();
  await expect(jonas.page.getByText('Ohne Zugriff auf deinen Standort')).toBeVisible();

  await lena.page.getByRole('button', { name: 'Standort teilen' }).click();
  await lena.page.getByText('2 Std.').click();
  await expect(lena.page.getByText('Standort wird geteilt')).toBeVisible();
  const pin = jonas.page.getByRole('button', { name: 'Lena, Live' });
  const before = (await pin.boundingBox())!;

  await lena.page.context().setGeolocation({ ...START, longitude: START.longitude + 0.03 });
  await expect
    .poll(async () => (await pin.boundingBox())!.x, { timeout: 15_000 })
    .toBeGreaterThan(before.x + 30);

  await lena.page.getByRole('button', { name: 'Beenden' }).click();
  await expect(pin).toHaveCount(0);
  await expect(lena.page.getByText('Standort wird geteilt')).toHaveCount(0);
});

test('a pin greys after two minutes and goes when its share ends', async ({ member, server }) => {
  const [lena, jonas] = [await member({ displayName: 'Lena' }), await member({ homeAirport: 'FRA' })];
  await makeFriends(lena, jonas);
  await lena.api('PUT /me/sharing', { body: { lat: START.latitude, lng: START.longitude, minutes: 30 } });
  await jonas.page.goto('/map?layer=friends');
  await expect(jonas.page.getByRole('button', { name: 'Lena, Live' })).toBeVisible();

  await server.moveClock({ minutes: 3 });
  await expect(jonas.page.getByRole('button', { name: /^Lena, Zuletzt vor/ })).toBeVisible();
  await server.moveClock({ minutes: 27 });
  await expect(jonas.page.getByText('Gerade teilt niemand')).toBeVisible();
});

test('a share that is stopped without a signal ends once there is one', async ({ member }) => {
  const { page, api } = await member({ homeAirport: 'FRA' }, { geolocation: START });
  await page.goto('/map?layer=friends');
  await page.getByRole('button', { name: 'Standort teilen' }).click();
  await page.getByText('2 Std.').click();
  await expect(page.getByRole('button', { name: 'Beenden' })).toBeVisible();

  await page.context().setOffline(true);
  await page.getByRole('button', { name: 'Beenden' }).click();
  await expect(page.getByText('Wartet auf Netz')).toBeVisible();
  await page.context().setOffline(false);
  await expect(page.getByRole('button', { name: 'Standort teilen' })).toBeVisible();
  expect(await api('GET /locations')).toMatchObject({ sharingUntil: null });
});
