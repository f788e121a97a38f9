import type { UploadRest, UploadTarget } from '@spotter/domain/attachments/attachment';
import { getMimeType, mimes } from 'hono/utils/mime';

/** A member's keys look like `<area>/<member id>/…`. A key's extension gives the type that it is served with. */
export interface Storage {
  /** For one PUT. A second one is answered 412, so that a checked file cannot be swapped. */
  uploadTarget(key: string, file: { contentType: string; maxBytes: number }): Promise<UploadTarget>;
  /** Goes on with `session`, or opens one if that has ended. There is no rest once the file is whole. */
  resumeUpload(
    key: string,
    bytes: number,
    session: string | null,
  ): Promise<{ session: string; rest: UploadRest | null }>;
  /** Once its folder is removed too, nothing of the upload is left and no more of it is taken. */
  cancelUpload(session: string): Promise<void>;
  /** Without `expiresAt`, the link stays the same for a day, so that caches work, and lasts one more. */
  downloadUrl(key: string, options?: { expiresAt?: Date; saveAs?: string }): Promise<string>;
  /** Answers a request for the file, with its bytes or with a redirect to them. */
  serve(key: string, request: Request): Promise<Response>;
  /** Bytes, or null where there is no such file. */
  size(key: string): Promise<number | null>;
  read(key: string): Promise<AsyncIterable<Uint8Array>>;
  /** A path from which programs can read the file, which may be a copy in `scratchFolder`. */
  localPath(key: string, scratchFolder: string): Promise<string>;
  write(key: string, content: Uint8Array | AsyncIterable<Uint8Array>): Promise<void>;
  /** The keys below a folder, which ends in `/`. */
  list(folder: string): Promise<string[]>;
  /** The same keys, each with a text that changes whenever its file does. */
  versions(folder: string): Promise<Map<string, string>>;
  /** Removes one file, or a whole folder where the key ends in `/`. Nothing there is no error. */
  remove(key: string): Promise<void>;
}

/** The first segment of every key. */
export const STORAGE_AREAS = [
  'posts',
  'archive',
  'avatar',
  'spot',
  'forum',
  'chat',
  'lounge',
  'ad',
  'exports',
  'commons',
];

export const UPLOAD_URL_SECONDS = 3600;
export const savedAs = (name: string) => `attachment; filename="${name}"`;
export const FILE_CACHING = 'private, max-age=86400, immutable';

const MEDIA_TYPES = { ...mimes, m4a: 'audio/mp4', ts: 'video/mp2t' };
export const contentTypeOf = (key: string) => getMimeType(key, MEDIA_TYPES) ?? 'application/octet-stream';
