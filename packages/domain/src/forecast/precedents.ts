import { DAY_MS, HOUR_MS, MINUTE_MS } from '../time/units.ts';
import type { Flown } from './flown.ts';
import { hourOfDay, MEMORY_DAYS, type LegMemory, type Route, type Stay } from './memory.ts';

/** An aircraft's arrival, seen or foreseen. */
export interface Arrival {
  leg: Flown;
  route: Route;
  landing: number;
  fromBase: boolean;
  atBase: boolean;
}

/** One earlier day's word on how the aircraft goes on. With no `flight`, it rests on no day at all. */
type Vote = (route: Route, flight: string | null, takeOff: number, weight: number) => void;

/** A precedent of the same flight and type at the same time yesterday weighs about 1. */
const WEIGHT = {
  sameWeekday: 2,
  otherFlight: 0.5,
  otherType: 0.45,
  /** At a base few of the precedents agree, and the sisters' many stays must not drown them. */
  sameRouteAtBase: 1.6,
  sister: 0.4,
  /** A turnaround that was seen at another time of day. */
  turnaround: 0.01,
  straightBack: 0.3,
};
const HALF_LIFE_DAYS = 14;
const SAME_TIME_MS = 45 * MINUTE_MS;
const LONGEST_TURNAROUND_MS = 4 * HOUR_MS;
const USUAL_TURNAROUND_MS = 50 * MINUTE_MS;
const LONG_HAUL_MS = 5 * HOUR_MS;
/** An aircraft that lands abroad between these hours in Berlin mostly stays for the night. */
const NIGHT_STOP = { from: 21, to: 4 };

const DAY_WEIGHTS = Array.from(
  { length: MEMORY_DAYS + 1 },
  (_, days) => (days > 0 && days % 7 === 0 ? WEIGHT.sameWeekday : 1) * 0.5 ** (days / HALF_LIFE_DAYS),
);

/** 1 for no gap and a quarter at `width`. Its tails are long, as those of delays are. */
export function closeness(gap: number, width: number) {
  const spread = 1 + (gap * gap) / (width * width);
  return 1 / (spread * spread);
}

/** What is left of a sister's weight if it landed this much earlier or later. */
export const sisterShare = (gap: number) => closeness(gap, SAME_TIME_MS);

/** What moves a time of the earlier leg to the same local time on the day of the later one. */
const shiftOf = (earlier: Flown, later: Flown, days: number) =>
  days * DAY_MS + earlier.clockAhead - later.clockAhead;

/** What followed this route's flights, counting most where flight, type, weekday and time were the same. */
function voteByRoute({ leg, route, atBase }: Arrival, vote: Vote) {
  for (const { came, left, leftBy } of route.stays) {
    const days = Math.round((leg.takeOff - came.takeOff) / DAY_MS);
    if (days < 0 || days > MEMORY_DAYS) continue;
    const sameFlight = came.flight === leg.flight;
    const weight =
      (DAY_WEIGHTS[days] as number) *
      (sameFlight ? 1 : WEIGHT.otherFlight) *
      (came.type === leg.type ? 1 : WEIGHT.otherType) *
      (atBase ? WEIGHT.sameRouteAtBase : 1);
    const shift = shiftOf(came, leg, days);
    const lateBy = leg.takeOff - came.takeOff - shift;
    // The same flight, only later, is most likely delayed.
    const width = sameFlight && lateBy > 0 ? 2 * SAME_TIME_MS : SAME_TIME_MS;
    if (days > 0) vote(leftBy, left.flight, left.takeOff + shift, weight * closeness(lateBy, width));
    if (!atBase && left.takeOff - (came.landing ?? came.takeOff) < LONGEST_TURNAROUND_MS)
      vote(leftBy, left.flight, left.takeOff + shift + lateBy, weight * WEIGHT.turnaround);
  }
}

/** What aircraft of this type did that came in, from wherever, at this hour of earlier days. Times are moved to its day. */
export function* sistersAt(staysByHour: Stay[][], leg: Flown, time: number) {
  for (const { came, left, leftBy } of staysByHour[hourOfDay(time + leg.clockAhead)] ?? []) {
    const landed = came.landing ?? left.takeOff;
    const days = Math.round((time - landed) / DAY_MS);
    if (days < 1 || days > MEMORY_DAYS) continue;
    const shift = shiftOf(came, leg, days);
    const weight = WEIGHT.sister * (DAY_WEIGHTS[days] as number);
    yield {
      route: leftBy,
      flight: left.flight,
      landing: landed + shift,
      takeOff: left.takeOff + shift,
      weight,
    };
  }
}

function comesStraightBack({ leg, landing, fromBase }: Arrival) {
  const hour = ((landing + leg.clockAhead) / HOUR_MS) % 24;
  return fromBase && landing - leg.takeOff < LONG_HAUL_MS && hour < NIGHT_STOP.from && hour >= NIGHT_STOP.to;
}

/** Has each stay that followed this route in the past weeks vote for the departure that would repeat it now. */
export function askPrecedents(memory: LegMemory, arrival: Arrival, vote: Vote) {
  voteByRoute(arrival, vote);
  const { leg, route, landing } = arrival;
  if (!arrival.atBase && comesStraightBack(arrival))
    vote(
      memory.route(leg.operator, route.to, route.from),
      null,
      landing + USUAL_TURNAROUND_MS,
      WEIGHT.straightBack,
    );
}
