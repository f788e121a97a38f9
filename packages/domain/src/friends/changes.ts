import { NOTHING, type Changes } from '../api/change.ts';
import { defineRecords, inArray } from '../api/records.ts';
import type { friendEndpoints, Friendship, RelatedMember } from './endpoints.ts';
import type { liveLocationEndpoints } from './live-location.ts';

export const relatedMembers = defineRecords<RelatedMember>('related members', {
  'GET /friends': inArray({ takes: ({ friendship }) => friendship !== 'none' }),
  'GET /friends/suggestions': inArray(),
  'GET /members': inArray(),
});

const related = (member: RelatedMember | undefined, friendship: Friendship | undefined) =>
  member && friendship ? [relatedMembers.put({ ...member, friendship })] : [];

const outdates = [
  'GET /friends',
  'GET /locations',
  'GET /trips/*',
  'GET /conversations/*',
  'GET /onboarding',
] as const;

export const friendChanges = {
  'PUT /friends/:id': {
    outdates,
    shows: ({ params }, { known, answer }) => related(known(relatedMembers, params.id), answer?.friendship),
  },
  'DELETE /friends/:id': {
    outdates,
    shows: ({ params }, { known }) => related(known(relatedMembers, params.id), 'none'),
  },
  'PUT /blocks/:id': { outdates: ['*'] },
  'DELETE /blocks/:id': { outdates: ['*'] },

  'PUT /me/sharing': { outdates: ['GET /locations'] },
  'PUT /me/location': NOTHING,
  // The last position leaves the friends' maps even if there is no signal right now.
  'DELETE /me/sharing': { lane: () => 'sharing', latestOnly: true, outdates: ['GET /locations'] },
} satisfies Changes<typeof friendEndpoints & typeof liveLocationEndpoints>;
