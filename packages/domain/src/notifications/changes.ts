import { NOTHING, type Changes } from '../api/change.ts';
import type { notificationEndpoints } from './endpoints.ts';

export const notificationChanges = {
  // What was new keeps its dot for as long as the member looks at the inbox.
  'POST /notifications/read': { outdates: ['GET /notifications/unread'] },
  'PUT /notifications/settings': { outdates: ['GET /notifications/settings', 'GET /alerts/rules'] },
  'POST /push/devices': NOTHING,
  'POST /push/devices/forget': NOTHING,
} satisfies Changes<typeof notificationEndpoints>;
