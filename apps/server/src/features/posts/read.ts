import type { Camera } from '@spotter/domain/attachments/attachment';
import type { Post, PostDetail, PostLocation, PostPlace } from '@spotter/domain/posts/post';
import { sql, type InferResult } from 'kysely';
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

/** Everything that a card shows, in one query. Pass each row to `toPost`. */
export const selectPosts = ({ db }: Pick<Scope, 'db'>, source: 'posts' | 'private.listedPosts' = 'posts') =>
  db
    .selectFrom(`${source} as posts` as 'posts')
    .innerJoin('profiles', 'profiles.id', 'posts.authorId')
    .select([
      'posts.id',
      'authorId',
      'displayName',
      'avatarId',
      'caption',
      'airport',
      'registration',
      'aircraftType',
      'airline',
      'takenAt',
      'sharedLat',
      'sharedLng',
      'likeCount',
      'commentCount',
      'listed',
      sql<string>`published_at`.as('publishedAt'),
      sql<StoredAttachment[]>`media`.as('media'),
      spotOfPost.as('atSpot'),
      liked.as('liked'),
    ]);

export type PostRow = InferResult<ReturnType<typeof selectPosts>>[number];

export function toPost(scope: Scope, row: PostRow): Post {
  const { sharedLat: lat, sharedLng: lng, atSpot } = row;
  return {
    id: row.id,
    author: toMemberSummary(scope, {
      id: row.authorId,
      displayName: row.displayName,
      avatarId: row.avatarId,
    }),
    caption: row.caption,
    airport: row.airport,
    registration: row.registration,
    aircraftType: row.aircraftType,
    airline: row.airline,
    takenAt: row.takenAt,
    publishedAt: row.publishedAt,
    place: lat === null || lng === null ? atSpot : { lat, lng, spot: atSpot?.spot ?? null },
    media: row.media.map((file) => toAttachment(scope, { ...file, withheld: !row.listed })),
    likeCount: row.likeCount,
    commentCount: row.commentCount,
    liked: row.liked ?? false,
  };
}

export async function readPost(scope: Scope, id: string): Promise<PostDetail> {
  const { aircraftTypeName, airlineName, takenOffsetMinutes, cameras, location, ...row } = await selectPosts(
    scope,
  )
    .select([
      'takenOffsetMinutes',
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
    .select(['id', 'authorId', 'registration', 'likeCount'])
    .where('id', '=', id)
    .where(sql<boolean>`listed`)
    .executeTakeFirstOrThrow();
