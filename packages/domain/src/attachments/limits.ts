import { HOUR_MS, MINUTE_MS } from '../time/units.ts';

const MEGABYTE = 1024 * 1024;

export const ATTACHMENT_KINDS = ['image', 'gif', 'video', 'audio'] as const;
export type AttachmentKind = (typeof ATTACHMENT_KINDS)[number];

export const MAX_BYTES: Record<AttachmentKind, number> = {
  image: 100 * MEGABYTE,
  gif: 20 * MEGABYTE,
  video: 2000 * MEGABYTE,
  audio: 200 * MEGABYTE,
};

/** Above the 102 megapixels of medium-format cameras. For a GIF it is the sum of all frames. */
export const MAX_PIXELS = 120_000_000;
export const MAX_VIDEO_MS = 3 * MINUTE_MS;
export const MAX_VOICE_MS = 10 * MINUTE_MS;
const MAX_LOUNGE_MS = HOUR_MS;

export const ATTACHMENT_PURPOSES = [
  'post',
  'archive',
  'avatar',
  'spot',
  'forum',
  'chat',
  'lounge',
  'ad',
] as const;
export type AttachmentPurpose = (typeof ATTACHMENT_PURPOSES)[number];

export const KINDS_BY_PURPOSE: Record<AttachmentPurpose, readonly AttachmentKind[]> = {
  post: ['image', 'video'],
  archive: ['image'],
  avatar: ['image'],
  spot: ['image'],
  forum: ['image', 'gif'],
  chat: ['image', 'gif', 'video', 'audio'],
  lounge: ['video', 'audio'],
  ad: ['image'],
};

export function maxDurationMs(purpose: AttachmentPurpose, kind: 'video' | 'audio') {
  if (purpose === 'lounge') return MAX_LOUNGE_MS;
  return kind === 'video' ? MAX_VIDEO_MS : MAX_VOICE_MS;
}

/** Admins upload these for the whole community, so they outlast the uploader's account. */
export const COMMUNITY_PURPOSES = ['lounge', 'ad'] satisfies AttachmentPurpose[];
