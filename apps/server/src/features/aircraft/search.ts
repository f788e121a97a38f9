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

export async function searchAircraft(db: Db, q: string): Promise<AircraftSummary[]> {
  const key = registrationKey(q);
  if (key.length < 2) return [];
  const atStart = startsWith('key', key);
  const found = await selectAircraft(db)
    .where((eb) => eb.or([atStart, startsWith('reverse(key)', [...key].reverse().join(''))]))
    .orderBy(first(atStart))
    .orderBy('key')
    .limit(SEARCH_RESULTS)
    .execute();
  return found.length > 0 ? found : lastSighted(db, key).execute();
}

export async function describeAircraft(db: Db, registration: string): Promise<AircraftSummary> {
  const key = registrationKey(registration);
  const known =
    (await selectAircraft(db).where('key', '=', key).executeTakeFirst()) ??
    (await lastSighted(db, key).executeTakeFirst());
  return known ?? { registration, type: null, airline: null, livery: null };
}
