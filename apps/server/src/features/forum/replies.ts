import { canModerate } from '@spotter/domain/account/member';
import { ApiError } from '@spotter/domain/api/errors';
import type { replyInput } from '@spotter/domain/forum/endpoints';
import type { z } from 'zod';
import { paginate, type PageRequest } from '../../core/database/paging.ts';
import type { Scope } from '../../core/http/implement.ts';
import { ownName } from '../account/index.ts';
import { notify } from '../notifications/index.ts';
import { present, writtenColumns } from './present.ts';

export async function listReplies(scope: Scope, threadId: string, page: PageRequest) {
  const replies = scope.db
    .selectFrom('replies')
    .select([...writtenColumns, 'body'])
    .where('threadId', '=', threadId);
  const { items, nextCursor } = await paginate(replies, page, ['createdAt', 'id'], 'asc');
  return { items: await present(scope, items), nextCursor };
}

/** The topic's author and everyone who has replied. */
async function tellParticipants(scope: Scope, threadId: string, replyId: string, words: string) {
  const { db, member } = scope;
  const participants = await db
    .selectFrom('threads')
    .select('authorId')
    .where('id', '=', threadId)
    .union(db.selectFrom('replies').select('authorId').where('threadId', '=', threadId))
    .execute();
  const name = await ownName(scope);
  await notify(db, {
    to: participants.flatMap(({ authorId }) => authorId ?? []),
    category: 'forum',
    link: `/thread/${threadId}`,
    actorId: member.id,
    key: `reply:${replyId}`,
    text: {
      de: { title: `${name} hat im Forum geantwortet`, body: 'Ein Bild' },
      en: { title: `${name} replied in the forum`, body: 'A picture' },
    },
    quote: words,
  });
}

export async function saveReply(
  scope: Scope,
  id: string,
  { threadId, ...content }: z.infer<typeof replyInput>,
) {
  const { db, member } = scope;
  const { locked } = await db
    .selectFrom('threads')
    .select('locked')
    .where('id', '=', threadId)
    .executeTakeFirstOrThrow();
  if (locked && !canModerate(member.role)) throw new ApiError('thread_locked', 'This topic is locked.');

  const added = await db
    .insertInto('replies')
    .values({ id, threadId, ...content })
    .onConflict((known) => known.doNothing())
    .returning('id')
    .executeTakeFirst();
  if (added) await tellParticipants(scope, threadId, id, content.body);
  else
    await db
      .updateTable('replies')
      .set(content)
      .where('id', '=', id)
      .returning('id')
      .executeTakeFirstOrThrow();
}
