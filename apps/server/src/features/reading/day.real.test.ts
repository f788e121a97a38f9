import { readFileSync } from 'node:fs';
import { groupBursts } from '@spotter/domain/logbook/day/bursts';
import { matchDay } from '@spotter/domain/logbook/day/matching';
import { evidenceOf } from '@spotter/domain/reading/picture/evidence';
import { MINUTE_MS } from '@spotter/domain/time/units';
import { expect, test } from 'vitest';
import { loadModels } from './recognition/models.ts';
import { readPicture } from './recognition/read-picture.ts';

const PHOTOS = '../shared/data/registrations';
const CLOCK_ERROR = 7 * MINUTE_MS;

let seed = 1;
const random = () => (seed = (seed * 48_271) % 2_147_483_647) / 2_147_483_647;
const shuffled = <Item>(items: Item[]) =>
  items
    .map((item) => ({ item, rank: random() }))
    .sort((a, b) => a.rank - b.rank)
    .map(({ item }) => item);

async function readPhotos() {
  const models = await loadModels(2);
  const expected = JSON.parse(readFileSync(`${PHOTOS}/expected.json`, 'utf8'));
  const photos = [];
  for (const [name, { registration, candidates }] of Object.entries<{
    registration: string;
    candidates: string[];
  }>(expected)) {
    const sisters = candidates.filter(
      (each) => each !== registration && each.startsWith(registration.slice(0, -1)),
    );
    photos.push({
      registration,
      sisters,
      evidence: evidenceOf(await readPicture(models, `${PHOTOS}/${name}`)),
    });
  }
  return photos;
}

function readDays() {
  const rows = readFileSync('../shared/data/legs/zurich-take-offs-2025.csv', 'utf8')
    .trim()
    .split('\n')
    .slice(1);
  const flights = rows.map((row, index) => {
    const [registration, , , , , takeOff, , scheduled] = row.trim().split(',');
    return {
      id: String(index),
      registration,
      takeOff: Date.parse(takeOff),
      scheduled: Date.parse(scheduled),
    };
  });
  flights.sort((a, b) => a.takeOff - b.takeOff);
  return [...Map.groupBy(flights, ({ takeOff }) => new Date(takeOff).toDateString()).values()];
}

/**
 * The spotter photographs 7 departures in 10, and each gets one of the photos and with it that registration. The
 * flights in between get its sister ships', which are the easiest to mistake for it.
 */
function outing(day: ReturnType<typeof readDays>[number], photos: Awaited<ReturnType<typeof readPhotos>>) {
  const left = shuffled(photos);
  const shots = [];
  let sisters = [];
  const flights = day.map((flight) => {
    const photo = random() < 0.7 ? left.pop() : undefined;
    if (!photo) return { ...flight, registration: sisters.pop() ?? flight.registration };
    sisters = [...photo.sisters];
    shots.push({ ...photo, at: flight.takeOff + CLOCK_ERROR + (random() - 0.5) * MINUTE_MS });
    return { ...flight, registration: photo.registration };
  });
  return { flights, bursts: groupBursts(shots) };
}

const percent = (count: number, of: number) => Math.round((1000 * count) / of) / 10;

function score(outings: ReturnType<typeof outing>[], listedAt: 'takeOff' | 'scheduled', isRead: boolean) {
  const results = outings.flatMap(({ flights, bursts }) => {
    const movements = shuffled(flights).map((flight) => ({
      ...flight,
      direction: 'dep' as const,
      at: flight[listedAt],
    }));
    // Without reading, the member confirms one burst.
    const chosen = isRead ? -1 : Math.floor(random() * bursts.length);
    const clues = bursts.map(({ at, frames: [photo] }, index) => ({
      at,
      confirmed: index === chosen ? photo.registration : undefined,
      evidence: isRead ? photo.evidence : undefined,
    }));
    return matchDay({ bursts: clues, movements, now: Infinity }).matches.flatMap(
      ({ suggestions, isSure }, index) => {
        const rank = suggestions.findIndex(
          ({ registration }) => registration === bursts[index].frames[0].registration,
        );
        return index === chosen ? [] : { rank, isSure };
      },
    );
  });
  const share = (counts: (result: (typeof results)[number]) => boolean) =>
    percent(results.filter(counts).length, results.length);
  return {
    bursts: results.length,
    sure: share(({ isSure }) => isSure),
    sureButWrong: share(({ isSure, rank }) => isSure && rank !== 0),
    first: share(({ rank }) => rank === 0),
    firstThree: share(({ rank }) => rank >= 0 && rank < 3),
  };
}

test(
  'share of right suggestions on three weeks of real take-offs at Zurich',
  { timeout: 1_200_000 },
  async () => {
    const photos = await readPhotos();
    const outings = readDays().map((day) => outing(day, photos));
    const figures = {
      takeOffTimes: score(outings, 'takeOff', false),
      takeOffTimesAndReading: score(outings, 'takeOff', true),
      timetable: score(outings, 'scheduled', false),
      timetableAndReading: score(outings, 'scheduled', true),
    };
    console.table(figures);

    expect(figures.takeOffTimes.first).toBeGreaterThan(90);
    expect(figures.takeOffTimesAndReading.first).toBeGreaterThan(figures.takeOffTimes.first);
    for (const { sure, sureButWrong } of [figures.takeOffTimesAndReading, figures.timetableAndReading]) {
      expect(sure).toBeGreaterThan(70);
      expect(sureButWrong).toBeLessThan(1.5);
    }
  },
);
