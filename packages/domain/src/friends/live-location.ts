import { z } from 'zod';
import { memberSummary } from '../account/member.ts';
import { defineBroadcast } from '../api/broadcast.ts';
import type { Endpoints } from '../api/endpoint.ts';
import { id, instant, point } from '../api/schemas.ts';

const MAX_SHARING_MINUTES = 8 * 60;

const liveLocation = point.extend({ updatedAt: instant, sharingUntil: instant });
const movedLocation = liveLocation.extend({ memberId: id });
const friendLocation = liveLocation.extend({ member: memberSummary });
const friendCheckIn = point.extend({
  member: memberSummary,
  spotId: id,
  spotName: z.string(),
  airport: z.string(),
});

export type FriendLocation = z.infer<typeof friendLocation>;

export const locationMoved = defineBroadcast<z.infer<typeof movedLocation>>(
  'location.moved',
  'GET /locations/:memberId',
);
export const locationGone = defineBroadcast<{ memberId: string }>('location.gone');

export const liveLocationEndpoints = {
  'GET /locations': {
    summary:
      'The friends who share their position or are checked in at a spot, and until when the caller shares',
    access: 'member',
    response: z.object({
      now: instant,
      sharingUntil: instant.nullable(),
      friends: z.array(friendLocation),
      checkIns: z.array(friendCheckIn),
    }),
  },
  'GET /locations/:memberId': {
    summary: 'The position that a friend shares',
    access: 'member',
    params: z.object({ memberId: id }),
    response: movedLocation,
  },
  'PUT /me/sharing': {
    summary: 'Share the own position with friends, for at most 8 hours',
    access: 'member',
    body: point.extend({ minutes: z.number().int().min(1).max(MAX_SHARING_MINUTES) }),
  },
  'PUT /me/location': {
    summary: 'Update the shared position; refused with `not_sharing` once sharing has ended',
    access: 'member',
    body: point,
  },
  'DELETE /me/sharing': { summary: 'Stop sharing and erase the position', access: 'member' },
} satisfies Endpoints;
