import { z } from 'zod';
import { id, instant, point, requiredText } from '../api/schemas.ts';

export const PLACE_CATEGORIES = ['parking', 'fuel', 'restroom', 'bakery', 'snack'] as const;

export const placeCategory = z.enum(PLACE_CATEGORIES);
export const placeSource = z.enum(['osm', 'tankerkoenig', 'e-control', 'google', 'demo']);
const currency = z.enum(['EUR', 'CHF']);

/** Prices for a litre. */
const fuelPrices = z.object({
  source: placeSource,
  updatedAt: instant,
  currency: z.string(),
  prices: z.array(z.object({ fuel: z.enum(['diesel', 'e5', 'e10']), amount: z.number() })),
});

export const priceInput = z.object({
  label: requiredText(40),
  cents: z.number().int().min(0).max(99_999),
  currency,
});
/** A price as it is typed: "3", "3,5" or "3.50". */
export const typedCents = z
  .string()
  .trim()
  .refine((text) => /^\d{1,3}([.,]\d{0,2})?$/.test(text), { params: { code: 'invalid_price' } })
  .transform((text) => Math.round(Number(text.replace(',', '.')) * 100));
export const memberPrice = priceInput.extend({ id, authorId: id, updatedAt: instant });

export const place = point.extend({
  id: z.string(),
  category: placeCategory,
  name: z.string(),
  source: placeSource,
  updatedAt: instant,
  /** As the source wrote them. */
  hours: z.string().nullable(),
  /** Null if the hours are missing or cannot be read beyond doubt. */
  opening: z.object({ open: z.boolean(), until: instant.nullable() }).nullable(),
  fee: z.boolean().nullable(),
  charge: z.string().nullable(),
  /** When another fee applies, in OpenStreetMap's notation: `yes @ (stay > 2 hours)`. */
  feeRules: z.string().nullable(),
  customersOnly: z.boolean(),
  fuel: fuelPrices.nullable(),
});

export type PlaceCategory = z.infer<typeof placeCategory>;
export type PlaceSource = z.infer<typeof placeSource>;
export type FuelPrices = z.infer<typeof fuelPrices>;
export type MemberPrice = z.infer<typeof memberPrice>;
export type Place = z.infer<typeof place>;
