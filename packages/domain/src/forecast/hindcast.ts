import type { Leg } from '../legs/leg.ts';
import { DAY_MS } from '../time/units.ts';
import { flownReader, recordedOf, type Flown } from './flown.ts';
import { forecast, type Forecast } from './forecast.ts';
import { LegMemory, MEMORY_DAYS } from './memory.ts';
import { cameTrue, TOLERANCE_MS } from './outcome.ts';
import {
  FORECAST_EVERY_MS,
  SCORED_MS,
  scoredChanceOf,
  scoredLeadOf,
  thresholdsFrom,
  type Scored,
} from './threshold.ts';

/** Hands recorded legs to a memory as they became known: each at its take-off, and its landing once past. */
function playBack(legs: Leg[]) {
  const memory = new LegMemory();
  const toFlown = flownReader();
  const news = legs.flatMap((leg) => {
    const { landing, ...rest } = toFlown(recordedOf(leg));
    const flown: Flown = { ...rest, landing: null };
    const begins = {
      at: leg.takeOff ? flown.takeOff : Number(landing),
      flown,
      learn: () => memory.add(flown),
    };
    return landing === null
      ? [begins]
      : [begins, { at: landing, flown, learn: () => void (flown.landing = landing) }];
  });
  news.sort(
    (a, b) =>
      a.at - b.at ||
      (a.flown.registration < b.flown.registration
        ? -1
        : Number(a.flown.registration > b.flown.registration)),
  );

  let learnt = 0;
  function advanceTo(now: number) {
    for (let next; (next = news[learnt]) && next.at <= now; learnt++) next.learn();
  }

  return { memory, advanceTo };
}

/**
 * What would have been told at each half hour, had these legs been observed. It starts a week early, since the
 * threshold follows last week's forecasts.
 */
export function* hindcast(legs: Leg[], airport: string, from: number, to: number) {
  // As on a server, which recalls no older ones.
  const since = from - SCORED_MS - MEMORY_DAYS * DAY_MS;
  const { memory, advanceTo } = playBack(
    legs.filter(({ takeOff, landing }) => Date.parse(String(takeOff ?? landing)) >= since),
  );
  let open: (Forecast & { leadHours: number })[] = [];
  let scored: (Scored & { time: number })[] = [];

  for (let now = from - SCORED_MS; now <= to; now += FORECAST_EVERY_MS) {
    advanceTo(now);
    const isDue = ({ time }: Forecast) => time + TOLERANCE_MS <= now;
    scored = scored.filter(({ time }) => time > now - SCORED_MS);
    for (const each of open.filter(isDue))
      scored.push({
        ...each,
        count: 1,
        right: Number(cameTrue(each, memory.legsOf(each.after.registration))),
      });
    open = open.filter((each) => !isDue(each));

    const outlook = { now, blindMs: 0, networks: new Map() };
    const forecasts = [...forecast(memory, outlook, (code) => code === airport)].flat();
    for (const each of forecasts) {
      const [leadHours, chance] = [scoredLeadOf(each.time - now), scoredChanceOf(each.chance)];
      if (leadHours && chance) open.push({ ...each, leadHours, chance });
    }
    if (now < from) continue;
    const { isTold } = thresholdsFrom(scored);
    yield { now, told: forecasts.filter((each) => isTold(each, now)) };
  }
}
