import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect } from '@playwright/test';
import { sql } from 'kysely';
import { movableClock } from '../../apps/server/src/core/clock.ts';
import { createContext, provide, type Provided } from '../../apps/server/src/core/context.ts';
import { defineJob, enqueue } from '../../apps/server/src/core/queue/job.ts';
import { startWorker } from '../../apps/server/src/core/queue/worker.ts';
import type { Environment } from '../../apps/server/src/core/settings/index.ts';
import { seedDemo } from '../../apps/server/src/demo/seed.ts';
import { mailer } from '../../apps/server/src/embedded/auth/mailer.ts';
import { previewSettings } from '../../apps/server/src/embedded/community.ts';
import { openPort } from '../../apps/server/src/embedded/port.ts';
import { serveOn } from '../../apps/server/src/embedded/server.ts';
import { jobs } from '../../apps/server/src/jobs.ts';
import { copyDatabase } from '../../apps/server/src/testing/database-copy.ts';
import { readMail, type Mail } from '../../apps/server/src/testing/mail.ts';
import { expectNoOutsideCalls } from '../../apps/server/src/testing/outside-calls.ts';

export interface CommunityOptions {
  /** Starts with the demo's members and content, not empty. */
  demo?: boolean;
  /** Where the clock starts. It runs on from there. */
  now?: string;
  settings?: Environment;
  services?: Provided[];
}

const SATURDAY_NOON = '2026-10-10T10:00:00Z';

/** The whole server, with its worker, in this process and on a database of its own. Nothing runs by schedule. */
export async function startCommunity({
  demo = false,
  now = SATURDAY_NOON,
  settings,
  services = [],
}: CommunityOptions) {
  const database = await copyDatabase(process.env.TEMPLATE_DATABASE_URL ?? '');
  const folder = await mkdtemp(join(tmpdir(), 'spotter-journey-'));
  const port = await openPort('127.0.0.1', 0);
  const clock = movableClock(now, { running: true });
  const unread: Mail[] = [];
  const context = createContext(
    previewSettings({
      PORT: String(port.number),
      DATABASE_URL: database.url,
      DATA_DIR: folder,
      DEMO: String(demo),
      OFFLINE: '1',
      LOG_LEVEL: process.env.LOG_LEVEL ?? 'error',
      ...settings,
    }),
    {
      clock,
      services: [provide(mailer, { send: async (mail) => void unread.push(readMail(mail)) }), ...services],
    },
  );
  const { db } = context;
  const demoMembers = demo ? await seedDemo(context) : undefined;
  const [worker, server] = await Promise.all([
    startWorker(context, jobs, { schedules: false }),
    serveOn(port, context),
  ]);

  async function unfinishedJobs() {
    const { rows } = await sql<{ name: string }>`
      select name from private.job_requests where run_at <= private.now()
      union all select name from pgboss.job where state = 'active' or (state = 'created' and start_after <= now())
    `.execute(db);
    return rows.map(({ name }) => name).filter((name) => jobs.some((job) => job.name === name));
  }
  const jobsDone = () => expect.poll(unfinishedJobs, { timeout: 90_000, intervals: [100] }).toEqual([]);

  return {
    url: context.settings.PUBLIC_URL,
    context,
    db,
    clock,
    demoMembers,
    /** Waits until the worker has done everything that is due. */
    jobsDone,
    /** Runs a scheduled job now, and waits for it and for what it queues. */
    async runScheduled(name: string) {
      expect(jobs.map((job) => job.name)).toContain(name);
      await enqueue(db, defineJob(name), {});
      await jobsDone();
    },
    /** Waits for the next mail to an address. */
    async nextMail(to: string) {
      await expect.poll(() => unread.map((mail) => mail.to)).toContain(to);
      const [mail] = unread.splice(
        unread.findIndex((each) => each.to === to),
        1,
      );
      return mail as Mail;
    },
    async stop() {
      await Promise.all([server.stop(0), worker.stop()]);
      await db.destroy();
      await Promise.all([database.drop(), rm(folder, { recursive: true, force: true })]);
      expectNoOutsideCalls();
    },
  };
}
