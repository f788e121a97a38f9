import { entryOf } from '../lists/entry-of.ts';
import { remembering } from '../text/remembering.ts';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../time/units.ts';
import { durationByDistance, type Flown } from './flown.ts';
import { type LegMemory, type Route, type Stay } from './memory.ts';
import { askPrecedents, sistersAt, sisterShare, type Arrival } from './precedents.ts';

/** One flight of the day, which only one aircraft can take, whatever time each precedent gives it. */
export interface Service {
  flight: string | null;
  time: number;
  /** The chances of all aircraft to fly it, added up. */
  claims: number;
  /** It leaves a base and ran a week ago, so some aircraft will have to fly it. */
  needsAircraft: boolean;
}

/** A flight at one of the times that it may leave. */
export interface Departure {
  route: Route;
  flight: string | null;
  time: number;
  service: Service;
  /** The leg of whichever aircraft has already taken it. */
  takenBy: Flown | undefined;
  ranLastWeek: boolean;
}

type Votes = Map<Departure, number>;

interface Sister {
  departure: Departure;
  landing: number;
  weight: number;
}

const FAINTEST_VOTE = 0.001;
const SLOT_MS = 15 * MINUTE_MS;
const WEEK_MS = 7 * DAY_MS;
const SAME_FLIGHT_MS = 3 * HOUR_MS;
const SAME_TIME_MS = 25 * MINUTE_MS;
const RECENT_LEGS = 30;
const SHORTEST_TURNAROUND_MS = 30 * MINUTE_MS;

export const slotOf = (time: number) => Math.round(time / SLOT_MS);

const count = (votes: Votes, departure: Departure, weight: number) =>
  votes.set(departure, (votes.get(departure) ?? 0) + weight);

/** The value that this share of the list does not pass. */
const quantile = (values: number[], share: number) =>
  values.sort((a, b) => a - b)[Math.floor(values.length * share)];

const isSame = (flight: string | null, other: string | null, gap: number) =>
  Math.abs(gap) < (flight !== null && flight === other ? SAME_FLIGHT_MS : SAME_TIME_MS);

function medianDuration({ legs }: Route, type: string | null) {
  const landed = legs.slice(-RECENT_LEGS).filter(({ landing }) => landing !== null);
  const sameType = landed.filter((leg) => leg.type === type);
  return quantile(
    (sameType.length > 2 ? sameType : landed).map((leg) => Number(leg.landing) - leg.takeOff),
    0.5,
  );
}

/** Sources differ in what they call a landing and a take-off, so the route's own quickest stays count too. */
function shortestTurnaround({ stays }: Route) {
  const landed = stays.slice(-RECENT_LEGS).filter(({ came }) => came.landing !== null);
  const quick = quantile(
    landed.map(({ came, left }) => left.takeOff - Number(came.landing)),
    0.05,
  );
  return Math.min(SHORTEST_TURNAROUND_MS, quick ?? Infinity);
}

/** The timetable that the precedents imply, made up as one forecast asks for it. */
export class Departures {
  readonly #memory: LegMemory;
  readonly #slotsOf = remembering<(slot: number) => Departure[], Route>(() =>
    remembering<Departure[], number>(() => []),
  );
  readonly #sisters = remembering<Map<number, Sister[]>, Stay[][]>(() => new Map());
  readonly #sisterVotes = remembering<Map<number, Votes>, Stay[][]>(() => new Map());
  readonly #services = new Map<Route, Service[]>();
  readonly #durations = new Map<Route, Map<string | null, number | null>>();

  /** The least time on the ground after a leg on this route. */
  readonly turnaround = remembering(shortestTurnaround);

  constructor(memory: LegMemory) {
    this.#memory = memory;
  }

  /** The weight of the precedents for each departure that may follow an arrival. */
  votesAfter(arrival: Arrival) {
    const votes: Votes = new Map(arrival.atBase ? this.#sisterVotesFor(arrival) : []);
    askPrecedents(this.#memory, arrival, (route, flight, takeOff, weight) => {
      if (weight >= FAINTEST_VOTE) count(votes, this.#at(route, flight, takeOff), weight);
    });
    return votes;
  }

  /** They are many, and the same for all sisters that land in one slot. */
  #sisterVotesFor({ leg, route, landing }: Arrival) {
    const [stays, slot] = [this.#memory.sisterStays(leg, route.to), slotOf(landing)];
    return entryOf(this.#sisterVotes(stays), slot, () => {
      const [votes, time]: [Votes, number] = [new Map(), slot * SLOT_MS];
      for (const hours of [-1, 0, 1])
        for (const sister of this.#sistersAt(stays, leg, time + hours * HOUR_MS))
          count(votes, sister.departure, sister.weight * sisterShare(time - sister.landing));
      return votes;
    });
  }

  /** Twelve slots ask for each hour. */
  #sistersAt(stays: Stay[][], leg: Flown, time: number) {
    return entryOf(this.#sisters(stays), Math.floor(time / HOUR_MS), () =>
      Array.from(sistersAt(stays, leg, time), ({ route, flight, takeOff, landing, weight }) => ({
        departure: this.#at(route, flight, takeOff),
        landing,
        weight,
      })),
    );
  }

  #at(route: Route, flight: string | null, takeOff: number) {
    const slot = slotOf(takeOff);
    const inSlot = this.#slotsOf(route)(slot);
    for (const departure of inSlot) if (departure.flight === flight) return departure;
    const departure = this.#create(route, flight, slot * SLOT_MS);
    inSlot.push(departure);
    return departure;
  }

  duration(route: Route, { operator, type }: Flown) {
    return entryOf(
      entryOf(this.#durations, route, () => new Map<string | null, number | null>()),
      type,
      () =>
        medianDuration(route, type) ??
        medianDuration(this.#memory.route(operator, route.to, route.from), type) ??
        durationByDistance(route.from, route.to),
    );
  }

  #create(route: Route, flight: string | null, time: number): Departure {
    const services = entryOf(this.#services, route, () => []);
    let service = services.find((other) => isSame(flight, other.flight, other.time - time));
    if (!service) services.push((service = { flight, time, claims: 0, needsAircraft: false }));
    let [takenBy, ranLastWeek]: [Flown | undefined, boolean] = [undefined, false];
    for (let index = route.legs.length - 1; index >= 0 && !ranLastWeek; index--) {
      const leg = route.legs[index] as Flown;
      if (leg.takeOff < time - WEEK_MS - HOUR_MS) break;
      if (isSame(flight, leg.flight, leg.takeOff - time)) takenBy ??= leg;
      ranLastWeek = Math.abs(leg.takeOff + WEEK_MS - time) <= HOUR_MS;
    }
    return { route, flight, time, service, takenBy, ranLastWeek };
  }
}
