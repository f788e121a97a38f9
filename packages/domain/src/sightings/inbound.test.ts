import { expect, test } from 'vitest';
import { bearing, destination } from '../geo/sphere.ts';
import { goesElsewhere, inferLanding } from './inbound.ts';

const FRA = { name: 'FRA', lat: 50.03, lng: 8.57 };
const MAD = { name: 'MAD', lat: 40.47, lng: -3.56 };
const LOS = { name: 'LOS', lat: 6.58, lng: 3.32 };
const AT = '2027-02-06T12:00:00.000Z';

/** This far from Frankfurt on the way from Madrid. */
function flying(km: number, details = {}) {
  const point = destination(FRA, bearing(FRA, MAD), km * 1000);
  return {
    ...point,
    track: bearing(point, FRA),
    altitudeFeet: 36000,
    knots: 450,
    feetPerMinute: 0,
    at: AT,
    ...details,
  };
}

test('833 km at 450 knots take an hour, and the approach ten minutes more', () => {
  expect(inferLanding(flying(833), [MAD, FRA])).toEqual({
    from: MAD,
    to: FRA,
    at: '2027-02-06T13:10:00.000Z',
  });
});

test('the slow climb after take-off does not stretch the estimate', () => {
  const climbing = flying(1380, { knots: 220, altitudeFeet: 9000, feetPerMinute: 2500 });
  expect(inferLanding(climbing, [MAD, FRA])?.at).toBe('2027-02-06T13:54:00.000Z');
});

test('a descent on the downwind leg counts, although it points away', () => {
  const downwind = flying(25, { track: 230, altitudeFeet: 6000, knots: 220, feetPerMinute: -800 });
  expect(inferLanding(downwind, [MAD, FRA])?.to).toBe(FRA);
});

test('of several legs, it is the one that the aircraft is on', () => {
  const point = destination(MAD, bearing(MAD, LOS), 900_000);
  const beforeMadrid = flying(0, { ...point, track: bearing(point, MAD) });
  expect(inferLanding(beforeMadrid, [LOS, MAD, FRA])?.to).toBe(MAD);
  expect(inferLanding(flying(500), [LOS, MAD, FRA])).toMatchObject({ from: MAD, to: FRA });
  expect(inferLanding(flying(500, { track: 225 }), [FRA, MAD, FRA])?.to).toBe(MAD);
});

test.each([
  ['flies the other way', flying(500, { track: 225 })],
  ['is far off the route', flying(500, { lat: 55, lng: 20, track: 240 })],
  ['passes overhead at cruise height', flying(40)],
  ['climbs away nearby', flying(30, { altitudeFeet: 7000, feetPerMinute: 2000 })],
  ['is about to land somewhere on the way', flying(480, { altitudeFeet: 3000, feetPerMinute: -700 })],
])('an aircraft that %s is not inbound', (_, aircraft) => {
  expect(inferLanding(aircraft, [MAD, FRA])).toBeNull();
});

test.each([
  ['has turned back', flying(520, { track: 225 }), true],
  ['passes overhead at cruise height', flying(40), true],
  ['has flown past', flying(-150, { track: 45 }), true],
  ['is about to land on the way', flying(200, { altitudeFeet: 3000, feetPerMinute: -700 }), true],
  ['holds on the way', flying(280, { track: 225 }), false],
  ['holds above the airport', flying(10, { track: 225, altitudeFeet: 20_000 }), false],
  ['flies round a storm', flying(250, { lat: 49.5, lng: 4.5, track: 20 }), false],
  ['is vectored beyond the airport', flying(-90, { track: 45, altitudeFeet: 7000 }), false],
  ['goes around', flying(-5, { altitudeFeet: 2500, feetPerMinute: 2000 }), false],
])('whether an aircraft goes elsewhere that was 400 km out and now %s', (_, aircraft, expected) => {
  expect(goesElsewhere(aircraft, flying(400), FRA)).toBe(expected);
});
