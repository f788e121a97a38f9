import { entryOf } from '../lists/entry-of.ts';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../time/units.ts';
import { basesOf, type Networks } from './bases.ts';
import { Departures, slotOf, type Service } from './departures.ts';
import type { Flown } from './flown.ts';
import { type LegMemory } from './memory.ts';
import { nextLegs, type NextLeg } from './next-legs.ts';
import type { Arrival } from './precedents.ts';

/** Beyond this, nothing holds. */
export const HORIZON_MS = 12 * HOUR_MS;

const LOST_AFTER_MS = 2 * DAY_MS;
/** An aircraft that is overdue by more has landed unseen. */
const LONGEST_HOLDING_MS = HOUR_MS;
const FAINTEST_PATH = 0.012;
const FAINTEST_STEP = 0.0005;
const MOST_LEGS = 10;
/** The aircraft that will take a later flight are still too far from known. */
const STAFFED_AHEAD_MS = 4 * HOUR_MS;
const STAFFED = { claims: 0.9, mostPull: 3 };

export interface Outlook {
  now: number;
  /** How long a take-off or a landing can go unnoticed. */
  blindMs: number;
  networks: Networks;
}

/** How much likelier a flight is than its precedents say, given who else may take it. */
type Pull = (service: Service, now: number) => number;

type Step = NextLeg & { leadsTo?: Stop };

interface Stop extends Arrival {
  steps?: Step[];
  /** Each step's chance, in the order of `steps`. Many aircraft pass a stop, so it is kept until the pull changes. */
  shares?: { pull: Pull; each: number[] };
}

export interface Start extends Stop {
  bases: Set<string>;
}

/** `depth` is 1 for the leg that follows the last one seen. */
type Visit = (next: NextLeg, chance: number, depth: number, from: Arrival) => void;

const unpulled: Pull = () => 1;

const byClaims: Pull = ({ claims, needsAircraft, time }, now) => {
  if (claims > 1) return 1 / claims;
  const isWanting = needsAircraft && time > now && time < now + STAFFED_AHEAD_MS;
  return isWanting ? Math.min(STAFFED.mostPull, Math.max(1, STAFFED.claims / claims)) : 1;
};

function sharesOf(steps: Step[], pull: Pull, now: number) {
  let total = 1;
  for (const { chance, departure } of steps) total += chance * (pull(departure.service, now) - 1);
  return steps.map(({ chance, departure }) => (chance * pull(departure.service, now)) / total);
}

/** The ways that aircraft may take from now on. Sisters share them, so each is worked out once. */
export class Paths {
  readonly #memory: LegMemory;
  readonly #outlook: Outlook;
  readonly #departures: Departures;
  readonly #stops = new Map<Service, Map<string, Stop>>();

  constructor(memory: LegMemory, outlook: Outlook) {
    this.#memory = memory;
    this.#outlook = outlook;
    this.#departures = new Departures(memory);
  }

  /** Where an aircraft's last leg takes it, if that is known. */
  startOf(legs: Flown[]): Start | null {
    const { now, blindMs, networks } = this.#outlook;
    const leg = legs.at(-1) as Flown;
    const route = now - leg.takeOff <= LOST_AFTER_MS && this.#memory.routeOf(leg);
    if (!route) return null;
    let { landing } = leg;
    if (landing === null) {
      const duration = this.#departures.duration(route, leg);
      if (duration === null) return null;
      const overdue = now - blindMs - (leg.takeOff + duration);
      landing =
        overdue > 0 && overdue < LONGEST_HOLDING_MS ? now - blindMs + 5 * MINUTE_MS : leg.takeOff + duration;
    }
    const bases = basesOf(legs, networks);
    return { leg, route, landing, bases, fromBase: bases.has(route.from), atBase: bases.has(route.to) };
  }

  /** Notes which flights this aircraft may take, so that `follow` can share each among all that want it. */
  claim(start: Start) {
    this.#walk(start, unpulled, ({ departure }, chance, _, { atBase }) => {
      departure.service.claims += chance;
      departure.service.needsAircraft ||= atBase && departure.ranLastWeek;
    });
  }

  /** Visits each leg that the aircraft may fly. All aircraft must have made their claims. */
  follow(start: Start, visit: Visit) {
    this.#walk(start, byClaims, visit);
  }

  #walk(start: Start, pull: Pull, visit: Visit) {
    const { now, blindMs } = this.#outlook;
    let level = new Map<Stop, number>([[start, 1]]);
    for (let depth = 1; depth <= MOST_LEGS && level.size > 0; depth++) {
      const next = new Map<Stop, number>();
      for (const [stop, reached] of level) {
        if (reached < FAINTEST_PATH || stop.landing > now + HORIZON_MS) continue;
        const steps: Step[] = (stop.steps ??= nextLegs(this.#departures, stop, now - blindMs));
        if (stop.shares?.pull !== pull) stop.shares = { pull, each: sharesOf(steps, pull, now) };
        const { each } = stop.shares;
        for (let index = 0; index < each.length; index++) {
          const chance = reached * (each[index] as number);
          if (chance < FAINTEST_STEP) continue;
          const step = steps[index] as Step;
          visit(step, chance, depth, stop);
          if (chance < FAINTEST_PATH / 4) continue;
          step.leadsTo ??= this.#stopAfter(step, stop, start.bases);
          next.set(step.leadsTo, (next.get(step.leadsTo) ?? 0) + chance);
        }
      }
      level = next;
    }
  }

  #stopAfter({ departure, takeOff, landing }: NextLeg, before: Arrival, bases: Set<string>) {
    const { route, flight, service } = departure;
    const atBase = bases.has(route.to);
    // Two slots make one stop, since times hours ahead are no surer than that.
    const key = `${before.leg.type} ${slotOf(takeOff) >> 1} ${atBase}`;
    return entryOf(
      entryOf(this.#stops, service, () => new Map<string, Stop>()),
      key,
      () => {
        const leg = { ...before.leg, flight, from: route.from, to: route.to, takeOff, landing };
        return { leg, route, landing, atBase, fromBase: before.atBase };
      },
    );
  }
}
