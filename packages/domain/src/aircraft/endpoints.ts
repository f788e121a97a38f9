import { z } from 'zod';
import type { Endpoints } from '../api/endpoint.ts';
import {
  airportCode,
  byId,
  editOf,
  optionalText,
  pageOf,
  pageQuery,
  queryFlag,
  queryNumber,
} from '../api/schemas.ts';
import {
  listedLivery,
  liveryInput,
  liveryKind,
  MAX_LIVERY_IMPORT_ROWS,
  proposal,
  proposalInput,
} from './livery.ts';
import { registration } from './registration.ts';

const words = optionalText(80).default('');
const search = z.object({ q: words });

const airport = z.object({
  code: airportCode,
  iata: z.string().nullable(),
  icao: z.string().nullable(),
  name: z.string(),
  city: z.string(),
  country: z.string(),
  lat: z.number(),
  lng: z.number(),
  timeZone: z.string(),
  scanned: z.boolean(),
  watched: z.boolean(),
  closed: z.boolean(),
});

const aircraft = z.object({
  registration: z.string(),
  type: z.string().nullable(),
  airline: z.string().nullable(),
  /** The special livery that it wears today. */
  livery: z.string().nullable(),
});

export type AirportSummary = z.infer<typeof airport>;
export type AircraftSummary = z.infer<typeof aircraft>;

export const aircraftEndpoints = {
  'GET /airports': {
    summary: 'Find airports by code, city or name',
    access: 'member',
    query: search.extend({ scanned: queryFlag.optional(), watched: queryFlag.optional() }),
    response: z.array(airport),
  },
  'GET /airports/nearest': {
    summary: 'The airport within 15 km of a point',
    access: 'member',
    query: z.object({ lat: queryNumber.min(-90).max(90), lng: queryNumber.min(-180).max(180) }),
    response: z.object({ airport: airport.nullable() }),
  },
  'GET /airports/:code': {
    summary: 'One airport',
    access: 'member',
    params: z.object({ code: airportCode }),
    response: airport,
  },
  'GET /airlines': {
    summary: 'Find airlines by code or name',
    access: 'member',
    query: search,
    response: z.array(z.object({ icao: z.string(), iata: z.string().nullable(), name: z.string() })),
  },
  'GET /aircraft-types': {
    summary: 'Find aircraft types by code or model name',
    access: 'member',
    query: search,
    response: z.array(z.object({ icao: z.string(), name: z.string(), family: z.string().nullable() })),
  },
  'GET /aircraft': {
    summary: 'Find aircraft by the start or end of their registration',
    access: 'member',
    query: search,
    response: z.array(aircraft),
  },
  'GET /aircraft/:registration': {
    summary: 'The proper spelling of a registration, and what is known of the aircraft',
    access: 'member',
    params: z.object({ registration }),
    response: aircraft,
  },
} satisfies Endpoints;

export const liveryEndpoints = {
  'GET /liveries': {
    summary: 'The special liveries and how far each is checked, by registration',
    access: 'member',
    query: pageQuery.extend({
      q: words,
      kind: liveryKind.optional(),
      show: z.enum(['current', 'ended', 'questioned', 'all']).default('current'),
      registration: registration.optional(),
    }),
    response: pageOf(listedLivery).extend({ total: z.number() }),
  },
  'PUT /liveries/:id': {
    summary: 'Add or correct a livery',
    access: 'moderator',
    params: byId,
    body: liveryInput,
  },
  'PATCH /liveries/:id': {
    summary: 'Correct some fields of a livery',
    access: 'moderator',
    params: byId,
    body: editOf(liveryInput),
  },
  'DELETE /liveries/:id': {
    summary: 'Strike a livery that never existed',
    access: 'moderator',
    params: byId,
  },
  'GET /liveries/export': { summary: 'The whole list as CSV', access: 'moderator', produces: 'text/csv' },
  'POST /liveries/import': {
    summary: 'Merge rows into the list, or preview what that would do',
    access: 'moderator',
    body: z.object({ rows: z.array(liveryInput).max(MAX_LIVERY_IMPORT_ROWS), preview: z.boolean() }),
    response: z.object({ outcomes: z.array(z.enum(['added', 'repainted', 'changed', 'unchanged'])) }),
    maxBodyBytes: 2 * 1024 * 1024,
  },
  'GET /posts/:id/livery-check': {
    summary: "The listed livery that a post's aircraft wore then, and whether the caller has confirmed it",
    access: 'member',
    params: byId,
    response: z.object({ livery: z.string().nullable(), confirms: z.boolean().nullable() }),
  },
  'PUT /posts/:id/livery-check': {
    summary: 'Say whether the post shows that livery',
    access: 'member',
    params: byId,
    body: z.object({ confirms: z.boolean() }),
    limit: { count: 120, seconds: 3600 },
  },
  'DELETE /posts/:id/livery-check': { summary: 'Take that back', access: 'member', params: byId },
  'GET /livery-proposals': {
    summary: 'Own open proposals; for moderators, all',
    access: 'member',
    query: pageQuery,
    response: pageOf(proposal),
  },
  'PUT /livery-proposals/:id': {
    summary: 'Propose a new livery, or that one has ended',
    access: 'member',
    params: byId,
    body: proposalInput,
    limit: { count: 30, seconds: 3600 },
  },
  'DELETE /livery-proposals/:id': { summary: 'Withdraw an own proposal', access: 'member', params: byId },
  'POST /livery-proposals/:id/decision': {
    summary: 'Verify or decline a proposal',
    access: 'moderator',
    params: byId,
    body: z.object({ verified: z.boolean() }),
  },
} satisfies Endpoints;
