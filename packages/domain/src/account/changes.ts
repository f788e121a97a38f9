import type { Changes } from '../api/change.ts';
import { patchOf } from '../api/records.ts';
import type { accountEndpoints, Me } from './endpoints.ts';

const showsMe = (_: unknown, { answer }: { answer?: Me }) => [patchOf('GET /me', (me) => answer ?? me)];

export const accountChanges = {
  // The name stands beside all that the member wrote, and alerts, highlights and maps follow the home airport.
  'PATCH /me': { outdates: ['*'], shows: showsMe },
  'DELETE /me/sessions/:id': { outdates: ['GET /me/sessions'] },
  'DELETE /me/sessions': { outdates: ['GET /me/sessions'] },
  'PUT /me/terms': { outdates: [], shows: showsMe },
} satisfies Changes<typeof accountEndpoints>;
