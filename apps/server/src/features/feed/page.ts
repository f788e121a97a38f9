import { MAX_PAGE_SIZE } from '@spotter/domain/api/schemas';
import type { Audience, FeedCardType, FeedItem } from '@spotter/domain/feed/endpoints';
import { sql, type RawBuilder } from 'kysely';
import { cursorOf, readCursor, type PageRequest } from '../../core/database/paging.ts';
import { prepared } from '../../core/database/prepared.ts';
import type { Scope } from '../../core/http/implement.ts';
import { selectPosts, toPost, type PostRow } from '../posts/index.ts';
import { CARD_TABLES } from './cards.ts';

/** Only a post has its `card`. */
type Entry = [type: 'post' | FeedCardType, id: string, publishedAt: string, card: PostRow['card']];

const TOP = ['infinity', '00000000-0000-0000-0000-000000000000'];

const CIRCLES = {
  friends: sql`(select private.friend_ids() || auth.uid())::uuid[]`,
  following: sql`array(select followed_id from public.follows where follower_id = (select auth.uid()))`,
};

/** The cursor is `$1` and `$2`. */
const newest = (type: string, time: string, rows: RawBuilder<unknown>, limit: RawBuilder<unknown>) => sql`(
  select ${sql.lit(type)}::text as entry_type, id as entry_id, ${sql.ref(time)} as entry_at
  from ${rows} and (${sql.ref(time)}, id) < ($1::timestamptz, $2::uuid)
  order by entry_at desc, entry_id desc limit ${limit}
)`;

// One plan serves every page size if the planner sees only the largest. No more rows are read than a page needs.
const wanted = sql`(select $3::integer)`;
const most = sql.lit(MAX_PAGE_SIZE + 1);

const postsOfMember = (limit: RawBuilder<unknown>) =>
  newest('post', 'published_at', sql`private.listed_posts where author_id = member`, limit);

// Each member's newest come from the index, so a quiet circle costs no walk through everyone's posts. Only those who
// posted last can be on the page, so a large circle costs one look for each of the others.
const postsOf = (circle: RawBuilder<unknown>) => sql`
  select theirs.* from (
    select member from unnest(${circle}) as member, lateral ${postsOfMember(sql.lit(1))} as latest
    order by entry_at desc, entry_id desc limit ${wanted}
  ) as active, lateral ${postsOfMember(wanted)} as theirs
`;

const POSTS = {
  everyone: newest('post', 'published_at', sql`private.listed_posts where true`, most),
  following: postsOf(CIRCLES.following),
  friends: postsOf(CIRCLES.friends),
};

const cards = (audience: Audience) =>
  Object.entries(CARD_TABLES).map(([type, table]) => {
    const byCircle = audience === 'everyone' ? sql`` : sql`and author_id = any (${CIRCLES[audience]})`;
    return newest(
      type,
      'created_at',
      sql`${sql.table(table)} where moderation in ('visible', 'cleared') ${byCircle}`,
      most,
    );
  });

const entry = sql`json_build_array(
  entry_type, entry_id, to_char(entry_at at time zone 'UTC', 'YYYY-MM-DD"T"HH24":"MI":"SS.MS"Z"'), card
)`;

/** The page comes as one JSON value, which the driver reads much faster than its rows and columns. */
const entriesFor = (audience: Audience) =>
  prepared(
    (db) => sql<{ entries: Entry[] | null }>`
      select json_agg(${entry} order by entry_at desc, entry_id desc) as entries from (
        ${sql.join([POSTS[audience], ...cards(audience)], sql` union all `)}
        order by entry_at desc, entry_id desc limit ${wanted}
      ) as entries
      left join lateral ${selectPosts({ db }, 'private.listedPosts')
        .where(sql<boolean>`entry_type = 'post' and posts.id = entry_id`)
        .limit(sql.lit(1))} as post on true
    `,
  );

const ENTRIES = {
  everyone: entriesFor('everyone'),
  following: entriesFor('following'),
  friends: entriesFor('friends'),
};

interface FeedRequest {
  query: PageRequest & { audience: Audience };
}

export const feedEntries = ({ query: { audience, cursor, limit } }: FeedRequest) =>
  ENTRIES[audience](...(cursor ? readCursor(cursor, 2) : TOP), limit + 1);

export function feedPage(scope: FeedRequest & Pick<Scope, 'use'>, [page]: { entries: Entry[] | null }[]) {
  const entries = page?.entries ?? [];
  const { limit } = scope.query;
  const items = entries
    .slice(0, limit)
    .map(([type, id, publishedAt, card]): FeedItem =>
      type === 'post' ? { type, id, post: toPost(scope, { id, publishedAt, card }) } : { type, id },
    );
  const [, lastId, lastAt] = entries[limit - 1] ?? [];
  return { items, nextCursor: entries.length > limit ? cursorOf([lastAt, lastId]) : null };
}
