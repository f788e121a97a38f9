import { ApiError } from '@spotter/domain/api/errors';
import { COPY_EDGE, MAX_FILE_NAME, MAX_PHOTOS_AT_ONCE } from '@spotter/domain/logbook/photos/limits';
import { slicesOf } from '@spotter/domain/time/paced';
import { MINUTE_MS } from '@spotter/domain/time/units';
import { newId } from '@/platform/data/new-id';
import { write } from '@/platform/data/queries';
import { photoCopy } from '@/platform/media/frame-copy';
import { dropJpegFile } from '@/platform/media/jpeg-file';
import { backOffMs, codeOf, givesUp, pause } from '@/platform/outbox/retries';
import { withDeadline } from '@/platform/server/deadline';
import { bytesOf, putFile } from '@/platform/storage/device-file';
import type { DeviceFile } from '@/platform/storage/types';
import { inLanes } from '../in-lanes';
import { withPhoto } from './open-photo';
import { pathOf } from './photo-files';
import type { FolderPhoto, LeftOut } from './scan-folder';

export interface Sent {
  step: 'lines' | 'copies';
  /** Of that step. */
  done: number;
  total: number;
  lines: number;
  copies: number;
  unreadable: LeftOut[];
  /** Why the last attempt failed, while the next is waited for. */
  trouble?: unknown;
  /** Why the copies have ended early. */
  noRoom?: unknown;
}

export const NOTHING_SENT: Sent = { step: 'lines', done: 0, total: 0, lines: 0, copies: 0, unreadable: [] };

interface Run {
  id: string;
  folderName: string;
  signal: AbortSignal;
  report(change: (sent: Sent) => Partial<Sent>): void;
}

const QUALITY = 0.85;
/** One is made while the other is sent. More would hold more decoded photos than a phone has room for. */
const COPY_LANES = 2;
const TRANSFER_MS = 5 * MINUTE_MS;
const ALREADY_THERE = 412;
const NO_ROOM = ['storage_quota', 'upload_quota', 'storage_full'];

/** An import runs for hours, so it waits out what the outbox waits out. */
async function patiently<Result>({ signal, report }: Run, attempt: () => Promise<Result>) {
  for (let attempts = 1; ; attempts++) {
    try {
      return await attempt();
    } catch (trouble) {
      if (signal.aborted || givesUp(codeOf(trouble), attempts)) throw trouble;
      report(() => ({ trouble }));
      await pause(backOffMs(attempts), signal);
      report(() => ({ trouble: undefined }));
      if (signal.aborted) throw trouble;
    }
  }
}

/** Resolves with the photos that lack a copy. */
async function sendLines(run: Run, photos: FolderPhoto[]) {
  const lacking = new Set<string>();
  run.report(() => ({ step: 'lines', done: 0, total: photos.length, unreadable: [] }));
  for (const batch of slicesOf(photos, MAX_PHOTOS_AT_ONCE)) {
    if (run.signal.aborted) break;
    const inputs = batch.map(({ id, source, registrations, day, time, airport, location, stored }) => ({
      ...{ id, registrations, day, time, airport, location },
      fileName: source.name.slice(0, MAX_FILE_NAME),
      again: stored === 'deleted',
    }));
    const request = { params: { id: run.id }, body: { folderName: run.folderName, photos: inputs } };
    const { addedLines, lackingCopy } = await patiently(run, () =>
      write('POST /logbook/imports/:id/photos', request),
    );
    for (const id of lackingCopy) lacking.add(id);
    run.report(({ done, lines }) => ({ done: done + batch.length, lines: lines + addedLines }));
  }
  return photos.filter(({ id }) => lacking.has(id));
}

async function upload(photoId: string, copyId: string, file: DeviceFile) {
  const announced = { params: { id: copyId }, body: { bytes: bytesOf(file).size } };
  const { upload: target } = await write('PUT /logbook/copies/:id', announced);
  if (target) {
    const status = await withDeadline(TRANSFER_MS, null, (signal) =>
      putFile(file, { ...target, method: 'PUT', signal, onProgress() {} }),
    );
    if (status >= 300 && status !== ALREADY_THERE)
      throw new ApiError(
        status === 507 ? 'storage_full' : 'upload_failed',
        `The storage answered ${status}.`,
      );
  }
  await write('PUT /logbook/photos/:id/copy', { params: { id: photoId }, body: { copyId } });
}

async function sendCopy(run: Run, { id, source }: FolderPhoto) {
  const copy = await withPhoto(source, (photo) =>
    photoCopy(photo, { edge: COPY_EDGE, quality: QUALITY }),
  ).catch(() => null);
  if (!copy) {
    const missed = { path: pathOf(source), reason: 'unreadable' } as const;
    return run.report(({ done, unreadable }) => ({ done: done + 1, unreadable: [...unreadable, missed] }));
  }
  const copyId = newId();
  try {
    await patiently(run, () => upload(id, copyId, copy));
    run.report(({ done, copies }) => ({ done: done + 1, copies: copies + 1 }));
  } finally {
    dropJpegFile(copy);
  }
}

/** All lines first, so that the logbook is whole wherever the copies end. It keeps no progress: the server knows it. */
export async function sendFolder(run: Run, photos: FolderPhoto[]) {
  const lacking = await sendLines(run, photos);
  if (run.signal.aborted) return;
  run.report(() => ({ step: 'copies', done: 0, total: lacking.length }));
  // Where the quota ends, the latest photos are the ones that are there.
  await inLanes(lacking.reverse(), COPY_LANES, run.signal, (photo) => sendCopy(run, photo)).catch(
    (error: unknown) => {
      if (!NO_ROOM.includes(codeOf(error))) throw error;
      run.report(() => ({ noRoom: error }));
    },
  );
}
