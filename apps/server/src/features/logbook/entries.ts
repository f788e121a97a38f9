import { identifyType, typesOfFamily } from '@spotter/domain/aircraft/aircraft-types';
import { findAirline } from '@spotter/domain/aircraft/airlines';
import { findAirports } from '@spotter/domain/aircraft/airports';
import { registrationKey } from '@spotter/domain/aircraft/registration';
import type { Point } from '@spotter/domain/api/schemas';
import type { EntriesQuery, EntriesSort } from '@spotter/domain/logbook/endpoints';
import { MAX_MSN, type Entry } from '@spotter/domain/logbook/entry';
import { sql, type InferResult, type RawBuilder } from 'kysely';
import type { Db } from '../../core/database/connect.ts';
import { paginate } from '../../core/database/paging.ts';
import type { Scope } from '../../core/http/implement.ts';
import { pictureLink } from '../attachments/index.ts';

/** Row security leaves only the caller's. Narrow it further, then pass each row to `toEntry`. */
export const selectEntries = (db: Db) =>
  db
    .selectFrom('logEntries')
    .select([
      'id',
      'postId',
      'photoId',
      'registration',
      'day',
      'time',
      'seenAt',
      'airport',
      'type',
      'airline',
    ])
    .select(['place', 'model', 'operator', 'flightNo', 'note', 'msn'])
    .select([
      sql<Entry['extras']>`extras`.as('extras'),
      sql<Point | null>`case when lat is not null then json_build_object('lat', lat, 'lng', lng) end`.as(
        'location',
      ),
      sql<string | null>`(select name from private.livery_on(log_entries.registration_key, day))`.as(
        'livery',
      ),
    ]);

type EntryRow = InferResult<ReturnType<typeof selectEntries>>[number];

export function toEntry(scope: Scope, { photoId, ...entry }: EntryRow): Entry {
  return { ...entry, photoUrl: pictureLink(scope, photoId, 'thumb') };
}

export const readEntry = async (scope: Scope, id: string) =>
  toEntry(scope, await selectEntries(scope.db).where('id', '=', id).executeTakeFirstOrThrow());

function matching(q: string) {
  const { icao, family } = identifyType(q);
  const types = icao ? [icao] : family ? typesOfFamily(family).map((type) => type.icao) : [];
  return sql<boolean>`(
    strpos(registration_key, ${registrationKey(q) || null}) > 0
    or airport = any(${findAirports(q).map(({ code }) => code)})
    or type = any(${types})
    or airline = ${findAirline(q)?.icao ?? null}
    or strpos(search, lower(${q})) > 0
    or msn <> '' and strpos(lower(msn), lower(${q})) > 0
    or extras <> '[]' and strpos(lower(jsonb_path_query_array(extras, '$[*].value')::text), lower(${q})) > 0
  )`;
}

/** What a column shows, or null where it is blank. */
const SORT_KEYS: Record<Exclude<EntriesSort, 'date'>, RawBuilder<string | null>> = {
  registration: sql`registration_key`,
  type: sql`lower(coalesce((select name from aircraft_types where icao = type), type, nullif(model, '')))`,
  airline: sql`lower(coalesce((select name from airlines where icao = airline), airline, nullif(operator, '')))`,
  airport: sql`lower(coalesce(airport, nullif(place, '')))`,
  msn: sql`lpad(msn_key, ${sql.lit(MAX_MSN)}, '0')`,
};

async function sortedPage(
  db: Db,
  entries: ReturnType<typeof selectEntries>,
  { sort = 'date', order = 'desc', ...page }: EntriesQuery,
) {
  if (sort === 'date') return paginate(entries, page, ['seenAt', 'id'], order);
  // No index holds this order, so only the keys are sorted. The offset has each worked out once. Blanks come last either way.
  const keys = entries
    .clearSelect()
    .crossJoinLateral(sql`(select ${SORT_KEYS[sort]} as shown offset 0)`.as('cell'))
    .select([
      sql<boolean>`(shown is null) = ${order === 'asc'}`.as('blankRank'),
      sql<string>`coalesce(shown, '')`.as('sortKey'),
      'seenAt',
      'id',
    ]);
  const by = ['blankRank', 'sortKey', 'seenAt', 'id'] as const;
  const { items, nextCursor } = await paginate(
    db.selectFrom(keys.as('keys')).selectAll(),
    page,
    [...by],
    order,
  );
  const ids = sql`${items.map(({ id }) => id)}::uuid[]`;
  const rows = await selectEntries(db)
    .where('id', '=', sql<string>`any (${ids})`)
    .orderBy(sql`array_position(${ids}, id)`)
    .execute();
  return { items: rows, nextCursor };
}

export async function listEntries(scope: Scope, query: EntriesQuery) {
  const { q, from, to, registration, kind } = query;
  let entries = selectEntries(scope.db).where('memberId', '=', scope.member.id);
  if (q) entries = entries.where(matching(q));
  if (from) entries = entries.where('seenAt', '>=', from);
  if (to) entries = entries.where('seenAt', '<=', `${to}T23:59:59`);
  if (registration) entries = entries.where('registrationKey', '=', registrationKey(registration));
  if (kind) entries = entries.where('postId', kind === 'post' ? 'is not' : 'is', null);
  for (const column of ['airport', 'type', 'airline'] as const) {
    if (query[column]) entries = entries.where(column, '=', query[column]);
  }
  const page = await sortedPage(scope.db, entries, query);
  return { ...page, items: page.items.map((row) => toEntry(scope, row)) };
}

export const totalsOf = (db: Db) =>
  db
    .selectFrom('logTotals')
    .where('entries', '>', 0)
    .select([
      sql<number>`coalesce(sum(entries), 0)`.as('entries'),
      sql<number>`coalesce(sum(posts), 0)`.as('posts'),
      sql<number>`(select count(*) from logged_aircraft)`.as('aircraft'),
      sql<number>`count(distinct nullif(airport, ''))`.as('airports'),
      sql<string | null>`(select day from log_entries order by seen_at desc limit 1)`.as('lastDay'),
    ])
    .executeTakeFirstOrThrow();
