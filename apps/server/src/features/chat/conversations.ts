import type { Conversation } from '@spotter/domain/chat/endpoints';
import { sql, type InferResult } from 'kysely';
import type { Db } from '../../core/database/connect.ts';
import { paginate, type PageRequest } from '../../core/database/paging.ts';
import type { Scope } from '../../core/http/implement.ts';
import { memberSummaries } from '../account/index.ts';
import { markLinkRead } from '../notifications/index.ts';
import { recipientsIn } from './delivery.ts';

const COUNTED_UNREAD = 100;
const PREVIEW_LENGTH = 120;

const own = (db: Db) =>
  db
    .selectFrom('conversations')
    .innerJoin('conversationMembers as own', 'own.conversationId', 'conversations.id');

const unread = sql<number>`case when last_seq > read_seq then (
  select count(*) from (select from messages where conversation_id = conversations.id and seq > read_seq limit ${COUNTED_UNREAD}) as newer
) else 0 end`;

const latest = sql<Conversation['latest']>`(
  select json_build_object(
    'body', left(body, ${PREVIEW_LENGTH}), 'authorName', display_name,
    'kind', case when gif_id is null then private.attachment(attachment_id) ->> 'kind' else 'gif' end
  )
  from messages join profiles on profiles.id = author_id
  where conversation_id = conversations.id and seq > cleared_seq and note is null and messages.moderation in ('visible', 'cleared')
  order by seq desc limit 1
)`;

const isRequest = sql<boolean>`state = 'request' and not coalesce(peer_id = any ((select private.friend_ids())::uuid[]), false)`;

const conversations = (db: Db) =>
  own(db)
    .select(['id', 'kind', 'title', 'peerId', 'muted', 'activeAt'])
    .select([isRequest.as('isRequest'), unread.as('unread'), latest.as('latest')]);

async function present(scope: Scope, rows: InferResult<ReturnType<typeof conversations>>) {
  const summaryOf = await memberSummaries(
    scope,
    rows.map(({ peerId }) => peerId),
  );
  return rows.map(({ peerId, ...row }) => ({ ...row, peer: summaryOf(peerId) }));
}

export async function listConversations(scope: Scope, page: PageRequest) {
  const started = conversations(scope.db).where(sql<boolean>`(kind <> 'direct' or last_seq > cleared_seq)`);
  const { items, nextCursor } = await paginate(started, page, ['activeAt', 'id']);
  return { items: await present(scope, items), nextCursor };
}

export async function readConversation(scope: Scope, id: string) {
  const [conversation] = await present(scope, [
    await conversations(scope.db).where('id', '=', id).executeTakeFirstOrThrow(),
  ]);
  const memberIds = (await recipientsIn(scope.db, id)).map(({ memberId }) => memberId);
  const summaryOf = await memberSummaries(scope, memberIds);
  const removable = await sql<{
    id: string;
    displayName: string;
  }>`select * from private.removable_from(${id})`.execute(scope.db);
  return {
    ...(conversation as Conversation),
    members: memberIds.flatMap((memberId) => summaryOf(memberId) ?? []),
    removable: removable.rows,
  };
}

/** With one other member, made if need be. */
export const directConversation = (db: Db, peerId: string) =>
  db.selectNoFrom(sql<string>`private.direct_conversation(${peerId})`.as('id')).executeTakeFirstOrThrow();

export const saveGroup = (db: Db, id: string, title: string, added: string[]) =>
  sql`select private.add_to_group(${id}, ${title}, ${added})`.execute(db);

export const countUnread = (db: Db) =>
  own(db)
    .select(sql<number>`count(*)`.as('count'))
    .where('muted', '=', false)
    .where(unread, '>', 0)
    .executeTakeFirstOrThrow();

const ownMembership = (db: Db, id: string) =>
  db.updateTable('conversationMembers').where('conversationId', '=', id);

export const setMuted = (db: Db, id: string, muted: boolean) =>
  ownMembership(db, id).set({ muted }).execute();

export async function markRead(db: Db, id: string, seq: number) {
  const lastSeq = db.selectFrom('conversations').select('lastSeq').where('id', '=', id);
  await ownMembership(db, id)
    .set({ readSeq: sql`greatest(read_seq, least(${seq}, coalesce(${lastSeq}, 0)))` })
    .execute();
  await markLinkRead(db, `/chat/${id}`);
}
