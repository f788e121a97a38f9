import { rowsOf } from './data/rows.ts';
import { RUNWAY_TABLE } from './data/runways.generated.ts';

export interface RunwayEnd {
  ident: string;
  lat: number;
  lng: number;
  /** True, in degrees. */
  heading: number;
}

export interface Runway {
  airport: string;
  lengthMetres: number;
  low: RunwayEnd;
  high: RunwayEnd;
}

const endOf = ([ident = '', lat, lng, heading]: string[]): RunwayEnd => ({
  ident,
  lat: Number(lat),
  lng: Number(lng),
  heading: Number(heading),
});

export const regionalRunways: Runway[] = rowsOf(RUNWAY_TABLE).map(([airport = '', length, ...ends]) => ({
  airport,
  lengthMetres: Number(length),
  low: endOf(ends),
  high: endOf(ends.slice(4)),
}));
