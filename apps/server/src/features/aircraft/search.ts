import { identifyType } from '@spotter/domain/aircraft/aircraft-types';
import { findAirline } from '@spotter/domain/aircraft/airlines';
import type { AircraftSummary } from '@spotter/domain/aircraft/endpoints';
import { registrationKey } from '@spotter/domain/aircraft/registration';
import { sql } from 'kysely';
import type { Db } from '../../core/database/connect.ts';
import { first, hasLetters, hasWords, SEARCH_RESULTS } from './matching.ts';

export function searchAirlines(db: Db, q: string) {
  const isMeant = sql<boolean>`icao = ${findAirline(q)?.icao ?? q.toUpperCase()}`;
  const hasCode = sql<boolean>`${q.toUpperCase()} in (icao, iata)`;
  return db
    .selectFrom('airlines')
    .select(['icao', 'iata', 'name'])
    .where((eb) =>
      q ? eb.or([isMeant, hasCode, hasWords('search', q), hasLetters('search', q)]) : eb('common', '=', true),
    )
    .orderBy(first(isMeant))
    .orderBy('common', 'desc')
    .orderBy(first(hasCode))
    .orderBy(first(hasWords('search', q)))
    .orderBy('name')
    .limit(SEARCH_RESULTS)
    .execute();
}

export function searchTypes(db: Db, q: string) {
  const { icao, family } = identifyType(q);
  const isMeant = icao ? sql<boolean>`icao = ${icao}` : sql<boolean>`family = ${family}`;
  const hasCode = sql<boolean>`starts_with(icao, ${q.toUpperCase()})`;
  return db
    .selectFrom('aircraftTypes')
    .select(['icao', 'name', 'family'])
    .where((eb) => eb.or([isMeant, hasCode, hasWords('search', q), hasLetters('search', q)]))
    .orderBy(first(isMeant))
    .orderBy('category')
    .orderBy('search')
    .limit(SEARCH_RESULTS)
    .execute();
}

const selectAircraft = (db: Db) =>
  db
    .selectFrom('aircraft')
    .select(['registration', 'type', 'airline'])
    .select(
      sql<
        string | null
      >`(select name from private.livery_on(key, (private.now() at time zone 'Europe/Berlin')::date))`.as(
        'livery',
      ),
    );

/** Ranges in place of `like`, so that the indexes serve a prepared statement too. */
const startsWith = (column: string, start: string) =>
  sql<boolean>`(${sql.raw(column)} ~>=~ ${start} and ${sql.raw(column)} ~<~ ${`${start}~`})`;

/** Until an operator imports the full table, most aircraft are known only to the flight source. */
const lastSighted = (db: Db, key: string) =>
  db
    .selectFrom('sightings')
    .select(['registration', 'typeIcao as type', 'airlineIcao as airline', sql<null>`null`.as('livery')])
    .where('registrationKey', '=', key)
    .orderBy('expectedAt', 'desc')
    .limit(1)
    .$narrowType<{ registration: string }>();

const reversed = (key: string) => [...key].reverse().join('');

/** One row for each registration whose `spelling` starts so. In an index's order, so that it stops early. */
const namedIn = (source: string, spelling: string, start: string) => sql`(
  select distinct on (${sql.raw(spelling)}) registration, type, airline, null as livery from ${sql.raw(source)} named
  where ${startsWith(spelling, start)} order by ${sql.raw(spelling)} using ~<~ limit ${SEARCH_RESULTS}
)`;

const POSTED =
  '(select registration, registration_key, aircraft_type as type, airline from private.listed_posts)';
const SIGHTED =
  '(select registration, registration_key, type_icao as type, airline_icao as airline from sightings)';

/** Aircraft that the table may lack. */
async function searchAmong(db: Db, sources: string[], key: string) {
  const parts = sources.flatMap((source) => [
    namedIn(source, 'registration_key', key),
    namedIn(source, 'reverse(registration_key)', reversed(key)),
  ]);
  return (await sql<AircraftSummary>`${sql.join(parts, sql` union all `)}`.execute(db)).rows;
}

export async function searchAircraft(db: Db, q: string): Promise<AircraftSummary[]> {
  const key = registrationKey(q);
  if (key.length < 2) return [];
  const atStart = startsWith('key', key);
  const found: AircraftSummary[] = await selectAircraft(db)
    .where((eb) => eb.or([atStart, startsWith('reverse(key)', reversed(key))]))
    .where('owner', 'is distinct from', 'private')
    .orderBy(first(atStart))
    .orderBy('key')
    .limit(SEARCH_RESULTS)
    .execute();
  if (found.length === 0) found.push(...(await lastSighted(db, key).execute()));
  if (found.length < SEARCH_RESULTS) found.push(...(await searchAmong(db, [POSTED], key)));
  // These have no index for it, so they are the last resort.
  if (found.length === 0) found.push(...(await searchAmong(db, [SIGHTED, 'logged_aircraft'], key)));
  return found
    .filter(
      (one, index) => found.findIndex(({ registration }) => registration === one.registration) === index,
    )
    .slice(0, SEARCH_RESULTS);
}

export async function describeAircraft(db: Db, registration: string): Promise<AircraftSummary> {
  const key = registrationKey(registration);
  const known =
    (await selectAircraft(db).where('key', '=', key).executeTakeFirst()) ??
    (await lastSighted(db, key).executeTakeFirst());
  return known ?? { registration, type: null, airline: null, livery: null };
}
