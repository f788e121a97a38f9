import { z } from 'zod';
import { iataCode, instant } from '../../api/schemas.ts';
import { sighting } from '../../sightings/sighting.ts';
import { advice } from './advice.ts';

export const dayPlan = z.object({
  airport: iataCode,
  timeZone: z.string(),
  madeAt: instant,
  /** By time, from now to the end of tomorrow. */
  entries: z.array(z.object({ sighting, advice })),
});

export type DayPlan = z.infer<typeof dayPlan>;
