import { provide } from '../apps/server/src/core/context.ts';
import { viewpointSource } from '../apps/server/src/services/places/index.ts';
import { expect, test } from './support/test.ts';

const TILE_SERVER = 'https://tiles.openfreemap.org';

const isOutside = ({ protocol }: URL) => protocol === 'https:';

test.use({ community: { settings: { OFFLINE: '0' }, services: [provide(viewpointSource, null)] } });

test('the map draws on the tile server, and on what it kept once that is out of reach', async ({
  member,
  browserErrors,
}) => {
  const { page } = await member({ homeAirport: 'FRA' });
  let reachable = true;
  await page.context().route(isOutside, (route) => {
    if (!reachable) return route.abort();
    const isIndex = route.request().url() === `${TILE_SERVER}/planet`;
    const answer = isIndex
      ? { json: { tiles: [`${TILE_SERVER}/planet/1/{z}/{x}/{y}.pbf`], maxzoom: 14 } }
      : { body: '' };
    return route.fulfill({ ...answer, headers: { 'access-control-allow-origin': '*' } });
  });
  const kept = () =>
    page.evaluate<string[]>(
      `caches.open('map-tiles').then((cache) => cache.keys()).then((all) => all.map(({ url }) => url))`,
    );

  await page.goto('/map');
  await expect
    .poll(kept)
    .toEqual(expect.arrayContaining([`${TILE_SERVER}/planet`, expect.stringMatching(/\.pbf$/)]));
  await expect(page.getByText('© OpenStreetMap')).toBeVisible();

  // Only the kept index can tell the map where the tiles are.
  await page.goto('about:blank');
  reachable = false;
  await Promise.all([page.waitForRequest(/\.pbf$/), page.goto('/map')]);
  await page.close();
  expect(browserErrors.splice(0).filter((error) => !error.includes('ERR_FAILED'))).toEqual([]);
});
