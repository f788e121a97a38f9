import { mkdir } from 'node:fs/promises';
import { setTimeout } from 'node:timers/promises';
import pg from 'pg';
import { withLock } from '../lock.ts';
import { startPostgres } from './postgres.ts';

const IN_USE = "hashtext('in use')";
const RESTART_PAUSE_MS = 1000;

/**
 * Uses the PostgreSQL in `folder` together with any other command. The first one starts it, the last one
 * stops it, and if it dies in between, it is started again on the same port.
 */
export async function sharePostgres(folder: string) {
  await mkdir(folder, { recursive: true, mode: 0o700 });
  let released = false;

  async function join(port?: number) {
    const postgres = await startPostgres(folder, { port });
    const client = new pg.Client(postgres.url).on('error', () => {});
    await client.connect();
    await client.query(`select pg_advisory_lock_shared(${IN_USE})`);
    client.once('end', () => void rejoin(Number(new URL(postgres.url).port)));
    return { postgres, client };
  }

  async function rejoin(port: number) {
    while (!released) {
      try {
        return await withLock(folder, 'postgres', async () => {
          if (!released) held = await join(port);
        });
      } catch {
        await setTimeout(RESTART_PAUSE_MS, undefined, { ref: false });
      }
    }
  }

  async function leave() {
    const { postgres, client } = held;
    const isLast = await client.query(`select pg_try_advisory_lock(${IN_USE}) as last`).then(
      ({ rows }) => rows[0].last as boolean,
      () => false,
    );
    await client.end();
    if (isLast) await postgres.stop();
  }

  let held = await withLock(folder, 'postgres', join);
  return {
    url: held.postgres.url,
    release() {
      released = true;
      return withLock(folder, 'postgres', leave);
    },
  };
}
