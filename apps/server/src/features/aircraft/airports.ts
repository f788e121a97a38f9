import { ApiError } from '@spotter/domain/api/errors';
import type { Point } from '@spotter/domain/api/schemas';
import { distanceMetres } from '@spotter/domain/geo/sphere';
import { sql } from 'kysely';
import type { Db } from '../../core/database/connect.ts';
import { first, hasWords, SEARCH_RESULTS } from './matching.ts';

const NEAR_METRES = 15_000;
const METRES_PER_DEGREE = 111_000;

export const selectAirports = (db: Db) =>
  db
    .selectFrom('airports')
    .select([
      'code',
      'icao',
      'name',
      'city',
      'country',
      'lat',
      'lng',
      'timeZone',
      'scanned',
      'watched',
      'closed',
    ])
    .select(sql<string | null>`nullif(code, icao)`.as('iata'));

export function searchAirports(
  db: Db,
  { q, scanned, watched }: { q: string; scanned?: boolean; watched?: boolean },
) {
  const isCode = sql<boolean>`${q.toUpperCase()} in (code, icao)`;
  return selectAirports(db)
    .$if(scanned || !(q || watched), (query) => query.where('scanned', '=', true))
    .$if(watched === true, (query) => query.where('watched', '=', true))
    .$if(q !== '', (query) =>
      query.where((eb) => eb.or([isCode, hasWords('search', q)])).limit(SEARCH_RESULTS),
    )
    .orderBy(first(isCode))
    .orderBy('focus', 'desc')
    .orderBy('scanned', 'desc')
    .orderBy('watched', 'desc')
    .orderBy(first(sql`country in ('DE', 'AT', 'CH')`))
    .orderBy('size', 'desc')
    .orderBy(first(sql`time_zone like 'Europe/%'`))
    .orderBy('city')
    .orderBy('code')
    .execute();
}

/** A large airport reaches further than the airfield beside it, as Frankfurt does over Egelsbach. */
export async function nearestAirport(db: Db, point: Point) {
  const degrees = NEAR_METRES / METRES_PER_DEGREE;
  const around = await selectAirports(db)
    .select('size')
    .where('closed', '=', false)
    .where((eb) => eb.between('lat', point.lat - degrees, point.lat + degrees))
    .execute();
  const [nearest] = around
    .map(({ size, ...airport }) => ({ airport, size, metres: distanceMetres(point, airport) }))
    .filter(({ metres }) => metres <= NEAR_METRES)
    .sort((a, b) => a.metres / a.size - b.metres / b.size);
  return nearest?.airport ?? null;
}

/** For the codes in a request, by the name of their field. */
export async function refuseUnknownAirports(db: Db, codes: Record<string, string>) {
  const known = await db
    .selectFrom('airports')
    .select('code')
    .where('code', 'in', Object.values(codes))
    .execute();
  for (const [field, code] of Object.entries(codes)) {
    if (!known.some((airport) => airport.code === code))
      throw new ApiError('invalid_input', `There is no airport ${code}.`, { [field]: 'unknown_airport' });
  }
}
