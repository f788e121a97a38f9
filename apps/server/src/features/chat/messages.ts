import type { Message, MessageInput } from '@spotter/domain/chat/endpoints';
import { sql, type InferResult } from 'kysely';
import type { Db } from '../../core/database/connect.ts';
import { paginate, type PageRequest } from '../../core/database/paging.ts';
import type { Scope } from '../../core/http/implement.ts';
import { withAuthors } from '../account/index.ts';
import { attachmentOf, toAttachment } from '../attachments/index.ts';
import { isWithheld } from '../moderation/index.ts';
import { deliver } from './delivery.ts';

const messages = (db: Db) =>
  db
    .selectFrom('messages')
    .select(['id', 'conversationId', 'seq', 'authorId', 'body', 'gifId', 'link', 'createdAt', 'editedAt'])
    .select(sql<Message['note']>`note`.as('note'))
    .select(attachmentOf('attachmentId').as('attachment'))
    .where(isWithheld, '=', false);

const present = (scope: Scope, rows: InferResult<ReturnType<typeof messages>>) =>
  withAuthors(
    scope,
    rows.map(({ attachment, ...row }) => ({ ...row, attachment: toAttachment(scope, attachment) })),
  );

export async function listMessages(scope: Scope, conversationId: string, page: PageRequest) {
  const cleared = sql<number>`coalesce((select cleared_seq from conversation_members where conversation_id = ${conversationId}), 0)`;
  const history = messages(scope.db).where('conversationId', '=', conversationId).where('seq', '>', cleared);
  const { items, nextCursor } = await paginate(history, page, ['seq']);
  return { items: await present(scope, items), nextCursor };
}

export async function readMessage(scope: Scope, id: string) {
  const [message] = await present(scope, [
    await messages(scope.db).where('id', '=', id).executeTakeFirstOrThrow(),
  ]);
  return message as Message;
}

export async function sendMessage(scope: Scope, id: string, input: MessageInput) {
  // The table's trigger skips an id that it has already.
  const added = await scope.db
    .insertInto('messages')
    .values({ id, ...input })
    .returning('id')
    .executeTakeFirst();
  const message = await readMessage(scope, id);
  if (added) await deliver(scope, message);
  return message;
}

export async function editMessage(scope: Scope, id: string, body: string) {
  const changed = await scope.db
    .updateTable('messages')
    .set({ body })
    .where('id', '=', id)
    .where('body', '!=', body)
    .returning('id')
    .executeTakeFirst();
  const message = await readMessage(scope, id);
  if (changed) await deliver(scope, message);
  return message;
}
