import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { flight } from '../../testing/flights.ts';
import { startTestServer } from '../../testing/server.ts';
import { longestStretchShare } from '../../testing/stalls.ts';
import { scanFlights } from './jobs.ts';

const AIRPORTS = 'FRA MUC ZRH VIE BER DUS HAM CGN'.split(' ');

test('a scan of many flights leaves turns to other requests throughout', async () => {
  const folder = await mkdtemp(join(tmpdir(), 'spotter-flights-'));
  onTestFinished(() => rm(folder, { recursive: true }));
  const flights = Array.from({ length: 8000 }, (_, index) =>
    flight(`LH${index + 1}`, new Date(Date.UTC(2027, 1, 6, 12, index % 601)).toISOString(), {
      airport: AIRPORTS[(index >> 1) % AIRPORTS.length],
      direction: index % 2 ? 'arr' : 'dep',
      registration: `N${index + 1}`,
    }),
  );
  const FLIGHTS_FILE = join(folder, 'flights.json');
  await writeFile(FLIGHTS_FILE, JSON.stringify(flights));
  await using server = await startTestServer({ settings: { FLIGHTS_FILE } });

  expect(await longestStretchShare(() => scanFlights(server.context))).toBeLessThan(0.2);
  expect(await server.db.selectFrom('sightings').select('id').execute()).toHaveLength(flights.length);
});
