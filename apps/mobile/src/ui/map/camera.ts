import type { Point } from '@spotter/domain/api/schemas';
import type { MapBounds, MapView } from './types';

export const MAX_ZOOM = 19;
export const AIRPORT_ZOOM = 12;
/** Room around fitted points for the pins that stand on them. */
export const FIT_MARGIN = 40;
const WORLD_PIXELS = 512;
const FIT_MAX_ZOOM = 14;

export const WHOLE_REGION: MapView = {
  fit: [
    { lat: 46.4, lng: 6.4 },
    { lat: 54.4, lng: 16.6 },
  ],
};

export const degreesPerPixel = (zoom: number) => 360 / (WORLD_PIXELS * 2 ** zoom);

export const zoomShowing = (degreesOfLongitude: number, pixels: number) =>
  Math.log2((360 * pixels) / (WORLD_PIXELS * degreesOfLongitude));

export type CameraTarget = { center: Point; zoom?: number } | { bounds: MapBounds; maxZoom: number };

export function cameraTarget(view: MapView): CameraTarget {
  if ('center' in view) return view;
  if (view.fit.length === 0) return cameraTarget(WHOLE_REGION);
  const bounds = view.fit.reduce(
    ({ west, south, east, north }, { lat, lng }) => ({
      west: Math.min(west, lng),
      south: Math.min(south, lat),
      east: Math.max(east, lng),
      north: Math.max(north, lat),
    }),
    { west: 180, south: 90, east: -180, north: -90 },
  );
  return { bounds, maxZoom: view.maxZoom ?? FIT_MAX_ZOOM };
}
