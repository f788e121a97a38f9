import { expect, test } from 'vitest';
import { destination } from '../../geo/sphere.ts';
import { sunAt } from './light.ts';
import { rankSpots } from './ranking.ts';

const start = { lat: 50, lng: 8.6 };
const runway = { name: '27', heading: 270, metres: 4000, start, end: destination(start, 270, 4000) };

const spot = (name, { along = 0, south = 300, ...traits } = {}) => ({
  ...destination(destination(start, 270, along), 180, south),
  name,
  runways: ['27'],
  ratingAvg: null,
  ratingCount: 0,
  ...traits,
});
const order = (spots, direction = 'arr') =>
  rankSpots(spots, {
    runways: [runway],
    direction,
    sun: { azimuth: 180, altitude: 40 },
    overcast: false,
  }).map((ranked) => ranked.spot.name);

test('the midsummer sun culminates over Frankfurt at 90° − 50° + 23.4°', () => {
  const { azimuth, altitude } = sunAt(new Date('2027-06-21T11:27:30Z'), start);
  expect([azimuth, Math.round(altitude)]).toEqual([180, 63]);
});

test('light counts for more than stars, and many ratings for more than one', () => {
  const spots = [
    spot('backlit', { south: -300, ratingAvg: 5, ratingCount: 90 }),
    spot('one vote', { ratingAvg: 5, ratingCount: 1 }),
    spot('proven', { ratingAvg: 4.5, ratingCount: 40 }),
  ];
  expect(order(spots)).toEqual(['proven', 'one vote', 'backlit']);
});

test('a spot on the approach is for landings, and one at the far end for take-offs', () => {
  const spots = [spot('approach', { along: -2600 }), spot('far end', { along: 4300 })];
  expect([order(spots, 'arr'), order(spots, 'dep')]).toEqual([['approach'], ['far end']]);
});

test('closed spots and those for other runways are left out; one that names none counts if it is near', () => {
  const spots = [
    spot('closed', { closed: true }),
    spot('other', { runways: ['18'] }),
    spot('unnamed, far', { runways: [], south: 1200 }),
    spot('unnamed', { runways: [] }),
    spot('listed'),
  ];
  expect(order(spots)).toEqual(['listed', 'unnamed']);
});
