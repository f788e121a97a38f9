import type { Point } from '@spotter/domain/api/schemas';
import { toRadians } from '@spotter/domain/geo/sphere';
import Supercluster from 'supercluster';
import { degreesPerPixel } from './camera';
import type { MapPoint, MapRegion } from './types';

/** Past this zoom, pins that still overlap are fanned out instead of being counted. */
const LAST_CLUSTERED_ZOOM = 15;
const PIN_PIXELS = 56;
const GOLDEN_ANGLE = Math.PI * (3 - Math.sqrt(5));

export interface PinCluster<Pin> {
  count: number;
  /** The member that comes first in `pins`, for a cover picture. */
  first: Pin;
}

export type PlacedPin<Pin> = Point &
  ({ pin: Pin } | { id: string; cluster: PinCluster<Pin>; openingZoom: number });

interface Tally {
  count: number;
  position: number;
}

/** The n-th seed of a sunflower, which keeps any number of pins one pin's width apart. */
function fanOut(center: Point, n: number, zoom: number): Point {
  const degrees = PIN_PIXELS * 0.7 * Math.sqrt(n + 0.5) * degreesPerPixel(zoom);
  return {
    lat: center.lat + degrees * Math.sin(n * GOLDEN_ANGLE) * Math.cos(toRadians(center.lat)),
    lng: center.lng + degrees * Math.cos(n * GOLDEN_ANGLE),
  };
}

/** Indexes the pins once. The returned function places those in and just around a region. */
export function clusterPins<Pin extends MapPoint>(pins: readonly Pin[]) {
  const index = new Supercluster<Tally, Tally>({
    radius: PIN_PIXELS,
    maxZoom: 19,
    map: (tally) => ({ ...tally }),
    reduce: (sum, tally) => {
      sum.count += tally.count;
      sum.position = Math.min(sum.position, tally.position);
    },
  }).load(
    pins.map(({ lat, lng, count = 1 }, position) => ({
      type: 'Feature',
      properties: { count, position },
      geometry: { type: 'Point', coordinates: [lng, lat] },
    })),
  );
  const pinOf = ({ position }: Tally) => pins[position] as Pin;

  return ({ bounds, zoom }: MapRegion): PlacedPin<Pin>[] => {
    const [dx, dy] = [(bounds.east - bounds.west) / 2, (bounds.north - bounds.south) / 2];
    const found = index.getClusters(
      [bounds.west - dx, bounds.south - dy, bounds.east + dx, bounds.north + dy],
      Math.round(zoom),
    );
    return found.flatMap(({ geometry, properties }): PlacedPin<Pin>[] => {
      const first = pinOf(properties);
      if (!('cluster' in properties)) return [{ lat: first.lat, lng: first.lng, pin: first }];
      const [lng = 0, lat = 0] = geometry.coordinates;
      if (Math.round(zoom) > LAST_CLUSTERED_ZOOM) {
        return index
          .getLeaves(properties.cluster_id, Infinity)
          .map((leaf, n) => ({ ...fanOut({ lat, lng }, n, zoom), pin: pinOf(leaf.properties) }));
      }
      const openingZoom = Math.min(
        index.getClusterExpansionZoom(properties.cluster_id),
        LAST_CLUSTERED_ZOOM + 1,
      );
      return [
        { lat, lng, id: `cluster-${first.id}`, cluster: { count: properties.count, first }, openingZoom },
      ];
    });
  };
}
