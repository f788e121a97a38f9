import { airportsOf } from './airport.ts';
import { REGIONAL_AIRPORT_TABLE } from './data/regional-airports.generated.ts';

/** Germany, Austria, Switzerland and Basel: small enough for the app's first load. */
export const regionalAirports = airportsOf(REGIONAL_AIRPORT_TABLE);

const byIata = new Map(regionalAirports.map((airport) => [airport.iata, airport]));
export const regionalAirport = (iata: string | null | undefined) => byIata.get(iata ?? '');
