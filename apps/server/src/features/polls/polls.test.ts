import { randomUUID } from 'node:crypto';
import { afterAll, expect, test } from 'vitest';
import { startTestServer } from '../../testing/server.ts';

const server = await startTestServer();
afterAll(server.stop);

const inHours = (hours) => new Date(server.clock.now().getTime() + hours * 3_600_000).toISOString();

async function save(author, poll = {}, params = { id: randomUUID() }) {
  const body = { question: 'Wohin?', options: ['Zürich', 'München'], closesAt: inHours(1), ...poll };
  await author.api('PUT /polls/:id', { params, body });
  return params;
}
const vote = (member, params, option) => member.api('PUT /polls/:id/vote', { params, body: { option } });

test('each member has one secret vote, which can change until the close', async () => {
  const [author, ...voters] = await server.members(6);
  const params = await save(author);
  await Promise.all(voters.flatMap((voter) => [vote(voter, params, 0), vote(voter, params, 0)]));
  await server.takeBroadcasts();
  expect(await vote(voters[0], params, 1)).toMatchObject({ counts: [4, 1], ownVote: 1 });
  expect(await server.takeBroadcasts()).toMatchObject([
    { topic: 'community', payload: { ...params, counts: [4, 1] } },
  ]);
  expect(await author.direct((db) => db.selectFrom('pollVotes').selectAll().execute())).toEqual([]);

  await expect(vote(author, params, 2)).rejects.toMatchObject({ code: 'invalid_input' });
  server.clock.advance({ hours: 1 });
  await expect(vote(voters[0], params, 0)).rejects.toMatchObject({ code: 'poll_closed' });
  await expect(save(author, {}, params)).rejects.toMatchObject({ code: 'poll_closed' });
});

test('the wording is fixed by the first vote, and only the author closes a poll', async () => {
  const [author, voter] = await server.members(2);
  const params = await save(author);
  await save(author, { question: 'Wohin am Sonntag?' }, params);
  await vote(voter, params, 0);
  await expect(save(author, { question: 'Wohin nie?' }, params)).rejects.toMatchObject({
    code: 'poll_has_votes',
  });

  await expect(voter.api('POST /polls/:id/close', { params })).rejects.toMatchObject({ code: 'not_found' });
  await author.api('POST /polls/:id/close', { params });
  await author.api('POST /polls/:id/close', { params });
  await expect(vote(voter, params, 1)).rejects.toMatchObject({ code: 'poll_closed' });
});

test.each([[['a']], [[...'abcdefg']], [['a', 'a']], [['a', '']]])(
  'options %j are refused, also past the API',
  async (options) => {
    const [author] = await server.members(1);
    await expect(save(author, { options })).rejects.toMatchObject({ code: 'invalid_input' });
    const row = { id: randomUUID(), question: '?', options, closesAt: inHours(1) };
    await expect(author.direct((db) => db.insertInto('polls').values(row).execute())).rejects.toThrow(
      'check constraint',
    );
  },
);

test('a blocked member neither sees a poll nor votes in it', async () => {
  const [author, blocked] = await server.members(2);
  const params = await save(author);
  await author.api('PUT /blocks/:id', { params: { id: blocked.id } });
  await expect(blocked.api('GET /polls/:id', { params })).rejects.toMatchObject({ code: 'not_found' });
  await expect(vote(blocked, params, 0)).rejects.toMatchObject({ code: 'not_found' });
});

test('a poll runs for 90 days at most, also past the API', async () => {
  const [author] = await server.members(1);
  const [last, late] = [inHours(90 * 24), inHours(90 * 24 + 1)];
  const { id } = await save(author, { closesAt: last });
  await expect(save(author, { closesAt: late })).rejects.toMatchObject({ code: 'bad_closing_time' });
  const row = { id: randomUUID(), question: '?', options: ['a', 'b'], closesAt: late };
  for (const write of [
    (db) => db.insertInto('polls').values(row).execute(),
    (db) => db.updateTable('polls').set({ closesAt: late }).where('id', '=', id).execute(),
  ])
    await expect(author.direct(write)).rejects.toThrow('row-level security');
});
