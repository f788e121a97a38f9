import { randomUUID } from 'node:crypto';
import { afterAll, describe, expect, test } from 'vitest';
import { makeFriends } from '../../testing/friends.ts';
import { uploadPost } from '../../testing/posts.ts';
import { startTestServer } from '../../testing/server.ts';

const server = await startTestServer();
afterAll(server.stop);

async function chat(reader, writer, params) {
  const { id: conversationId } = await writer.api('PUT /members/:id/conversation', { params: reader });
  await writer.api('PUT /messages/:id', { params, body: { conversationId, body: 'Tipfehler' } });
  return (body) => writer.api('PATCH /messages/:id', { params, body: { body } });
}

async function written(write) {
  await write('Tipfehler');
  return write;
}

/** Each writes "Tipfehler" to the reader, and gives a function that changes it. */
const ITEMS = {
  message: {
    path: '/messages/:id',
    write: (reader, writer, params) => makeFriends(reader, writer).then(() => chat(reader, writer, params)),
  },
  comment: {
    path: '/comments/:id',
    async write(reader, writer, params) {
      const postId = await uploadPost(reader);
      await server.runJobs();
      return written((body) => writer.api('PUT /comments/:id', { params, body: { postId, body } }));
    },
  },
  reply: {
    path: '/replies/:id',
    async write(reader, writer, params) {
      const { id: categoryId } = await server.db
        .selectFrom('forumCategories')
        .select('id')
        .executeTakeFirst();
      const threadId = randomUUID();
      const topic = { categoryId, title: 'Welches Tele?', body: 'Für die 25L' };
      await reader.api('PUT /threads/:id', { params: { id: threadId }, body: topic });
      return written((body) => writer.api('PUT /replies/:id', { params, body: { threadId, body } }));
    },
  },
};

const quotesOf = async (member) =>
  (await member.api('GET /notifications')).items
    .filter(({ category }) => category !== 'friends')
    .map(({ body }) => body);

describe.each(Object.entries(ITEMS))('the notice of a %s', (targetType, { path, write }) => {
  async function start() {
    const [reader, writer] = await server.members(2);
    const params = { id: randomUUID() };
    const edit = await write(reader, writer, params);
    expect(await quotesOf(reader)).toEqual(['Tipfehler']);
    await server.takeBroadcasts();
    const wasTold = async () =>
      (await server.takeBroadcasts()).some(
        ({ topic, event }) => topic === `user:${reader.id}` && event === 'notification-changed',
      );
    return { reader, writer, params, edit, wasTold };
  }

  test('follows an edit without ringing again, and goes with a deletion', async () => {
    const { reader, writer, params, edit, wasTold } = await start();
    await reader.api('POST /notifications/read', { body: {} });
    await edit('🛫'.repeat(200));
    expect([await quotesOf(reader), await wasTold()]).toEqual([['🛫'.repeat(140)], true]);
    expect(await reader.api('GET /notifications/unread')).toMatchObject({ count: 0 });
    await writer.api(`DELETE ${path}`, { params });
    expect([await quotesOf(reader), await wasTold()]).toEqual([[], true]);
  });

  test('goes when a moderator removes it, and an edit does not bring it back', async () => {
    const { reader, params, edit } = await start();
    const moderator = await server.member({ role: 'mod' });
    await reader.api('POST /reports', { body: { targetType, targetId: params.id, reason: 'spam' } });
    const known = await server.db
      .selectFrom('moderationCases')
      .select('id')
      .where('targetId', '=', params.id)
      .executeTakeFirst();
    const body = { decision: 'removed', reason: 'Spam' };
    await moderator.api('PUT /admin/cases/:id/decision', { params: known, body });
    await Promise.allSettled([edit('Noch einmal')]);
    expect(await quotesOf(reader)).toEqual([]);
  });
});

test("an edit does not put a stranger's words on the lock screen", async () => {
  const [reader, stranger] = await server.members(2);
  const edit = await chat(reader, stranger, { id: randomUUID() });
  await edit('Tippfehler');
  expect(await quotesOf(reader)).toEqual(['möchte dir schreiben']);
});
