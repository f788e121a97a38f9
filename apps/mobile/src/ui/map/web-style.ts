import type { ExpressionSpecification, LayerSpecification, StyleSpecification } from 'maplibre-gl';
import type { MapColors } from './colors';

const OUTLINE = 'outline';
const TILES = 'tiles';
const LINES = 'lines';

const is = (property: string, ...values: string[]): ExpressionSpecification => [
  'in',
  ['get', property],
  ['literal', values],
];
const outline = (kind: string) => ({ id: kind, source: OUTLINE, filter: is('kind', kind) });
const tiles = (id: string, layer: string, minzoom: number) => ({
  id,
  source: TILES,
  'source-layer': layer,
  minzoom,
});
const byZoom = (...stops: (number | string)[]) =>
  ['interpolate', ['linear'], ['zoom'], ...stops] as ExpressionSpecification;

/** A width on the ground, at the region's latitude. */
const metres = (width: number): ExpressionSpecification => {
  const pixelsAt = (zoom: number) => (width * 2 ** zoom) / 50_000;
  return ['interpolate', ['exponential', 2], ['zoom'], 8, pixelsAt(8), 20, pixelsAt(20)];
};

const text = (colors: MapColors) => ({
  'text-color': colors.label,
  'text-halo-color': colors.ground,
  'text-halo-width': 1,
});

// With no glyph address in the style, MapLibre draws labels in these local fonts.
const SANS = ['system-ui', 'sans-serif'];
const MONO = ['ui-monospace', 'monospace'];

function groundLayers(colors: MapColors): LayerSpecification[] {
  return [
    {
      id: 'sea',
      type: 'background',
      paint: { 'background-color': byZoom(9, colors.water, 10.5, colors.ground) },
    },
    {
      ...outline('land'),
      type: 'fill',
      paint: { 'fill-color': colors.land, 'fill-outline-color': colors.region },
    },
    {
      ...outline('region'),
      type: 'fill',
      paint: { 'fill-color': byZoom(8, colors.region, 11, colors.ground) },
    },
    {
      ...outline('state'),
      type: 'line',
      maxzoom: 10,
      paint: { 'line-color': colors.border, 'line-width': 0.6, 'line-opacity': 0.7 },
    },
    {
      ...outline('region'),
      id: 'border',
      type: 'line',
      maxzoom: 10,
      paint: { 'line-color': colors.border, 'line-width': 1.1 },
    },
    { ...outline('lake'), type: 'fill', maxzoom: 10, paint: { 'fill-color': colors.inlandWater } },
    {
      ...outline('river'),
      type: 'line',
      minzoom: 5.5,
      maxzoom: 9,
      paint: { 'line-color': colors.inlandWater, 'line-width': 1.2 },
    },

    {
      ...outline('runway'),
      id: 'airfield',
      type: 'line',
      minzoom: 9,
      maxzoom: 15,
      layout: { 'line-cap': 'round' },
      paint: { 'line-color': colors.airfield, 'line-width': metres(620) },
    },
  ];
}

