import type { Changes } from '../api/change.ts';
import type { quotaEndpoints } from './endpoints.ts';

export const quotaChanges = {
  'PUT /admin/storage': { outdates: ['GET /admin/storage', 'GET /me/storage'] },
  'PUT /admin/storage/members/:id': { outdates: ['GET /admin/storage/members', 'GET /me/storage'] },
} satisfies Changes<typeof quotaEndpoints>;
