import type { Context } from '../../core/context.ts';
import { placeProviders } from '../../services/places/index.ts';

const REGION = ['DE', 'AT', 'CH'];

/** An airport and the providers for it. Only the region has any, which bounds the calls to free services. */
export async function placeArea({ db, use }: Pick<Context, 'db' | 'use'>, code: string) {
  const { scanned, ...airport } = await db
    .selectFrom('airports')
    .select(['code', 'lat', 'lng', 'country', 'timeZone', 'scanned'])
    .where('code', '=', code)
    .executeTakeFirstOrThrow();
  const covered = scanned || REGION.includes(airport.country);
  const providers = use(placeProviders).filter(
    ({ country }) => covered && (country ?? airport.country) === airport.country,
  );
  return { airport, providers };
}

export type PlaceAirport = Awaited<ReturnType<typeof placeArea>>['airport'];
