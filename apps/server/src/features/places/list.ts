import { openingAt, type OpeningSchedule } from '@spotter/domain/places/opening';
import type { FuelPrices, PlaceSource } from '@spotter/domain/places/place';
import { mergeStations } from '@spotter/domain/places/stations';
import type { Scope } from '../../core/http/implement.ts';
import { enqueue } from '../../core/queue/job.ts';
import { googleSearch } from '../../services/places/index.ts';
import { placeArea } from './area.ts';
import { refreshJob } from './queue.ts';

/** Answers from what is stored, and never waits for a source. */
export async function listPlaces(scope: Scope, airport: string) {
  const { db, now } = scope;
  const { providers } = await placeArea(scope, airport);
  const imports = await db.selectFrom('placeImports').selectAll().where('airport', '=', airport).execute();
  const sources = providers.map(({ name }) => ({
    name,
    last: imports.find(({ source }) => source === name),
  }));
  if (sources.some(({ last }) => !last || last.dueAt <= now.toISOString()))
    await enqueue(db, refreshJob, { airport });

  const rows = await db
    .selectFrom('places')
    .select([
      'id',
      'category',
      'name',
      'lat',
      'lng',
      'source',
      'updatedAt',
      'hours',
      'schedule',
      'fee',
      'charge',
      'feeRules',
      'customersOnly',
      'fuel',
    ])
    .where('airport', '=', airport)
    .execute();
  const places = rows.map(({ schedule, source, fuel, ...place }) => ({
    ...place,
    source: source as PlaceSource,
    fuel: fuel as FuelPrices | null,
    opening: openingAt(schedule as OpeningSchedule | null, now),
  }));
  return {
    items: mergeStations(places),
    loading: sources.some(({ last }) => (last?.failed ?? null) === null),
    failing: sources.filter(({ last }) => last?.failed).map(({ name }) => name),
    googleEnabled: scope.use(googleSearch) !== null,
  };
}
