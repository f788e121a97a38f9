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
function queueAtRunway(day: Omit<Departure, 'airborne'>[], delay = () => 0): Departure[] {
  let free = 0;
  return day
    .map((departure) => ({ ...departure, ready: departure.scheduled + delay() + between(0, MINUTE) }))
    .sort((a, b) => a.ready - b.ready)
    .map((departure) => {
      const airborne = Math.max(departure.ready, free);
      free = airborne + between(60, 120) * SECOND;
      return { ...departure, airborne };
    });
}

/** The spotter photographs 7 departures in 10, with 3 to 8 frames each. */
function outing(day: Departure[], boardTime: (departure: Departure) => number) {
  const frames = day
    .filter(() => random() < 0.7)
    .flatMap(({ id, airborne }) => {
      const start = airborne + CLOCK_ERROR + between(-10, 10) * SECOND;
      return Array.from({ length: between(3, 9) }, (_, frame) => ({ id, at: start + frame * SECOND }));
    });
  // By registration, so that the board does not give away which of two flights with one time went first.
  const movements = day
    .map((departure) => ({ id: departure.id, direction: 'dep' as const, at: boardTime(departure) }))
    .sort((a, b) => a.id.localeCompare(b.id));
  const bursts = groupBursts(frames);
  const shownIn = (index: number) => movements.find(({ id }) => id === bursts[index]!.frames[0]!.id)!;
  // Counted by aircraft, so that two merged into one burst cannot both be right.
  const ranksIn = (index: number, suggestions: typeof movements) =>
    [...new Set(bursts[index]!.frames.map(({ id }) => id))].map((id) =>
      suggestions.findIndex((movement) => movement.id === id),
    );
  return { bursts, movements, shownIn, ranksIn };
}

type Outing = ReturnType<typeof outing>;

/** One burst, drawn at random, is confirmed. */
function afterOneConfirmation({ bursts, movements, shownIn, ranksIn }: Outing) {
  const chosen = Math.floor(random() * bursts.length);
  const { suggestions } = matchBursts(bursts, movements, new Map([[chosen, shownIn(chosen)]]));
  return bursts.flatMap((_, index) => (index === chosen ? [] : ranksIn(index, suggestions[index]!)));
}

/** The spotter goes down the list, and each burst is judged when it is their turn to confirm it. */
function confirmingInTurn({ movements, shownIn, ranksIn, ...day }: Outing) {
  const bursts = day.bursts.slice(0, 60);
  return bursts.slice(1).flatMap((_, last) => {
    const confirmed = new Map(bursts.slice(0, last + 1).map((_, index) => [index, shownIn(index)]));
    return ranksIn(last + 1, matchBursts(bursts, movements, confirmed).suggestions[last + 1]!);
  });
}

const percent = (share: number) => Math.round(1000 * share) / 10;

function accuracy(outings: Outing[], ranksOf: (outing: Outing) => number[]) {
  const ranks = outings.flatMap(ranksOf);
  const among = (count: number) =>
    percent(ranks.filter((rank) => rank >= 0 && rank < count).length / ranks.length);
  return { aircraft: ranks.length, first: among(1), firstThree: among(3), firstFive: among(5) };
}

test('share of right suggestions over three weeks at Zurich', { timeout: 120_000 }, () => {
  const queued = readDays().map((day) => queueAtRunway(day));
  const reported = queued.map((day) => outing(day, ({ airborne }) => Math.floor(airborne / MINUTE) * MINUTE));
  const timetable = queued.map((day) => outing(day, ({ scheduled }) => scheduled));
  const punctual = queued.map((day) =>
    outing(
      day.map((departure) => ({ ...departure, airborne: departure.scheduled })),
      ({ scheduled }) => scheduled,
    ),
  );
  const delayed = queued.map((day) =>
    outing(
      queueAtRunway(day, () => -5 * MINUTE * Math.log(random())),
      ({ scheduled }) => scheduled,
    ),
  );
  const figures = {
    takeOffMinuteKnown: accuracy(reported, afterOneConfirmation),
    onlyTimetableKnown: accuracy(timetable, afterOneConfirmation),
    onlyTimetableConfirmedInTurn: accuracy(timetable, confirmingInTurn),
    photosAtTimetableTimes: accuracy(punctual, afterOneConfirmation),
    onlyTimetableWithDelays: accuracy(delayed, afterOneConfirmation),
  };
  console.table(figures);
  // Whoever knew each photo's scheduled time could still only guess among the flights that share it.
  const slots = queued.reduce((sum, day) => sum + new Set(day.map(({ scheduled }) => scheduled)).size, 0);
  console.log(`One confirmation and a timetable allow ${percent(slots / queued.flat().length)}% at most.`);

  expect(figures.takeOffMinuteKnown.first).toBeGreaterThan(90);
  expect(figures.onlyTimetableKnown.firstFive).toBeGreaterThan(90);
  expect(figures.photosAtTimetableTimes.firstFive).toBeGreaterThan(90);
});
