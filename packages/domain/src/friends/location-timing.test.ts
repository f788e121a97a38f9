import { expect, test } from 'vitest';
import { isDueToSend, isStale } from './location-timing.ts';

const here = { lat: 50, lng: 8 };
const last = { ...here, at: 0 };

test('a position is sent every 15 s, and a move after 5 s', () => {
  const moved = { lat: 50.001, lng: 8 };
  expect([14_999, 15_000].map((now) => isDueToSend(last, here, now))).toEqual([false, true]);
  expect([4_999, 5_000].map((now) => isDueToSend(last, moved, now))).toEqual([false, true]);
});

test('a position is stale after more than two minutes', () => {
  expect([120_000, 120_001].map((now) => isStale('1970-01-01T00:00:00Z', now))).toEqual([false, true]);
});
