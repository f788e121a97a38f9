import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createContext, type Context } from '../core/context.ts';
import { readSettings, type Environment } from '../core/settings/index.ts';
import { migrate } from './database/migrate.ts';
import { startThrowawayPostgres } from './database/postgres.ts';
import { newSecrets } from './secrets.ts';

type Options = Parameters<typeof createContext>[1] & {
  settings?: Environment;
  /** Writes go to disk before they count, as in production. For benchmarks. */
  durable?: boolean;
};

/** Runs `work` on an empty, migrated database that is gone afterwards. It takes no setting from the shell. */
export async function withThrowawayDatabase<Result>(
  work: (context: Context) => Promise<Result>,
  { settings, durable, ...parts }: Options = {},
) {
  const postgres = await startThrowawayPostgres({ durable });
  const folder = await mkdtemp(join(tmpdir(), 'spotter-'));
  const environment = { DATABASE_URL: postgres.url, DATA_DIR: folder, OFFLINE: '1', LOG_LEVEL: 'warn' };
  const context = createContext(readSettings({ ...environment, ...newSecrets(), ...settings }), parts);
  try {
    await migrate(postgres.url);
    return await work(context);
  } finally {
    await context.db.destroy();
    await postgres.stop();
    await rm(folder, { recursive: true, force: true });
  }
}
