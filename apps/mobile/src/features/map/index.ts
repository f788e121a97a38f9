export { AirportHeading } from './airport-heading';
export { LayerMap, useMapFocus } from './layer-map';
export { LocationNotice } from './location-notice';
export { PanelContent, PanelList, PanelSkeleton } from './panel-list';
