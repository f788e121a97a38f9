import { afterAll, expect, test } from 'vitest';
import { startTestServer } from '../testing/server.ts';
import { seedMembers } from './members.ts';
import { placeRegulars } from './presence.ts';
import { seedSpots } from './spots.ts';

const server = await startTestServer({ settings: { DEMO: '1' } });
afterAll(server.stop);

test("days after it was set up, the demo's spots are still active and its members fresh on the map", async () => {
  await seedSpots(server.context, await seedMembers(server.context));
  const visitor = await server.member();
  server.clock.advance({ hours: 3 * 24 });
  await placeRegulars(server.context);

  const spots = await visitor.api('GET /spots', { query: { airport: 'FRA' } });
  expect(spots.filter(({ present }) => present > 0)).toMatchObject([{ name: 'Südhügel', present: 2 }]);
  const shares = await server.db.selectFrom('liveLocations').select('updatedAt').execute();
  expect(shares.map(({ updatedAt }) => Date.parse(updatedAt))).toEqual(Array(5).fill(+server.clock.now()));
});
