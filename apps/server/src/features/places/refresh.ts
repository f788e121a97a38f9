import { setImmediate } from 'node:timers/promises';
import { placesRefreshed } from '@spotter/domain/places/endpoints';
import type { OpeningSchedule } from '@spotter/domain/places/opening';
import { addMinutes } from 'date-fns/addMinutes';
import { sql } from 'kysely';
import { publish } from '../../core/broadcast.ts';
import type { Context } from '../../core/context.ts';
import type { FoundPlace, PlaceProvider } from '../../services/places/source.ts';
import { placeArea, type PlaceAirport } from './area.ts';
import { hoursReader } from './hours.ts';

const RETRY_MINUTES = 10;
const OPEN_NOW_HOLDS_MINUTES = 30;

/** Succeeds for one of several workers, and holds the others off until a retry is due. */
const claim = ({ db }: Context, airport: string, source: string, now: Date) => {
  const dueAt = addMinutes(now, RETRY_MINUTES).toISOString();
  return db
    .insertInto('placeImports')
    .values({ airport, source, dueAt })
    .onConflict((known) =>
      known
        .columns(['airport', 'source'])
        .doUpdateSet({ dueAt })
        .where('placeImports.dueAt', '<=', now.toISOString()),
    )
    .returning('source')
    .executeTakeFirst();
};

async function schedulesOf(texts: (string | null | undefined)[], airport: PlaceAirport, now: Date) {
  const schedules = new Map<string, OpeningSchedule | null>();
  const distinct = [...new Set(texts)].filter((text) => typeof text === 'string');
  if (distinct.length === 0) return schedules;
  const read = await hoursReader(airport, now);
  for (const text of distinct) {
    schedules.set(text, read(text));
    // The API may share this process.
    await setImmediate();
  }
  return schedules;
}

function momentary(open: boolean, now: Date): OpeningSchedule {
  const [from, to] = [now.getTime(), addMinutes(now, OPEN_NOW_HOLDS_MINUTES).getTime()];
  return { from, to, spans: open ? [[from, to, 'open']] : [] };
}

async function store({ db }: Context, airport: PlaceAirport, source: string, found: FoundPlace[], now: Date) {
  const updatedAt = now.toISOString();
  const schedules = await schedulesOf(
    found.map(({ hours }) => hours),
    airport,
    now,
  );
  const rows = found.map(({ sourceId, openNow, fuel, ...place }) => ({
    ...place,
    source_id: sourceId,
    schedule: openNow === undefined ? schedules.get(place.hours ?? '') : momentary(openNow, now),
    fuel: fuel?.prices.length ? { ...fuel, source, updatedAt } : null,
  }));
  await sql`
    with kept as (
      insert into places (airport, source, source_id, category, name, lat, lng, hours, schedule, fee, charge, fuel, updated_at)
      select distinct on (source_id)
        ${airport.code}, ${source}, source_id, category, name, lat, lng, hours, schedule, fee, charge, fuel, ${updatedAt}
      from jsonb_populate_recordset(null::places, ${JSON.stringify(rows)})
      on conflict (airport, source, source_id) do update
      set (category, name, lat, lng, hours, schedule, fee, charge, fuel, updated_at) = (
        excluded.category, excluded.name, excluded.lat, excluded.lng, excluded.hours, excluded.schedule,
        excluded.fee, excluded.charge, excluded.fuel, excluded.updated_at
      )
      returning id
    )
    delete from places
    where airport = ${airport.code} and source = ${source} and id not in (select id from kept)
      -- A place that members noted prices for outlasts a gap in its source, and shows its age.
      and not (updated_at > ${updatedAt}::timestamptz - interval '30 days' and id in (select place_id from place_prices))
  `.execute(db);
}

async function importFrom(context: Context, airport: PlaceAirport, provider: PlaceProvider) {
  const now = context.clock.now();
  if (!(await claim(context, airport.code, provider.name, now))) return;
  const record = (outcome: { failed: boolean; dueAt?: string }) =>
    context.db
      .updateTable('placeImports')
      .set(outcome)
      .where('airport', '=', airport.code)
      .where('source', '=', provider.name)
      .execute();
  try {
    await store(context, airport, provider.name, await provider.read(airport), now);
    await record({ failed: false, dueAt: addMinutes(now, provider.freshMinutes).toISOString() });
  } catch (err) {
    context.log.warn({ err, airport: airport.code, source: provider.name }, 'A source of places failed');
    await record({ failed: true });
  }
  await publish(context.db, 'community', placesRefreshed, { airport: airport.code });
}

export async function refreshPlaces(context: Context, code: string) {
  const { airport, providers } = await placeArea(context, code);
  await Promise.all(providers.map((provider) => importFrom(context, airport, provider)));
}

/** Keeps the stored opening times ahead of the clock, whether or not their source answers. */
export async function extendSchedules(context: Context) {
  const { db } = context;
  const rows = await db
    .selectFrom('places')
    .select(['airport', 'hours'])
    .distinct()
    .where('hours', 'is not', null)
    .execute();
  for (const code of new Set(rows.map((row) => row.airport))) {
    const { airport } = await placeArea(context, code);
    const texts = rows.filter((row) => row.airport === code).map(({ hours }) => hours);
    const schedules = await schedulesOf(texts, airport, context.clock.now());
    await sql`
      update places set schedule = nullif(worked_out.value, 'null')
      from jsonb_each(${JSON.stringify(Object.fromEntries(schedules))}) as worked_out
      where airport = ${code} and hours = worked_out.key
    `.execute(db);
  }
}
