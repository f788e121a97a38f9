import { airportByCode } from '../aircraft/airports.ts';
import { entryOf } from '../lists/entry-of.ts';
import type { Flown } from './flown.ts';

/** An airport from which an aircraft has flown to this many others is a base: there, it may take any flight. */
const BASE_DESTINATIONS = 3;
const RECENT_LEGS = 40;

export interface TabledRoute {
  airline: string | null;
  /** ICAO codes, in the order flown. */
  airports: string[];
}

/** Where each airline flies from each airport, keyed by the two codes. */
export type Networks = Map<string, Set<string>>;

export function networksOf(routes: TabledRoute[]): Networks {
  const networks: Networks = new Map();
  for (const { airline, airports } of routes) {
    const codes = airports.map((icao) => airportByCode(icao)?.code ?? icao);
    codes
      .slice(1)
      .forEach((to, index) => entryOf(networks, `${airline} ${codes[index]}`, () => new Set()).add(to));
  }
  return networks;
}

/** The end of a leg that the route table shows to be its airline's home, if the airline flies there and back. */
function tabledBase({ operator, from, to }: Flown, networks: Networks) {
  if (!from || !to) return [];
  const [here, there] = [networks.get(`${operator} ${from}`), networks.get(`${operator} ${to}`)];
  if (!here?.has(to) || !there?.has(from) || Math.max(here.size, there.size) < BASE_DESTINATIONS) return [];
  if (here.size >= 2 * there.size) return [from];
  return there.size >= 2 * here.size ? [to] : [];
}

/** By the aircraft's own legs. While those show none, by the route table. */
export function basesOf(legs: Flown[], networks: Networks) {
  const recent = legs.slice(-RECENT_LEGS);
  const destinations = new Map<string, Set<string>>();
  for (const { from, to } of recent) if (from && to) entryOf(destinations, from, () => new Set()).add(to);
  const own = [...destinations].flatMap(([from, { size }]) => (size >= BASE_DESTINATIONS ? from : []));
  return new Set(own.length > 0 ? own : recent.slice(-1).flatMap((leg) => tabledBase(leg, networks)));
}
