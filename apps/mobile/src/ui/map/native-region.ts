import { toRadians } from '@spotter/domain/geo/sphere';
import type { Region } from 'react-native-maps';
import { cameraTarget, degreesPerPixel, FIT_MARGIN, zoomShowing } from './camera';
import type { MapRegion, MapView } from './types';

/** The pixels of the map that its padding leaves. */
export interface Viewport {
  width: number;
  height: number;
}

export function toNativeRegion(view: MapView, { width, height }: Viewport, currentZoom: number): Region {
  const target = cameraTarget(view);
  const around = (lat: number, lng: number, zoom: number) => ({
    latitude: lat,
    longitude: lng,
    latitudeDelta: Math.min(160, height * degreesPerPixel(zoom) * Math.cos(toRadians(lat))),
    longitudeDelta: Math.min(360, width * degreesPerPixel(zoom)),
  });
  if ('center' in target) return around(target.center.lat, target.center.lng, target.zoom ?? currentZoom);

  const { west, south, east, north } = target.bounds;
  const lat = (south + north) / 2;
  const room = (pixels: number) => Math.max(FIT_MARGIN, pixels - 2 * FIT_MARGIN);
  const zoom = Math.min(
    target.maxZoom,
    zoomShowing(east - west, room(width)),
    zoomShowing((north - south) / Math.cos(toRadians(lat)), room(height)),
  );
  return around(lat, (west + east) / 2, zoom);
}

export function fromNativeRegion(
  { latitude, longitude, latitudeDelta, longitudeDelta }: Region,
  { width }: Viewport,
): MapRegion {
  return {
    center: { lat: latitude, lng: longitude },
    zoom: zoomShowing(longitudeDelta, width),
    bounds: {
      west: longitude - longitudeDelta / 2,
      south: latitude - latitudeDelta / 2,
      east: longitude + longitudeDelta / 2,
      north: latitude + latitudeDelta / 2,
    },
  };
}
