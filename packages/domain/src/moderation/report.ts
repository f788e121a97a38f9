import { z } from 'zod';
import { id, optionalText } from '../api/schemas.ts';

export const targetType = z.enum([
  'post',
  'album',
  'comment',
  'message',
  'thread',
  'reply',
  'poll',
  'place_price',
  'spot',
  'event',
  'trip',
  'tip',
  'profile',
]);
export const reportReason = z.enum(['spam', 'abuse', 'privacy', 'copyright', 'illegal', 'other']);

export const reportInput = z.object({
  targetType,
  targetId: id,
  reason: reportReason,
  note: optionalText(1000).default(''),
});

export type TargetType = z.infer<typeof targetType>;
export type ReportReason = z.infer<typeof reportReason>;
