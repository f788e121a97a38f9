import { MAX_BYTES, MAX_VIDEO_MS } from '@spotter/domain/attachments/limits';
import { onDeviceClock, type ByteSource, type Capture } from '@spotter/domain/capture/capture';
import { mediaTypeOf, SIGNATURE_BYTES, type MediaType } from '@spotter/domain/capture/media-type';
import { readVideo } from '@spotter/domain/capture/video';
import { MINUTE_MS } from '@spotter/domain/time/units';
import { newId } from '../data/new-id';
import { bytesOf } from '../storage/device-file';
import { libraryPlace } from './library-place';
import type { ChosenFile, MediaKind, PickedMedia, Refusal } from './types';

export interface InspectOptions {
  kinds: readonly MediaKind[];
  maxVideoMs?: number;
  /** On Android this asks for access to the photo library, so only screens that use the place set it. */
  withPlace?: boolean;
  /** Reads names and tags, for which it loads the world's airports. */
  withSubject?: boolean;
  onProgress?: (done: number) => void;
}

async function wordsIn(sidecar: ChosenFile['sidecar']) {
  return sidecar ? (await import('@spotter/domain/capture/photo')).readSidecar(bytesOf(sidecar)) : [];
}

async function subjectOf({ name, path = name, sidecar }: ChosenFile, own: string[], { takenAt }: Capture) {
  const words = [...own, ...(await wordsIn(sidecar))];
  const { readWords } = await import('@spotter/domain/reading/words/read-words');
  return readWords({ path, words, takenAt }, onDeviceClock(new Date()).takenAt?.slice(0, 10) ?? '');
}

/** Above a 16-bit TIFF of 60 megapixels. Only its JPEG is sent. */
const MAX_RAW_BYTES = 400 * 2 ** 20;

const needsDeveloping = (type: MediaType) => type === 'image/x-raw' || type === 'image/tiff';

async function photoIn(source: ByteSource, type: MediaType) {
  if (needsDeveloping(type)) return (await import('./develop')).develop(source);
  return { facts: await (await import('@spotter/domain/capture/photo')).readPhoto(source, type) };
}

async function inspect(chosen: ChosenFile, options: InspectOptions): Promise<PickedMedia | Refusal> {
  const { name, file } = chosen;
  const source = bytesOf(file);
  const type = mediaTypeOf(await source.read(0, SIGNATURE_BYTES));
  const kind = type?.startsWith('video/') ? 'video' : type === 'image/gif' ? 'gif' : 'image';
  if (!type || !options.kinds.includes(kind)) return { name, reason: 'unsupported_format' };
  const maxBytes = needsDeveloping(type) ? MAX_RAW_BYTES : MAX_BYTES[kind];
  if (source.size > maxBytes) return { name, reason: 'too_large', limit: maxBytes / 2 ** 20 };
  const media = { id: newId(), name, file, bytes: source.size, type, kind } as const;

  if (kind === 'video') {
    const video = await readVideo(source);
    // A clip trimmed to the limit often runs a few frames over it.
    const maxMs = options.maxVideoMs ?? MAX_VIDEO_MS;
    const isTooLong = (video.durationMs ?? 0) > maxMs + 1000;
    if (isTooLong) return { name, reason: 'too_long', limit: maxMs / MINUTE_MS };
    const subject = options.withSubject ? await subjectOf(chosen, [], video.capture) : undefined;
    return { ...media, ...video, camera: null, subject };
  }
  const photo = await photoIn(source, type);
  if (!photo) return { name, reason: 'unsupported_format' };
  const {
    facts: { capture, camera, words },
    ...developed
  } = photo;
  const asksLibrary = options.withPlace && !capture.point;
  const point =
    asksLibrary && capture.takenAt
      ? await libraryPlace(chosen, capture.takenAt).catch(() => null)
      : capture.point;
  const subject = options.withSubject ? await subjectOf(chosen, words, capture) : undefined;
  return { ...media, ...developed, durationMs: null, camera, capture: { ...capture, point }, subject };
}

/** One file at a time and without decoding, so that memory stays flat for hundreds. */
export async function inspectFiles(files: ChosenFile[], options: InspectOptions) {
  const picked: PickedMedia[] = [];
  const refused: Refusal[] = [];
  for (const chosen of files) {
    const result = await inspect(chosen, options).catch((): Refusal => ({
      name: chosen.name,
      reason: 'unreadable',
    }));
    if ('reason' in result) refused.push(result);
    else picked.push(result);
    options.onProgress?.(picked.length + refused.length);
  }
  return { picked, refused };
}
