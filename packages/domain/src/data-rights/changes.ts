import type { Changes } from '../api/change.ts';
import type { dataRightsEndpoints } from './endpoints.ts';

export const dataRightsChanges = {
  'PUT /me/exports/:id': { outdates: ['GET /me/export'] },
  'PUT /me/deletion': { outdates: ['GET /me'] },
  'DELETE /me/deletion': { outdates: ['GET /me'] },
} satisfies Changes<typeof dataRightsEndpoints>;
