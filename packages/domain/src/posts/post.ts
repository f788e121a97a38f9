import { z } from 'zod';
import { memberSummary } from '../account/member.ts';
import { id, instant, point } from '../api/schemas.ts';
import { attachment, attachmentFailure, attachmentUpload, camera } from '../attachments/attachment.ts';

export const postStatus = z.enum(['uploading', 'processing', 'published', 'failed']);

/** What the camera's clock showed, without a zone: `2027-05-22T14:05:00`. */
export const wallClock = z.iso
  .datetime({ local: true, precision: 0 })
  .refine((time) => !time.endsWith('Z'), 'Give the time without a zone.')
  .refine((time) => time >= '1900', 'The time lies before 1900.');

/** The exact point, which only the author can read unless it is `shared`. */
export const postLocation = point.extend({ source: z.enum(['exif', 'manual']), shared: z.boolean() });

/** Where others see that a post was made, beyond its airport: at a known spot, or at a shared point. */
export const postPlace = point.extend({ spot: z.object({ id, name: z.string() }).nullable() });

export const post = z.object({
  id,
  author: memberSummary,
  caption: z.string(),
  airport: z.string().nullable(),
  registration: z.string().nullable(),
  aircraftType: z.string().nullable(),
  airline: z.string().nullable(),
  place: postPlace.nullable(),
  takenAt: z.string(),
  publishedAt: instant,
  media: z.array(attachment),
  likeCount: z.number(),
  commentCount: z.number(),
  liked: z.boolean(),
});

export const postDetail = post.extend({
  aircraftTypeName: z.string().nullable(),
  airlineName: z.string().nullable(),
  takenOffsetMinutes: z.number().nullable(),
  /** In the order of `media`. */
  cameras: z.array(camera.nullable()),
  /** Null and `none` for everyone but the author. */
  location: postLocation.nullable(),
  locationSource: z.enum(['exif', 'manual', 'none']),
  /** Hidden by reports or a moderator, so that only its author sees it. */
  hidden: z.boolean(),
});

export const postUpload = z.object({
  id,
  status: postStatus,
  /** Of the first file that failed. */
  failure: attachmentFailure.nullable(),
  files: z.array(attachmentUpload),
});

export const comment = z.object({
  id,
  postId: id,
  author: memberSummary,
  body: z.string(),
  createdAt: instant,
  editedAt: instant.nullable(),
});

export type Post = z.infer<typeof post>;
export type PostDetail = z.infer<typeof postDetail>;
export type PostLocation = z.infer<typeof postLocation>;
export type PostPlace = z.infer<typeof postPlace>;
export type PostUpload = z.infer<typeof postUpload>;
export type Comment = z.infer<typeof comment>;
