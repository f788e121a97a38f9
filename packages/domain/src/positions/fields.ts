import type { Airport } from '../aircraft/airport.ts';
import { airports } from '../aircraft/airports.ts';
import { regionalRunways, type RunwayEnd } from '../aircraft/runways.ts';
import type { Point } from '../api/schemas.ts';
import { angleBetween, bearing, toRadians } from '../geo/sphere.ts';
import { km, type Fix } from './report.ts';

export interface Field extends Airport {
  /** Each direction of each paved runway. Known only in the region. */
  thresholds: (RunwayEnd & { lengthMetres: number })[];
}

const KM_PER_DEGREE = 111;
/** From an airport's centre to its furthest runway end, by its size. */
const GROUNDS_KM = [0, 2, 4, 7];
const FINAL_KM = 12;
const CLIMB_OUT_KM = 6;
const MAX_LINED_UP_FEET = 3500;
const MAX_LINED_UP_DEGREES = 15;
const PAVED = /^\d\d[LCR]?$/;

const runwaysByAirport = Map.groupBy(regionalRunways, ({ airport }) => airport);

function fieldOf(airport: Airport): Field {
  const runways = (runwaysByAirport.get(airport.code) ?? []).filter(({ low }) => PAVED.test(low.ident));
  const thresholds = runways.flatMap(({ low, high, lengthMetres }) => [
    { ...low, lengthMetres, heading: bearing(low, high) },
    { ...high, lengthMetres, heading: bearing(high, low) },
  ]);
  return { ...airport, thresholds };
}

const cellOf = (lat: number, lng: number) => Math.floor(lat) * 1000 + ((Math.floor(lng) + 720) % 360);

let grid: Map<number, Field[]> | undefined;

export function fieldsNear(point: Point, reachKm: number) {
  grid ??= Map.groupBy(airports.filter(({ closed }) => !closed).map(fieldOf), ({ lat, lng }) =>
    cellOf(lat, lng),
  );
  const north = reachKm / KM_PER_DEGREE;
  const east = Math.min(10, north / Math.cos(toRadians(point.lat)));
  const found: Field[] = [];
  for (let lat = Math.floor(point.lat - north); lat <= point.lat + north; lat++) {
    for (let lng = Math.floor(point.lng - east); lng <= point.lng + east; lng++)
      found.push(...(grid.get(cellOf(lat, lng)) ?? []).filter((field) => km(point, field) <= reachKm));
  }
  return found;
}

/** The field on whose grounds a point lies, or within `marginKm` of them. A large one wins over the strip beside it. */
export function fieldAt(point: Point, marginKm = 0): Field | undefined {
  const shareOfReach = (field: Field) => km(point, field) / ((GROUNDS_KM[field.size] ?? 0) + marginKm);
  return fieldsNear(point, Math.max(...GROUNDS_KM) + marginKm)
    .filter((field) => shareOfReach(field) <= 1)
    .sort((a, b) => shareOfReach(a) - shareOfReach(b))[0];
}

export const heightAbove = (
  field: Pick<Airport, 'elevationFeet'>,
  { altitudeFeet }: Pick<Fix, 'altitudeFeet'>,
) => (altitudeFeet === null ? 0 : altitudeFeet - field.elevationFeet);

export interface LinedUp {
  airport: string;
  runway: string;
  /** Negative before the threshold. */
  pastThresholdKm: number;
  heightFeet: number;
  time: number;
}

/** The runway on whose centre line an aircraft moves, low enough to be using it. */
export function linedUpWith(fix: Fix): LinedUp | undefined {
  const { track, time } = fix;
  if (track === null) return undefined;
  const candidates = fieldsNear(fix, FINAL_KM + 3).flatMap((field) =>
    field.thresholds.flatMap((threshold) => {
      const heightFeet = heightAbove(field, fix);
      if (heightFeet > MAX_LINED_UP_FEET || angleBetween(track, threshold.heading) > MAX_LINED_UP_DEGREES)
        return [];
      const off = toRadians(bearing(threshold, fix) - threshold.heading);
      const [along, across] = [
        Math.cos(off) * km(threshold, fix),
        Math.abs(Math.sin(off)) * km(threshold, fix),
      ];
      const beyondEnd = along - threshold.lengthMetres / 1000;
      const isOnLine =
        along > -FINAL_KM &&
        beyondEnd < CLIMB_OUT_KM &&
        across < 0.15 + 0.04 * Math.max(0, -along, beyondEnd);
      const linedUp = {
        airport: field.code,
        runway: threshold.ident,
        pastThresholdKm: along,
        heightFeet,
        time,
      };
      return isOnLine ? [{ across, linedUp }] : [];
    }),
  );
  return candidates.sort((a, b) => a.across - b.across)[0]?.linedUp;
}
