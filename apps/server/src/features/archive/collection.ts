import { sql } from 'kysely';
import type { Db } from '../../core/database/connect.ts';
import { paginate, type PageRequest } from '../../core/database/paging.ts';
import type { Scope } from '../../core/http/implement.ts';
import { pictureLink } from '../attachments/index.ts';

const CHARTED_AIRPORTS = 8;

export const withPhoto = <Row extends { photoId: string | null }>(scope: Scope, rows: Row[]) =>
  rows.map(({ photoId, ...row }) => ({ ...row, photoUrl: pictureLink(scope, photoId, 'thumb') }));

const presentLiveries = (db: Db) =>
  db
    .selectFrom('liveries')
    .where('state', '=', 'verified')
    .where(sql<boolean>`daterange(worn_from, ends_on, '[]') @> (select private.now())::date`);

/** Seeing the aircraft before it was painted does not count. */
const liverySeen = sql<boolean>`exists (
  select from logged_aircraft logged
  where logged.registration_key = liveries.registration_key and last_day >= worn_from
)`;

export async function summaryOf(db: Db) {
  const count = sql<number>`sum(entries)`;
  const totals = db.selectFrom('logTotals').select(count.as('count')).where('entries', '>', 0);
  const progress = await presentLiveries(db)
    .select([
      sql<number>`count(*)`.as('liveries'),
      sql<number>`count(*) filter (where ${liverySeen})`.as('liveriesSeen'),
    ])
    .executeTakeFirstOrThrow();
  return {
    ...progress,
    byYear: await totals
      .select(sql<string>`year::text`.as('label'))
      .groupBy('year')
      .orderBy('year', 'desc')
      .execute(),
    byAirport: await totals
      .select('airport as label')
      .where('airport', '!=', '')
      .groupBy('airport')
      .orderBy(count, 'desc')
      .limit(CHARTED_AIRPORTS)
      .execute(),
  };
}

export function listLiveries(db: Db, { seen, ...page }: PageRequest & { seen: boolean }) {
  const liveries = presentLiveries(db)
    .select(['id', 'registration', 'name', 'type', 'airline'])
    .where(liverySeen, '=', seen);
  return paginate(liveries, page, ['registration', 'id'], 'asc');
}

/** Each aircraft by the latest post of it that the caller can see. */
export async function listCommunityAircraft(scope: Scope, page: PageRequest) {
  const latest = scope.db
    .selectFrom('posts')
    .select(['id', 'publishedAt', 'registration', 'aircraftType as type', 'airline'])
    .select(sql<string | null>`media -> 0 ->> 'id'`.as('photoId'))
    .where('listed', '=', true)
    .where('registration', 'is not', null)
    .$narrowType<{ registration: string }>()
    .where(
      'id',
      '=',
      sql<string>`(
        select id from posts later where later.registration_key = posts.registration_key and listed
        order by published_at desc, id desc limit 1
      )`,
    );
  const { items, nextCursor } = await paginate(latest, page, ['publishedAt', 'id']);
  return { items: withPhoto(scope, items), nextCursor };
}
