import { NOTHING, type Changes } from '../../api/change.ts';
import { LOGBOOK } from '../changes.ts';
import type { logPhotoEndpoints } from './endpoints.ts';

export const PHOTO_ARCHIVE = { outdates: [...LOGBOOK.outdates, 'GET /me/storage'] } as const;

export const logPhotoChanges = {
  'POST /logbook/photos/known': NOTHING,
  'POST /logbook/imports/:id/photos': PHOTO_ARCHIVE,
  'DELETE /logbook/imports/:id/photos': { outdates: ['GET /me/storage'] },
  'PUT /logbook/copies/:id': NOTHING,
  // Thousands follow each other, so the import has the archive read again once, at its end.
  'PUT /logbook/photos/:id/copy': NOTHING,
  'DELETE /logbook/photos/:id': PHOTO_ARCHIVE,
} satisfies Changes<typeof logPhotoEndpoints>;
