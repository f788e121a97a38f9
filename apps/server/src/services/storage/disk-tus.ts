import { resolve } from 'node:path';
import { Readable } from 'node:stream';
import { FileStore } from '@tus/file-store';
import { Server, Upload } from '@tus/server';
import type { Context } from '../../core/context.ts';
import { enqueue } from '../../core/queue/job.ts';
import { bytesOfPart, partOf, settlePart } from './disk-resumable.ts';
import { fileOf, TUS_PATH, type Grant } from './disk.ts';
import { uploadArrivedJob } from './queue.ts';
import { checkRoom, withinReserve } from './reserve.ts';

/** A request that hangs gives way to the next one at once: its sender has given it up. */
const LOCK_DRAIN_MS = 20;

/** Answers tus's HEAD and PATCH for an upload whose link has been checked. The API has created it. */
export function tusServer({ settings, db }: Context) {
  const grants = new WeakMap<Request, Grant>();
  const grantOf = (request: Request) => grants.get(request) as Grant;
  // An upload's name says all that there is to know of it.
  const configstore = {
    get: async (id: string) => new Upload({ id, size: bytesOfPart(id), offset: 0 }),
    async set() {},
    async delete() {},
  };
  class ReservingStore extends FileStore {
    override write(bytes: Readable, id: string, offset: number) {
      return super.write(Readable.from(withinReserve(settings, bytes)), id, offset);
    }
  }
  const server = new Server({
    path: TUS_PATH,
    datastore: new ReservingStore({ directory: resolve(settings.DATA_DIR, 'media'), configstore }),
    lockDrainTimeout: LOCK_DRAIN_MS,
    getFileIdFromRequest: (request) => partOf(grantOf(request).key, grantOf(request).maxBytes),
    async onUploadFinish(request) {
      const { key, maxBytes } = grantOf(request);
      await settlePart(fileOf(settings, key), maxBytes);
      await enqueue(db, uploadArrivedJob, { key });
      return {};
    },
  });
  return async (request: Request, grant: Grant) => {
    if (request.method === 'PATCH') await checkRoom(settings, Number(request.headers.get('content-length')));
    grants.set(request, grant);
    return server.handleWeb(request);
  };
}
