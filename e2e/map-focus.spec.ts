import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import { expect, test, type Member } from './support/test.ts';

const addSpot = ({ api }: Member, name: string, lat: number, lng: number) =>
  api('PUT /spots/:id', {
    params: { id: randomUUID() },
    body: { name, position: { lat, lng, accuracy: 5 } },
  });
const pin = (page: Page, name: string) =>
  page.getByTestId('map').getByRole('button', { name: new RegExp(`^${name}`) });

test('a spot between two airports stays open when it is tapped', async ({ member }) => {
  const lena = await member({ homeAirport: 'HAM' });
  // Nearer to the works field at Finkenwerder, but the large airport counts for more.
  expect(await addSpot(lena, 'Volkspark', 53.575, 9.9)).toMatchObject({ airport: 'HAM' });
  const { page } = lena;
  await page.goto('/map');
  await page.getByRole('button', { name: /^Volkspark.*Neu/ }).click();
  await expect(pin(page, 'Volkspark')).toBeInViewport();
  // The airport would change when the camera comes to rest.
  await page.waitForTimeout(2000);
  await page.getByRole('button', { name: 'Schließen' }).click({ timeout: 5000 });
  await expect(page.getByRole('button', { name: 'Hamburg HAM, Flughafen wechseln' })).toBeVisible();
});

test('"Show on the map" frames the spot', async ({ member }) => {
  const lena = await member({ homeAirport: 'MUC' }, { viewport: { width: 390, height: 844 } });
  const { id } = await addSpot(lena, 'Goetheturm', 50.06, 8.72);
  const { page } = lena;
  await page.goto(`/spot/${id}`);
  await page.getByRole('button', { name: 'Mehr' }).click();
  await page.getByText('Auf der Karte zeigen').click();
  await expect(page.getByRole('region', { name: 'Spotkarte' }).last()).toBeVisible();
  await expect(page.getByRole('button', { name: 'Schließen' })).toBeVisible();
  await expect(pin(page, 'Goetheturm').last()).toBeInViewport();
});

test('a check-in from far away is refused, with the distance', async ({ member }) => {
  const lena = await member({}, { geolocation: { latitude: 53.63, longitude: 9.99, accuracy: 10 } });
  const { id } = await addSpot(lena, 'Südhügel', 50.0385, 8.5925);
  const { page } = lena;
  await page.goto(`/spot/${id}`);
  await expect(page.getByText(/411.km entfernt/)).toBeVisible();
  await page.getByRole('button', { name: 'Einchecken' }).click();
  await expect(page.getByText(/Du bist 411.km entfernt/)).toBeVisible();
  expect(await lena.api('GET /spots/:id', { params: { id } })).toMatchObject({ present: 0 });
});

test('a long tariff is shown whole', async ({ member, server }) => {
  const charge = '2,50 EUR je angefangene Stunde; 18 EUR am Tag; 65 EUR in der Woche; Motorräder die Hälfte';
  const place = { airport: 'FRA', source: 'osm', sourceId: 'way/1', name: 'P1', lat: 50.04, lng: 8.57 };
  await server.db
    .insertInto('places')
    .values({
      ...place,
      category: 'parking',
      fee: true,
      charge,
      feeRules: 'no @ (stay < 15 minutes); 1 EUR @ Su',
      updatedAt: server.clock.now().toISOString(),
    })
    .execute();
  const { page } = await member({ homeAirport: 'FRA' }, { viewport: { width: 390, height: 844 } });
  await page.goto('/map?layer=places');
  await pin(page, 'P1').click();
  await expect(page.getByText('Öffnungszeiten')).toBeVisible();
  await expect(page.getByText(/Kostenlos: Dauer < 15 Min\.\s1 EUR: So/)).toBeVisible();
  const tariff = page.getByText('Motorräder die Hälfte');
  expect(await tariff.evaluate((text) => text.scrollWidth - text.clientWidth)).toBe(0);
});
