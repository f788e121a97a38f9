import { randomUUID } from 'node:crypto';
import { afterAll, expect, test } from 'vitest';
import { makeFriends } from '../../testing/friends.ts';
import { startTestServer } from '../../testing/server.ts';

const server = await startTestServer();
afterAll(server.stop);

test.each(['suspendedAt', 'deletionRequestedAt'])(
  'a friend with %s set gets no position and no message, from the tables or live',
  async (column) => {
    const [anna, ben] = [await server.member(), await server.member()];
    await makeFriends(anna, ben);
    const conversationId = randomUUID();
    await anna.api('PUT /groups/:id', {
      params: { id: conversationId },
      body: { title: 'Fence', add: [ben.id] },
    });

    async function whatBenGets() {
      await server.takeBroadcasts();
      await anna.api('PUT /me/sharing', { body: { lat: 50, lng: 8, minutes: 60 } });
      await anna.api('PUT /messages/:id', {
        params: { id: randomUUID() },
        body: { conversationId, body: 'Here' },
      });
      const live = (await server.takeBroadcasts()).filter(
        ({ topic, event }) => topic === `user:${ben.id}` && event !== 'notification-added',
      );
      const rows = (table) => ben.direct((db) => db.selectFrom(table).selectAll().execute());
      return [live, await rows('liveLocations'), await rows('messages')].map(({ length }) => length);
    }
    expect(await whatBenGets()).toEqual([2, 1, 1]);
    await server.db
      .updateTable('profiles')
      .set(column, server.clock.now())
      .where('id', '=', ben.id)
      .execute();
    expect(await whatBenGets()).toEqual([0, 0, 0]);
  },
);

test('a request that crossed with a block cannot be accepted', async () => {
  const [anna, ben] = [await server.member(), await server.member()];
  await anna.api('PUT /blocks/:id', { params: ben });
  await server.db.insertInto('friendships').values({ requesterId: anna.id, addresseeId: ben.id }).execute();
  const accepted = await ben.direct((db) =>
    db.updateTable('friendships').set({ accepted: true }).executeTakeFirst(),
  );
  expect(Number(accepted.numUpdatedRows)).toBe(0);
});

test.each([
  ['polls', { question: 'When?', options: ['a', 'b'], closesAt: '-infinity' }],
  ['events', { title: 'Far', location: 'Gate', startsAt: '280000-01-01', endsAt: '280000-01-02' }],
])('%s take no time that other members’ apps could not show', async (table, values) => {
  const { direct } = await server.member();
  const insert = direct((db) =>
    db
      .insertInto(table)
      .values({ id: randomUUID(), ...values })
      .execute(),
  );
  await expect(insert).rejects.toMatchObject({ code: '23514' });
});
