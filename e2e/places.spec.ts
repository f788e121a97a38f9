import { provide } from '../apps/server/src/core/context.ts';
import { placeProviders } from '../apps/server/src/services/places/index.ts';
import { simulatedPlaces } from '../apps/server/src/services/places/simulated.ts';
import { expect, test } from './support/test.ts';

const downInAustria = {
  ...simulatedPlaces,
  name: 'osm',
  read: (airport) =>
    airport.country === 'AT' ? Promise.reject(new Error('down')) : simulatedPlaces.read(airport),
} as const;
test.use({ community: { services: [provide(placeProviders, [downInAustria])] } });

test('a member finds an open station with its prices, and notes a price at a kiosk', async ({ member }) => {
  const { page } = await member({ homeAirport: 'FRA' });
  await page.goto('/map?layer=places');
  await page.getByRole('button', { name: 'Tanken', exact: true }).click();
  await page.getByRole('button', { name: /^Freie Tankstelle, / }).click();
  await expect(page.getByText('Geöffnet bis 22:00')).toBeVisible();
  await expect(page.getByText('Mo–Sa 06:00–22:00 So, Feiertag 08:00–20:00')).toBeVisible();
  await expect(page.getByText('1,599 €')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Waldparkplatz' })).toHaveCount(0);

  await page.getByRole('button', { name: 'Schließen' }).click();
  await page.getByRole('button', { name: 'Imbiss', exact: true }).click();
  await page.getByText('Kiosk an der Startbahn').click();
  await expect(page.getByText('bei gutem Wetter')).toBeVisible();
  await expect(page.getByText(/Geöffnet|Geschlossen/)).toHaveCount(0);

  await page.getByRole('button', { name: 'Preis eintragen' }).click();
  await page.getByLabel('Wofür?').fill('Kaffee');
  await page.getByLabel('Preis in EUR').fill('2,8');
  await page.getByRole('button', { name: 'Speichern' }).click();
  await expect(page.getByText('2,80 €')).toBeVisible();
});

test('early in the day, a closing time needs no weekday', async ({ member, server }) => {
  await server.moveClock('2026-10-10T07:00:00+02:00');
  const { page } = await member({ homeAirport: 'FRA' });
  await page.goto('/map?layer=places');
  await expect(page.getByRole('button', { name: /^Freie Tankstelle Geöffnet bis 22:00/ })).toBeVisible();
});

test('a source that has never answered is named, and no last state is claimed', async ({ member }) => {
  const { page } = await member({ homeAirport: 'VIE' });
  await page.goto('/map?layer=places');
  await expect(page.getByText('Gerade keine Antwort von OpenStreetMap.', { exact: true })).toBeVisible();
  await expect(page.getByText('letzten Stand')).toHaveCount(0);
});
