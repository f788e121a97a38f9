/** Reduces the outline map to the few paths behind the first steps: `node scripts/onboarding-chart.ts`. */
import { readFileSync, writeFileSync } from 'node:fs';
import { chartPoint } from '@spotter/domain/onboarding/chart';
import type { FeatureCollection, Geometry, Position } from 'geojson';

const APP = new URL('../apps/mobile/', import.meta.url);
const MIN_STEP = 2;
const REACH = 750;

const { features }: FeatureCollection = JSON.parse(
  readFileSync(new URL('public/map/outline.generated.json', APP), 'utf8'),
);

function linesOf(geometry: Geometry): Position[][] {
  if (geometry.type === 'MultiPolygon') return geometry.coordinates.flat();
  return geometry.type === 'Polygon' || geometry.type === 'MultiLineString' ? geometry.coordinates : [];
}

function pathOf(line: Position[]) {
  const points = line.map(([lng = 0, lat = 0]) => chartPoint({ lat, lng }));
  if (!points.some(({ x, y }) => Math.hypot(x - 200, y - 200) < REACH)) return '';
  let last: { x: number; y: number } | undefined;
  const steps = points.flatMap(({ x, y }) => {
    if (last && Math.hypot(x - last.x, y - last.y) < MIN_STEP) return [];
    const step = `${x - (last?.x ?? 0)} ${y - (last?.y ?? 0)}`;
    last = { x, y };
    return step;
  });
  const [start, ...rest] = steps;
  return rest.length < 2 ? '' : `M${start}l${rest.join(' ').replaceAll(' -', '-')}`;
}

const pathsOf = (kind: string) =>
  features
    .filter(({ properties }) => properties?.kind === kind)
    .flatMap(({ geometry }) => linesOf(geometry).map(pathOf))
    .join('');

writeFileSync(
  new URL('src/features/onboarding/chart.generated.json', APP),
  JSON.stringify({ land: pathsOf('land'), region: pathsOf('region'), states: pathsOf('state') }),
);
