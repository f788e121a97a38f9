import { z } from 'zod';
import { registration } from '../aircraft/registration.ts';
import type { Endpoints } from '../api/endpoint.ts';
import { instant } from '../api/schemas.ts';

const text = z.string().nullable();

const history = z.object({
  /** The latest first. */
  airports: z.array(z.object({ airport: z.string(), city: text, visits: z.number(), lastAt: instant })),
  /** The last five. */
  legs: z.array(
    z.object({
      callsign: text,
      flightNo: text,
      from: text,
      to: text,
      takeOff: instant.nullable(),
      landing: instant.nullable(),
      takeOffRunway: text,
      landingRunway: text,
    }),
  ),
});

export type AircraftHistory = z.infer<typeof history>;

export const legEndpoints = {
  'GET /aircraft/:registration/history': {
    summary: 'Where an aircraft was seen to land and take off',
    access: 'member',
    params: z.object({ registration }),
    response: history,
  },
} satisfies Endpoints;
