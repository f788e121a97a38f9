import { advise, type Airfield } from '@spotter/domain/spots/forecast/advise';
import type { AirportWeather } from '@spotter/domain/spots/forecast/weather';
import type { Scope } from '../../../core/http/implement.ts';
import { simulatedWeather } from '../../../services/weather/simulated.ts';
import { runwaysUsed } from '../../legs/index.ts';
import { airportLayout } from '../layout.ts';
import { spotsAt } from '../read.ts';
import { readHabits } from './habits.ts';
import { readOutlook } from './outlooks.ts';

type Reader = Pick<Scope, 'db' | 'settings' | 'now'>;

async function weatherAt({ db, settings, now }: Reader, airport: string) {
  if (settings.DEMO) return { ...simulatedWeather(now, airport), simulated: true };
  const row = await db
    .selectFrom('airportWeather')
    .select('report')
    .where('airport', '=', airport)
    .executeTakeFirst();
  const reports = (row?.report as AirportWeather | undefined) ?? { observed: null, forecast: [] };
  return { ...reports, outlook: await readOutlook(db, airport, now), simulated: false };
}

/** Enough to tell the weather and the runways. */
export const loadWithoutSpots = async (reader: Reader, airport: string): Promise<Airfield> => ({
  ...(await airportLayout(reader.db, airport)),
  habits: await readHabits(reader.db, airport),
  weather: await weatherAt(reader, airport),
  used: await runwaysUsed(reader.db, airport, reader.now),
  spots: [],
});

export const loadAirfield = async (reader: Reader, airport: string): Promise<Airfield> => ({
  ...(await loadWithoutSpots(reader, airport)),
  spots: await spotsAt(reader.db, airport),
});

export async function runwaysNow(reader: Reader, airport: string) {
  const airfield = await loadWithoutSpots(reader, airport);
  return { arr: advise(airfield, 'arr', reader.now).runway, dep: advise(airfield, 'dep', reader.now).runway };
}
