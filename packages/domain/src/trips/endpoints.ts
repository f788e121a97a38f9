import { z } from 'zod';
import type { Endpoints } from '../api/endpoint.ts';
import { byId, day, editOf, id, pageOf, pageQuery, queryFlag } from '../api/schemas.ts';
import { attachment } from '../attachments/attachment.ts';
import { trip, tripInput } from './trip.ts';

const tripsQuery = pageQuery.extend({
  /** Without it, today. */
  from: day.optional(),
  mine: queryFlag.optional(),
  /** Those on one movement, whatever their day. */
  sighting: id.optional(),
});

export type TripsQuery = z.infer<typeof tripsQuery>;

export const tripEndpoints = {
  'GET /trips': {
    summary: "Members' flights by day",
    access: 'member',
    query: tripsQuery,
    response: pageOf(trip),
  },
  'GET /trip-days': {
    summary: 'How many flights each day of a month has',
    access: 'member',
    query: z.object({ month: z.string().regex(/^2\d{3}-(0[1-9]|1[0-2])$/), mine: queryFlag.optional() }),
    response: z.array(z.object({ day, count: z.number() })),
  },
  'GET /trips/:id': {
    summary: 'One flight, with the photos that show it',
    access: 'member',
    params: byId,
    response: trip.extend({ photos: z.array(z.object({ postId: id, file: attachment })) }),
  },
  'PUT /trips/:id': {
    summary: 'Enter or change an own flight',
    access: 'member',
    params: byId,
    body: tripInput,
    response: trip,
    limit: { count: 60, seconds: 3600 },
  },
  'PATCH /trips/:id': {
    summary: 'Change some fields of an own flight',
    access: 'member',
    params: byId,
    body: editOf(tripInput),
    response: trip,
    limit: { count: 60, seconds: 3600 },
  },
  'DELETE /trips/:id': { summary: 'Delete an own flight', access: 'member', params: byId },
} satisfies Endpoints;