/** OpenFreeMap's tiles, in the OpenMapTiles schema. Where none arrive, the outline shows through. */
function streetLayers(colors: MapColors): LayerSpecification[] {
  const roads = (id: string, minzoom: number, width: number, ...classes: string[]): LayerSpecification => ({
    ...tiles(id, 'transportation', minzoom),
    type: 'line',
    filter: is('class', ...classes),
    paint: { 'line-color': colors.road, 'line-width': byZoom(minzoom, 0.6, 17, width) },
  });
  return [
    {
      ...tiles('wood', 'landcover', 9),
      type: 'fill',
      filter: is('class', 'wood'),
      paint: { 'fill-color': colors.wood },
    },
    {
      ...tiles('built', 'landuse', 9),
      type: 'fill',
      filter: is('class', 'residential', 'industrial', 'commercial'),
      paint: { 'fill-color': colors.built },
    },
    { ...tiles('water', 'water', 8), type: 'fill', paint: { 'fill-color': colors.inlandWater } },
    { ...tiles('waterway', 'waterway', 9), type: 'line', paint: { 'line-color': colors.inlandWater } },
    {
      ...tiles('apron', 'aeroway', 10),
      type: 'fill',
      filter: ['==', ['geometry-type'], 'Polygon'],
      paint: { 'fill-color': colors.airfield },
    },
    { ...tiles('building', 'building', 13), type: 'fill', paint: { 'fill-color': colors.road } },
    roads('path', 13, 2, 'path', 'track', 'service'),
    roads('street', 11, 6, 'minor', 'tertiary', 'secondary'),
    roads('highway', 7, 10, 'primary', 'trunk', 'motorway'),
    {
      ...tiles('taxiway', 'aeroway', 11),
      type: 'line',
      filter: is('class', 'taxiway', 'runway'),
      paint: { 'line-color': colors.taxiway, 'line-width': metres(25) },
    },
    {
      ...tiles('street-name', 'transportation_name', 14),
      type: 'symbol',
      layout: {
        'symbol-placement': 'line',
        'text-field': ['get', 'name'],
        'text-font': SANS,
        'text-size': 11,
      },
      paint: text(colors),
    },
    {
      ...tiles('place-name', 'place', 10),
      type: 'symbol',
      filter: is('class', 'city', 'town', 'village', 'suburb'),
      layout: { 'text-field': ['get', 'name'], 'text-font': SANS, 'text-size': 12 },
      paint: text(colors),
    },
  ];
}

function topLayers(colors: MapColors): LayerSpecification[] {
  const line = {
    source: LINES,
    type: 'line',
    layout: { 'line-cap': 'round', 'line-join': 'round' },
  } as const;
  return [
    {
      ...outline('centreline'),
      type: 'line',
      minzoom: 10,
      paint: { 'line-color': colors.taxiway, 'line-width': 1.2, 'line-dasharray': [2, 4] },
    },
    {
      ...outline('runway'),
      type: 'line',
      minzoom: 8,
      paint: { 'line-color': colors.runway, 'line-width': byZoom(8, 1, 12, 5, 15, 34, 17, 130, 19, 520) },
    },
    {
      ...outline('town'),
      type: 'symbol',
      minzoom: 5.2,
      filter: [
        'all',
        is('kind', 'town'),
        ['>', ['get', 'population'], ['step', ['zoom'], 500_000, 6, 200_000, 7, 50_000, 10, 0]],
      ],
      layout: {
        'text-field': ['get', 'name'],
        'text-font': SANS,
        'text-size': 12,
        'symbol-sort-key': ['-', ['get', 'population']],
      },
      paint: text(colors),
    },
    {
      ...outline('threshold'),
      type: 'symbol',
      minzoom: 10.5,
      layout: { 'text-field': ['get', 'name'], 'text-font': MONO, 'text-size': 12 },
      paint: text(colors),
    },
    {
      ...line,
      id: 'solid',
      filter: ['!', ['get', 'dashed']],
      paint: { 'line-color': colors.line, 'line-width': 3 },
    },
    {
      ...line,
      id: 'dashed',
      filter: ['get', 'dashed'],
      paint: { 'line-color': colors.line, 'line-width': 2, 'line-dasharray': [0.5, 3] },
    },
  ];
}

export function webStyle(
  colors: MapColors,
  withTiles: boolean,
  lines: GeoJSON.FeatureCollection,
): StyleSpecification {
  return {
    version: 8,
    sources: {
      [OUTLINE]: { type: 'geojson', data: `${location.origin}/map/outline.generated.json`, maxzoom: 14 },
      [LINES]: { type: 'geojson', data: lines },
      ...(withTiles && { [TILES]: { type: 'vector', url: 'https://tiles.openfreemap.org/planet' } }),
    },
    layers: [...groundLayers(colors), ...(withTiles ? streetLayers(colors) : []), ...topLayers(colors)],
  };
}
