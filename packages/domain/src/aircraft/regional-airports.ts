import { airportsOf } from './airport.ts';
import { REGIONAL_AIRPORT_TABLE } from './data/regional-airports.generated.ts';

/** Germany, Austria, Switzerland and Basel, without the small airfields that have only an ICAO code: small enough for the app's first load. */
export const regionalAirports = airportsOf(REGIONAL_AIRPORT_TABLE);

const byCode = new Map(regionalAirports.map((airport) => [airport.code, airport]));
export const regionalAirport = (code: string | null | undefined) => byCode.get(code ?? '');
