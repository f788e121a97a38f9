import { z } from 'zod';
import { registration } from '../aircraft/registration.ts';
import type { Endpoints } from '../api/endpoint.ts';
import { airportCode, instant, pageOf, pageQuery, queryNumber } from '../api/schemas.ts';
import { direction } from '../sightings/flight-record.ts';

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

const observedQuery = pageQuery.extend({
  from: instant,
  to: instant,
  limit: queryNumber.int().min(1).max(500).default(50),
});

const observedMovement = z.object({
  id: z.string(),
  direction,
  at: instant,
  runway: text,
  registration: z.string(),
  typeIcao: text,
  airlineIcao: text,
  flightNo: text,
});

export type AircraftHistory = z.infer<typeof history>;
export type ObservedQuery = z.infer<typeof observedQuery>;
export type ObservedMovement = z.infer<typeof observedMovement>;

export const legEndpoints = {
  'GET /aircraft/:registration/history': {
    summary: 'Where an aircraft was seen to land and take off',
    access: 'member',
    params: z.object({ registration }),
    response: history,
  },
  'GET /airports/:airport/observed': {
    summary: 'The landings and take-offs that were observed or imported, by time',
    access: 'member',
    params: z.object({ airport: airportCode }),
    query: observedQuery,
    response: pageOf(observedMovement),
  },
} satisfies Endpoints;
