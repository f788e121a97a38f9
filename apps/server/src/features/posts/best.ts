import { DAY_MS } from '@spotter/domain/time/units';
import { sql, type SelectQueryBuilder } from 'kysely';

const SHOWN = 9;

/** Narrows a query over `posts` to an airport's most liked photos that were published in the last seven days. */
export const bestOfWeek = <Tables, Table extends keyof Tables, Row>(
  posts: SelectQueryBuilder<Tables, Table, Row>,
  airport: string,
  now: Date,
) =>
  posts
    .where(sql<boolean>`posts.airport = ${airport} and posts.published_at > ${new Date(+now - 7 * DAY_MS)}`)
    .where(sql<boolean>`posts.like_count > 0 and posts.media -> 0 ->> 'kind' = 'image'`)
    .orderBy(sql`posts.like_count desc, posts.published_at desc, posts.id`)
    .limit(SHOWN);
