import { fold, foldTight } from '../text/fold.ts';
import { AIRLINE_TABLE } from './data/airlines.ts';
import { rowsOf } from './data/rows.ts';

export interface Airline {
  icao: string;
  iata: string | null;
  name: string;
  aliases: string[];
}

export const airlines: Airline[] = rowsOf(AIRLINE_TABLE).map(([icao = '', iata, name = '', aliases]) => ({
  icao,
  iata: iata || null,
  name,
  aliases: aliases?.split('/') ?? [],
}));

/** Keeps the first airline that claims a key. */
const indexBy = (keysOf: (airline: Airline) => string[]) =>
  new Map(airlines.flatMap((airline) => keysOf(airline).map((key) => [key, airline] as const)).reverse());

/** "Pegasus" is Pegasus Airlines, and "Korean Air Cargo" is Korean Air. */
const coreOf = (name: string) =>
  foldTight(fold(name).replace(/( (international|air ?lines?|airways|air|cargo))+$/, ''));

const byIcao = indexBy(({ icao }) => [icao]);
const byIata = indexBy(({ iata }) => (iata ? [iata] : []));
const byName = indexBy(({ name, aliases }) => [name, ...aliases].map(foldTight));
const byCore = indexBy(({ name, aliases }) => [name, ...aliases].map(coreOf));

export const airlineByIcao = (icao: string | null | undefined) => byIcao.get(icao ?? '');

const MAX_NAME_LENGTH = 120;

/** Reads what someone typed: a name, an ICAO or IATA code, or "Lufthansa (LH/DLH)". */
export function findAirline(text: string | null | undefined): Airline | undefined {
  const whole = (text ?? '').trim().slice(0, MAX_NAME_LENGTH);
  const name = whole
    .replace(/\(.*/, '')
    .trim()
    .replace(/ (AG|GmbH|Ltd\.?|Inc\.?)$/i, '');
  const code = name.toUpperCase();
  return (
    byName.get(foldTight(name)) ??
    byIcao.get(code) ??
    byIata.get(code) ??
    byCore.get(coreOf(name)) ??
    airlineByIcao(/[(/]([A-Z]{3})\)/.exec(whole)?.[1])
  );
}

/** The airline of a flight number such as "LH 401", or of a callsign such as "DLH401". */
export function airlineOfFlight(flightNo: string | null | undefined): Airline | undefined {
  const compact = (flightNo ?? '').replace(/[\s-]/g, '').toUpperCase();
  if (/^[A-Z]{3}\d/.test(compact)) return byIcao.get(compact.slice(0, 3));
  return /^\w\w\d/.test(compact) ? byIata.get(compact.slice(0, 2)) : undefined;
}

interface AirlineClues {
  icao?: string | null;
  name?: string | null;
  flightNo?: string | null;
}

/** The operator's ICAO code: the source's own if it gives one, else by name, else by the flight number. */
export function resolveAirline({ icao, name, flightNo }: AirlineClues): string | null {
  const given = icao?.trim().toUpperCase() ?? '';
  if (/^[A-Z]{3}$/.test(given)) return given;
  return (findAirline(name) ?? airlineOfFlight(flightNo))?.icao ?? null;
}
