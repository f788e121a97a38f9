import type * as MapLibre from 'maplibre-gl';
import { MAX_ZOOM } from './camera';
import { throughTileCache } from './web-engine';

/** The last map that was left, with its tiles drawn, so that the next one shows at once. */
let spare: MapLibre.Map | undefined;

export function takeMap(library: typeof MapLibre, parent: HTMLElement, interactive: boolean) {
  if (spare && interactive) {
    const map = spare;
    spare = undefined;
    parent.append(map.getContainer());
    return map.resize();
  }
  const container = parent.appendChild(document.createElement('div'));
  // "clip" keeps the browser from scrolling to a focused pin outside the view.
  Object.assign(container.style, { position: 'absolute', inset: 0, overflow: 'clip' });
  const map = new library.Map({
    container,
    interactive,
    maxZoom: MAX_ZOOM,
    maxPitch: 0,
    dragRotate: false,
    renderWorldCopies: false,
    attributionControl: false,
    transformRequest: throughTileCache,
  });
  map.touchZoomRotate.disableRotation();
  map.keyboard.disableRotation();
  // Tiles that do not arrive are expected offline, and the outline shows in their place.
  map.on('error', () => undefined);
  return map;
}

export function releaseMap(map: MapLibre.Map, interactive: boolean) {
  if (!interactive) return map.remove();
  spare?.remove();
  spare = map.stop();
  map.getContainer().remove();
}
