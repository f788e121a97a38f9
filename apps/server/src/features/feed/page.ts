import type { Audience, FeedCardType, FeedItem } from '@spotter/domain/feed/endpoints';
import { sql } from 'kysely';
import { cursorOf, paginate, readCursor } from '../../core/database/paging.ts';
import type { Scope } from '../../core/http/implement.ts';
import { selectPosts, toPost } from '../posts/index.ts';
import { CARD_TABLES } from './cards.ts';

interface FeedQuery {
  audience: Audience;
  cursor?: string;
  limit: number;
}

const circleOf = ({ member }: Scope) => sql`(select private.friend_ids() || ${member.id}::uuid)::uuid[]`;

/** Takes the newest of each friend from the index, so a quiet circle costs no walk through everyone's posts. */
function newestOfFriends(scope: Scope, { cursor, limit }: FeedQuery) {
  const older = cursor ? sql`and (published_at, id) < (${sql.join(readCursor(cursor, 2))})` : sql``;
  const newest = sql`order by published_at desc, id desc limit ${limit + 1}`;
  return sql<boolean>`posts.id = any (array(
    select id from unnest(${circleOf(scope)}) as friend, lateral (
      select id, published_at from private.listed_posts where author_id = friend ${older} ${newest}
    ) as theirs ${newest}
  ))`;
}

function postsPage(scope: Scope, query: FeedQuery) {
  const wanted = query.audience === 'friends' ? newestOfFriends(scope, query) : sql<boolean>`listed`;
  return paginate(selectPosts(scope).where(wanted), query, ['posts.publishedAt', 'posts.id']);
}

async function cardsPage(scope: Scope, query: FeedQuery) {
  const tables = Object.entries(CARD_TABLES).map(
    ([type, table]) =>
      sql`select ${sql.lit(type)} as type, id, author_id, moderation, created_at from ${sql.table(table)}`,
  );
  if (tables.length === 0) return { items: [], nextCursor: null };
  type Card = { type: FeedCardType; id: string; createdAt: string };
  const cards = scope.db
    .selectFrom(sql<Card>`(${sql.join(tables, sql` union all `)})`.as('cards'))
    .select(['cards.type', 'cards.id', 'cards.createdAt'])
    .where(sql<boolean>`moderation in ('visible', 'cleared')`)
    .$if(query.audience === 'friends', (all) =>
      all.where(sql<boolean>`author_id = any (${circleOf(scope)})`),
    );
  return paginate(cards, query, ['cards.createdAt', 'cards.id']);
}

/** Posts and cards are paged by the same cursor, and the newest of both fill the page. */
export async function feedPage(scope: Scope, query: FeedQuery) {
  const [posts, cards] = [await postsPage(scope, query), await cardsPage(scope, query)];
  const entries = [
    ...posts.items.map((row) => ({ type: 'post' as const, id: row.id, createdAt: row.publishedAt, row })),
    ...cards.items,
  ].sort((one, other) => (one.createdAt + one.id < other.createdAt + other.id ? 1 : -1));

  const page = entries.slice(0, query.limit);
  const last = (entries.length > page.length || posts.nextCursor || cards.nextCursor) && page.at(-1);
  const items = page.map(async (entry): Promise<FeedItem> =>
    entry.type === 'post'
      ? { type: 'post', id: entry.id, post: await toPost(scope, entry.row) }
      : { type: entry.type, id: entry.id },
  );
  return { items: await Promise.all(items), nextCursor: last ? cursorOf([last.createdAt, last.id]) : null };
}
