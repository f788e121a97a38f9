import { setImmediate } from 'node:timers/promises';
import type { OpeningSchedule } from '@spotter/domain/places/opening';
import { addMinutes } from 'date-fns/addMinutes';
import { sql } from 'kysely';
import type { Context } from '../../core/context.ts';
import type { FoundPlace } from '../../services/places/source.ts';
import { placeArea, type PlaceAirport } from './area.ts';
import { hoursReader } from './hours.ts';
import { importIfDue } from './imports.ts';

const OPEN_NOW_HOLDS_MINUTES = 30;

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
  const rows = found.map(({ sourceId, openNow, fuel, feeRules, customersOnly = false, ...place }) => ({
    ...place,
    source_id: sourceId,
    fee_rules: feeRules,
    customers_only: customersOnly,
    schedule: openNow === undefined ? schedules.get(place.hours ?? '') : momentary(openNow, now),
    fuel: fuel?.prices.length ? { ...fuel, source, updatedAt } : null,
  }));
  await sql`
    with kept as (
      insert into places (
        airport, source, source_id, category, name, lat, lng, hours, schedule,
        fee, charge, fee_rules, customers_only, fuel, updated_at
      )
      select distinct on (source_id)
        ${airport.code}, ${source}, source_id, category, name, lat, lng, hours, schedule,
        fee, charge, fee_rules, customers_only, fuel, ${updatedAt}
      from jsonb_populate_recordset(null::places, ${JSON.stringify(rows)})
      on conflict (airport, source, source_id) do update
      set (category, name, lat, lng, hours, schedule, fee, charge, fee_rules, customers_only, fuel, updated_at) = (
        excluded.category, excluded.name, excluded.lat, excluded.lng, excluded.hours, excluded.schedule,
        excluded.fee, excluded.charge, excluded.fee_rules, excluded.customers_only, excluded.fuel, excluded.updated_at
      )
      returning id
    )
    delete from places
    where airport = ${airport.code} and source = ${source} and id not in (select id from kept)
      -- A place that members noted prices for outlasts a gap in its source, and shows its age.
      and not (updated_at > ${updatedAt}::timestamptz - interval '30 days' and id in (select place_id from place_prices))
  `.execute(db);
}

export async function refreshPlaces(context: Context, code: string) {
  const { airport, providers } = await placeArea(context, code);
  await Promise.all(
    providers.map((provider) =>
      importIfDue(context, code, provider, async (now) =>
        store(context, airport, provider.name, await provider.read(airport), now),
      ),
    ),
  );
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
