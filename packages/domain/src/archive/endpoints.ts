import { z } from 'zod';
import { airlineCode } from '../aircraft/codes.ts';
import type { Endpoints } from '../api/endpoint.ts';
import { airportCode, day, id, pageOf, pageQuery, point, queryFlag, queryNumber } from '../api/schemas.ts';
import { entry, MAX_ENTRIES_AT_ONCE, MAX_WORDS } from '../logbook/entry.ts';

const latitude = queryNumber.min(-90).max(90);
const longitude = queryNumber.min(-720).max(720);
const bounds = z.object({ south: latitude, west: longitude, north: latitude, east: longitude });

const archiveDay = z.object({ day, count: z.number(), photoUrl: z.string().nullable(), livery: z.boolean() });

/** Either the entries within bounds, or those with no location of their own. */
const entriesQuery = pageQuery.extend({
  ...bounds.partial().shape,
  unlocated: queryFlag.optional(),
  airport: airportCode.optional(),
});

const place = point.extend({ id: z.string(), count: z.number() });
const pin = z.discriminatedUnion('kind', [
  place.extend({ kind: z.literal('airport'), airport: z.string() }),
  place.extend({ kind: z.literal('area') }),
  place.extend({ kind: z.literal('entry'), entry }),
  // Too many in one place to fan out. `entries` asks for their list.
  place.extend({
    kind: z.literal('stack'),
    entry,
    entries: entriesQuery.omit({ cursor: true, limit: true }),
  }),
]);

const counted = z.object({ label: z.string(), count: z.number() });
const collected = { photoUrl: z.string().nullable(), firstDay: day };
const collectionFilter = z.object({ photographed: queryFlag.default(false) });
/** An empty code stands for "not known". */
const code = z.string().regex(/^[A-Z0-9]{0,4}$/);

const aircraft = z.object({
  registration: z.string(),
  type: z.string().nullable(),
  airline: z.string().nullable(),
  photoUrl: z.string().nullable(),
});

const aircraftQuery = pageQuery.extend({
  ...collectionFilter.shape,
  type: code.optional(),
  airline: code.optional(),
  /** With an empty code: the `words` of a group. */
  words: z.string().max(MAX_WORDS).optional(),
});
const fleetName = z.object({
  airline: airlineCode,
  /** Such as "Airbus A350", or the code of a type that has no family. */
  family: z.string().min(1).max(80),
});
const fleet = fleetName.extend({
  seen: z.number(),
  total: z.number(),
  /** Own aircraft of that airline and family that the server's list lacks. */
  unlisted: z.number(),
});

const mapQuery = bounds.extend({ zoom: queryNumber.min(-5).max(30) });

export type ArchiveDay = z.infer<typeof archiveDay>;
export type ArchivePin = z.infer<typeof pin>;
export type ArchiveEntriesQuery = z.infer<typeof entriesQuery>;
export type CollectedAircraftQuery = z.infer<typeof aircraftQuery>;
export type Fleet = z.infer<typeof fleet>;
export type FleetName = z.infer<typeof fleetName>;
export type MapQuery = z.infer<typeof mapQuery>;

export const archiveEndpoints = {
  'GET /archive/months/:month': {
    summary: 'The days of a month that have own entries, by the local day of capture',
    access: 'member',
    params: z.object({ month: z.string().regex(/^[12]\d{3}-(0[1-9]|1[0-2])$/) }),
    response: z.array(archiveDay),
  },
  'GET /archive/map': {
    summary: 'Own entries as pins for one view',
    access: 'member',
    query: mapQuery,
    response: z.array(pin),
  },
  'GET /archive/entries': {
    summary: 'Own entries within bounds, or those without a location',
    access: 'member',
    query: entriesQuery,
    response: pageOf(entry),
  },
  'PUT /archive/location': {
    summary: 'Give own entries a location. A post shows others only its spot or airport.',
    access: 'member',
    body: z.object({ ids: z.array(id).min(1).max(MAX_ENTRIES_AT_ONCE), location: point }),
  },

  'GET /collection/summary': {
    summary: 'Progress through the livery list, and entries by year and airport',
    access: 'member',
    response: z.object({
      liveriesSeen: z.number(),
      liveries: z.number(),
      byYear: z.array(counted),
      byAirport: z.array(counted),
    }),
  },
  'GET /collection/groups': {
    summary: 'Own aircraft counted by type or airline, the largest group first',
    access: 'member',
    query: collectionFilter.extend({ by: z.enum(['type', 'airline']) }),
    response: z.array(
      z.object({
        code: z.string(),
        /** For a group with no code: what the member's file calls it, if anything. */
        words: z.string(),
        aircraft: z.number(),
        photographed: z.number(),
        ...collected,
      }),
    ),
  },
  'GET /collection/aircraft': {
    summary: 'Own aircraft by registration',
    access: 'member',
    query: aircraftQuery,
    response: pageOf(
      aircraft.extend({
        msn: z.string(),
        model: z.string(),
        operator: z.string(),
        entries: z.number(),
        posts: z.number(),
        firstDay: day,
      }),
    ),
  },
  'GET /collection/liveries': {
    summary: 'The present liveries that the member has seen, or has not',
    access: 'member',
    query: pageQuery.extend({ seen: queryFlag }),
    response: pageOf(aircraft.omit({ photoUrl: true }).extend({ id, name: z.string() })),
  },
  'GET /collection/fleets': {
    summary:
      'The fleets that the member has begun, the most seen first; without `hasTable`, the totals are far too low',
    access: 'member',
    response: z.object({ fleets: z.array(fleet), hasTable: z.boolean() }),
  },
  'GET /collection/fleet-aircraft': {
    summary: "The aircraft of an airline's fleet that the member has seen, or has not",
    access: 'member',
    query: pageQuery.extend({ ...fleetName.shape, seen: queryFlag }),
    response: pageOf(aircraft.omit({ photoUrl: true }).extend({ msn: z.string().nullable() })),
  },
  'GET /collection/community': {
    summary: 'Aircraft that members have photographed, the latest first',
    access: 'member',
    query: pageQuery,
    response: pageOf(aircraft),
  },
} satisfies Endpoints;
