import type { ForecastScore } from '@spotter/domain/forecast/endpoints';
import type { Forecast } from '@spotter/domain/forecast/forecast';
import type { LegMemory } from '@spotter/domain/forecast/memory';
import { cameTrue, withLandings } from '@spotter/domain/forecast/outcome';
import {
  SCORED_MS,
  scoredChanceOf,
  scoredLeadOf,
  thresholdsFrom,
  totalOf,
} from '@spotter/domain/forecast/threshold';
import { mapPaced } from '@spotter/domain/time/paced';
import { subHours } from 'date-fns/subHours';
import { sql } from 'kysely';
import type { Db } from '../../core/database/connect.ts';

export const SOURCE_NAME = 'forecast';
/** By then the legs have caught up with what happened. */
const SETTLED_HOURS = 3;

async function save(db: Db, rows: object[]) {
  if (rows.length === 0) return;
  await sql`
    insert into public.scored_forecasts (expected_at, registration, airport, direction, lead_hours, chance, told, came_true)
    select * from json_to_recordset(${JSON.stringify(rows)}::json) as given (
      "expectedAt" timestamptz, registration text, airport text, direction public.flight_direction,
      "leadHours" integer, chance double precision, told boolean, "cameTrue" boolean
    )
    on conflict (expected_at, registration, airport, direction, lead_hours) do update set came_true = excluded.came_true
  `.execute(db);
}

/** Keeps the forecasts that are now as far ahead as one of the scored leads. */
export const noteForecasts = (
  db: Db,
  forecasts: Forecast[],
  isTold: (each: Forecast) => boolean,
  now: Date,
) =>
  save(
    db,
    forecasts.flatMap((each) => {
      const { after, airport, direction, time } = each;
      const [leadHours, chance] = [scoredLeadOf(time - +now), scoredChanceOf(each.chance)];
      if (!leadHours || !chance) return [];
      const { registration } = after;
      return {
        expectedAt: new Date(time),
        registration,
        airport,
        direction,
        leadHours,
        chance,
        told: isTold(each),
      };
    }),
  );

/** Holds the forecasts whose time is past against the legs, and forgets those of more than a week ago. */
export async function settleForecasts(db: Db, memory: LegMemory, now: Date) {
  await db
    .deleteFrom('scoredForecasts')
    .where('expectedAt', '<', new Date(+now - SCORED_MS).toISOString())
    .execute();
  const due = await db
    .selectFrom('scoredForecasts')
    .selectAll()
    .where('cameTrue', 'is', null)
    .where('expectedAt', '<=', subHours(now, SETTLED_HOURS).toISOString())
    .execute();
  const settled = await mapPaced(due, (each) => {
    const time = Date.parse(each.expectedAt);
    return {
      ...each,
      cameTrue: cameTrue({ ...each, time }, withLandings(memory.legsOf(each.registration), time)),
    };
  });
  await save(db, settled);
}

export const readScored = (db: Db, now: Date) =>
  db
    .selectFrom('scoredForecasts')
    .select(['direction', 'leadHours', 'chance', 'told'])
    .select([
      sql<number>`count(*)::int`.as('count'),
      sql<number>`(count(*) filter (where came_true))::int`.as('right'),
    ])
    .where('cameTrue', 'is not', null)
    .where('expectedAt', '>=', new Date(+now - SCORED_MS).toISOString())
    .groupBy(['direction', 'leadHours', 'chance', 'told'])
    .execute();

export async function readScore(db: Db, now: Date): Promise<ForecastScore> {
  const scored = await readScored(db, now);
  const health = await db
    .selectFrom('flightSourceHealth')
    .select(['succeededAt', 'problems'])
    .where('source', '=', SOURCE_NAME)
    .executeTakeFirst();
  const bands = thresholdsFrom(scored).bands.map(({ direction, leadHours, threshold }) => {
    const { count, right } = totalOf(
      scored.filter((each) => each.told && each.direction === direction && each.leadHours === leadHours),
    );
    return { direction, leadHours, threshold, told: count, cameTrue: right };
  });
  return { madeAt: health?.succeededAt ?? null, problems: health?.problems ?? [], bands };
}
