import { sql } from 'kysely';
import { afterAll, expect, test, vi } from 'vitest';
import { jobBacklog } from '../../doctor/probes.ts';
import { startTestServer } from '../../testing/server.ts';
import { spend } from '../http/rate-limit.ts';
import { defineJob, enqueue, handle, schedule } from './job.ts';
import { startWorker } from './worker.ts';

const server = await startTestServer();
afterAll(server.stop);

const eventually = (check) => vi.waitFor(check, { timeout: 20_000 });

/** Moves every time that the queue has stored, as if it had been written under another clock. */
async function shiftStoredTimes(span) {
  const { rows } = await sql`
    select format('update %I.%I set %I = %3$I + %L', table_schema, table_name, column_name, ${span}::text) as statement
    from information_schema.columns
    where data_type = 'timestamp with time zone' and (table_schema::text || '.' || table_name::text)
      in ('pgboss.version', 'pgboss.queue', 'pgboss.schedule', 'pgboss.job', 'private.schedules')
  `.execute(server.db);
  for (const { statement } of rows) await sql.raw(statement).execute(server.db);
}

test('schedules go on after the clock was a day ahead, and the doctor tells while they do not', async () => {
  const run = vi.fn(async () => {});
  const handlers = [schedule('test.minutely', '* * * * *', run)];
  await (await startWorker(server.context, handlers)).stop();
  // One waiting run stands for all requests, so one that waits for tomorrow would hold up the rest.
  await sql`insert into pgboss.job (name, policy) values ('test.minutely', 'short') on conflict do nothing`.execute(
    server.db,
  );
  await shiftStoredTimes('1 day');
  await expect.soft(jobBacklog(server.context)).rejects.toThrow(/clock/);

  run.mockClear();
  const worker = await startWorker(server.context, handlers);
  await eventually(() => expect(run).toHaveBeenCalled()).finally(worker.stop);
  await jobBacklog(server.context);
  const { rows } =
    await sql`select from pgboss.queue where greatest(monitor_claim_on, maintain_on) > now()`.execute(
      server.db,
    );
  expect(rows).toEqual([]);
});

test('what was missed while no worker ran is made up for once, and the doctor tells until then', async () => {
  const run = vi.fn(async () => {});
  const handlers = [schedule('test.daily', '0 4 * * *', run)];
  await (await startWorker(server.context, handlers)).stop();
  expect(run).not.toHaveBeenCalled();
  await shiftStoredTimes('-3 days');
  await expect.soft(jobBacklog(server.context)).rejects.toThrow(/worker/);

  const workers = await Promise.all([1, 2].map(() => startWorker(server.context, handlers)));
  await eventually(() => expect(run).toHaveBeenCalled());
  await Promise.all(workers.map((worker) => worker.stop()));
  expect(run).toHaveBeenCalledOnce();
  await jobBacklog(server.context);
});

test('a request and a rate limit from the time when the clock was ahead do not wait for tomorrow', async () => {
  const job = defineJob('test.once');
  const limit = { count: 1, seconds: 60 };
  server.clock.advance({ hours: 24 });
  await enqueue(server.db, job, {});
  await spend(server.db, 'test', 'lena', limit);
  server.clock.advance({ hours: -24 });

  await expect.soft(spend(server.db, 'test', 'lena', limit)).resolves.toBeUndefined();
  const run = vi.fn(async () => {});
  const worker = await startWorker(server.context, [handle(job, run)]);
  await eventually(() => expect(run).toHaveBeenCalled()).finally(worker.stop);
});
