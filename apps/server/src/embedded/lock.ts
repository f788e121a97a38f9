import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { realpathSync, rmSync } from 'node:fs';
import { connect, createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout } from 'node:timers/promises';

const RETRY_MS = 50;
const hasAbstractSockets = process.platform === 'linux';

// A lock is a listening socket, so it ends with its process, also after `kill -9`.
function addressOf(folder: string, purpose: string) {
  const name = `spotter-${createHash('sha1').update(realpathSync(folder)).digest('hex').slice(0, 16)}-${purpose}`;
  return hasAbstractSockets ? `\0${name}` : join(tmpdir(), name);
}

async function isLocked(address: string) {
  const probe = connect(address);
  return once(probe, 'connect')
    .then(
      () => true,
      () => false,
    )
    .finally(() => probe.destroy());
}

/** Gives the function that unlocks, or nothing where another process has the lock. */
export async function tryLock(folder: string, purpose: string) {
  const address = addressOf(folder, purpose);
  if (!hasAbstractSockets && !(await isLocked(address))) rmSync(address, { force: true });
  const server = createServer((socket) => socket.destroy()).unref();
  try {
    await once(server.listen(address), 'listening');
    return () => void server.close();
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code !== 'EADDRINUSE') throw error;
    return undefined;
  }
}

export async function withLock<Result>(folder: string, purpose: string, work: () => Promise<Result>) {
  for (;;) {
    const unlock = await tryLock(folder, purpose);
    if (unlock) return work().finally(unlock);
    await setTimeout(RETRY_MS);
  }
}
