import { z } from 'zod';
import { memberSummary } from '../account/member.ts';
import type { Endpoints } from '../api/endpoint.ts';
import {
  byId,
  editOf,
  id,
  instant,
  optionalText,
  pageOf,
  pageQuery,
  point,
  queryFlag,
  requiredText,
} from '../api/schemas.ts';
import { daysAfter } from '../time/days-after.ts';

export const MAX_EVENT_DAYS = 31;

export const eventDetails = z.object({
  title: requiredText(120),
  description: optionalText(4000).default(''),
  location: requiredText(200),
  point: point.nullable().default(null),
});

export const isEventSpan = (startsAt: Date | string, endsAt: Date | string) =>
  new Date(endsAt) > new Date(startsAt) && new Date(endsAt) <= daysAfter(startsAt, MAX_EVENT_DAYS);

export const eventInput = eventDetails
  .extend({ startsAt: instant, endsAt: instant })
  .refine(({ startsAt, endsAt }) => isEventSpan(startsAt, endsAt), {
    path: ['endsAt'],
    params: { code: 'bad_event_end' },
  });

export const rsvpAnswer = z.enum(['going', 'maybe', 'no']);

const event = z.object({
  id,
  author: memberSummary.nullable(),
  title: z.string(),
  description: z.string(),
  location: z.string(),
  point: point.nullable(),
  startsAt: instant,
  endsAt: instant,
  cancelled: z.boolean(),
  withheld: z.boolean(),
  revision: z.number(),
  goingCount: z.number(),
  ownAnswer: rsvpAnswer.nullable(),
});

export type CommunityEvent = z.infer<typeof event>;
export type EventInput = z.infer<typeof eventInput>;
export type RsvpAnswer = z.infer<typeof rsvpAnswer>;

export const eventEndpoints = {
  'GET /events': {
    summary: 'Coming events, soonest first, or past ones',
    access: 'member',
    query: pageQuery.extend({ past: queryFlag.default(false) }),
    response: pageOf(event),
  },
  'GET /events/:id': { summary: 'An event', access: 'member', params: byId, response: event },
  'PUT /events/:id': {
    summary: 'Create or edit an event. Attendees hear of a new time or place.',
    access: 'member',
    params: byId,
    body: eventInput,
    limit: { count: 30, seconds: 3600 },
  },
  'PATCH /events/:id': {
    summary: 'Change some fields of an own event. Attendees hear of a new time or place.',
    access: 'member',
    params: byId,
    body: editOf(eventInput),
    limit: { count: 30, seconds: 3600 },
  },
  'POST /events/:id/cancel': {
    summary: 'Cancel an own event and tell its attendees',
    access: 'member',
    params: byId,
  },
  'DELETE /events/:id': {
    summary: 'Delete an own event that is cancelled or over',
    access: 'member',
    params: byId,
  },
  'PUT /events/:id/rsvp': {
    summary: 'Answer going, maybe or no',
    access: 'member',
    params: byId,
    body: z.object({ answer: rsvpAnswer }),
  },
  'GET /events/:id/attendees': {
    summary: 'Who is going, then who may',
    access: 'member',
    params: byId,
    query: pageQuery,
    response: pageOf(memberSummary.extend({ answer: rsvpAnswer })),
  },
  'GET /events/:id/calendar.ics': {
    summary: 'The event as a calendar file',
    access: 'member',
    params: byId,
    produces: 'text/calendar',
  },
} satisfies Endpoints;
