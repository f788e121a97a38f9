import type { Direction } from '../sightings/flight-record.ts';
import { DAY_MS, MINUTE_MS } from '../time/units.ts';
import { durationByDistance, type Flown } from './flown.ts';

/** A forecast has come true if it is off by no more than this. */
export const TOLERANCE_MS = 45 * MINUTE_MS;

export interface Foretold {
  airport: string;
  direction: Direction;
  time: number;
}

/** Whether one of the aircraft's legs has that movement. */
export const cameTrue = ({ airport, direction, time }: Foretold, legs: Flown[], tolerance = TOLERANCE_MS) =>
  legs.some((leg) => {
    const [place, at] = direction === 'arr' ? [leg.to, leg.landing] : [leg.from, leg.takeOff];
    return place === airport && at !== null && Math.abs(at - time) <= tolerance;
  });

/** The legs around a time. Many landings go unseen, and each of those is taken to be when the distance has it. */
export const withLandings = (legs: Flown[], time: number) =>
  legs
    .filter(({ takeOff }) => Math.abs(takeOff - time) < DAY_MS)
    .map((leg) => {
      const duration = leg.landing === null && durationByDistance(leg.from, leg.to);
      return duration ? { ...leg, landing: leg.takeOff + duration } : leg;
    });
