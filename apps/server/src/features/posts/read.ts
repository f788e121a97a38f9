import type { Camera } from '@spotter/domain/attachments/attachment';
import type { Post, PostDetail, PostLocation, PostPlace } from '@spotter/domain/posts/post';
import { sql, type InferResult } from 'kysely';
import { jsonTuple } from '../../core/database/json-tuple.ts';
import { seenCount } from '../../core/database/seen-count.ts';
import type { DB } from '../../core/database/tables.generated.ts';
import type { Scope } from '../../core/http/implement.ts';
import { toMemberSummary } from '../account/index.ts';
import { toAttachment, type StoredAttachment } from '../attachments/index.ts';

const spotOfPost = sql<PostPlace | null>`case when posts.spot_id is not null then (
  select json_build_object('lat', lat, 'lng', lng, 'spot', json_build_object('id', id, 'name', name))
  from public.spots where id = posts.spot_id
) end`;

// A scalar subquery looks up each post. With `exists`, the planner may load all the member's likes instead.
const liked = sql<true | null>`(
  select true from public.post_likes where post_id = posts.id and user_id = (select auth.uid())
)`;

const likeCount = seenCount('likeCount', sql`private.unseen_likes()`, 'posts.id');
const commentCount = seenCount('commentCount', sql`private.unseen_comments()`, 'posts.id');

/** The view's own columns. Postgres calls them all nullable, so their types come from the table. */
type ListedPost = Pick<DB['posts'], keyof DB['private.listedPosts']>;

/** Everything that a card shows, in one query. It may use only what both sources have. Pass each row to `toPost`. */
export const selectPosts = ({ db }: Pick<Scope, 'db'>, source: 'posts' | 'private.listedPosts' = 'posts') =>
  db
    .$omitTables<'private.listedPosts'>()
    .$extendTables<{ 'private.listedPosts': ListedPost }>()
    .selectFrom(`${source} as posts` as 'private.listedPosts as posts')
    .innerJoin('profiles', 'profiles.id', 'posts.authorId')
    .select(({ ref }) => [
      'posts.id',
      sql<string>`published_at`.as('publishedAt'),
      // prettier-ignore
      jsonTuple(
        ref('authorId'), ref('displayName'), ref('avatarId'),
        ref('caption'), ref('airport'), ref('registration'), ref('aircraftType'), ref('airline'), ref('takenAt'),
        ref('sharedLat'), ref('sharedLng'), spotOfPost,
        sql<StoredAttachment[]>`media`, ref('listed'), likeCount, commentCount, liked,
      ).as('card'),
    ]);

export type PostRow = InferResult<ReturnType<typeof selectPosts>>[number];

export function toPost(scope: Pick<Scope, 'use'>, { id, publishedAt, card }: PostRow): Post {
  // prettier-ignore
  const [
    authorId, displayName, avatarId,
    caption, airport, registration, aircraftType, airline, takenAt,
    lat, lng, atSpot,
    media, listed, likeCount, commentCount, liked,
  ] = card;
  return {
    id,
    author: toMemberSummary(scope, { id: authorId, displayName, avatarId }),
    caption,
    airport,
    registration,
    aircraftType,
    airline,
    takenAt,
    publishedAt,
    place: lat === null || lng === null ? atSpot : { lat, lng, spot: atSpot?.spot ?? null },
    media: media.map((file) => toAttachment(scope, listed ? file : { ...file, withheld: true })),
    likeCount,
    commentCount,
    liked: liked ?? false,
  };
}

export async function readPost(scope: Scope, id: string): Promise<PostDetail> {
  const { aircraftTypeName, airlineName, takenOffsetMinutes, cameras, location, ...row } = await selectPosts(
    scope,
  )
    .select([
      'takenOffsetMinutes',
      'listed',
      sql<string | null>`(select name from public.aircraft_types where icao = aircraft_type)`.as(
        'aircraftTypeName',
      ),
      sql<string | null>`(select name from public.airlines where icao = airline)`.as('airlineName'),
      sql<(Camera | null)[]>`private.post_cameras(posts.id)`.as('cameras'),
      sql<PostLocation | null>`(
        select json_build_object('lat', lat, 'lng', lng, 'source', source, 'shared', shared)
        from public.post_locations where post_id = posts.id
      )`.as('location'),
    ])
    .where('posts.id', '=', id)
    .where('status', '=', 'published')
    .executeTakeFirstOrThrow();
  return {
    ...toPost(scope, row),
    ...{ aircraftTypeName, airlineName, takenOffsetMinutes, cameras, location },
    locationSource: location?.source ?? 'none',
    hidden: !row.listed,
  };
}

/** Refuses with "not found" unless the caller can see the post in a list. */
export const listedPost = ({ db }: Scope, id: string) =>
  db
    .selectFrom('posts')
    .select(['id', 'authorId', 'registration', likeCount.as('likeCount')])
    .where('id', '=', id)
    .where(sql<boolean>`listed`)
    .executeTakeFirstOrThrow();
