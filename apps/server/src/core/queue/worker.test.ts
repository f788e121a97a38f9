import { sql } from 'kysely';
import { afterAll, expect, test, vi } from 'vitest';
import { startTestServer } from '../../testing/server.ts';
import { defineJob, enqueue, handle, schedule } from './job.ts';
import { startWorker } from './worker.ts';

const server = await startTestServer();
const job = defineJob('test.count');
const done = [];
const handlers = [handle(job, async (_, { some_number }) => done.push(some_number))];
const workers = await Promise.all(
  [1, 2].map(() => startWorker(server.context, handlers, { schedules: false })),
);
afterAll(async () => {
  await Promise.all(workers.map((worker) => worker.stop()));
  await server.stop();
});

const doneWith = (count) => vi.waitFor(() => expect(done).toHaveLength(count), { timeout: 30_000 });

test('two workers run each committed job once, and a delayed one when the clock says so', async () => {
  const inAnHour = new Date(server.clock.now().getTime() + 3_600_000);
  await enqueue(server.db, job, { some_number: 99 }, { runAt: inAnHour });
  const rolledBack = server.db.transaction().execute(async (tx) => {
    await enqueue(tx, job, { some_number: -1 });
    throw new Error('rolled back');
  });
  await expect(rolledBack).rejects.toThrow('rolled back');

  const numbers = Array.from({ length: 20 }, (_, index) => index);
  await Promise.all(numbers.map((number) => enqueue(server.db, job, { some_number: number })));
  await doneWith(20);
  expect(done.toSorted((a, b) => a - b)).toEqual(numbers);

  server.clock.set(inAnHour);
  await doneWith(21);
  expect(done.at(-1)).toBe(99);
});

test('requests for a scheduled job that pile up are served by one run', async () => {
  const sweep = defineJob('test.sweep');
  for (let count = 0; count < 30; count++) await enqueue(server.db, sweep, {});
  const run = vi.fn(async () => {});
  workers.push(
    await startWorker(server.context, [schedule(sweep.name, '0 0 1 1 *', run)], { schedules: false }),
  );
  await vi.waitFor(() => expect(run).toHaveBeenCalled(), { timeout: 30_000 });
  expect((await sql`select from pgboss.job where name = ${sweep.name}`.execute(server.db)).rows).toHaveLength(
    1,
  );
});
