export { AIRPORT_ZOOM, degreesPerPixel, WHOLE_REGION } from './camera';
export { isGoogleMap } from './engine-name';
export { InsetMap } from './inset-map';
export { Map, type MapProps } from './map';
export type { MapBounds, MapHandle, MapMarker, MapPoint, MapRegion, MapView } from './types';
export { usePanelPadding } from './use-panel-padding';
