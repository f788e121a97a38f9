import { randomUUID } from 'node:crypto';
import { afterAll, expect, test } from 'vitest';
import { startTestServer } from '../testing/server.ts';
import { catchUp } from './catch-up.ts';
import { seedDemo } from './seed.ts';

const server = await startTestServer({ settings: { DEMO: '1' } });
afterAll(server.stop);
const { member } = await seedDemo(server.context);
const { api } = await server.member();

const hoursAhead = (time) => (Date.parse(time) - +server.clock.now()) / 3_600_000;
async function calendar() {
  const today = server.clock.now().toISOString().slice(0, 10);
  const trips = await server.db.selectFrom('trips').select('id').where('day', '>=', today).execute();
  return {
    posts: (await api('GET /posts')).items.map(({ id, publishedAt }) => [id, hoursAhead(publishedAt)]),
    events: (await api('GET /events')).items.map(({ startsAt }) => hoursAhead(startsAt)),
    polls: (await api('GET /polls')).items.map(({ closesAt }) => hoursAhead(closesAt)),
    streams: (await api('GET /streams')).map(({ startsAt }) => hoursAhead(startsAt)),
    trips: trips.length,
  };
}

test("the demo's first days pass as real ones do", async () => {
  const { events } = await calendar();
  server.clock.advance({ hours: 2 * 24 });
  await catchUp(server.context);
  expect((await calendar()).events).toEqual(events.map((hours) => hours - 48));
});

test('opened again after weeks, it is as fresh as it was, and what a visitor wrote keeps its time', async () => {
  const before = await calendar();
  const [[answered]] = before.posts;
  await api('PUT /comments/:id', { params: { id: randomUUID() }, body: { postId: answered, body: 'Schön' } });
  const comments = () =>
    server.db.selectFrom('comments').selectAll().where('postId', '=', answered).orderBy('id').execute();
  const written = await comments();

  server.clock.advance({ hours: 40 * 24 });
  await catchUp(server.context);
  await catchUp(server.context);

  const after = await calendar();
  for (const kind of ['events', 'polls', 'streams'])
    expect(after[kind], kind).toEqual(before[kind].map((hours) => hours + 48));
  expect(after.posts[0]).toEqual([before.posts[1][0], before.posts[1][1] + 48]);
  expect(after.trips).toBe(6);
  expect((await api('GET /today')).highlights).not.toEqual([]);
  expect(await comments()).toEqual(written);
});

test('an account of the sign-in screen outlives a visitor who tried deleting it', async () => {
  const deletionRequestedAt = server.clock.now().toISOString();
  await server.db.updateTable('profiles').set({ deletionRequestedAt }).where('id', '=', member.id).execute();
  server.clock.advance({ hours: 20 * 24 });
  await catchUp(server.context);
  await server.runScheduled('data-rights.purge');
  const profiles = await server.db.selectFrom('profiles').selectAll().where('id', '=', member.id).execute();
  expect(profiles).toMatchObject([{ deletionRequestedAt: null }]);
});
