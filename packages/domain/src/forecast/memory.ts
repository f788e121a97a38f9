import { DAY_MS, HOUR_MS } from '../time/units.ts';
import type { Flown } from './flown.ts';

/** Four of each weekday. Timetables change with the season, so older legs mislead more than they teach. */
export const MEMORY_DAYS = 28;
/** After a longer stay, the next leg says nothing about the one before. */
const LONGEST_STAY_MS = 3 * DAY_MS;

/** An aircraft's time on the ground between two legs. */
export interface Stay {
  came: Flown;
  left: Flown;
  leftBy: Route;
}

/** What one operator has flown between two airports, and the stays that followed. Both are oldest first. */
export interface Route {
  from: string;
  to: string;
  legs: Flown[];
  stays: Stay[];
}

export function entryOf<Key, Value>(map: Map<Key, Value>, key: Key, create: () => Value) {
  let value = map.get(key);
  if (value === undefined) map.set(key, (value = create()));
  return value;
}

const hourOfDay = (time: number) => Math.floor(time / HOUR_MS) % 24;

/** The legs known so far, filed for the questions that a forecast asks. */
export class LegMemory {
  readonly #aircraft = new Map<string, { legs: Flown[]; cameBy: Route | null }>();
  readonly #routes = new Map<string, Route>();
  readonly #fleetStays = new Map<string, Stay[][]>();

  /** Takes each aircraft's legs in the order of their take-offs. A landing can be set on the leg later. */
  add(leg: Flown) {
    const aircraft = entryOf(this.#aircraft, leg.registration, () => ({ legs: [], cameBy: null }));
    const [came, cameBy] = [aircraft.legs.at(-1), aircraft.cameBy];
    if (came?.takeOff === leg.takeOff) return;
    const leftBy = this.routeOf(leg);
    aircraft.legs.push(leg);
    aircraft.cameBy = leftBy;
    leftBy?.legs.push(leg);
    if (!came || !leftBy || cameBy?.to !== leftBy.from || leg.takeOff - came.takeOff > LONGEST_STAY_MS)
      return;
    const stay = { came, left: leg, leftBy };
    cameBy.stays.push(stay);
    this.#staysByHour(came, cameBy.to)[hourOfDay((came.landing ?? leg.takeOff) + came.clockAhead)]?.push(
      stay,
    );
  }

  /** Each aircraft's legs, oldest first. */
  fleet() {
    return [...this.#aircraft.values()].map(({ legs }) => legs);
  }

  legsOf(registration: string) {
    return this.#aircraft.get(registration)?.legs ?? [];
  }

  route(operator: string, from: string, to: string) {
    return entryOf(this.#routes, `${operator} ${from} ${to}`, () => ({ from, to, legs: [], stays: [] }));
  }

  /** Null where an end is unknown, and for a flight that came back to where it began. */
  routeOf({ operator, from, to }: Flown) {
    return from && to && from !== to ? this.route(operator, from, to) : null;
  }

  /** The stays of this aircraft's sisters at an airport that began within about an hour of that time of day. */
  sisterStays(leg: Flown, airport: string, landing: number) {
    const byHour = this.#staysByHour(leg, airport);
    return [-1, 0, 1].map((hours) => byHour[hourOfDay(landing + leg.clockAhead + hours * HOUR_MS)] ?? []);
  }

  #staysByHour({ operator, type }: Flown, airport: string) {
    return entryOf(this.#fleetStays, `${operator} ${type} ${airport}`, () =>
      Array.from({ length: 24 }, () => []),
    );
  }
}
