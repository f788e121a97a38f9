import { FIRST_FLIGHT_TABLE } from './data/first-flights.ts';
import { rowsOf } from './data/rows.ts';

const years = new Map(
  rowsOf(FIRST_FLIGHT_TABLE).flatMap(([year, types = '']) =>
    types.split(' ').map((icao) => [icao, Number(year)] as const),
  ),
);

export const firstFlown = (icao: string) => years.get(icao) ?? null;
