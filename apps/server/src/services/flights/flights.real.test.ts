import { readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';
import { airportByCode } from '@spotter/domain/aircraft/airports';
import { flyingOf } from '@spotter/domain/positions/bound';
import { toBoardRows } from '@spotter/domain/sightings/board-row';
import { scanWindow } from '@spotter/domain/sightings/day';
import { readFlightFile } from '@spotter/domain/sightings/flight-file';
import { normalizeFlightNumber } from '@spotter/domain/sightings/flight-number';
import { foldBoard } from '@spotter/domain/sightings/fold-board';
import { inferLanding } from '@spotter/domain/sightings/inbound';
import { expect, test } from 'vitest';
import { startFlightVendor } from '../../testing/flights.ts';
import { aeroDataBox } from './aerodatabox.ts';
import { readAircraftJson } from './aircraft-json.ts';

const read = (path: string) => JSON.parse(readFileSync(`../shared/${path}`, 'utf8'));
const DUBLIN = 'data/traffic/aerodatabox-fids-DUB-2023-08-01.json';

async function throughAdapter(board: object, airport: string, time = '2027-02-06T12:00:00Z') {
  using vendor = await startFlightVendor(() => Response.json(board));
  const settings = {
    AERODATABOX_URL: vendor.url,
    AERODATABOX_CHANNEL: 'direct',
    AERODATABOX_CALLS_PER_SECOND: 1000,
  };
  const now = new Date(time);
  const { flights, problems } = await aeroDataBox('key', settings).read({
    airports: [airport],
    now,
    ...scanWindow(now),
  });
  return {
    rows: toBoardRows(flights, 'aerodatabox'),
    problems,
    urls: vendor.requests.map(({ url }) => new URL(url)),
  };
}

test("requests follow AeroDataBox's description", async () => {
  const { parameters } = read('api-specs/aerodatabox.openapi.json').paths[
    '/flights/airports/{codeType}/{code}'
  ].get;
  const { urls } = await throughAdapter({}, 'FRA', '2027-02-06T05:00:00Z');
  expect(urls).toHaveLength(2);
  for (const url of urls) {
    expect(url.pathname).toBe('/flights/airports/iata/FRA');
    for (const [name, value] of url.searchParams) {
      const { schema } = parameters.find((parameter) => parameter.in === 'query' && parameter.name === name);
      expect(value).toMatch({ integer: /^\d+$/, boolean: /^(true|false)$/ }[schema.type]);
    }
    expect(Number(url.searchParams.get('durationMinutes'))).toBeLessThanOrEqual(720);
  }
});

test.each([
  [DUBLIN, 'DUB'],
  ['data/traffic/aerodatabox-fids-BER-2023-11-28-excerpt.json', 'BER'],
  ['api-specs/aerodatabox-fids.response.json', 'LAS'],
])('no row of %s is lost or misread', async (path, airport) => {
  const board = read(path);
  const { rows, problems } = await throughAdapter(board, airport);
  // The adapter reads `utc`, so `local` is an independent witness.
  const instantOf = (time) => (time ? new Date(time.local.replace(' ', 'T')).toISOString() : null);
  const expected = (flights = [], direction, near, far) =>
    flights.map((flight) => {
      const ours = flight.movement ?? flight[near];
      return {
        airport,
        direction,
        flightNo: flight.number.replace(' ', ''),
        scheduledAt: instantOf(ours.scheduledTime),
        estimatedAt: instantOf(ours.runwayTime ?? ours.revisedTime),
        registration: flight.aircraft.reg ?? null,
        typeIcao: expect.stringMatching(/^\w{4}$/),
        airlineIcao: flight.airline.icao,
        farAirport: (flight.movement ?? flight[far]).airport.iata ?? null,
      };
    });
  expect(problems).toEqual([]);
  expect(rows).toMatchObject([
    ...expected(board.arrivals, 'arr', 'arrival', 'departure'),
    ...expected(board.departures, 'dep', 'departure', 'arrival'),
  ]);
});

test("Dublin's codeshares fold into their operators", async () => {
  const movements = foldBoard((await throughAdapter(read(DUBLIN), 'DUB')).rows);
  const codesharesOf = (number: string) => movements.find(({ flightNo }) => flightNo === number).codeshares;
  expect(codesharesOf('KL939')).toEqual(['G35566', 'KQ939', 'MF9758']);
  expect(codesharesOf('BA826')).toEqual(['AA6772', 'EI8326', 'KQ4010', 'QR5951']);
});

test.each(['api-specs/adsblol-point.response.json', 'data/traffic/dump1090-aircraft.json'])(
  '%s is read whole',
  (path) => {
    const answer = read(path);
    const listed = answer.ac ?? answer.aircraft;
    const aircraft = readAircraftJson(answer).reports;
    const located = listed.filter((each) => (each.lat ?? each.lastPosition) && !each.hex.startsWith('~'));
    expect(aircraft.map(({ hex, callsign }) => [hex, callsign])).toEqual(
      located.map(({ hex, flight }) => [hex, normalizeFlightNumber(flight)]),
    );
    const inTheAir = located.filter((each) => each.lat && each.track && each.alt_baro > 0 && each.gs >= 60);
    expect(inTheAir.length).toBeGreaterThan(0);
    for (const { hex, lat, lon, alt_baro } of inTheAir) {
      expect(aircraft.find((each) => each.hex === hex).fix).toMatchObject({
        lat,
        lng: lon,
        altitudeFeet: alt_baro,
      });
    }
  },
);

test('no point of a real climb out of Zurich passes for an arrival, even on a round-trip route', () => {
  const points = JSON.parse(
    String(gunzipSync(readFileSync('../shared/data/traffic/adsb-zurich-airport.json.gz'))),
  );
  const ac = points
    .filter((point) => !point.onground && point.vertical_rate > 300)
    .map((point) => ({
      hex: point.icao24,
      lat: point.latitude,
      lon: point.longitude,
      alt_baro: point.altitude,
      gs: point.groundspeed,
      track: point.track,
      baro_rate: point.vertical_rate,
    }));
  const climbing = readAircraftJson({ ac, now: 0 }).reports.flatMap(({ fix }) => flyingOf(fix) ?? []);
  const route = ['LSZH', 'LGAV', 'LSZH'].map((code) => airportByCode(code));
  expect(climbing.length).toBeGreaterThan(100);
  expect(climbing.filter((flying) => inferLanding(flying, route)?.to.code === 'ZRH')).toEqual([]);
});

test('three weeks at Zurich are read whole from a file', async () => {
  const [{ flights }] = read('data/zurich-2025.json').boards;
  const file = await readFlightFile(Buffer.from(JSON.stringify(flights)), new Date());
  expect(file.problems).toEqual([]);
  expect(toBoardRows(file.flights, 'file')).toEqual(toBoardRows(flights, 'file'));
});
