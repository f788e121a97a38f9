import { provide } from '../apps/server/src/core/context.ts';
import { placeProviders } from '../apps/server/src/services/places/index.ts';
import { simulatedPlaces } from '../apps/server/src/services/places/simulated.ts';
import { expect, test } from './support/test.ts';

test.use({ community: { services: [provide(placeProviders, [simulatedPlaces])] } });

test('a member finds an open station with its prices, and notes a price at a kiosk', async ({ member }) => {
  const { page } = await member({ homeAirport: 'FRA' });
  await page.goto('/map?layer=places');
  await page.getByRole('button', { name: 'Tanken', exact: true }).click();
  await page.getByRole('button', { name: /^Freie Tankstelle, / }).click();
  await expect(page.getByText('Geöffnet bis 22:00')).toBeVisible();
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
