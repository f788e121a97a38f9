import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { groupBursts } from './bursts.ts';
import { matchBursts } from './matching.ts';

const SECOND = 1000;
const MINUTE = 60 * SECOND;
const CLOCK_ERROR = 7 * MINUTE;

interface Departure {
  id: string;
  scheduled: number;
  airborne: number;
}

let seed = 1;
const random = () => (seed = (seed * 48_271) % 2_147_483_647) / 2_147_483_647;
const between = (min: number, max: number) => min + random() * (max - min);

function readDays() {
  const { boards } = JSON.parse(readFileSync('../shared/data/zurich-2025.json', 'utf8'));
  const days = new Map<string, Map<string, number>>();
  for (const { registration, scheduledAt } of boards[0].flights) {
    if (!registration) continue;
    const day = days.get(scheduledAt.slice(0, 10)) ?? new Map();
    days.set(scheduledAt.slice(0, 10), day.set(`${registration} ${scheduledAt}`, Date.parse(scheduledAt)));
  }
  return [...days.values()].map((day) => [...day].map(([id, scheduled]) => ({ id, scheduled })));
}

/** The timetable gives several flights the same minute. A runway lets them go one by one, in any order. */
function queueAtRunway(day: Omit<Departure, 'airborne'>[]): Departure[] {
  let free = 0;
  return day
    .map((departure) => ({ ...departure, ready: departure.scheduled + between(0, MINUTE) }))
    .sort((a, b) => a.ready - b.ready)
    .map((departure) => {
      const airborne = Math.max(departure.ready, free);
      free = airborne + between(60, 120) * SECOND;
      return { ...departure, airborne };
    });
}

/** The spotter photographs 7 departures in 10, with 3 to 8 frames each, and confirms one burst. */
function accuracy(days: Departure[][], boardTime: (departure: Departure) => number) {
  const ranks = days.flatMap((day) => {
    const frames = day
      .filter(() => random() < 0.7)
      .flatMap(({ id, airborne }) => {
        const start = airborne + CLOCK_ERROR + between(-10, 10) * SECOND;
        return Array.from({ length: between(3, 9) }, (_, frame) => ({ id, at: start + frame * SECOND }));
      });
    const bursts = groupBursts(frames);
    const movements = day.map((departure) => ({ id: departure.id, at: boardTime(departure) }));
    const chosen = Math.floor(random() * bursts.length);
    const confirmed = movements.find(({ id }) => id === bursts[chosen]!.frames[0]!.id)!;
    const { suggestions } = matchBursts(bursts, movements, new Map([[chosen, confirmed]]));
    // Counted by aircraft, so that two merged into one burst cannot both be right.
    return bursts.flatMap((burst, index) =>
      [...new Set(burst.frames.map(({ id }) => id))]
        .filter((id) => id !== confirmed.id)
        .map((id) => suggestions[index]!.findIndex((movement) => movement.id === id)),
    );
  });
  const percent = (count: number) => Math.round((1000 * count) / ranks.length) / 10;
  return {
    aircraft: ranks.length,
    first: percent(ranks.filter((rank) => rank === 0).length),
    listed: percent(ranks.filter((rank) => rank >= 0).length),
  };
}

test('share of right suggestions after one confirmation, over three weeks at Zurich', () => {
  const queued = readDays().map(queueAtRunway);
  const punctual = queued.map((day) =>
    day.map((departure) => ({ ...departure, airborne: departure.scheduled })),
  );
  const figures = {
    takeOffMinuteKnown: accuracy(queued, ({ airborne }) => Math.floor(airborne / MINUTE) * MINUTE),
    onlyTimetableKnown: accuracy(queued, ({ scheduled }) => scheduled),
    photosAtTimetableTimes: accuracy(punctual, ({ scheduled }) => scheduled),
  };
  console.table(figures);
  expect(figures.takeOffMinuteKnown.first).toBeGreaterThan(90);
  expect(figures.photosAtTimetableTimes.listed).toBeGreaterThan(90);
});
