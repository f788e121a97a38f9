import type { RunwayCourse } from '@spotter/domain/spots/forecast/runway';
import { runwayName } from '@spotter/domain/spots/spot';
import type { Db } from '../../core/database/connect.ts';

/** Where an airport lies, and each direction of each of its runways. */
export async function airportLayout(db: Db, code: string) {
  const airport = await db
    .selectFrom('airports')
    .select(['lat', 'lng', 'timeZone'])
    .where('code', '=', code)
    .executeTakeFirstOrThrow();
  const rows = await db
    .selectFrom('runways')
    .selectAll()
    .where('airport', '=', code)
    .orderBy('lowIdent')
    .execute();
  const runways = rows.flatMap((row): RunwayCourse[] => {
    const low = { lat: row.lowLat, lng: row.lowLng };
    const high = { lat: row.highLat, lng: row.highLng };
    return [
      { name: row.lowIdent, heading: row.lowHeading, metres: row.lengthMetres, start: low, end: high },
      { name: row.highIdent, heading: row.highHeading, metres: row.lengthMetres, start: high, end: low },
    ];
  });
  return { ...airport, runways };
}

export const runwayNames = async (db: Db, code: string) =>
  (await airportLayout(db, code)).runways
    .map(({ name }) => name)
    .filter((name) => runwayName.safeParse(name).success)
    .sort();
