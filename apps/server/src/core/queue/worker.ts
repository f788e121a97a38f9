import { fromKysely, PgBoss } from 'pg-boss';
import type { Context } from '../context.ts';
import { listen } from '../database/listen.ts';
import { rewindFutureStamps, steadyClock } from './clock-jumps.ts';
import type { JobHandler } from './job.ts';
import { repeat } from './repeat.ts';
import { takeDueRequests } from './requests.ts';
import { queueDueSchedules, registerSchedules } from './schedules.ts';
import { lullIn, turnTaking } from './turns.ts';

const RELAY_BATCH = 500;
/** Finds delayed requests, and all of them behind a pooler that drops LISTEN. */
const RELAY_POLL_MS = 1000;
/** Workers are woken for new jobs, so polling only finds retries and what another process left. */
const QUEUE_POLL_SECONDS = 5;
/** A job whose worker has been silent this long is handed to another. */
const HEARTBEAT_SECONDS = 20;
const SCHEDULE_POLL_MS = 5000;
const CLOCK_CHECK_MS = 60_000;

/** Runs the jobs on pg-boss. Tests turn `schedules` off and queue a scheduled job by its name. */
export async function startWorker(context: Context, handlers: JobHandler[], { schedules = true } = {}) {
  const { db, log, settings } = context;
  const boss = new PgBoss({
    connectionString: settings.DATABASE_URL,
    max: 4,
    schedule: false,
    clock: steadyClock,
    superviseIntervalSeconds: HEARTBEAT_SECONDS,
    monitorIntervalSeconds: HEARTBEAT_SECONDS,
  });
  boss.on('error', (err) => log.error({ err }, 'The job queue failed'));
  await boss.start();

  const stopping = new AbortController();
  const workerIds = new Map<string, string[]>();
  const wake = (name: string) => workerIds.get(name)?.forEach((id) => boss.notifyWorker(id));

  async function register({
    name,
    cron,
    run,
    retries = 5,
    timeoutSeconds = 900,
    concurrency = 1,
    yieldsTo,
  }: JobHandler) {
    await boss.createQueue(name, {
      // A scheduled job does all that is due, so one waiting run serves every request for it.
      policy: cron ? 'short' : 'standard',
      retryLimit: retries,
      retryDelay: 5,
      retryBackoff: true,
      retryDelayMax: 6 * 3600,
      expireInSeconds: timeoutSeconds,
      heartbeatSeconds: HEARTBEAT_SECONDS,
      deleteAfterSeconds: 7 * 24 * 3600,
    });
    const work = () =>
      boss.work(name, { pollingIntervalSeconds: QUEUE_POLL_SECONDS }, async ([job]) => {
        try {
          if (yieldsTo) await lullIn(db, yieldsTo, stopping.signal);
          await run(context, job?.data as never);
        } catch (err) {
          log.error({ err, job: name }, 'A job failed');
          throw err;
        } finally {
          wake(name);
        }
      });
    workerIds.set(name, await Promise.all(Array.from({ length: concurrency }, work)));
  }
  await Promise.all(handlers.map(register));

  const inTurn = turnTaking();
  async function relay() {
    const requests = await db.transaction().execute(async (tx) => {
      const due = await takeDueRequests(tx, handlers, RELAY_BATCH);
      for (const [name, jobs] of Map.groupBy(due, (request) => request.name)) {
        await boss.insert(name, await inTurn(tx, name, jobs), { db: fromKysely(tx) });
      }
      return due;
    });
    new Set(requests.map(({ name }) => name)).forEach(wake);
    if (requests.length === RELAY_BATCH) await relay();
  }

  const warn = (message: string) => (err: unknown) => log.warn({ err }, message);
  const relaying = repeat(RELAY_POLL_MS, relay, warn('Job requests could not be queued'));
  const stopListening = await listen(context, 'job_requests', relaying.soon);
  const loops = [relaying];
  if (schedules) {
    await registerSchedules(db, handlers);
    loops.push(
      repeat(CLOCK_CHECK_MS, () => rewindFutureStamps(db), warn("The queue's times could not be checked")),
      repeat(SCHEDULE_POLL_MS, () => queueDueSchedules(db, handlers), warn('Schedules could not be queued')),
    );
  }

  return {
    async stop() {
      stopping.abort();
      await stopListening();
      await Promise.all(loops.map((loop) => loop.stop()));
      await boss.stop({ timeout: 5000 });
    },
  };
}
