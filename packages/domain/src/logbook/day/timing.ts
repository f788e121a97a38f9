import { MINUTE_MS } from '../../time/units.ts';
import { sumPairings, weighPairings, type Candidates } from './alignment.ts';
import { median } from './bursts.ts';

export interface TimedMovement {
  id: string;
  direction: 'arr' | 'dep';
  /** The best known time of landing or take-off, in milliseconds. */
  at: number;
  registration: string | null;
  airlineIcao?: string | null;
}

/** A burst by the corrected clock, with its movement where that is known. */
export interface Moment {
  at: number;
  movement?: TimedMovement;
}

/** How a source's times relate to what happens on the runway. */
export interface Timing {
  /** Between these, a photo of an aircraft is one of its movement. In minutes after the listed time. */
  belongs: [earliest: number, latest: number];
  /** For each moment, the odds of each of the movements, which are in order. They compare only within one moment. */
  weigh(moments: Moment[], movements: TimedMovement[]): ((movement: TimedMovement) => number)[];
}

export const minutesLate = (at: number, movement: TimedMovement) => (at - movement.at) / MINUTE_MS;

/** In minutes: a reported time is rounded to one. */
const SPREAD = 0.5;
const REACH = 4 * SPREAD;
/** Photos a minute of aircraft that no board lists. */
const STRAYS = 0.01;

function candidatesOf(moments: Moment[], movements: TimedMovement[]) {
  let [from, to] = [0, 0];
  return moments.map(({ at, movement: known }): Candidates => {
    const lateFor = (index: number) => (at - (movements[index]?.at ?? Infinity)) / MINUTE_MS;
    while (lateFor(from) > REACH) from++;
    while (lateFor(to) > -REACH) to++;
    const densityOf = (movement: TimedMovement) =>
      Math.exp(-((minutesLate(at, movement) / SPREAD) ** 2) / 2) / (SPREAD * Math.sqrt(2 * Math.PI));
    const oddsOf = (movement: TimedMovement) =>
      known && known.at !== movement.at ? 0 : densityOf(movement) / STRAYS;
    return { from, odds: movements.slice(from, to).map(oddsOf) };
  });
}

/** How well all moments together fit reported times, as the logarithm of their odds against chance. */
export const fitOf = (moments: Moment[], movements: TimedMovement[]) =>
  sumPairings(candidatesOf(moments, movements)).logOdds;

/** Real times of take-off and landing: the bursts follow them in order. */
export const REPORTED: Timing = {
  // It may have been taxiing.
  belongs: [-30, 30],
  weigh: (moments, movements) =>
    weighPairings(candidatesOf(moments, movements)).map(({ from, odds }) => {
      const near = movements.slice(from, from + odds.length);
      // Nothing tells which of the flights with one time went first, so they share its odds.
      return ({ at }) => {
        const shared = odds.filter((_, step) => near[step]?.at === at);
        return shared.reduce((sum, each) => sum + each / shared.length, 0);
      };
    }),
};

/** Minutes from the timetable to the runway. Half of Zurich's take-offs come 14 to 33 minutes after their time. */
const USUAL_DELAY = { dep: 18, arr: -3 };
const SCATTER = { early: 7, late: 14 };

/** Times at the gate, in steps of five minutes. The order on the runway is another, so each burst stands alone. */
export const TIMETABLE: Timing = {
  belongs: [-45, 180],
  weigh(moments) {
    const beyondUsual = (at: number, movement: TimedMovement) =>
      minutesLate(at, movement) - USUAL_DELAY[movement.direction];
    // The known bursts tell how this day runs, and with it what the camera's clock is off by.
    const today = median([
      0,
      0,
      ...moments.flatMap(({ at, movement }) => (movement ? beyondUsual(at, movement) : [])),
    ]);
    return moments.map(({ at }) => (movement) => {
      const off = beyondUsual(at, movement) - today;
      return (1 + (off / SCATTER[off < 0 ? 'early' : 'late']) ** 2 / 3) ** -2;
    });
  },
};

export function timingOf(movements: TimedMovement[]) {
  const round = movements.filter(({ at }) => at % (5 * MINUTE_MS) === 0);
  return round.length > 0.7 * movements.length ? TIMETABLE : REPORTED;
}
