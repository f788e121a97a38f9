import { z } from 'zod';
import type { Endpoints } from '../api/endpoint.ts';
import { airportCode, byId, editOf, id, pageOf, pageQuery } from '../api/schemas.ts';
import { attachment } from '../attachments/attachment.ts';
import { tip, tipInput } from './tip.ts';

const byAirport = z.object({ airport: airportCode });

const tipsQuery = pageQuery.extend({
  airport: airportCode.optional(),
  /** Those about one movement, also when it is long past. */
  sighting: id.optional(),
});

const channel = z.object({
  airport: airportCode,
  following: z.boolean(),
  followers: z.number(),
  /** Members who have checked in at one of its spots within the last hour. */
  outNow: z.number(),
  comingTips: z.number(),
});

export type TipsQuery = z.infer<typeof tipsQuery>;
export type Channel = z.infer<typeof channel>;

export const tipEndpoints = {
  'GET /tips': {
    summary: 'Tips by their time, from an hour ago',
    access: 'member',
    query: tipsQuery,
    response: pageOf(tip),
  },
  'GET /tips/:id': { summary: 'One tip', access: 'member', params: byId, response: tip },
  'PUT /tips/:id': {
    summary: 'Say that an aircraft is coming',
    access: 'member',
    params: byId,
    body: tipInput,
    response: tip,
  },
  'PATCH /tips/:id': {
    summary: 'Change the time or the note of an own tip',
    access: 'member',
    params: byId,
    body: editOf(tipInput),
    response: tip,
  },
  'DELETE /tips/:id': { summary: 'Withdraw an own tip', access: 'member', params: byId },
  'PUT /tips/:id/vote': {
    summary: "Confirm or dispute another member's tip",
    access: 'member',
    params: byId,
    body: z.object({ confirms: z.boolean() }),
    response: tip,
    limit: { count: 60, seconds: 3600 },
  },
  'DELETE /tips/:id/vote': { summary: 'Take that vote back', access: 'member', params: byId, response: tip },

  'GET /channels': {
    summary: "Airports' channels: those followed, the home airport's, the largest, and any with a tip",
    access: 'member',
    response: z.array(channel),
  },
  'GET /channels/:airport': {
    summary: "An airport's channel, with the photos taken there today",
    access: 'member',
    params: byAirport,
    response: channel.extend({
      photos: z.array(z.object({ postId: id, registration: z.string().nullable(), file: attachment })),
    }),
  },
  'PUT /channels/:airport/follow': {
    summary: "Hear of each of an airport's tips",
    access: 'member',
    params: byAirport,
  },
  'DELETE /channels/:airport/follow': { summary: 'Stop following', access: 'member', params: byAirport },
} satisfies Endpoints;
