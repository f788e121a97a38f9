import { z } from 'zod';
import { fetchJson } from '../fetch-json.ts';
import { RADIUS_METRES, type PlaceProvider } from './source.ts';

const FUELS = ['diesel', 'e5', 'e10'] as const;

/** A fuel that is not on sale has null or false. */
const price = z.union([z.number(), z.literal(false)]).nullish();
const station = z.object({
  id: z.string(),
  name: z.string(),
  brand: z.string().nullish(),
  lat: z.number(),
  lng: z.number(),
  isOpen: z.boolean().optional(),
  diesel: price,
  e5: price,
  e10: price,
});
const answer = z.discriminatedUnion('ok', [
  z.object({ ok: z.literal(true), stations: z.array(station) }),
  z.object({ ok: z.literal(false), message: z.string().optional() }),
]);

export const tankerkoenig = (baseUrl: string, apikey: string): PlaceProvider => ({
  name: 'tankerkoenig',
  country: 'DE',
  freshMinutes: 10,
  async read({ lat, lng }) {
    const query = {
      lat: String(lat),
      lng: String(lng),
      rad: String(RADIUS_METRES / 1000),
      type: 'all',
      sort: 'dist',
      apikey,
    };
    const result = await fetchJson(`${baseUrl}/json/list.php?${new URLSearchParams(query)}`, answer);
    if (!result.ok) throw new Error(`Tankerkönig refused: ${result.message}`);
    return result.stations.map((found) => ({
      sourceId: found.id,
      category: 'fuel',
      name: found.brand || found.name,
      lat: found.lat,
      lng: found.lng,
      openNow: found.isOpen,
      fuel: {
        currency: 'EUR',
        prices: FUELS.flatMap((fuel) => (found[fuel] ? { fuel, amount: found[fuel] } : [])),
      },
    }));
  },
});
