import { entryOf } from '../lists/entry-of.ts';
import { remembering } from '../text/remembering.ts';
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

interface Aircraft {
  legs: Flown[];
  cameBy: Route | null;
}

const newAircraft = (): Aircraft => ({ legs: [], cameBy: null });

export const hourOfDay = (time: number) => Math.floor(time / HOUR_MS) % 24;

/** The legs known so far, filed for the questions that a forecast asks. */
export class LegMemory {
  readonly #aircraft = new Map<string, Aircraft>();
  readonly #routes = remembering(() =>
    remembering((from) => remembering((to): Route => ({ from, to, legs: [], stays: [] }))),
  );
  /** By operator, airport, type and the hour of the day in which they began. */
  readonly #fleetStays = remembering(() =>
    remembering(() => remembering<Stay[][], string | null>(() => Array.from({ length: 24 }, () => []))),
  );

  /** Takes each aircraft's legs in the order of their take-offs. A landing can be set on the leg later. */
  add(leg: Flown) {
    const aircraft = entryOf(this.#aircraft, leg.registration, newAircraft);
    const { cameBy } = aircraft;
    const came = aircraft.legs.at(-1);
    if (came?.takeOff === leg.takeOff) return;
    const leftBy = this.routeOf(leg);
    aircraft.legs.push(leg);
    aircraft.cameBy = leftBy;
    leftBy?.legs.push(leg);
    if (!came || !leftBy || cameBy?.to !== leftBy.from || leg.takeOff - came.takeOff > LONGEST_STAY_MS)
      return;
    const stay = { came, left: leg, leftBy };
    cameBy.stays.push(stay);
    this.sisterStays(came, cameBy.to)[hourOfDay((came.landing ?? leg.takeOff) + came.clockAhead)]?.push(stay);
  }

  /** Each aircraft's legs, oldest first. */
  fleet() {
    return [...this.#aircraft.values()].map(({ legs }) => legs);
  }

  legsOf(registration: string) {
    return this.#aircraft.get(registration)?.legs ?? [];
  }

  route(operator: string, from: string, to: string) {
    return this.#routes(operator)(from)(to);
  }

  /** Null where an end is unknown, and for a flight that came back to where it began. */
  routeOf({ operator, from, to }: Flown) {
    return from && to && from !== to ? this.route(operator, from, to) : null;
  }

  /** The stays at an airport of this operator's aircraft of this type, by the hour of the day in which they began. */
  sisterStays({ operator, type }: Flown, airport: string) {
    return this.#fleetStays(operator)(airport)(type);
  }
}
