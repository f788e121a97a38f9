import { NOTHING, type Changes } from '../api/change.ts';
import type { moderationEndpoints } from './endpoints.ts';

// Anything that members write may be what is removed or restored.
const decision = { outdates: ['*'] } as const;

export const moderationChanges = {
  'POST /reports': NOTHING,
  'PUT /me/cases/:id/appeal': { outdates: ['GET /me/cases'] },
  'PUT /admin/cases/:id/decision': decision,
  'PUT /admin/members/:id/suspension': decision,
  'PUT /admin/members/:id/role': { outdates: ['GET /admin/members', 'GET /admin/log', 'GET /members/:id'] },
  'POST /admin/failed-jobs/:id/retry': { outdates: ['GET /admin/failed-jobs', 'GET /admin/log'] },
} satisfies Changes<typeof moderationEndpoints>;
