import type { Context } from '../../../core/context.ts';
import { weatherSource } from '../../../services/weather/index.ts';

/** A failure leaves the last reports, which stop counting by their own times. */
export async function refreshWeather(context: Context) {
  const source = context.use(weatherSource);
  if (!source) return;
  const airports = await context.db
    .selectFrom('airports')
    .select(['iata', 'icao'])
    .where('scanned', '=', true)
    .where('icao', 'is not', null)
    .$narrowType<{ icao: string }>()
    .execute();
  const reports = await source.read(airports.map(({ icao }) => icao));
  const rows = airports
    .filter(({ icao }) => reports.has(icao))
    .map(({ iata, icao }) => ({ airport: iata, report: JSON.stringify(reports.get(icao)) }));
  if (rows.length === 0) return;
  await context.db
    .insertInto('airportWeather')
    .values(rows)
    .onConflict((known) =>
      known.column('airport').doUpdateSet(({ ref }) => ({ report: ref('excluded.report') })),
    )
    .execute();
}
