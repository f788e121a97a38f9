import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { sql } from 'kysely';
import { vi } from 'vitest';
import { createContext } from '../../core/context.ts';
import { previewSettings } from '../../embedded/community.ts';
import { migrate } from '../../embedded/database/migrate.ts';
import { startPostgres } from '../../embedded/database/postgres.ts';
import { newSecrets } from '../../embedded/secrets.ts';
import { startServerProcess } from '../server-process.ts';
import { startPhones } from './phones.ts';

export const VICTIMS = ['api', 'worker', 'database'] as const;

/** The pid of the PostgreSQL in a folder that a test has made. */
const postgresPid = async (folder: string) =>
  Number.parseInt(await readFile(join(folder, 'cluster/postmaster.pid'), 'utf8'));

/** An API process, a worker process and a durable PostgreSQL of their own, each of which can be killed. */
export async function startDeployment() {
  const folder = await mkdtemp(join(tmpdir(), 'spotter-kills-'));
  const postgresFolder = join(folder, 'postgres');
  const postgres = await startPostgres(postgresFolder);
  await migrate(postgres.url);
  const phones = await startPhones();
  const settings = {
    ...newSecrets(),
    DATA_DIR: folder,
    TMPDIR: folder,
    DATABASE_URL: postgres.url,
    FLIGHTS_FILE: join(folder, 'flights.json'),
    EXPO_PUSH_URL: phones.url,
    LOG_LEVEL: 'error',
  };
  await writeFile(settings.FLIGHTS_FILE, '[]');
  const context = createContext(
    previewSettings({ ...settings, DATA_DIR: join(folder, 'community'), LOG_LEVEL: 'silent' }),
  );

  const start = (name: 'api' | 'worker') =>
    startServerProcess(name === 'api' ? 'api --no-build' : name, settings, { quiet: !process.env.LOG_LEVEL });
  const [api, worker] = await Promise.all([start('api'), start('worker')]);
  const running = { api, worker };

  /** Starts only the victim again, as a supervisor would. The other two must cope by themselves. */
  async function kill(victim: (typeof VICTIMS)[number]) {
    if (victim !== 'database') {
      if ((await running[victim].stop('SIGKILL')) !== null)
        throw new Error(`The ${victim} had ended by itself:\n${running[victim].output.stderr.slice(-3000)}`);
      running[victim] = await start(victim);
      return;
    }
    const killed = await postgresPid(postgresFolder);
    process.kill(killed, 'SIGKILL');
    // It cannot start until the last of the old backends has noticed.
    await vi.waitUntil(
      () =>
        startPostgres(postgresFolder, { port: Number(new URL(postgres.url).port) }).then(
          async () => (await postgresPid(postgresFolder)) !== killed,
          () => false,
        ),
      { timeout: 120_000, interval: 200 },
    );
  }

  async function backlog() {
    const { rows } = await sql<{ line: string }>`
      select name || ' ' || count(*) as line from pgboss.job where state < 'completed' group by name order by name
    `.execute(context.db);
    return rows.map(({ line }) => line).join(', ');
  }

  return {
    context,
    kill,
    backlog,
    shownOn: phones.shownOn,
    apiUrl: () => running.api.url,
    flightsFile: settings.FLIGHTS_FILE,
    async [Symbol.asyncDispose]() {
      await Promise.all([running.api.stop('SIGKILL'), running.worker.stop('SIGKILL'), context.db.destroy()]);
      phones.stop();
      await postgres.stop();
      await rm(folder, { recursive: true, force: true });
    },
  };
}

export type Deployment = Awaited<ReturnType<typeof startDeployment>>;
