import { readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';
import { settle } from '@spotter/domain/positions/advance';
import { follow } from '@spotter/domain/positions/follow';
import { movementsOf } from '@spotter/domain/positions/movements';
import { describe, expect, test } from 'vitest';
import { readAircraftJson } from '../../services/flights/aircraft-json.ts';

const airframe = { hex: '', registration: 'D-TEST', type: 'A320', airline: null, isState: false };

/** Each flight's points as a receiver would list them, the latest in each stretch of so many seconds. */
function flightsIn(name: string, { everySeconds = 1, flagsGround = true } = {}) {
  const points = JSON.parse(String(gunzipSync(readFileSync(`../shared/data/traffic/adsb-${name}.json.gz`))));
  return [...Map.groupBy(points, ({ icao24, callsign }) => `${callsign} ${icao24}`).values()].map(
    (flight) => {
      const steps = Map.groupBy(flight, ({ timestamp }) => Math.floor(timestamp / 1000 / everySeconds));
      return [...steps.values()]
        .map((step) => step.at(-1))
        .sort((a, b) => a.timestamp - b.timestamp)
        .flatMap((point) => {
          const row = {
            hex: point.icao24,
            flight: point.callsign,
            lat: point.latitude,
            lon: point.longitude,
            alt_baro: flagsGround && point.onground ? 'ground' : point.altitude,
            gs: point.groundspeed,
            track: point.track,
            baro_rate: point.vertical_rate,
          };
          return readAircraftJson({ now: point.timestamp, ac: [row] }).reports;
        });
    },
  );
}

/** Follows an aircraft that somebody waits for and that has no known route, until long after it has fallen silent. */
function fly(reports) {
  let known;
  const [flights, arrivals] = [[], []];
  for (const report of reports) {
    const step = follow(known, [{ ...report, heardBy: 'feed' }], {
      airframe,
      route: [],
      awaitsTakeOff: false,
    });
    if (!step) continue;
    known = { ...airframe, ...step, isWanted: true };
    flights.push(...step.flights);
    const coming = movementsOf(known, report.fix.time).filter(({ status }) => status === 'airborne');
    arrivals.push(...coming.map(({ airport }) => ({ airport, time: report.fix.time })));
  }
  const settled = known && settle(known.track, Infinity);
  if (settled !== known?.track) flights.push(settled.flight);
  return {
    arrivals,
    takeOffs: [
      ...new Map(flights.filter((each) => each.takeOff).map((each) => [each.takeOff, each])).values(),
    ],
    landings: flights.filter((each) => each.landing),
  };
}

test('nothing that stays at cruise height over Switzerland becomes an arrival or a leg', () => {
  const flights = flightsIn('switzerland-cruise');
  expect(flights.length).toBeGreaterThan(1000);
  expect(flights.map(fly).flatMap((seen) => Object.values(seen).flat())).toEqual([]);
}, 120_000);

describe.each([1, 10, 30])('with a position every %i s', (everySeconds) => {
  test.each([
    ['munich', 'MUC'],
    ['vienna', 'VIE'],
  ])('the calibration flight at %s lands once, after hours of low passes', (city, airport) => {
    const { takeOffs, landings } = fly(flightsIn(`calibration-${city}`, { everySeconds })[0]);
    expect(takeOffs).toMatchObject([{ from: airport }]);
    expect(landings).toMatchObject([{ from: airport, to: airport }]);
  });
});

// Read off the points: where the ground flag changes, and which runway they lie on then. The last ends at the threshold.
const ZURICH = {
  EDW229: ['landing 28 20:21:44'],
  CAI3208: ['landing 14 07:34:09'],
  VJT796: ['landing 28 19:09:19'],
  ENT57BW: ['takeOff 28 10:25:43'],
  AEE5ZH: ['takeOff 28 10:07:32'],
  SWR137H: ['takeOff 28 11:33:59'],
  ACA879: ['takeOff 16 08:40:40'],
  SWR5220: ['takeOff 28 13:05:20', 'landing 14 16:36:52'],
  SWR75C: [],
  DLH4TR: ['landing 14 18:10:05'],
};

test.each([{}, { everySeconds: 5 }, { flagsGround: false }])(
  'the Zurich flights get their runway and minute: %o',
  (options) => {
    const flights = [...flightsIn('zurich-airport', options), ...flightsIn('noisy-landing', options)];
    expect(flights).toHaveLength(11);
    for (const reports of flights) {
      const { callsign } = reports[0];
      const { takeOffs, landings } = fly(reports);
      const seen = [
        ...takeOffs.map((leg) => ['takeOff', leg.from, leg.takeOffRunway, leg.takeOff]),
        ...landings.map((leg) => ['landing', leg.to, leg.landingRunway, leg.landing]),
      ];
      const expected = (ZURICH[callsign] ?? []).map((line) => line.split(' '));
      expect
        .soft(
          seen.map((each) => each.slice(0, 3)),
          callsign,
        )
        .toEqual(expected.map(([kind, runway]) => [kind, 'ZRH', runway]));
      for (const [index, [, , , at]] of seen.entries())
        expect
          .soft(
            Math.abs(Date.parse(at) - Date.parse(`${at.slice(0, 11)}${expected[index]?.[2]}Z`)),
            `${callsign} ${at}`,
          )
          .toBeLessThan(45_000);
    }
  },
);

test('the noisy approach names Zurich, and no other field, five minutes ahead', () => {
  const { arrivals, landings } = fly(flightsIn('noisy-landing')[0]);
  expect(new Set(arrivals.map(({ airport }) => airport))).toEqual(new Set(['ZRH']));
  expect(Date.parse(landings[0].landing) - arrivals[0].time).toBeGreaterThan(5 * 60_000);
});
