import type { AirportWeather } from '@spotter/domain/spots/forecast/weather';
import type { Context } from '../../../core/context.ts';
import { weatherSource } from '../../../services/weather/index.ts';

const NO_REPORTS: AirportWeather = { observed: null, forecast: [] };

/** A failure or a gap leaves the last reports, which stop counting by their own times. */
export async function refreshWeather(context: Context) {
  const source = context.use(weatherSource);
  if (!source) return;
  const airports = await context.db
    .selectFrom('airports')
    .leftJoin('airportWeather', 'airport', 'code')
    .select(['code', 'icao', 'report'])
    .where('watched', '=', true)
    .where('icao', 'is not', null)
    .$narrowType<{ icao: string }>()
    .execute();
  const reports = await source.read(airports.map(({ icao }) => icao));
  const rows = airports
    .filter(({ icao }) => reports.has(icao))
    .map(({ code, icao, report }) => ({
      airport: code,
      report: JSON.stringify({ ...NO_REPORTS, ...(report as AirportWeather | null), ...reports.get(icao) }),
    }));
  if (rows.length === 0) return;
  await context.db
    .insertInto('airportWeather')
    .values(rows)
    .onConflict((known) =>
      known.column('airport').doUpdateSet(({ ref }) => ({ report: ref('excluded.report') })),
    )
    .execute();
}
