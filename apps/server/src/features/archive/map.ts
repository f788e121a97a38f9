import type { ArchivePin, MapQuery } from '@spotter/domain/archive/endpoints';
import { cellSide, COARSEST_LEVEL, levelAt, PIN_ZOOM, type Bounds } from '@spotter/domain/archive/grid';
import { distanceMetres } from '@spotter/domain/geo/sphere';
import type { Entry } from '@spotter/domain/logbook/entry';
import { sql, type RawBuilder } from 'kysely';
import type { Db } from '../../core/database/connect.ts';
import type { Scope } from '../../core/http/implement.ts';
import { selectEntries, toEntry } from '../logbook/index.ts';

/** More than this in one place are a stack with a list, not a fan of pins. */
const MOST_FANNED = 8;
const MOST_PLACES = 300;
/** An entry that names no airport still counts in the circle of one that is this near. */
const AT_AIRPORT_METRES = 8000;

type Stack = Extract<ArchivePin, { kind: 'stack' }>;
type Place = Pick<Stack, 'id' | 'lat' | 'lng' | 'count' | 'entries'> & { entryIds: string[] };

const cellId = sql<string>`concat_ws('/', level, y, x)`.as('id');
const cellCentre = [
  sql<number>`lat_sum / entries`.as('lat'),
  sql<number>`lng_sum / entries`.as('lng'),
] as const;

const sampleIds = (count: RawBuilder<unknown>, where: RawBuilder<unknown>) =>
  sql<string[]>`array(
    select id from log_entries entry where ${where} limit case when ${count} > ${MOST_FANNED} then 1 else ${count} end
  )`.as('entryIds');

const airportsWith = (db: Db, count: RawBuilder<number>) =>
  db
    .selectFrom('logTotals')
    .innerJoin('airports', 'code', 'airport')
    .select(['code', 'lat', 'lng', count.as('count')])
    .groupBy('code')
    .having(count, '>', 0);

/** The whole world at once, so that panning needs no further request. */
async function overview(db: Db): Promise<ArchivePin[]> {
  const airports = await airportsWith(db, sql`sum(entries)`).execute();
  const areas = await db
    .selectFrom('logCells')
    .select([cellId, ...cellCentre, 'elsewhere as count'])
    .where(sql<boolean>`level = ${sql.lit(COARSEST_LEVEL)} and elsewhere > 0`)
    .orderBy('elsewhere', 'desc')
    .limit(10 * MOST_PLACES)
    .execute();
  const apart: ArchivePin[] = [];
  for (const area of areas) {
    const airport = airports.find((each) => distanceMetres(each, area) <= AT_AIRPORT_METRES);
    if (airport) airport.count += area.count;
    else apart.push({ ...area, kind: 'area' });
  }
  return [
    ...airports.map(({ code, ...place }) => ({
      ...place,
      kind: 'airport' as const,
      id: code,
      airport: code,
    })),
    ...apart,
  ];
}

async function cellsIn(db: Db, { south, west, north, east, zoom }: MapQuery): Promise<Place[]> {
  const level = levelAt(zoom);
  const side = cellSide(level);
  const index = (degrees: number) => Math.floor(degrees / side);
  const size = sql`${side}::float8`;
  const inCell = sql`entry.lat >= y * ${size} and entry.lat < (y + 1) * ${size} and entry.lng >= x * ${size} and entry.lng < (x + 1) * ${size}`;
  const cells = await db
    .selectFrom('logCells')
    .select([cellId, ...cellCentre, 'entries as count', 'y', 'x', sampleIds(sql`entries`, inCell)])
    .where('level', '=', level)
    .where((where) => where.between('y', index(south), index(north)))
    .where((where) => where.between('x', index(west), index(east)))
    .orderBy('entries', 'desc')
    .limit(MOST_PLACES)
    .execute();
  return cells.map(({ y, x, ...cell }) => ({
    ...cell,
    entries: { south: y * side, north: Math.min(90, (y + 1) * side), west: x * side, east: (x + 1) * side },
  }));
}

/** Entries with no point of their own stand on their airport. */
async function unlocatedIn(db: Db, { south, west, north, east }: Bounds): Promise<Place[]> {
  const count = sql<number>`sum(entries - located)`;
  const airports = await db
    .selectFrom(
      airportsWith(db, count)
        .where((where) => where.between('lat', south, north))
        .where((where) => where.between('lng', west, east))
        .as('places'),
    )
    .selectAll()
    .select(sampleIds(sql`places.count`, sql`entry.airport = places.code and entry.lat is null`))
    .execute();
  return airports.map(({ code, ...place }) => ({
    ...place,
    id: `at/${code}`,
    entries: { airport: code, unlocated: true },
  }));
}

function pinsOf({ entryIds, entries, ...place }: Place, entryOf: Map<string, Entry>): ArchivePin[] {
  return entryIds
    .flatMap((id) => entryOf.get(id) ?? [])
    .map((entry) =>
      place.count > MOST_FANNED
        ? { ...place, kind: 'stack', entry, entries }
        : { ...place, ...entry.location, kind: 'entry', id: entry.id, count: 1, entry },
    );
}

export async function pinsIn(scope: Scope, view: MapQuery) {
  if (view.zoom < PIN_ZOOM) return overview(scope.db);
  const places = [...(await cellsIn(scope.db, view)), ...(await unlocatedIn(scope.db, view))];
  const rows = await selectEntries(scope.db)
    .where(sql<boolean>`id = any (${places.flatMap(({ entryIds }) => entryIds)})`)
    .execute();
  const entryOf = new Map(rows.map((row) => [row.id, toEntry(scope, row)]));
  return places.flatMap((place) => pinsOf(place, entryOf));
}
