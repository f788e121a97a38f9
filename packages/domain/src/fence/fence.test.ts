import { expect, test } from 'vitest';
import { destination, distanceMetres } from '../geo/sphere.ts';
import { entryFor } from './logged.ts';
import { movementAt } from './movement.ts';
import { lineOfSight, nearestTo } from './nearest.ts';
import { flightOf, identityOf, passesOf } from './passes.ts';
import { bestOf, reckon } from './sky.ts';
import { trackerLinks } from './trackers.ts';

const NOW = Date.parse('2027-02-06T11:00:00Z');
const HERE = { lat: 50.04, lng: 8.57 };
const at = (minutes) => new Date(NOW + minutes * 60_000).toISOString();
const landing = (minutes) => ({ direction: 'arr', at: at(minutes), runway: '25L', farAirport: null });
const heard = (details) => ({
  ...HERE,
  hex: '3c0001',
  callsign: 'DLH1',
  registration: 'D-AIZA',
  heightFeet: 1000,
  knots: 140,
  track: 250,
  seenAt: at(0),
  source: 'receiver',
  movement: landing(2),
  ...details,
});
const listed = (id, minutes, details = {}) => ({
  id,
  direction: 'arr',
  status: 'scheduled',
  expectedAt: at(minutes),
  registration: 'D-AIZA',
  callsign: null,
  traits: [],
  ...details,
});

test("what is heard overrules the timetable's time, and the same aircraft's take-off stays", () => {
  const flights = [
    listed('other', 5, { registration: 'D-AIZB' }),
    listed('in', 12),
    listed('out', 60, { direction: 'dep' }),
  ];
  expect(passesOf(flights, [heard({})], NOW).map(({ key, runway }) => [key, runway])).toEqual([
    ['in', '25L'],
    ['other', null],
    ['out', null],
  ]);
});

test('one that was first heard after its take-off still finds its flight', () => {
  const flights = [listed('in', -60), listed('out', -3, { direction: 'dep' })];
  expect(flightOf(heard({ movement: null }), flights)?.id).toBe('out');
  expect(flightOf(heard({ movement: null }), flights.slice(0, 1))).toBeUndefined();
});

test('a landed flight stays five minutes to be logged, and a cancelled one is not listed', () => {
  const flights = [
    listed('long', -6, { status: 'landed' }),
    listed('just', -4, { status: 'landed' }),
    listed('off', 9, { status: 'cancelled' }),
  ];
  expect(passesOf(flights, [], NOW)).toMatchObject([{ key: 'just', isOver: true }]);
});

test('a swap that only the receiver knows takes the livery and the buzz away', () => {
  const flights = [
    listed('in', 3, { callsign: 'DLH1', registration: 'D-ABYT', livery: 'Retro', newForMe: true }),
  ];
  const [pass, ...others] = passesOf(flights, [heard({})], NOW);
  expect(others).toEqual([]);
  expect(identityOf(pass, { newForMe: [] })).toMatchObject({
    registration: 'D-AIZA',
    livery: null,
    isSpecial: false,
    isNew: false,
  });
});

test('an aircraft is moved on for half a minute and no further', () => {
  const flown = (seconds) => Math.round(distanceMetres(HERE, reckon(heard({}), NOW + seconds * 1000)));
  expect([-5, 10, 30, 300].map(flown)).toEqual([0, 720, 2161, 2161]);
});

test('the nearest counts height, and is neither parked nor landed since it was heard', () => {
  const east = heard({ hex: 'east', ...destination(HERE, 90, 2000) });
  const others = [
    heard({ heightFeet: 15_000, movement: null }),
    heard({ heightFeet: null, knots: 0 }),
    heard({ seenAt: at(-4), knots: null, movement: landing(-2) }),
  ];
  expect(nearestTo(HERE, [...others, east], NOW)).toBe(east);
  expect(lineOfSight(east, HERE, NOW).point).toBe('e');
});

test('a receiver is a better source than adsb.lol', () => {
  expect(bestOf([heard({ source: 'adsb.lol' }), heard({ seenAt: at(-1) })]).source).toBe('receiver');
});

test('on the centre line, a descent is a landing, a roll a take-off, and a go-around neither', () => {
  const track = (last, pastThresholdKm) => ({
    last: { time: NOW, knots: 140, ...last },
    linedUp: { airport: 'FRA', runway: '25C', time: NOW, pastThresholdKm },
  });
  expect(movementAt('FRA', track({ feetPerMinute: -700 }, -8.6427))).toMatchObject({
    direction: 'arr',
    at: at(2),
  });
  expect(movementAt('FRA', track({ onGround: true }, 1))).toMatchObject({ direction: 'dep', runway: '25C' });
  expect(movementAt('FRA', track({ feetPerMinute: 2000 }, -1))).toBeNull();
  expect(movementAt('EGE', track({ feetPerMinute: -700 }, -5))).toBeNull();
});

test("a log line belongs to the pass at its time, not to the morning's", () => {
  const entries = [{ id: 'line', registration: 'D-AIZA', day: '2027-02-06', time: '12:03:00', postId: null }];
  expect([at(1), at(60)].map((time) => entryFor(entries, 'D-AIZA', time)?.id)).toEqual(['line', undefined]);
});

test('links go by the best name that is known', () => {
  const urls = (names) => trackerLinks(names).map(({ url }) => url);
  expect(urls({ registration: '10+01' })).toEqual([
    'https://www.flightradar24.com/data/aircraft/10%2B01',
    'https://globe.adsbexchange.com/?reg=10%2B01',
  ]);
  expect(urls({ flightNo: 'LH1' })).toEqual(['https://www.flightradar24.com/data/flights/lh1']);
});
