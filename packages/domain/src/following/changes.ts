import type { Change, Changes } from '../api/change.ts';
import { patchOf, recount } from '../api/records.ts';
import type { followingEndpoints } from './endpoints.ts';

const follow = (followed: boolean) =>
  ({
    lane: ({ params }) => `follow:${params.id}`,
    latestOnly: true,
    outdates: ['GET /follows', 'GET /feed'],
    shows: ({ params }) => [
      patchOf('GET /members/:id/follow', (state, asked) =>
        asked.params.id === params.id
          ? { followed, followerCount: recount(state.followerCount, state.followed, followed) }
          : state,
      ),
    ],
  }) satisfies Change<'PUT /members/:id/follow'>;

export const followingChanges = {
  'PUT /members/:id/follow': follow(true),
  'DELETE /members/:id/follow': follow(false),
} satisfies Changes<typeof followingEndpoints>;
