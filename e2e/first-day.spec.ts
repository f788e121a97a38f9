import type { Locator } from '@playwright/test';
import { airportByCode } from '@spotter/domain/aircraft/airports';
import { bearing, destination } from '@spotter/domain/geo/sphere';
import { startCommons } from '../apps/server/src/testing/commons.ts';
import { startFlightVendor } from '../apps/server/src/testing/flights.ts';
import { button } from './support/locators.ts';
import { signUp } from './support/sign-up.ts';
import { expect, test } from './support/test.ts';

const NOW = Date.parse('2026-10-10T10:00:00Z');
const [FRA, MAD] = [airportByCode('FRA'), airportByCode('MAD')];
const OVER_FRANCE = destination(FRA, bearing(FRA, MAD), 400_000);
const RETRO_JET = {
  hex: '440000',
  flight: 'AUA201',
  r: 'OE-LBO',
  t: 'A320',
  alt_baro: 36000,
  gs: 450,
  lat: OVER_FRANCE.lat,
  lon: OVER_FRANCE.lng,
  track: bearing(OVER_FRANCE, FRA),
  seen_pos: 1,
};
const VIEWPOINT = {
  type: 'node',
  id: 1,
  lat: 50.0385,
  lon: 8.5925,
  tags: { tourism: 'viewpoint', name: 'Luftbrückenblick' },
};
const METAR = { icaoId: 'EDDF', obsTime: NOW / 1000, rawOb: 'EDDF 101000Z 25012KT CAVOK 14/06 Q1018' };

function keylessSources({ pathname }: URL) {
  if (pathname === '/routes.csv')
    return new Response('Callsign,Code,Number,AirlineCode,AirportCodes\nAUA201,AUA,201,AUA,LEMD-EDDF');
  if (pathname.startsWith('/v2/'))
    return Response.json({ ac: [RETRO_JET], now: NOW, total: 1, msg: 'No error' });
  if (pathname === '/overpass') return Response.json({ elements: [VIEWPOINT] });
  if (pathname.startsWith('/api/data/')) return Response.json(pathname.endsWith('metar') ? [METAR] : []);
  return new Response(null, { status: 404 });
}

const withSources = test.extend({
  community: async ({}, use) => {
    using commons = await startCommons();
    using sources = await startFlightVendor(keylessSources);
    commons.files['OE-LBO'] = [{ name: 'OE-LBO at Frankfurt', taken: '2026-09-12' }];
    const { url } = sources;
    await use({
      now: new Date(NOW).toISOString(),
      settings: {
        OFFLINE: '0',
        COMMONS_URL: commons.url,
        OVERPASS_URL: `${url}/overpass`,
        ROUTES_URL: `${url}/routes.csv`,
        ADSB_LOL_URL: url,
        AIRFRAMES_URL: url,
        STATE_AIRCRAFT_URL: url,
        WEATHER_URL: url,
        OUTLOOK_URL: url,
        E_CONTROL_URL: url,
      },
    });
  },
});

test.use({ viewport: { width: 390, height: 844 } });

const expectPhotoIn = (place: Locator) =>
  expect(place.locator('img[src*="/commons-photos/"]').last()).not.toHaveJSProperty('naturalWidth', 0);

withSources(
  'the first member of an empty community sees a real picture, a place to stand and what is next',
  async ({ page, server }) => {
    // Only map tiles would leave the browser.
    await page.context().route(
      ({ protocol }) => protocol === 'https:',
      (route) =>
        route.fulfill({ json: { tiles: [], minzoom: 22 }, headers: { 'access-control-allow-origin': '*' } }),
    );
    // The server has been up for a little while. From the sign-up on, nothing runs by schedule.
    await server.runScheduled('sightings.scan');
    await server.moveClock({ minutes: 5 });
    await server.runScheduled('alerts.check');

    await signUp(page);
    await button(page, 'Heimatflughafen, offen').click();
    await button(page, 'Flughafen wählen').click();
    await page.getByRole('button', { name: /^FRA/ }).click();
    await button(page, 'Überspringen').click();
    await page
      .getByRole('link', { name: 'Heute', exact: true })
      .or(page.getByRole('tab', { name: 'Heute' }))
      .first()
      .click();

    const next = page.getByTestId('sighting').filter({ hasText: 'OE-LBO' });
    await expect(next).toContainText(/12:\d\d/);
    await expectPhotoIn(next);
    await next.click();
    await expect(
      page.getByRole('link', { name: /Erika Muster.*CC BY-SA 4.0 · Wikimedia Commons/ }),
    ).toBeVisible();
    await expect(page.getByRole('link', { name: /Unbestätigt.*Luftbrückenblick/ })).toBeVisible();

    for (const path of ['/liveries?q=OE-LBO', '/aircraft/OE-LBO', '/alerts']) {
      await page.goto(path);
      await expectPhotoIn(page.locator('body'));
    }
  },
);

test('a pin from home is confirmed by the first check-in on site', async ({ member }) => {
  const { page, api } = await member({ homeAirport: 'FRA' });
  await page.goto('/spot/new');
  await page.getByRole('tab', { name: 'Pin vorschlagen' }).click();
  await page.getByRole('region', { name: 'Position' }).click();
  await page.getByLabel('Name').fill('Zaunecke');
  await button(page, 'Spot anlegen').click();
  await expect(page.getByText('Sicht und Zugang hat noch niemand geprüft')).toBeVisible();

  await expect.poll(() => api('GET /spots', { query: { airport: 'FRA' } })).toHaveLength(1);
  const [{ id, lat, lng }] = await api('GET /spots', { query: { airport: 'FRA' } });
  const jonas = await member({}, { geolocation: { latitude: lat, longitude: lng, accuracy: 10 } });
  await jonas.page.goto(`/spot/${id}`);
  await expect(jonas.page.getByText(/m entfernt/)).toBeVisible();
  await button(jonas.page, 'Einchecken').click();
  await expect(jonas.page.getByText('Sicht und Zugang hat noch niemand geprüft')).toHaveCount(0);
});

test('what is not set up is not offered, and an admin sees what members are missing', async ({ member }) => {
  const { page } = await member({ role: 'admin', homeAirport: 'FRA' });
  await page.goto('/community');
  await expect(page.getByText('Treffen planen und zusagen')).toBeVisible();
  await expect(page.getByText('Streams und Sendeplan')).toHaveCount(0);
  await page.goto('/premium');
  await expect(page.getByText('Im Feed nur Flugzeuge')).toBeVisible();
  await expect(page.getByText('KI-Spotter')).toHaveCount(0);
  await page.goto('/plan/FRA');
  await expect(page.getByText('Das Licht ist südlich der Piste am besten.')).toBeVisible();

  await page.goto('/admin');
  await page.getByRole('link', { name: /Startcheck.*7 offen/ }).click();
  await expect(page.getByRole('link', { name: /Bestätigte Spots.*Es fehlt: FRA/ })).toBeVisible();
});
