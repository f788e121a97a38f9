import { mkdir } from 'node:fs/promises';
import type { Context } from '../core/context.ts';
import type { Environment } from '../core/settings/index.ts';
import { UserError } from '../core/user-error.ts';
import { openDemo } from '../demo/open.ts';
import { folderOf, openCommunity, previewSettings, type Kind } from '../embedded/community.ts';
import { checkReadyToServe } from '../embedded/exposure.ts';
import { tryLock } from '../embedded/lock.ts';
import { openPort } from '../embedded/port.ts';
import { isCheckout } from '../embedded/project.ts';
import { ensureWebBuild } from '../embedded/web/build.ts';
import { isPlaceGiven } from './community.ts';
import { boundHeap, holdHeap } from './heap.ts';

interface Parts {
  http?: boolean;
  worker?: boolean;
  /** Builds the web app first, if it is stale. */
  build?: boolean;
}

const STOP_DEADLINE_MS = 25_000;

/** `disconnect` comes when the launcher, or a script that started us, was killed. */
function stopSignal() {
  const controller = new AbortController();
  for (const event of ['SIGINT', 'SIGTERM', 'SIGHUP', 'disconnect'])
    process.on(event, () => controller.abort());
  process.channel?.unref();
  return controller.signal;
}

export async function lockDataFolder(kind: Kind, environment: Environment) {
  const folder = folderOf(kind, environment);
  await mkdir(folder, { recursive: true, mode: 0o700 });
  const unlock = await tryLock(folder, 'server');
  if (!unlock)
    throw new UserError(`A server is already running on ${folder}. Stop it, or choose another DATA_DIR.`);
  return unlock;
}

async function pointOutMissingAdmin({ db }: Context) {
  const admin = await db.selectFrom('profiles').select('id').where('role', '=', 'admin').limit(1).execute();
  const program = isCheckout ? 'npm run -s cli --' : 'spotter';
  if (admin.length === 0) console.error(`There is no admin yet. To become one: ${program} admin EMAIL`);
}

/** Starts the parts, runs until it is told to stop, and then stops them in reverse order. */
export async function runServer(kind: Kind, given: Environment, { http, worker, build }: Parts) {
  const preview = previewSettings(given);
  if (kind === 'community' && http) checkReadyToServe(preview, given);
  const mayCreate = (http && worker) || isPlaceGiven(given);
  const signal = stopSignal();
  const stopRequested = new Promise((resolve) => signal.addEventListener('abort', resolve));
  const stops: (() => unknown)[] = [];

  async function start() {
    if (http && worker) stops.push(await lockDataFolder(kind, given));
    const port = http ? await openPort(preview.HOST, preview.PORT) : undefined;
    const environment = { ...given, PORT: String(port?.number ?? preview.PORT) };

    // The code loads and the web app builds while PostgreSQL starts.
    const slowSteps = [
      (kind === 'demo'
        ? openDemo(environment, signal)
        : openCommunity(kind, environment, { mayCreate })
      ).then((community) => {
        stops.push(community.close);
        return community;
      }),
      port && import('../embedded/server.ts'),
      worker ? import('./start-jobs.ts') : undefined,
      build && ensureWebBuild(signal),
    ] as const;
    await Promise.allSettled(slowSteps);
    const [{ context }, server, jobs] = await Promise.all(slowSteps);

    if (jobs) stops.push((await jobs.startJobs(context)).stop);
    if (port && server) stops.push((await server.serveOn(port, context)).stop);
    const url = kind === 'demo' ? context.settings.PUBLIC_URL : `http://localhost:${port?.number}`;
    console.log(port ? `Ready on ${url}` : 'The worker is running.');
    // Only a hint, so a database that fails just now must not end the server.
    if (port) await pointOutMissingAdmin(context).catch(() => {});
  }

  try {
    holdHeap();
    await start();
    boundHeap();
    await stopRequested;
  } catch (error) {
    if (!signal.aborted) throw error;
  } finally {
    // A job that is cut short runs again after the next start.
    setTimeout(() => process.exit(1), STOP_DEADLINE_MS).unref();
    for (const stop of stops.reverse()) await stop();
    // Not before the caller has printed any error.
    setImmediate(() => process.exit());
  }
}
