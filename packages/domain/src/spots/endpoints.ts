import { z } from 'zod';
import type { Endpoints } from '../api/endpoint.ts';
import { airportCode, byId, day, editOf, instant, point, queryNumber, requiredText } from '../api/schemas.ts';
import { advice } from './forecast/advice.ts';
import { dayPlan } from './forecast/day-plan.ts';
import { runwayHabits } from './forecast/habits.ts';
import { week, weekQuery } from './forecast/week.ts';
import { importedSpot, importOutcome, MAX_IMPORTED_SPOTS, spot, spotInput, spotSummary } from './spot.ts';

const byAirport = z.object({ airport: airportCode });

export const spotEndpoints = {
  'GET /spot-airports': {
    summary: 'The airports that have spots',
    access: 'member',
    response: z.array(point.extend({ airport: airportCode, spots: z.number() })),
  },
  'GET /spot-surroundings': {
    summary: 'The runway names and the spots of the airport that a spot at this point would belong to',
    access: 'member',
    query: z.object({ lat: queryNumber.min(-90).max(90), lng: queryNumber.min(-180).max(180) }),
    response: z.object({ runways: z.array(z.string()), spots: z.array(spotSummary) }),
  },
  'GET /spots': {
    summary: "An airport's spots, best rated first",
    access: 'member',
    query: byAirport,
    response: z.array(spotSummary),
  },
  'GET /spots/:id': { summary: 'One spot', access: 'member', params: byId, response: spot },
  'PUT /spots/:id': {
    summary: 'Create a spot at a GPS fix of at most 50 m, propose one without a fix, or change one',
    access: 'member',
    params: byId,
    body: spotInput,
    response: spot,
    limit: { count: 60, seconds: 3600 },
  },
  'PATCH /spots/:id': {
    summary: 'Change some fields of a spot, or move it',
    access: 'member',
    params: byId,
    body: editOf(spotInput),
    response: spot,
    limit: { count: 60, seconds: 3600 },
  },
  'DELETE /spots/:id': { summary: 'Delete a spot', access: 'member', params: byId },
  'POST /spots/import': {
    summary: 'Add a list of spots, skipping those that are known by name',
    access: 'moderator',
    body: z.object({ spots: z.array(importedSpot).max(MAX_IMPORTED_SPOTS), dryRun: z.boolean() }),
    response: z.array(importOutcome),
    maxBodyBytes: 4 * 2 ** 20,
  },
  'PUT /spots/:id/closure': {
    summary: 'Close a spot, with a reason that everyone sees',
    access: 'moderator',
    params: byId,
    body: z.object({ reason: requiredText(300) }),
    response: spot,
  },
  'DELETE /spots/:id/closure': {
    summary: 'Reopen a spot',
    access: 'moderator',
    params: byId,
    response: spot,
  },
  'PUT /spots/:id/rating': {
    summary: "Rate a spot, replacing the caller's earlier rating",
    access: 'member',
    params: byId,
    body: z.object({ stars: z.number().int().min(1).max(5) }),
    response: spot,
  },
  'DELETE /spots/:id/rating': {
    summary: 'Take the own rating back',
    access: 'member',
    params: byId,
    response: spot,
  },
  'PUT /spots/:id/check-in': {
    summary:
      'Check in here, and out elsewhere. It counts for 60 minutes from now or from an earlier `at`. `metres` from the spot, with their `accuracy`, refuse it from afar and confirm the spot on site.',
    access: 'member',
    params: byId,
    query: z.object({ at: instant, metres: queryNumber.min(0), accuracy: queryNumber.min(0) }).partial(),
    response: spot,
    limit: { count: 30, seconds: 3600 },
  },
  'DELETE /spots/:id/check-in': { summary: 'Check out', access: 'member', params: byId, response: spot },

  'GET /airports/:airport/advice': {
    summary: 'Where to stand for a landing or take-off: likely runway, sun and ranked spots',
    access: 'member',
    params: byAirport,
    query: z.object({ direction: z.enum(['arr', 'dep']), at: instant }),
    response: advice,
  },
  'GET /airports/:airport/plan': {
    summary:
      'A day at an airport, up to a week ahead: the sun, the best spots and the highlights known so far',
    access: 'member',
    params: byAirport,
    query: z.object({ day: day.optional() }),
    response: dayPlan,
  },
  'GET /week': {
    summary:
      'Seven days at a few airports: the weather, the likely runway and how much that is special usually comes',
    access: 'member',
    query: weekQuery,
    response: week,
  },
  'GET /airports/:airport/habits': {
    summary: "An airport's runway names and how it prefers to use them",
    access: 'member',
    params: byAirport,
    response: z.object({ runways: z.array(z.string()), habits: runwayHabits }),
  },
  'PUT /airports/:airport/habits': {
    summary: "Replace an airport's runway habits",
    access: 'admin',
    params: byAirport,
    body: z.object({
      habits: runwayHabits,
      seen: runwayHabits
        .optional()
        .describe('The habits that were edited. If they have changed since, the answer is `conflict`.'),
    }),
  },
} satisfies Endpoints;
