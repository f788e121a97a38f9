import type { Direction } from '../sightings/flight-record.ts';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../time/units.ts';

export const FORECAST_EVERY_MS = 30 * MINUTE_MS;
/** The threshold follows the forecasts of this long. */
export const SCORED_MS = 7 * DAY_MS;

/**
 * Forecasts are scored and told by how far ahead they are. Each band is scored at one lead, so that a movement counts
 * once in it, and aims at a share that come true. Near ones send people off, so they must be surest.
 */
const LEADS = [
  { hours: 2, upToHours: 3, aim: { arr: 0.92, dep: 0.84 } },
  { hours: 4, upToHours: 5, aim: { arr: 0.83, dep: 0.82 } },
  { hours: 6, upToHours: 8, aim: { arr: 0.82, dep: 0.82 } },
  { hours: 10, upToHours: Infinity, aim: { arr: 0.82, dep: 0.82 } },
];

/** The least chance that is told. */
const THRESHOLD = { lowest: 0.44, first: 0.55, highest: 0.9 };
/** With fewer forecasts to go by, the first threshold stays. */
const LEAST_SCORED = 40;

/** So many forecasts that had this chance, of which so many came true. */
export interface Scored {
  direction: Direction;
  leadHours: number;
  chance: number;
  count: number;
  right: number;
}

/** The lead at which a forecast so far ahead is scored, if it is. */
export const scoredLeadOf = (aheadMs: number) =>
  LEADS.find(({ hours }) => aheadMs >= hours * HOUR_MS && aheadMs < hours * HOUR_MS + FORECAST_EVERY_MS)
    ?.hours;

/** Chances are scored in whole per cent. Null for one that would be told under no threshold. */
export const scoredChanceOf = (chance: number) =>
  chance < THRESHOLD.lowest ? null : Math.floor(chance * 100) / 100;

export const totalOf = (scored: Pick<Scored, 'count' | 'right'>[]) => ({
  count: scored.reduce((sum, { count }) => sum + count, 0),
  right: scored.reduce((sum, { right }) => sum + right, 0),
});

/** The lowest threshold at which the scored forecasts would have met the aim. */
function thresholdFor(scored: Scored[], aim: number) {
  const { lowest, first, highest } = THRESHOLD;
  let { count, right } = totalOf(scored);
  if (count < LEAST_SCORED) return first;
  let threshold = lowest;
  for (const each of scored.sort((a, b) => a.chance - b.chance)) {
    if (each.chance >= threshold && right >= aim * count) break;
    threshold = Math.round(each.chance * 100 + 1) / 100;
    count -= each.count;
    right -= each.right;
  }
  return Math.min(threshold, highest);
}

/** Says whether a forecast is sure enough to tell, by how last week's turned out. */
export function thresholdsFrom(scored: Scored[]) {
  const bands = LEADS.flatMap(({ hours, upToHours, aim }) =>
    (['arr', 'dep'] as const).map((direction) => {
      const own = scored.filter((each) => each.leadHours === hours && each.direction === direction);
      return { direction, leadHours: hours, upToHours, threshold: thresholdFor(own, aim[direction]) };
    }),
  );
  const isTold = (
    { direction, chance, time }: { direction: Direction; chance: number; time: number },
    now: number,
  ) =>
    chance >=
    (bands.find((band) => band.direction === direction && time - now < band.upToHours * HOUR_MS)?.threshold ??
      1);
  return { bands, isTold };
}
