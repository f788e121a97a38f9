import { identifyType } from '@spotter/domain/aircraft/aircraft-types';
import type { CollectedAircraftQuery } from '@spotter/domain/archive/endpoints';
import { foldTight } from '@spotter/domain/text/fold';
import { sql } from 'kysely';
import type { Db } from '../../core/database/connect.ts';
import { paginate } from '../../core/database/paging.ts';
import type { Scope } from '../../core/http/implement.ts';
import { withPhoto } from './collection.ts';

const GROUPINGS = ['type', 'airline'] as const;
type Grouping = (typeof GROUPINGS)[number];

/** Where a file's own words stand in for a missing code. */
const WORDS = { type: 'model', airline: 'operator' } as const;

/** "B747" and "Boeing 747" are one group. */
const nameOf = (by: Grouping, words: string) => (by === 'type' && identifyType(words).family) || words;
const keyOf = (by: Grouping, words: string) => foldTight(nameOf(by, words)) || words;

const isPhotographed = sql<boolean>`(posts > 0 or photo_id is not null)`;

const ownAircraft = (db: Db, photographed: boolean) =>
  db.selectFrom('loggedAircraft').$if(photographed, (all) => all.where(isPhotographed));

export async function listGroups(
  scope: Scope,
  { by, photographed }: { by: Grouping; photographed: boolean },
) {
  const spellings = await ownAircraft(scope.db, photographed)
    .select([
      sql<string>`coalesce(${sql.ref(by)}, '')`.as('code'),
      sql<string>`case when ${sql.ref(by)} is null then ${sql.ref(WORDS[by])} else '' end`.as('words'),
      sql<number>`count(*)`.as('aircraft'),
      sql<number>`count(*) filter (where ${isPhotographed})`.as('photographed'),
      sql<string>`min(first_day)`.as('firstDay'),
      sql<string | null>`(array_agg(photo_id) filter (where photo_id is not null))[1]`.as('photoId'),
    ])
    .groupBy([by, 'words'])
    .orderBy('aircraft', 'desc')
    .orderBy('code')
    .orderBy('words')
    .execute();

  const groups = new Map<string, (typeof spellings)[number]>();
  for (const spelling of spellings) {
    const key = `${spelling.code}/${keyOf(by, spelling.words)}`;
    const group = groups.get(key);
    if (!group) groups.set(key, { ...spelling, words: nameOf(by, spelling.words) });
    else {
      group.aircraft += spelling.aircraft;
      group.photographed += spelling.photographed;
      group.photoId ??= spelling.photoId;
      if (spelling.firstDay < group.firstDay) group.firstDay = spelling.firstDay;
    }
  }
  return withPhoto(
    scope,
    [...groups.values()].sort((a, b) => b.aircraft - a.aircraft),
  );
}

async function spellingsOf(db: Db, by: Grouping, words: string) {
  const all = await db
    .selectFrom('loggedAircraft')
    .select(WORDS[by])
    .distinct()
    .where(by, 'is', null)
    .execute();
  return all.map((row) => row[WORDS[by]]).filter((spelling) => keyOf(by, spelling) === keyOf(by, words));
}

export async function listAircraft(scope: Scope, query: CollectedAircraftQuery) {
  let aircraft = ownAircraft(scope.db, query.photographed)
    .select(['registrationKey', 'airframe', 'registration', 'msn', 'type', 'airline', 'model', 'operator'])
    .select(['photoId', 'firstDay', 'entries', 'posts']);
  for (const by of GROUPINGS) {
    if (query[by] !== undefined) aircraft = aircraft.where(sql`coalesce(${sql.ref(by)}, '')`, '=', query[by]);
    if (query[by] === '' && query.words !== undefined)
      aircraft = aircraft.where(
        WORDS[by],
        '=',
        sql<string>`any(${await spellingsOf(scope.db, by, query.words)})`,
      );
  }
  const { items, nextCursor } = await paginate(aircraft, query, ['registrationKey', 'airframe'], 'asc');
  return { items: withPhoto(scope, items), nextCursor };
}
