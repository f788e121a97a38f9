import type { Point } from '@spotter/domain/api/schemas';
import type { PlaceCategory } from '@spotter/domain/places/place';
import { z } from 'zod';
import { fetchJson } from '../fetch-json.ts';
import { RADIUS_METRES, type FoundPlace, type PlaceProvider, type Viewpoint } from './source.ts';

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

type Tags = Partial<Record<string, string>>;

/** What has one of the tags around a point, and is open to visitors. */
async function around(url: string, { lat, lng }: Point, wanted: string[]) {
  const filters = wanted.map((tag) => `nwr[${tag}](around:${RADIUS_METRES},${lat},${lng});`);
  const body = new URLSearchParams({ data: `[out:json][timeout:60];(${filters.join('')});out center;` });
  const { remark, elements } = await fetchJson(url, answer, { method: 'POST', body, seconds: 90 });
  // A query that ran out of time or memory still answers 200, with what it had so far.
  if (remark) throw new Error(`Overpass gave up: ${remark}`);
  return elements.flatMap(({ type, id, tags, center, ...own }) => {
    const { lat, lon } = center ?? own;
    if (lat === undefined || lon === undefined || NOT_FOR_VISITORS.includes(tags.access ?? '')) return [];
    return { sourceId: `${type}/${id}`, lat, lng: lon, tags: tags as Tags };
  });
}

function costOf(tags: Tags) {
  const isPlain = tags.fee === 'yes' || tags.fee === 'no';
  // In place of yes or no, `fee` can name the hours in which it is due.
  const timed = /\d|\b(Mo|Tu|We|Th|Fr|Sa|Su)\b/.test(tags.fee ?? '') && `yes @ (${tags.fee})`;
  const rules = [timed, tags['fee:conditional'], tags['charge:conditional']].filter(Boolean);
  const access = [tags.access, tags['toilets:access'], tags['parking:condition']];
  return {
    fee: isPlain ? tags.fee === 'yes' : undefined,
    charge: tags.charge,
    feeRules: rules.join('; ') || undefined,
    customersOnly: access.some((who) => who?.includes('customer')),
  };
}

export const overpass = (url: string): PlaceProvider => ({
  name: 'osm',
  country: null,
  freshMinutes: 7 * 24 * 60,
  read: async (airport) =>
    (await around(url, airport, [...CATEGORY_BY_TAG.keys()])).flatMap(({ tags, ...place }): FoundPlace[] => {
      const category =
        CATEGORY_BY_TAG.get(`amenity=${tags.amenity}`) ?? CATEGORY_BY_TAG.get(`shop=${tags.shop}`);
      if (!category || KERBSIDE.includes(tags.parking ?? '')) return [];
      return [
        {
          ...place,
          category,
          name: tags.name ?? tags.brand ?? '',
          hours: tags.opening_hours,
          ...costOf(tags),
        },
      ];
    }),
});

export const overpassViewpoints = (url: string) => ({
  read: async (airport: Point): Promise<Viewpoint[]> =>
    (await around(url, airport, ['tourism=viewpoint']))
      .filter(({ tags }) => tags.tourism === 'viewpoint')
      .map(({ tags, ...place }) => ({ ...place, name: tags.name?.trim() ?? '' })),
});
