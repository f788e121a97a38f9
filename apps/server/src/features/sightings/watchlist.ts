import { RARE_TYPES } from '@spotter/domain/sightings/rarity';
import type { Db } from '../../core/database/connect.ts';
import type { Watchlist } from '../../services/flights/aircraft-feed.ts';

export async function readWatchlist(db: Db): Promise<Watchlist> {
  const liveries = await db
    .selectFrom('liveries')
    .select('registration')
    .where('state', '=', 'verified')
    .execute();
  return { registrations: liveries.map(({ registration }) => registration), types: RARE_TYPES, airlines: [] };
}
