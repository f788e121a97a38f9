import type { Context } from '../../core/context.ts';
import type { Db } from '../../core/database/connect.ts';
import { placeProviders } from '../../services/places/index.ts';

const REGION = ['DE', 'AT', 'CH'];

const selectAirport = (db: Db, code: string) =>
  db
    .selectFrom('airports')
    .select(['code', 'lat', 'lng', 'country', 'timeZone', 'scanned'])
    .where('code', '=', code);

/** Only the region has places, which bounds the calls to free services. */
const isCovered = ({ scanned, country }: { scanned: boolean; country: string }) =>
  scanned || REGION.includes(country);

export async function coveredAirport(db: Db, code: string) {
  const airport = await selectAirport(db, code).executeTakeFirst();
  return airport && isCovered(airport) ? airport : undefined;
}

/** An airport and the providers for it. */
export async function placeArea({ db, use }: Pick<Context, 'db' | 'use'>, code: string) {
  const airport = await selectAirport(db, code).executeTakeFirstOrThrow();
  const providers = use(placeProviders).filter(
    ({ country }) => isCovered(airport) && (country ?? airport.country) === airport.country,
  );
  return { airport, providers };
}

export type PlaceAirport = Omit<Awaited<ReturnType<typeof placeArea>>['airport'], 'scanned'>;
