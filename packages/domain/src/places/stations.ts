import { distanceMetres } from '../geo/sphere.ts';
import type { Place } from './place.ts';

const SAME_STATION_METRES = 100;

/** A station that both the map and a price service know shows once: the map's entry, with the prices. */
export function mergeStations(places: readonly Place[]): Place[] {
  const priced = places.filter((place) => place.category === 'fuel' && place.source !== 'osm');
  const mapped = places.filter((place) => place.category === 'fuel' && place.source === 'osm');
  const closestFirst = priced
    .flatMap((from) => mapped.map((to) => ({ from, to, metres: distanceMetres(from, to) })))
    .filter(({ metres }) => metres <= SAME_STATION_METRES)
    .sort((a, b) => a.metres - b.metres);

  const merged = new Map<Place, Place | null>();
  for (const { from, to } of closestFirst) {
    if (merged.has(from) || merged.has(to)) continue;
    merged.set(from, null);
    merged.set(to, {
      ...to,
      name: to.name || from.name,
      fuel: from.fuel,
      opening: from.opening ?? to.opening,
    });
  }
  return places.flatMap((place) => (merged.has(place) ? (merged.get(place) ?? []) : place));
}
