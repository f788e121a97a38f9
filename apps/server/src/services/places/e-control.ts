import { z } from 'zod';
import { fetchJson } from '../fetch-json.ts';
import type { FoundPlace, PlaceProvider } from './source.ts';

/** Austria's "Super 95" has been E10 since 2023. */
const FUELS = [
  ['DIE', 'diesel'],
  ['SUP', 'e10'],
] as const;

const stations = z.array(
  z.object({
    id: z.number(),
    name: z.string().nullish(),
    open: z.boolean().optional(),
    location: z.object({ latitude: z.number(), longitude: z.number() }),
    /** Empty for all but the five cheapest, by law. */
    prices: z.array(z.object({ amount: z.number() })).default([]),
  }),
);

export const eControl = (baseUrl: string): PlaceProvider => ({
  name: 'e-control',
  country: 'AT',
  freshMinutes: 10,
  async read({ lat, lng }) {
    const found = new Map<number, FoundPlace>();
    for (const [fuelType, fuel] of FUELS) {
      const query = new URLSearchParams({
        latitude: String(lat),
        longitude: String(lng),
        fuelType,
        includeClosed: 'false',
      });
      const url = `${baseUrl}/sprit/1.0/search/gas-stations/by-address?${query}`;
      for (const { id, name, open, location, prices } of await fetchJson(url, stations)) {
        const known = found.get(id)?.fuel?.prices ?? [];
        found.set(id, {
          sourceId: String(id),
          category: 'fuel',
          name: name ?? '',
          lat: location.latitude,
          lng: location.longitude,
          openNow: open,
          fuel: { currency: 'EUR', prices: [...known, ...prices.map(({ amount }) => ({ fuel, amount }))] },
        });
      }
    }
    return [...found.values()];
  },
});
