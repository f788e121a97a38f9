import { regionalAirport } from '@spotter/domain/aircraft/regional-airports';
import type { Point } from '@spotter/domain/api/schemas';
import { toRadians } from '@spotter/domain/geo/sphere';
import type { ListedSighting } from '@spotter/domain/sightings/sighting';

export interface AirportPin extends Point {
  id: string;
  count: number;
  hasLivery: boolean;
}

const LABEL = { width: 84, height: 29 };

export function airportPins(sightings: ListedSighting[]): AirportPin[] {
  return [...new Set(sightings.map(({ airport }) => airport))].flatMap((code) => {
    const airport = regionalAirport(code);
    const here = sightings.filter((sighting) => sighting.airport === code);
    const hasLivery = here.some(({ livery }) => livery);
    return airport ? [{ id: code, lat: airport.lat, lng: airport.lng, count: here.length, hasLivery }] : [];
  });
}

/** Where labels would cover each other, the home airport or the busier airport keeps its own until the map is zoomed in. */
export function makeRoom(pins: AirportPin[], degreesPerPixel: number, home: string | null) {
  const weight = ({ id, count }: AirportPin) => (id === home ? 1e6 : count);
  const overlap = (a: Point, b: Point) =>
    Math.abs(a.lng - b.lng) < LABEL.width * degreesPerPixel &&
    Math.abs(a.lat - b.lat) < LABEL.height * degreesPerPixel * Math.cos(toRadians(a.lat));
  const labelled: AirportPin[] = [];
  const crowded: AirportPin[] = [];
  for (const pin of [...pins].sort((a, b) => weight(b) - weight(a))) {
    (labelled.some((other) => overlap(pin, other)) ? crowded : labelled).push(pin);
  }
  return { labelled, crowded };
}
