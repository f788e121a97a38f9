import { z } from 'zod';
import type { Endpoints } from '../api/endpoint.ts';
import { airportCode, instant } from '../api/schemas.ts';
import { sighting } from '../sightings/sighting.ts';
import { sky } from './sky.ts';

const byAirport = z.object({ airport: airportCode });

const fence = z.object({
  /** By time, from a few minutes ago. */
  flights: z.array(sighting),
  /** When a timetable last answered. Null with none. */
  timetableAt: instant.nullable(),
  /** The likely ones. Empty where they cannot be told. */
  runways: z.object({ arr: z.array(z.string()), dep: z.array(z.string()) }),
  /** Of the registrations in the sky, those that the caller has never logged. */
  newForMe: z.array(z.string()),
});

export type Fence = z.infer<typeof fence>;

export const fenceEndpoints = {
  'GET /airports/:airport/fence': {
    summary: 'The next movements. Where no receiver listens, it also has adsb.lol asked for this airport.',
    access: 'member',
    params: byAirport,
    response: fence,
  },
  'GET /airports/:airport/sky': {
    summary: 'The aircraft nearby. For the next three minutes, changes are broadcast on `fence:<airport>`.',
    access: 'member',
    params: byAirport,
    response: sky,
  },
} satisfies Endpoints;
