import type { Point } from '@spotter/domain/api/schemas';
import { distanceMetres } from '@spotter/domain/geo/sphere';
import { lineOfSight } from '@spotter/domain/spots/forecast/ranking';
import type { RunwayCourse } from '@spotter/domain/spots/forecast/runway';
import { MAX_SPOTS_PER_AIRPORT, NEARBY_SPOT_METRES } from '@spotter/domain/spots/spot';
import { sql } from 'kysely';
import type { Context } from '../../core/context.ts';
import type { Db } from '../../core/database/connect.ts';
import { defineJob, enqueue } from '../../core/queue/job.ts';
import { viewpointSource } from '../../services/places/index.ts';
import type { Viewpoint } from '../../services/places/source.ts';
import { coveredAirport, importIfDue, isImportDue } from '../places/index.ts';
import { airportLayout } from './layout.ts';

export const viewpointsJob = defineJob<{ airport: string }>('spots.offer-viewpoints');

const SOURCE = { name: 'osm-viewpoints', freshMinutes: 30 * 24 * 60 };
/** Further from the aircraft's path, a viewpoint is for the landscape. */
const IN_SIGHT_METRES = 1500;
const MOST_OFFERED = 12;

const nearestRunway = (place: Point, runways: RunwayCourse[]) =>
  runways
    .map((runway) => ({ runway: runway.name, metres: lineOfSight(place, runway, 'arr').metres }))
    .sort((a, b) => a.metres - b.metres)[0];

async function offer(tx: Db, airport: string, viewpoints: Viewpoint[]) {
  const { runways } = await airportLayout(tx, airport);
  const inSight = viewpoints
    .flatMap((viewpoint) => {
      const sight = nearestRunway(viewpoint, runways);
      return sight && sight.metres <= IN_SIGHT_METRES ? { ...viewpoint, ...sight } : [];
    })
    .sort((a, b) => a.metres - b.metres);
  const taken: Point[] = await tx
    .selectFrom('spots')
    .select(['lat', 'lng'])
    .where('airport', '=', airport)
    .execute();

  for (const { sourceId, name, runway, lat, lng } of inSight.slice(0, MOST_OFFERED)) {
    if (taken.length >= MAX_SPOTS_PER_AIRPORT) return;
    const { rows: isNew } = await sql`
      insert into private.offered_viewpoints (osm_id)
      select ${sourceId} where private.airport_near(${lat}, ${lng}) = ${airport}
      on conflict do nothing returning osm_id
    `.execute(tx);
    const isKnown = taken.some((spot) => distanceMetres(spot, { lat, lng }) <= NEARBY_SPOT_METRES);
    if (isNew.length === 0 || isKnown) continue;
    const title = name.slice(0, 80) || `Aussichtspunkt ${runway}`;
    await tx
      .insertInto('spots')
      .values({ id: crypto.randomUUID(), name: title, lat, lng, unconfirmed: true, fromOsm: true })
      .execute();
    taken.push({ lat, lng });
  }
}

export async function offerViewpoints(context: Context, code: string) {
  const source = context.use(viewpointSource);
  const airport = source && (await coveredAirport(context.db, code));
  if (!source || !airport) return;
  await importIfDue(context, code, SOURCE, async () => {
    const viewpoints = await source.read(airport);
    await context.db.transaction().execute((tx) => offer(tx, code, viewpoints));
  });
}

/** Never waits for the source. */
export async function askForViewpoints({ db, use }: Pick<Context, 'db' | 'use'>, airport: string) {
  if (
    use(viewpointSource) &&
    (await isImportDue(db, airport, SOURCE.name)) &&
    (await coveredAirport(db, airport))
  )
    await enqueue(db, viewpointsJob, { airport });
}
