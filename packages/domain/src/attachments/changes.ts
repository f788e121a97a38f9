import { NOTHING, type Changes } from '../api/change.ts';
import type { attachmentEndpoints } from './endpoints.ts';

export const attachmentChanges = {
  'PUT /attachments/:id': NOTHING,
  'POST /attachments/:id/resume': NOTHING,
  'POST /attachments/:id/finish': NOTHING,
  'DELETE /attachments/:id': NOTHING,
} satisfies Changes<typeof attachmentEndpoints>;
