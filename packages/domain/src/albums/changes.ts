import type { Change, Changes } from '../api/change.ts';
import { patchOf } from '../api/records.ts';
import type { albumEndpoints } from './endpoints.ts';

const outdates = ['GET /members/:id/albums', 'GET /albums/:id'] as const;

const holding = (holds: boolean) =>
  ({
    lane: ({ params }) => `album:${params.id}:${params.postId}`,
    latestOnly: true,
    outdates: [...outdates, 'GET /posts'],
    shows: ({ params }) => [
      patchOf('GET /posts/:id/albums', (ids, asked) =>
        asked.params.id === params.postId
          ? ids.filter((id) => id !== params.id).concat(holds ? params.id : [])
          : ids,
      ),
    ],
  }) satisfies Change<'PUT /albums/:id/posts/:postId'>;

export const albumChanges = {
  'PUT /albums/:id': { outdates },
  'PATCH /albums/:id': { outdates },
  'DELETE /albums/:id': { outdates: ['GET /members/:id/albums'] },
  'PUT /albums/:id/posts/:postId': holding(true),
  'DELETE /albums/:id/posts/:postId': holding(false),
} satisfies Changes<typeof albumEndpoints>;
