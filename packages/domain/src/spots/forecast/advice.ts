import { z } from 'zod';
import { spotSummary } from '../spot.ts';
import { wind } from './weather.ts';

const sun = z.object({ azimuth: z.number(), altitude: z.number() });
const light = z.enum(['behind', 'side', 'against', 'overcast', 'twilight', 'night']);

/** The side of the runway from which the sun is behind a photographer, or `along` where it shines down the runway. */
const litSide = z.enum(['N', 'NE', 'E', 'SE', 'S', 'SW', 'W', 'NW', 'along']);

export const runwayChoice = z.object({
  /** The main runway first. Empty if it cannot be told, and then `basis` says why. */
  names: z.array(z.string()),
  basis: z.enum([
    'observed',
    'preference',
    'timetable',
    'wind',
    'calm',
    'variable',
    'crosswind',
    'no_weather',
    'no_runways',
  ]),
  /** A small change in the wind would change the answer. */
  uncertain: z.boolean(),
});

export const rankedSpot = z.object({
  spot: spotSummary,
  runway: z.string(),
  /** `listed` if the spot names that runway; `nearby` if it names none and only lies close to the flight path. */
  view: z.enum(['listed', 'nearby']),
  light,
  /** Direction and distance from the spot to where the aircraft passes closest. */
  facing: z.number(),
  metres: z.number(),
});

export const advice = z.object({
  runway: runwayChoice.extend({ heading: z.number().nullable() }),
  weather: z
    .object({
      wind,
      overcast: z.boolean(),
      source: z.enum(['metar', 'taf', 'model']),
      simulated: z.boolean(),
    })
    .nullable(),
  sun,
  /** Null while the sun is down, and where the runways are not known. */
  litSide: litSide.nullable(),
  spots: z.array(rankedSpot),
});

export type Sun = z.infer<typeof sun>;
export type LitSide = z.infer<typeof litSide>;
export type Light = z.infer<typeof light>;
export type RunwayChoice = z.infer<typeof runwayChoice>;
export type RankedSpot = z.infer<typeof rankedSpot>;
export type Advice = z.infer<typeof advice>;
