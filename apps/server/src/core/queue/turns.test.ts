import { sql } from 'kysely';
import { afterAll, expect, onTestFinished, test, vi } from 'vitest';
import { startTestServer } from '../../testing/server.ts';
import { defineJob, enqueue, handle } from './job.ts';
import { startWorker } from './worker.ts';

const server = await startTestServer();
afterAll(server.stop);

const eventually = (check) => vi.waitFor(check, { timeout: 20_000 });
const relayed = () =>
  eventually(async () =>
    expect((await sql`select from private.job_requests`.execute(server.db)).rows).toEqual([]),
  );

/** A job whose runs note their label and then wait to be let through. */
function gatedJob(name, options?) {
  const job = defineJob(name);
  const gate = Promise.withResolvers();
  const started = [];
  const run = async (_, { label }) => {
    started.push(label);
    await gate.promise;
  };
  const queueAs = (member, label, count) =>
    member.direct(async (tx) => {
      for (let index = 0; index < count; index++) await enqueue(tx, job, { label });
    });
  return { job, handler: handle(job, run, options), started, open: gate.resolve, queueAs };
}

async function startWorking(...handlers) {
  const worker = await startWorker(server.context, handlers, { schedules: false });
  onTestFinished(worker.stop);
}

test('a newcomer goes next, and members with many jobs take turns', async () => {
  const [anna, ben, cleo] = await server.members(3);
  const photos = gatedJob('test.photo');
  await startWorking(photos.handler);
  await photos.queueAs(anna, 'a', 6);
  await eventually(() => expect(photos.started).toEqual(['a']));
  await photos.queueAs(ben, 'b', 4);
  await relayed();
  await photos.queueAs(cleo, 'c', 1);
  await relayed();

  photos.open();
  await eventually(() => expect(photos.started).toHaveLength(11));
  expect(photos.started.join('')).toBe('acababababa');
});

test('a job that yields starts only when the other queue has run dry', async () => {
  const [anna] = await server.members(1);
  const first = gatedJob('test.first');
  const later = gatedJob('test.later', { yieldsTo: [first.job] });
  later.open();
  await startWorking(first.handler, later.handler);
  await first.queueAs(anna, 'first', 2);
  await eventually(() => expect(first.started).toHaveLength(1));
  await later.queueAs(anna, 'later', 1);
  await eventually(async () => {
    const { rows } =
      await sql`select from pgboss.job where name = 'test.later' and state > 'created'`.execute(server.db);
    expect(rows).toHaveLength(1);
  });
  expect(later.started).toEqual([]);

  first.open();
  await eventually(() => expect(later.started).toHaveLength(1));
});
