import { z } from 'zod';
import { language } from '../account/member.ts';
import type { Endpoints } from '../api/endpoint.ts';
import { editOf, id, pageOf, pageQuery } from '../api/schemas.ts';
import { category, notification, notificationSettings } from './notification.ts';
import { pushDevice } from './push-device.ts';

export const notificationEndpoints = {
  'GET /notifications': {
    summary: "The inbox, newest first, in the given language or else the member's",
    access: 'account',
    query: pageQuery.extend({ language: language.optional() }),
    response: pageOf(notification),
  },
  'GET /notifications/unread': {
    summary: 'How many notifications are unread, counted up to 100, and the newest of them',
    access: 'account',
    response: z.object({ count: z.number(), newest: notification.nullable() }),
  },
  'POST /notifications/read': {
    summary: 'Mark the named notifications as read, or else all',
    access: 'account',
    body: z.object({ ids: z.array(id).max(500).optional() }),
  },
  'GET /notifications/settings': {
    summary: 'Muted categories and night mode',
    access: 'account',
    response: notificationSettings,
  },
  'PUT /notifications/settings': {
    summary: 'Set muted categories and night mode',
    access: 'member',
    body: notificationSettings,
    response: notificationSettings,
  },
  'PATCH /notifications/settings': {
    summary: 'Change some settings. `muted` names the categories to mute (true) or to hear again (false).',
    access: 'member',
    body: editOf(notificationSettings).extend({ muted: z.partialRecord(category, z.boolean()).optional() }),
    response: notificationSettings,
  },
  'GET /push/key': {
    summary: 'The public key with which a browser subscribes, if Web Push is set up',
    access: 'account',
    response: z.object({ publicKey: z.string().nullable() }),
  },
  'POST /push/devices': { summary: 'Send pushes to this device', access: 'member', body: pushDevice },
  'POST /push/devices/forget': {
    summary: 'Stop pushes to this device',
    access: 'account',
    body: z.object({ address: z.string().max(2000) }),
  },
} satisfies Endpoints;
