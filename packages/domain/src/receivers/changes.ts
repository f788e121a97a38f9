import { NOTHING, type Changes } from '../api/change.ts';
import type { receiverEndpoints } from './endpoints.ts';

const outdates = ['GET /receivers', 'GET /admin/receivers'] as const;

export const receiverChanges = {
  'PUT /receivers/:id': { outdates },
  'PATCH /receivers/:id': { outdates },
  'DELETE /receivers/:id': { outdates },
  'POST /receivers/:id/token': NOTHING,
  'POST /receivers/push': NOTHING,
  'PUT /admin/receivers/:id/approval': { outdates },
  'DELETE /admin/receivers/:id/approval': { outdates },
} satisfies Changes<typeof receiverEndpoints>;
