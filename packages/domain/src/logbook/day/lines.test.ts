import { expect, test } from 'vitest';
import { linesOf } from './lines.ts';

const FENCE = { lat: 47.46, lng: 8.55 };
const FLIGHT = { id: 'flight', flightNo: 'LX16' };
const seen = (id, time, more = {}) => ({
  id,
  registration: 'HB-JNA',
  at: Date.parse(`2026-10-10T${time}+02:00`),
  location: null,
  ...more,
});
const entry = (more) => ({
  id: 'old',
  registration: 'HB-JNA',
  day: '2026-10-10',
  airport: 'ZRH',
  note: 'Mit Jan',
  ...more,
});

test("two bursts of one flight make one line, with the flight's id and the photos' place", () => {
  const bursts = [
    seen('taxi', '09:05', { flight: FLIGHT }),
    seen('lift', '09:50', { flight: FLIGHT, location: FENCE }),
  ];
  expect(linesOf(bursts, [], 'ZRH')).toMatchObject({
    entryIds: ['flight', 'flight'],
    added: [{ id: 'flight', time: '09:05', flightNo: 'LX16', location: FENCE }],
  });
});

test('a landing and the next take-off are two lines, and so are two visits without a flight', () => {
  const turn = [
    seen('in', '09:00', { flight: { id: 'in', flightNo: 'LX15' } }),
    seen('out', '09:25', { flight: FLIGHT }),
  ];
  expect(linesOf(turn, [], 'ZRH').added).toHaveLength(2);
  expect(linesOf([seen('a', '09:00'), seen('b', '09:10'), seen('c', '15:00')], [], 'ZRH').entryIds).toEqual([
    'a',
    'a',
    'c',
  ]);
});

test.each([{ id: 'flight', time: '08:00:00' }, { time: '09:10:00' }, { time: null }])(
  'what is logged as %o only gains the place',
  (logged) => {
    const result = linesOf(
      [seen('new', '09:14', { flight: FLIGHT, location: FENCE })],
      [entry(logged)],
      'ZRH',
    );
    expect(result).toMatchObject({ added: [], located: [{ id: entry(logged).id, location: FENCE }] });
  },
);

test('a post is left alone, and so is the line of an aircraft that was swapped out', () => {
  const burst = seen('new', '09:14', { flight: FLIGHT, location: FENCE });
  expect(linesOf([burst], [entry({ postId: 'post', time: '09:14:00' })], 'ZRH')).toMatchObject({
    added: [],
    located: [],
  });
  expect(linesOf([burst], [entry({ id: 'flight', registration: 'HB-JNB' })], 'ZRH').entryIds).toEqual([
    'new',
  ]);
});
