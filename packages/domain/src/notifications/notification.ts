import { z } from 'zod';
import { id, instant } from '../api/schemas.ts';

export const category = z.enum([
  'alerts',
  'preview',
  'reactions',
  'friends',
  'chat',
  'forum',
  'events',
  'trips',
  'live',
  'moderation',
  'account',
]);

export const notification = z.object({
  id,
  category,
  title: z.string(),
  body: z.string(),
  /** A path in the app. */
  link: z.string(),
  createdAt: instant,
  read: z.boolean(),
});

export const wallClock = z.iso.time({ precision: -1 });

export const notificationSettings = z
  .object({
    /** Categories that send no push. They still reach the inbox, apart from the evening preview. */
    muted: z.array(category).max(category.options.length),
    nightMode: z.boolean(),
    nightStart: wallClock,
    nightEnd: wallClock,
  })
  .refine(({ nightStart, nightEnd }) => nightStart !== nightEnd, {
    path: ['nightEnd'],
    params: { code: 'empty_night' },
  });

export type Category = z.infer<typeof category>;
export type Notification = z.infer<typeof notification>;
export type NotificationSettings = z.infer<typeof notificationSettings>;
