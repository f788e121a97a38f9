import type { MediaType } from '@spotter/domain/capture/media-type';
import type { PhotoInput, Stored } from '@spotter/domain/logbook/photos/endpoints';
import { byCapture } from '@spotter/domain/logbook/photos/join-lines';
import { MAX_AIRCRAFT_IN_PHOTO, MAX_FILE_NAME, MAX_IDS_AT_ONCE } from '@spotter/domain/logbook/photos/limits';
import { isFutureDay } from '@spotter/domain/time/future-day';
import { slicesOf } from '@spotter/domain/time/paced';
import { CryptoDigestAlgorithm, digest } from 'expo-crypto';
import { write } from '@/platform/data/queries';
import type { ChosenFile, PickedMedia } from '@/platform/media/types';
import { bytesOf } from '@/platform/storage/device-file';
import { inLanes } from '../in-lanes';
import { withPhoto } from './open-photo';
import { isSmallToRead, pathOf, photoFiles } from './photo-files';

/** It holds no picture, so that memory stays flat for a whole archive. */
export interface FolderPhoto extends Omit<PhotoInput, 'fileName' | 'again'> {
  source: ChosenFile;
  type: MediaType;
  bytes: number;
  /** What the archive has of it already. */
  stored?: Stored;
}

export interface LeftOut {
  path: string;
  reason: 'unreadable' | 'undated' | 'future';
}

export interface Folder {
  name: string;
  photos: FolderPhoto[];
  leftOut: LeftOut[];
  /** Videos, documents and the like. */
  others: number;
}

const TAIL_BYTES = 32 * 1024;
/** A JPEG's read is mostly waiting. Other formats are read whole, so one at a time. */
const JPEG_LANES = 8;

/** From the time and the end of the picture's data, which a new name or new keywords do not change. */
async function photoId({ file, bytes }: PickedMedia, when: string) {
  const tail = await bytesOf(file).read(Math.max(0, bytes - TAIL_BYTES), TAIL_BYTES);
  const marked = new Uint8Array(tail.length + when.length);
  marked.set(tail);
  marked.set(new TextEncoder().encode(when), tail.length);
  const hash = new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, marked), 0, 15);
  const hex = Array.from(hash, (byte) => byte.toString(16).padStart(2, '0')).join('');
  return hex.replace(/(.{8})(.{4})(.{3})(.{3})(.{12})/, '$1-$2-8$3-8$4-$5');
}

async function describe(source: ChosenFile, photo: PickedMedia): Promise<FolderPhoto | LeftOut['reason']> {
  const { subject, capture, type, bytes } = photo;
  if (!subject?.day) return 'undated';
  if (isFutureDay(subject.day, Date.now())) return 'future';
  const { day, time, airport } = subject;
  const registrations = subject.registrations.slice(0, MAX_AIRCRAFT_IN_PHOTO);
  const id = await photoId(photo, capture.takenAt ?? day);
  return { id, registrations, day, time, airport, location: capture.point, source, type, bytes };
}

/** A picture that is filed twice, under two aircraft, is one photo of both. */
function keep(photos: Map<string, FolderPhoto>, photo: FolderPhoto) {
  const twin = photos.get(photo.id);
  if (!twin) return void photos.set(photo.id, photo);
  twin.registrations = [...new Set([...twin.registrations, ...photo.registrations])].slice(
    0,
    MAX_AIRCRAFT_IN_PHOTO,
  );
  twin.airport ??= photo.airport;
}

async function markStored(photos: Map<string, FolderPhoto>) {
  for (const ids of slicesOf([...photos.keys()], MAX_IDS_AT_ONCE)) {
    for (const { id, stored } of await write('POST /logbook/photos/known', { body: { ids } }))
      Object.assign(photos.get(id) ?? {}, { stored });
  }
}

export async function scanFolder(
  files: ChosenFile[],
  signal: AbortSignal,
  onProgress: (done: number, total: number) => void,
): Promise<Folder> {
  const { photos: sources, others } = photoFiles(files);
  const photos = new Map<string, FolderPhoto>();
  const leftOut: LeftOut[] = [];
  let done = 0;
  async function scan(source: ChosenFile) {
    const found = await withPhoto(source, (photo) => describe(source, photo), { withSubject: true }).catch(
      () => null,
    );
    if (found && typeof found === 'object') keep(photos, found);
    else leftOut.push({ path: pathOf(source), reason: found ?? 'unreadable' });
    onProgress(++done, sources.length);
  }
  await Promise.all([
    inLanes(sources.filter(isSmallToRead), JPEG_LANES, signal, scan),
    inLanes(
      sources.filter((source) => !isSmallToRead(source)),
      1,
      signal,
      scan,
    ),
  ]);
  if (!signal.aborted) await markStored(photos);
  const [name = ''] = sources[0] ? pathOf(sources[0]).split('/') : [];
  return {
    name: name.slice(0, MAX_FILE_NAME),
    photos: [...photos.values()].sort(byCapture),
    leftOut,
    others,
  };
}
