import { z } from 'zod';
import { id, optionalText } from '../api/schemas.ts';
import { DAY_MS } from '../time/units.ts';
import { ATTACHMENT_KINDS, MAX_BYTES } from './limits.ts';

export const attachmentKind = z.enum(ATTACHMENT_KINDS);
export const attachmentStatus = z.enum(['uploading', 'processing', 'ready', 'failed']);

export const attachmentFailure = z.enum([
  'unsupported_format',
  'broken_file',
  'too_many_pixels',
  'too_many_scans',
  'too_long',
  'storage_full',
  'processing_failed',
]);

export const camera = z
  .object({
    make: optionalText(80),
    model: optionalText(80),
    lens: optionalText(120),
    focalLengthMm: z.number().positive().max(100_000),
    aperture: z.number().positive().max(1000),
    exposureSeconds: z.number().positive().max(100_000),
    iso: z.number().int().positive().max(10_000_000),
  })
  .partial();

/** A stored file as its readers get it. Sizes and duration are null until it is `ready`. */
export const attachment = z.object({
  id,
  kind: attachmentKind,
  status: attachmentStatus,
  /** Expires. `files.ts` turns it into the address of a picture, stream or sound. */
  baseUrl: z.string(),
  width: z.number().nullable(),
  height: z.number().nullable(),
  /** In Base64. */
  thumbhash: z.string().nullable(),
  durationMs: z.number().nullable(),
  /** The loudness of audio over time, each value from 0 to 100. */
  waveform: z.array(z.number()).nullable(),
});

export const fileToUpload = z
  .object({
    kind: attachmentKind,
    /** The exact size. The format is told by content, so neither name nor media type is sent. */
    bytes: z.number().int().positive(),
    coverTimeMs: z.number().int().min(0).max(DAY_MS).optional(),
  })
  .refine(({ kind, bytes }) => bytes <= MAX_BYTES[kind], {
    path: ['bytes'],
    error: 'The file is too large.',
  });

/** PUT the bytes to `url` with exactly these headers. A 412 means that they are already there. */
export const uploadTarget = z.object({ url: z.string(), headers: z.record(z.string(), z.string()) });

/** Send the file from `offset` to its end in one request, with exactly these headers. After a break, ask again. */
export const uploadRest = uploadTarget.extend({ method: z.enum(['PATCH', 'PUT']), offset: z.number() });

export const attachmentUpload = attachment.extend({
  failure: attachmentFailure.nullable(),
  /** Null once the bytes are stored. */
  upload: uploadTarget.nullable(),
});

export type Attachment = z.infer<typeof attachment>;
export type AttachmentFailure = z.infer<typeof attachmentFailure>;
export type AttachmentUpload = z.infer<typeof attachmentUpload>;
export type Camera = z.infer<typeof camera>;
export type FileToUpload = z.infer<typeof fileToUpload>;
export type UploadRest = z.infer<typeof uploadRest>;
export type UploadTarget = z.infer<typeof uploadTarget>;
