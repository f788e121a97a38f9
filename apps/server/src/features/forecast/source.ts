import { setImmediate as nextTurn } from 'node:timers/promises';
import { forecast, type Forecast } from '@spotter/domain/forecast/forecast';
import { FORECAST_REASONS, forecastRecords, type Standing } from '@spotter/domain/forecast/records';
import { FORECAST_EVERY_MS, thresholdsFrom } from '@spotter/domain/forecast/threshold';
import { HOUR_MS } from '@spotter/domain/time/units';
import { subMinutes } from 'date-fns/subMinutes';
import { sql } from 'kysely';
import type { Db } from '../../core/database/connect.ts';
import type { FlightSource } from '../../services/flights/source.ts';
import { recallLegs, recallNetworks } from './recall.ts';
import { noteForecasts, readScored, settleForecasts, SOURCE_NAME } from './score.ts';

/** Feeds are asked in turns and do not hear every airport, so a missing take-off says little for this long. */
const BLIND_MS = 2 * HOUR_MS;
/** A member may still be waiting for a movement that is overdue by this much. */
const OVERDUE_MINUTES = 30;

/** The movements still to come that have an aircraft. */
const selectComing = (db: Db, now: Date) =>
  db
    .selectFrom('sightings')
    .select(['airport', 'direction', 'registration', 'farAirport'])
    .select(sql<number>`(extract(epoch from expected_at) * 1000)::float8`.as('time'))
    .where('expectedAt', '>=', subMinutes(now, OVERDUE_MINUTES).toISOString())
    .where('status', 'in', ['scheduled', 'airborne'])
    .where('registration', 'is not', null)
    .$narrowType<{ registration: string }>();

const readStanding = (db: Db, now: Date) =>
  selectComing(db, now)
    .select('reason')
    .where('certainty', '=', 'likely')
    .where(sql`reason ->> 'kind'`, 'in', FORECAST_REASONS)
    .$castTo<Standing>()
    .execute();

const readNamed = (db: Db, now: Date) =>
  selectComing(db, now).select('airlineIcao').where('certainty', '=', 'confirmed').execute();

/** Scores the earlier forecasts, and makes and notes new ones. */
export async function foresee(db: Db, airports: string[], now: Date) {
  const memory = await recallLegs(db, now);
  await settleForecasts(db, memory, now);
  const thresholds = thresholdsFrom(await readScored(db, now));
  const isTold = (each: Forecast) => thresholds.isTold(each, +now);

  const outlook = { now: +now, blindMs: BLIND_MS, networks: await recallNetworks(db, memory) };
  const wanted = new Set(airports);
  const forecasts: Forecast[] = [];
  // `paced` waits for timers, which over thousands of aircraft adds seconds.
  for (const found of forecast(memory, outlook, (code) => wanted.has(code))) {
    forecasts.push(...found);
    await nextTurn();
  }
  await noteForecasts(db, forecasts, isTold, now);
  return { memory, forecasts, isTold };
}

export const forecastSource = (db: Db): FlightSource => ({
  name: SOURCE_NAME,
  kind: 'forecast',
  async read({ airports, now }) {
    const foreseen = await foresee(db, airports, now);
    const [standing, named] = [await readStanding(db, now), await readNamed(db, now)];
    return {
      flights: forecastRecords({ ...foreseen, standing, named }),
      pauseSeconds: (FORECAST_EVERY_MS - (+now % FORECAST_EVERY_MS)) / 1000,
    };
  },
});
