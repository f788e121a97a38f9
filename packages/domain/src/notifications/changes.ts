import { NOTHING, type Changes } from '../api/change.ts';
import type { ApiRequest } from '../api/client.ts';
import { patchOf } from '../api/records.ts';
import type { notificationEndpoints } from './endpoints.ts';
import type { Category, NotificationSettings } from './notification.ts';

export type SettingsEdit = NonNullable<ApiRequest<'PATCH /notifications/settings'>['body']>;

export function editedSettings(settings: NotificationSettings, { muted = {}, ...night }: SettingsEdit) {
  const named = new Set([...settings.muted, ...(Object.keys(muted) as Category[])]);
  return { ...settings, ...night, muted: [...named].filter((name) => muted[name] ?? true) };
}

export const notificationChanges = {
  // What was new keeps its dot for as long as the member looks at the inbox.
  'POST /notifications/read': { outdates: ['GET /notifications/unread'] },
  'PUT /notifications/settings': { outdates: ['GET /notifications/settings', 'GET /alerts/rules'] },
  'PATCH /notifications/settings': {
    lane: () => 'notification settings',
    outdates: ['GET /alerts/rules'],
    shows: ({ body = {} }, { answer }) => [
      patchOf('GET /notifications/settings', (settings) => answer ?? editedSettings(settings, body)),
    ],
  },
  'POST /push/devices': NOTHING,
  'POST /push/devices/forget': NOTHING,
} satisfies Changes<typeof notificationEndpoints>;
