import { mkdir } from 'node:fs/promises';
import type { Context } from '../core/context.ts';
import type { Environment } from '../core/settings/index.ts';
import { UserError } from '../core/user-error.ts';
import { folderOf, openCommunity, previewSettings, type Kind } from '../embedded/community.ts';
import { checkReadyToServe } from '../embedded/exposure.ts';
import { tryLock } from '../embedded/lock.ts';

interface Parts {
  http?: boolean;
  worker?: boolean;
  /** Builds the web app first, if it is stale. */
  build?: boolean;
}

/** `disconnect` comes when the launcher, or a script that started us, was killed. */
function stopRequest() {
  const { promise, resolve } = Promise.withResolvers<undefined>();
  for (const event of ['SIGINT', 'SIGTERM', 'SIGHUP', 'disconnect'])
    process.on(event, () => resolve(undefined));
  process.channel?.unref();
  return promise;
}

export async function lockDataFolder(kind: Kind, environment: Environment) {
  const folder = folderOf(kind, environment);
  await mkdir(folder, { recursive: true, mode: 0o700 });
  const unlock = await tryLock(folder, 'server');
  if (!unlock)
    throw new UserError(`A server is already running on ${folder}. Stop it, or choose another DATA_DIR.`);
  return unlock;
}

async function startJobs(context: Context) {
  const [{ startWorker }, { jobs }] = await Promise.all([
    import('../core/queue/worker.ts'),
    import('../jobs.ts'),
  ]);
  await (await import('../features/sightings/jobs.ts')).scanNewSources(context);
  return startWorker(context, jobs);
}

/** Starts the parts, runs until it is told to stop, and then stops them in reverse order. */
export async function runServer(kind: Kind, given: Environment, { http, worker, build }: Parts) {
  const preview = previewSettings(given);
  if (kind === 'community' && http) checkReadyToServe(preview, given);
  const stopping = stopRequest();
  const stops: (() => unknown)[] = [];

  async function start() {
    if (http && worker) stops.push(await lockDataFolder(kind, given));
    const port = http
      ? await (await import('../embedded/server.ts')).openPort(preview.HOST, preview.PORT)
      : undefined;
    const closePort = () => port?.close();
    stops.push(closePort);

    const environment = { ...given, PORT: String(port?.port ?? preview.PORT) };
    const open =
      kind === 'demo'
        ? (await import('../demo/open.ts')).openDemo(environment)
        : openCommunity(kind, environment);
    const building = build && (await import('../embedded/web/build.ts')).ensureWebBuild();
    // The database stops after the port, whose last requests still need it.
    const opened = open.then((community) => stops.splice(stops.indexOf(closePort), 0, community.close));
    await Promise.allSettled([opened, building]);
    const [{ context }] = await Promise.all([open, building]);

    if (port) {
      await port.serve(context);
      console.log(
        `Ready on ${kind === 'demo' ? context.settings.PUBLIC_URL : `http://localhost:${port.port}`}`,
      );
    }
    if (worker) stops.push((await startJobs(context)).stop);
    if (!port) console.log('The worker is running.');
  }

  try {
    await start();
    await stopping;
  } finally {
    for (const stop of stops.reverse()) await stop();
  }
  // A job that was cut short may still hold a timer or a child. It runs again after the next start.
  process.exit();
}
