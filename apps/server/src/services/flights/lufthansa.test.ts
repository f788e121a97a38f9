import { toBoardRows } from '@spotter/domain/sightings/board-row';
import { expect, test } from 'vitest';
import { startLufthansa } from '../../testing/lufthansa.ts';

const NOON = '2027-02-06T12:00:00Z';
const at = (time: string) => ({ DateTime: `2027-02-06T${time}Z` });

const row = (number: number, time = '14:05', details = {}) => ({
  Departure: { AirportCode: 'JFK', ScheduledTimeUTC: at('06:30') },
  Arrival: { AirportCode: 'FRA', ScheduledTimeUTC: at(time), EstimatedTimeUTC: at('14:40') },
  MarketingCarrier: { AirlineID: 'UA', FlightNumber: '8840' },
  OperatingCarrier: { AirlineID: 'LH', FlightNumber: number },
  Equipment: { AircraftCode: '74H', AircraftRegistration: 'DABYT' },
  FlightStatus: { Code: 'DP' },
  ...details,
});

test('a board of one flight is read, with the dash put back into its registration', async () => {
  using vendor = await startLufthansa([row(401)]);
  const { flights, problems } = await vendor.read(['FRA', 'MUC'], NOON);
  expect(problems).toEqual([]);
  expect(toBoardRows(flights, 'lufthansa')).toMatchObject([
    {
      airport: 'FRA',
      direction: 'arr',
      scheduledAt: '2027-02-06T14:05:00.000Z',
      estimatedAt: '2027-02-06T14:40:00.000Z',
      status: 'airborne',
      flightNo: 'LH401',
      registration: 'D-ABYT',
      typeIcao: 'B748',
      airlineIcao: 'DLH',
      farAirport: 'JFK',
    },
  ]);
});

test('every page is read, from flights that are late to twelve hours ahead, and no train', async () => {
  const rush = Array.from({ length: 120 }, (_, index) => row(index + 1));
  const train = row(3400, '15:00', { Equipment: { AircraftCode: 'TRN' } });
  using vendor = await startLufthansa([...rush, row(200, '10:15'), row(201, '23:59'), train]);
  const { flights } = await vendor.read(['FRA'], NOON);
  expect(new Set(flights.map(({ flightNo }) => flightNo)).size).toBe(122);
});

test('a burst that is refused is made again, and a failing airport stops no other', async () => {
  const refusals = [Response.json({ Error: 'Account Over Queries Per Second Limit' }, { status: 403 })];
  using vendor = await startLufthansa([row(401, '10:30')], ({ pathname }) =>
    pathname.includes('MUC') ? new Response('<html>') : refusals.shift(),
  );
  const { flights, problems } = await vendor.read(['FRA', 'MUC'], NOON);
  expect(flights).toHaveLength(1);
  expect(new Set(problems.map((problem) => problem.slice(0, 3)))).toEqual(new Set(['MUC']));
});

test("the hour's spent quota ends the scan", async () => {
  using vendor = await startLufthansa([], () =>
    Response.json({ Error: 'Account Over Rate Limit' }, { status: 403 }),
  );
  await expect(vendor.read(['FRA', 'MUC'], NOON, { LUFTHANSA_CALLS_PER_SECOND: 5 })).rejects.toThrow(
    /quota is spent/,
  );
  expect(vendor.requests.length).toBeLessThan(10);
});

test.each([
  ['wrong', /answered 401/],
  [undefined, /Set both/],
])('the secret %s fails the source with the reason', async (secret, reason) => {
  using vendor = await startLufthansa([]);
  await expect(vendor.read(['FRA'], NOON, { LUFTHANSA_CLIENT_SECRET: secret })).rejects.toThrow(reason);
});
