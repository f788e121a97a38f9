import { statfs } from 'node:fs/promises';
import type { Settings } from '../../core/settings/index.ts';

const [MEGABYTE, GIGABYTE] = [2 ** 20, 2 ** 30];
const CHECK_EVERY_BYTES = 8 * MEGABYTE;

/** The data folder's disk. Media stays out of its reserve, so that the database can always write. */
export async function measureDisk({ DATA_DIR, DISK_RESERVE_MB }: Settings) {
  const { bsize, blocks, bavail } = await statfs(DATA_DIR);
  const [totalBytes, freeBytes] = [blocks * bsize, bavail * bsize];
  const aTenth = Math.round(totalBytes / 10);
  const reserveBytes =
    DISK_RESERVE_MB === undefined ? Math.min(2 * GIGABYTE, aTenth) : DISK_RESERVE_MB * MEGABYTE;
  const room = freeBytes - reserveBytes;
  // Uploads stop a little before the reserve, so the last bytes of room are never used.
  const state = room < 100 * MEGABYTE ? 'full' : room < Math.min(50 * GIGABYTE, aTenth) ? 'low' : 'ok';
  return { totalBytes, freeBytes, reserveBytes, state } as const;
}

/** Fails as a full disk does. */
export async function checkRoom(settings: Settings, bytes: number) {
  const { freeBytes, reserveBytes } = await measureDisk(settings);
  if (freeBytes - bytes < reserveBytes)
    throw Object.assign(new Error("No space left beside the database's reserve"), { code: 'ENOSPC' });
}

/** Passes the chunks on for as long as there is room for them. */
export async function* withinReserve(
  settings: Settings,
  chunks: Iterable<Uint8Array> | AsyncIterable<Uint8Array>,
) {
  let unchecked = Infinity;
  for await (const chunk of chunks) {
    unchecked += chunk.length;
    if (unchecked >= CHECK_EVERY_BYTES) {
      await checkRoom(settings, chunk.length);
      unchecked = 0;
    }
    yield chunk;
  }
}
