import { entryOf } from '../lists/entry-of.ts';
import type { Direction } from '../sightings/flight-record.ts';
import type { Flown } from './flown.ts';
import { type LegMemory } from './memory.ts';
import { HORIZON_MS, Paths, type Outlook, type Start } from './paths.ts';
import { peaksOf } from './peaks.ts';

/** A movement that an aircraft may make. `threshold.ts` decides whether it is told. */
export interface Forecast {
  /** The aircraft's last known leg, on which this rests. */
  after: Flown;
  airport: string;
  direction: Direction;
  time: number;
  chance: number;
  /** Null where the time is likely but the flight is not. */
  flight: string | null;
  farAirport: string | null;
  /** 0 is the end of the last known leg itself, and 1 an end of the leg after it. */
  legsAhead: number;
}

type Possible = Omit<Forecast, 'after' | 'airport' | 'direction'>;

/** Too little to tell, but enough to let stand what was told. */
const LEAST_CHANCE = 0.25;
/** The share of a forecast's chance that must agree on the flight, or on the far airport, for it to be named. */
const AGREEMENT = 0.75;

function agreed(members: Possible[], field: 'flight' | 'farAirport') {
  const total = members.reduce((sum, { chance }) => sum + chance, 0);
  const shares = new Map<string | null, number>();
  for (const member of members)
    shares.set(member[field], (shares.get(member[field]) ?? 0) + member.chance / total);
  return [...shares].find(([, share]) => share >= AGREEMENT)?.[0] ?? null;
}

function possibleMovements(paths: Paths, start: Start, isWanted: (airport: string) => boolean) {
  const sides = { arr: new Map<string, Possible[]>(), dep: new Map<string, Possible[]>() };
  const add = (direction: Direction, airport: string, possible: Possible) =>
    isWanted(airport) && entryOf(sides[direction], airport, () => []).push(possible);

  const { leg, route } = start;
  if (leg.landing === null)
    add('arr', route.to, {
      time: start.landing,
      chance: 1,
      flight: leg.flight,
      farAirport: route.from,
      legsAhead: 0,
    });
  paths.follow(start, ({ departure: { route, flight }, takeOff, landing }, chance, legsAhead, { atBase }) => {
    // From a base the time is often right when the flight is not.
    const [named, farAirport] = atBase ? [null, null] : [flight, route.to];
    add('dep', route.from, { time: takeOff, chance, flight: named, farAirport, legsAhead });
    add('arr', route.to, { time: landing, chance, flight, farAirport: route.from, legsAhead });
  });
  return sides;
}

function forecastsOf(paths: Paths, start: Start, isWanted: (airport: string) => boolean) {
  const sides = possibleMovements(paths, start, isWanted);
  return (['arr', 'dep'] as const).flatMap((direction) =>
    [...sides[direction]].flatMap(([airport, possible]) =>
      peaksOf(possible, LEAST_CHANCE).flatMap(({ time, chance, members }): Forecast | [] => {
        const [likeliest] = members.sort((a, b) => b.chance - a.chance);
        if (!likeliest) return [];
        const [flight, farAirport] = [agreed(members, 'flight'), agreed(members, 'farAirport')];
        const { legsAhead } = likeliest;
        return { after: start.leg, airport, direction, time, chance, flight, farAirport, legsAhead };
      }),
    ),
  );
}

/** The movements of the next twelve hours. It yields after each aircraft, so that a caller can let other work in. */
export function* forecast(memory: LegMemory, outlook: Outlook, isWanted: (airport: string) => boolean) {
  const { now } = outlook;
  const paths = new Paths(memory, outlook);
  const starts = memory.fleet().flatMap((legs) => paths.startOf(legs) ?? []);
  for (const start of starts) {
    paths.claim(start);
    yield [];
  }
  for (const start of starts)
    yield forecastsOf(paths, start, isWanted).filter(({ time }) => time > now && time <= now + HORIZON_MS);
}
