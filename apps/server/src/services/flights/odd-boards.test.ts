import * as fc from 'fast-check';
import { afterAll, expect, test } from 'vitest';
import { scanFlights } from '../../features/sightings/jobs.ts';
import { startLoopbackVendor } from '../../testing/loopback-vendor.ts';
import { startTestServer } from '../../testing/server.ts';

const vendor = await startLoopbackVendor();
const server = await startTestServer({
  settings: {
    AERODATABOX_KEY: 'key',
    AERODATABOX_URL: vendor.url,
    AERODATABOX_CALLS_PER_SECOND: '1000',
    SCAN_AIRPORTS: 'FRA',
    LOG_LEVEL: 'silent',
  },
});
afterAll(() => Promise.all([server.stop(), vendor.stop()]));

const NOON = '2027-02-06 12:00Z';
const odd = (...usual) =>
  fc.oneof(
    { arbitrary: fc.constantFrom(...usual, null), weight: 4 },
    { arbitrary: fc.constantFrom('\0', 'x\ud800', '', 'A'.repeat(199), "'\\%", 7), weight: 2 },
    fc.string({ unit: 'binary' }),
  );
const time = fc.record({
  utc: fc.constantFrom(NOON, NOON, '0000-01-01 00:00Z', '0001-01-01 00:00Z', '9999-12-31 23:59Z', 'soon'),
});
const some = (fields) => fc.record(fields, { requiredKeys: [] });
const side = some({
  airport: some({ iata: odd('JFK'), name: odd('New York') }),
  scheduledTime: time,
  revisedTime: time,
});
const oddRow = some({
  number: odd('LH 9'),
  callSign: odd('DLH9'),
  status: odd('Canceled', 'Arrived'),
  arrival: side,
  departure: side,
  aircraft: some({ reg: odd('D-AIMA'), model: odd('Airbus A380') }),
  airline: some({ name: odd('Lufthansa'), icao: odd('DLH') }),
});

test('no row of a board, however odd, costs the scan another', async () => {
  let flights = 0;
  await fc.assert(
    fc.asyncProperty(fc.array(oddRow, { minLength: 10, maxLength: 30 }), async (rows) => {
      const number = `OS ${++flights}`;
      vendor.answer(200, { arrivals: [...rows, { number, arrival: { scheduledTime: { utc: NOON } } }] });
      await scanFlights(server.context);
      const stored = server.db.selectFrom('sightings').select('id').where('flightNo', '=', `OS${flights}`);
      expect(await stored.execute()).toHaveLength(1);
    }),
    {
      seed: Number(process.env.FUZZ_SEED ?? 1),
      numRuns: Number(process.env.FUZZ_RUNS ?? 12),
      endOnFailure: true,
    },
  );
});
