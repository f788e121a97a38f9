import type { PlaceCategory } from '@spotter/domain/places/place';
import { z } from 'zod';
import { fetchJson } from '../fetch-json.ts';
import { RADIUS_METRES, type FoundPlace, type PlaceProvider } from './source.ts';

const CATEGORY_BY_TAG = new Map<string, PlaceCategory>([
  ['amenity=parking', 'parking'],
  ['amenity=fuel', 'fuel'],
  ['amenity=toilets', 'restroom'],
  ['shop=bakery', 'bakery'],
  ['amenity=fast_food', 'snack'],
  ['shop=kiosk', 'snack'],
]);
const NOT_FOR_VISITORS = ['private', 'no', 'permit', 'employees', 'residents'];
/** Cities map each kerbside bay, which would bury the car parks. */
const KERBSIDE = ['street_side', 'lane', 'on_kerb', 'half_on_kerb', 'garage_boxes', 'carports'];

const position = z.object({ lat: z.number(), lon: z.number() });
const element = position.partial().extend({
  type: z.string(),
  id: z.number(),
  center: position.optional(),
  tags: z.record(z.string(), z.string()).default({}),
});
const answer = z.object({ remark: z.string().optional(), elements: z.array(element) });

function toPlace({ type, id, tags, center, ...own }: z.infer<typeof element>): FoundPlace[] {
  const { lat, lon } = center ?? own;
  const category = CATEGORY_BY_TAG.get(`amenity=${tags.amenity}`) ?? CATEGORY_BY_TAG.get(`shop=${tags.shop}`);
  if (!category || lat === undefined || lon === undefined) return [];
  if (NOT_FOR_VISITORS.includes(tags.access ?? '') || KERBSIDE.includes(tags.parking ?? '')) return [];
  const fee = tags.fee === 'yes' || tags.fee === 'no' ? tags.fee === 'yes' : undefined;
  const name = tags.name ?? tags.brand ?? '';
  return [
    {
      sourceId: `${type}/${id}`,
      category,
      name,
      lat,
      lng: lon,
      hours: tags.opening_hours,
      fee,
      charge: tags.charge,
    },
  ];
}

export const overpass = (url: string): PlaceProvider => ({
  name: 'osm',
  country: null,
  freshMinutes: 7 * 24 * 60,
  async read({ lat, lng }) {
    const filters = [...CATEGORY_BY_TAG.keys()].map(
      (tag) => `nwr[${tag}](around:${RADIUS_METRES},${lat},${lng});`,
    );
    const body = new URLSearchParams({ data: `[out:json][timeout:60];(${filters.join('')});out center;` });
    const { remark, elements } = await fetchJson(url, answer, { method: 'POST', body, seconds: 90 });
    // A query that ran out of time or memory still answers 200, with what it had so far.
    if (remark) throw new Error(`Overpass gave up: ${remark}`);
    return elements.flatMap(toPlace);
  },
});
