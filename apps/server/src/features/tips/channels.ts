import { berlinDayOf, berlinHour } from '@spotter/domain/time/berlin';
import { sql } from 'kysely';
import type { Scope } from '../../core/http/implement.ts';
import { toAttachment, type StoredAttachment } from '../attachments/index.ts';

const MAX_PHOTOS = 30;

const isFollowed = sql<boolean>`code in (select airport from public.channel_follows)`;
const comingTips = sql<number>`(
  select count(*) from public.tips where airport = code and stands and expected_at >= (select private.now())
)`;

const selectChannels = ({ db }: Scope) =>
  db
    .selectFrom('airports')
    .crossJoinLateral(sql<{ followers: number; outNow: number }>`private.channel_counts(code)`.as('counts'))
    .select([
      'code as airport',
      'followers',
      'outNow',
      isFollowed.as('following'),
      comingTips.as('comingTips'),
    ])
    .where('watched', '=', true);

export function listChannels(scope: Scope) {
  const isHome = sql<boolean>`code in (select home_airport from public.profiles where id = ${scope.member.id})`;
  return selectChannels(scope)
    .where(sql<boolean>`(focus or ${isFollowed} or ${isHome} or ${comingTips} > 0)`)
    .orderBy(isHome, 'desc')
    .orderBy('comingTips', 'desc')
    .orderBy('outNow', 'desc')
    .orderBy('size', 'desc')
    .orderBy('code')
    .execute();
}

const channelOf = (scope: Scope, airport: string) =>
  selectChannels(scope).where('code', '=', airport).executeTakeFirstOrThrow();

export async function readChannel(scope: Scope, airport: string) {
  const channel = await channelOf(scope, airport);
  const posts = await scope.db
    .selectFrom('posts')
    .select(['id as postId', 'registration', sql<StoredAttachment>`media -> 0`.as('file')])
    .where('airport', '=', airport)
    .where(sql<boolean>`listed and taken_at::date = ${berlinDayOf(scope.now)}`)
    .where('publishedAt', '>=', berlinHour(scope.now, 0).toISOString())
    .orderBy('publishedAt', 'desc')
    .limit(MAX_PHOTOS)
    .execute();
  return { ...channel, photos: posts.map((post) => ({ ...post, file: toAttachment(scope, post.file) })) };
}

export async function follow(scope: Scope, airport: string) {
  await channelOf(scope, airport);
  await scope.db
    .insertInto('channelFollows')
    .values({ airport })
    .onConflict((known) => known.doNothing())
    .execute();
}
