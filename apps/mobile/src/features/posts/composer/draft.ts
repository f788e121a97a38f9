import { onDeviceClock } from '@spotter/domain/capture/capture';
import type { NewPost } from '@spotter/domain/posts/input';
import { fitsOnePost } from '@spotter/domain/posts/limits';
import type { PostLocation } from '@spotter/domain/posts/post';
import type { Edit } from '@spotter/domain/studio/edit';
import type { MediaFacts } from '@/platform/media/types';
import type { KeptFile } from '@/platform/storage/types';

export interface DraftFile extends MediaFacts {
  coverTimeMs?: number;
  /** The original is kept beside it, so that the edit can be changed. */
  edited?: KeptFile & { edit: Edit };
}

/** What can be changed after publishing too. While a field is undefined, it follows its suggestion. */
export interface Details {
  caption: string;
  registration: string;
  airport?: string | null;
  aircraftType?: string | null;
  airline?: string | null;
  location?: PostLocation | null;
  takenAt?: string;
}

export interface Draft extends Details {
  id: string;
  /** The log line that the post will join. */
  entryId?: string;
  savedAt: number;
  files: DraftFile[];
}

export const emptyDraft = (id: string): Draft => ({
  id,
  savedAt: 0,
  files: [],
  caption: '',
  registration: '',
});

export const isEmpty = (draft: Draft) =>
  draft.files.length === 0 && !draft.caption.trim() && !draft.registration;

/** As many as still fit, in the order of picking. */
export function admit<Media extends MediaFacts>(present: MediaFacts[], picked: Media[]) {
  const admitted: Media[] = [];
  let refusal: 'too_many' | 'video_alone' | null = null;
  for (const media of picked) {
    const together = [...present, ...admitted, media];
    if (fitsOnePost(together)) admitted.push(media);
    else refusal = together.some(({ kind }) => kind === 'video') ? 'video_alone' : 'too_many';
  }
  return { admitted, refusal };
}

export function moveFile(files: DraftFile[], id: string, by: number) {
  const from = files.findIndex((file) => file.id === id);
  const moved = [...files];
  moved.splice(Math.max(0, from + by), 0, ...moved.splice(from, 1));
  return moved;
}

function namedIn(files: DraftFile[]) {
  const subjects = files.flatMap(({ subject }) => subject ?? []);
  return {
    registration: subjects.flatMap(({ registrations }) => registrations)[0] ?? '',
    airport: subjects.find(({ airport }) => airport)?.airport ?? undefined,
  };
}

/** Registration and airport follow the files' names and tags, until the member changes them. */
export function withFiles(draft: Draft, files: DraftFile[]): Draft {
  const [before, after] = [namedIn(draft.files), namedIn(files)];
  return {
    ...draft,
    files,
    registration: draft.registration === before.registration ? after.registration : draft.registration,
    airport: draft.airport === before.airport ? after.airport : draft.airport,
  };
}

/** A place that came from a photo leaves with that photo, also after it was shared. */
export function withoutFile(draft: Draft, id: string): Draft {
  const files = draft.files.filter((file) => file.id !== id);
  const { location } = draft;
  const isOrphaned =
    location?.source === 'exif' &&
    !files.some(({ capture: { point } }) => point?.lat === location.lat && point.lng === location.lng);
  return { ...withFiles(draft, files), location: isOrphaned ? undefined : location };
}

export function locationOf({ location, files }: Draft): PostLocation | null {
  if (location !== undefined) return location;
  const point = files.find(({ capture }) => capture.point)?.capture.point;
  return point ? { ...point, source: 'exif', shared: false } : null;
}

/** A post needs a time, so a date from a name alone stands for noon. */
function clockOf({ capture, subject }: DraftFile) {
  const takenAt = subject?.day ? `${subject.day}T${subject.time ?? '12:00:00'}` : capture.takenAt;
  return { takenAt, offsetMinutes: takenAt === capture.takenAt ? capture.offsetMinutes : null };
}

/** By the first photo that knows it, or else now: a post may wait in the outbox for days. */
export function timeOf({ takenAt, files }: Draft, now: Date) {
  const capture = files.map(clockOf).find((clock) => clock.takenAt) ?? onDeviceClock(now);
  return {
    takenAt: takenAt ?? capture.takenAt ?? undefined,
    takenOffsetMinutes: takenAt ? null : capture.offsetMinutes,
  };
}

/** The file that is sent: the original byte for byte, unless the studio has changed it. */
export const uploadOf = (file: DraftFile): KeptFile => {
  const { id, bytes } = file.edited ?? file;
  return { id, bytes };
};

export const fileIdsOf = (files: DraftFile[]) =>
  files.flatMap(({ id, edited }) => (edited ? [id, edited.id] : [id]));

export function toNewPost(draft: Draft, now: Date): NewPost {
  const { caption, registration, airport, aircraftType, airline, entryId } = draft;
  return {
    entryId,
    caption,
    registration: registration.trim() || null,
    airport,
    aircraftType,
    airline,
    location: locationOf(draft),
    ...timeOf(draft, now),
    files: draft.files.map((file) => ({
      ...uploadOf(file),
      kind: file.kind,
      format: file.edited?.edit.crop.format ?? 'original',
      coverTimeMs: file.coverTimeMs,
      camera: (file.edited && file.camera) ?? undefined,
    })),
  };
}
