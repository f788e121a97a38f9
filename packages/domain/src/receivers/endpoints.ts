import { z } from 'zod';
import type { Endpoints } from '../api/endpoint.ts';
import { airportCode, byId, editOf, id } from '../api/schemas.ts';
import { receiver, receiverInput, receptionLevel } from './receiver.ts';

/** The busiest receivers hear 500 aircraft, which take half a megabyte. */
export const PUSH_LIMITS = { bytes: 2 * 2 ** 20, aircraft: 1500, rate: { count: 90, seconds: 60 } };

export const receiverEndpoints = {
  'GET /receivers': { summary: 'Own receivers', access: 'member', response: z.array(receiver) },
  'PUT /receivers/:id': {
    summary: 'Add a receiver, or change one. At another airport it needs a new approval.',
    access: 'member',
    params: byId,
    body: receiverInput,
    limit: { count: 20, seconds: 3600 },
  },
  'PATCH /receivers/:id': {
    summary: 'Change some fields of an own receiver',
    access: 'member',
    params: byId,
    body: editOf(receiverInput),
    limit: { count: 20, seconds: 3600 },
  },
  'DELETE /receivers/:id': { summary: 'Delete an own receiver', access: 'member', params: byId },
  'POST /receivers/:id/token': {
    summary: 'Make the token that a receiver pushes with. It is shown once, and ends the one before.',
    access: 'member',
    params: byId,
    response: z.object({ token: z.string() }),
  },
  'POST /receivers/push': {
    summary: "Take readsb's aircraft.json, plain or as gzip, with the receiver's token as the bearer",
    access: 'public',
    limit: { count: 1800, seconds: 60 },
    maxBodyBytes: PUSH_LIMITS.bytes,
  },
  'GET /reception': {
    summary: 'How low receivers have heard aircraft at each airport in the last 24 hours',
    access: 'member',
    response: z.array(z.object({ airport: airportCode, level: receptionLevel })),
  },
  'GET /admin/receivers': {
    summary: "All members' receivers, those that await approval first",
    access: 'moderator',
    response: z.array(receiver.extend({ ownerId: id, ownerName: z.string() })),
  },
  'PUT /admin/receivers/:id/approval': { summary: 'Approve a receiver', access: 'moderator', params: byId },
  'DELETE /admin/receivers/:id/approval': { summary: 'Revoke a receiver', access: 'moderator', params: byId },
} satisfies Endpoints;
