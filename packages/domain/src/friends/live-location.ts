import { z } from 'zod';
import { memberSummary } from '../account/member.ts';
import type { Endpoints } from '../api/endpoint.ts';
import { liveEvent } from '../api/live-event.ts';
import { instant, point } from '../api/schemas.ts';

const MAX_SHARING_MINUTES = 8 * 60;

const liveLocation = point.extend({ updatedAt: instant, sharingUntil: instant });
const friendLocation = liveLocation.extend({ member: memberSummary });

export type FriendLocation = z.infer<typeof friendLocation>;

export const locationMoved = liveEvent<z.infer<typeof liveLocation> & { memberId: string }>('location.moved');
export const locationGone = liveEvent<{ memberId: string }>('location.gone');

export const liveLocationEndpoints = {
  'GET /locations': {
    summary: 'The friends who share their position now, and until when the caller does',
    access: 'member',
    response: z.object({ now: instant, sharingUntil: instant.nullable(), friends: z.array(friendLocation) }),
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
