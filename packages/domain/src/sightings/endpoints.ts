import { z } from 'zod';
import { registration } from '../aircraft/registration.ts';
import type { Endpoints } from '../api/endpoint.ts';
import { airportCode, byId, instant, pageOf, pageQuery, queryFlag, queryNumber } from '../api/schemas.ts';
import { direction } from './flight-record.ts';
import { flightSource, listedSighting, sighting } from './sighting.ts';

const sightingsQuery = pageQuery.extend({
  airport: airportCode.optional(),
  registration: registration.optional(),
  direction: direction.optional(),
  /** Without it, half an hour ago. */
  from: instant.optional(),
  to: instant.optional(),
  /** Leaves out what has landed or left, or is ten minutes overdue. */
  coming: queryFlag.optional(),
  limit: queryNumber.int().min(1).max(500).default(50),
});

const today = z.object({
  /** When a source last answered. */
  updatedAt: instant.nullable(),
  sources: z.array(flightSource),
  /** Liveries first, then the others, each group by time. */
  highlights: z.array(listedSighting),
});

const sourceHealth = flightSource.extend({
  triedAt: instant.nullable(),
  succeededAt: instant.nullable(),
  pausedUntil: instant.nullable(),
  flights: z.number(),
  withRegistration: z.number(),
  problems: z.array(z.string()),
});

export type SightingsQuery = z.infer<typeof sightingsQuery>;
export type Today = z.infer<typeof today>;
export type SourceHealth = z.infer<typeof sourceHealth>;

export const sightingEndpoints = {
  'GET /today': { summary: "Today's highlights", access: 'member', response: today },
  'GET /today/preview': {
    summary: 'The next few highlights, each aircraft and livery once, with one at `airport` if there is one',
    access: 'member',
    query: z.object({ airport: airportCode.optional() }),
    response: z.object({ highlights: z.array(listedSighting), liveryCount: z.number() }),
  },
  'GET /sightings': {
    summary: 'Movements by time, up to seven days back',
    access: 'member',
    query: sightingsQuery,
    response: pageOf(sighting),
  },
  'GET /sightings/:id': { summary: 'One movement', access: 'member', params: byId, response: sighting },
  'GET /flight-sources': {
    summary: 'Where flights come from',
    access: 'member',
    response: z.array(flightSource),
  },
  'GET /admin/flight-sources': {
    summary: "Each flight source's health",
    access: 'admin',
    response: z.array(sourceHealth),
  },
  'POST /admin/scan': { summary: 'Scan now', access: 'admin', limit: { count: 10, seconds: 600 } },
} satisfies Endpoints;
