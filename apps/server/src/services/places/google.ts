import type { Point } from '@spotter/domain/api/schemas';
import type { FuelPrices, Place, PlaceCategory } from '@spotter/domain/places/place';
import { z } from 'zod';
import { fetchJson } from '../fetch-json.ts';
import { RADIUS_METRES } from './source.ts';

const TYPES: Record<PlaceCategory, string[]> = {
  parking: ['parking'],
  fuel: ['gas_station'],
  restroom: ['public_bathroom'],
  bakery: ['bakery'],
  snack: ['snack_bar', 'fast_food_restaurant'],
};
const FUELS: Record<string, FuelPrices['prices'][number]['fuel']> = {
  DIESEL: 'diesel',
  SP95: 'e5',
  SP95_E10: 'e10',
};
const FIELDS = ['id', 'location', 'displayName', 'regularOpeningHours'];

const fuelPrice = z.object({
  type: z.string(),
  updateTime: z.string(),
  price: z.object({ currencyCode: z.string(), units: z.string().default('0'), nanos: z.number().default(0) }),
});
const googlePlace = z.object({
  id: z.string(),
  location: z.object({ latitude: z.number(), longitude: z.number() }),
  displayName: z.object({ text: z.string() }).optional(),
  regularOpeningHours: z
    .object({
      openNow: z.boolean().optional(),
      nextOpenTime: z.string().optional(),
      nextCloseTime: z.string().optional(),
      weekdayDescriptions: z.array(z.string()).optional(),
    })
    .optional(),
  fuelOptions: z.object({ fuelPrices: z.array(z.unknown()).optional() }).optional(),
});

function toFuel(rows: unknown[] = []): FuelPrices | null {
  // Google leaves out whatever it does not know, even the price.
  const listed = rows.flatMap((row) => fuelPrice.safeParse(row).data ?? []);
  const [first] = listed;
  if (!first) return null;
  const prices = listed.flatMap(({ type, price }) =>
    FUELS[type] ? { fuel: FUELS[type], amount: (Number(price.units) * 1e9 + price.nanos) / 1e9 } : [],
  );
  return { source: 'google', updatedAt: first.updateTime, currency: first.price.currencyCode, prices };
}

export const googlePlaces = (baseUrl: string, key: string) => ({
  async search({ lat, lng }: Point, category: PlaceCategory, now: Date): Promise<Place[]> {
    // Fuel prices are billed at a higher rate, so only stations ask for them.
    const fields = category === 'fuel' ? [...FIELDS, 'fuelOptions'] : FIELDS;
    const { places } = await fetchJson(
      `${baseUrl}/v1/places:searchNearby`,
      z.object({ places: z.array(googlePlace).default([]) }),
      {
        method: 'POST',
        headers: {
          'content-type': 'application/json',
          'x-goog-api-key': key,
          'x-goog-fieldmask': fields.map((field) => `places.${field}`).join(),
        },
        body: JSON.stringify({
          includedTypes: TYPES[category],
          maxResultCount: 20,
          languageCode: 'de',
          locationRestriction: {
            circle: { center: { latitude: lat, longitude: lng }, radius: RADIUS_METRES },
          },
        }),
      },
    );
    return places.map(({ id, location, displayName, regularOpeningHours: hours, fuelOptions }) => ({
      id,
      category,
      name: displayName?.text ?? '',
      lat: location.latitude,
      lng: location.longitude,
      source: 'google',
      updatedAt: now.toISOString(),
      hours: hours?.weekdayDescriptions?.join('\n') ?? null,
      opening:
        hours?.openNow === undefined
          ? null
          : { open: hours.openNow, until: hours.nextCloseTime ?? hours.nextOpenTime ?? null },
      fee: null,
      charge: null,
      feeRules: null,
      customersOnly: false,
      fuel: toFuel(fuelOptions?.fuelPrices),
    }));
  },
});
