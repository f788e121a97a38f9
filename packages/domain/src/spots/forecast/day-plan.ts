import { z } from 'zod';
import { airportCode, day, instant } from '../../api/schemas.ts';
import { listedSighting } from '../../sightings/sighting.ts';
import { advice, rankedSpot, runwayChoice } from './advice.ts';
import { spell, usualArrival } from './week.ts';

export const PLAN_DAYS_AHEAD = 7;

/** Daylight hours in which the same spot is best for landings on the same runways. */
const stint = z.object({
  from: instant,
  to: instant,
  runways: z.array(z.string()),
  /** False where the runway cannot be told. Then `basis` says why, and the hours come once for each direction. */
  likely: z.boolean(),
  basis: runwayChoice.shape.basis,
  weather: advice.shape.weather,
  best: rankedSpot.nullable(),
  /** What can still be said with no spot. Then `runways` is empty unless they are likely. */
  litSide: advice.shape.litSide,
});

export const dayPlan = z.object({
  airport: airportCode,
  day,
  timeZone: z.string(),
  madeAt: instant,
  /** Null in a polar day or night. */
  daylight: z.object({ from: instant, to: instant }).nullable(),
  /** The thirds of the daylight, as far as they are still to come and forecast. */
  spells: z.array(spell),
  /** The special arrivals that this weekday has had. */
  usual: z.array(usualArrival),
  /** For the daylight that is still to come. */
  stints: z.array(stint),
  /** How far the last scan has read a timetable. Null with none. */
  flightsKnownUntil: instant.nullable(),
  /** The highlights that are still to come, by time. */
  entries: z.array(z.object({ sighting: listedSighting, advice })),
});

export type Stint = z.infer<typeof stint>;
export type DayPlan = z.infer<typeof dayPlan>;
