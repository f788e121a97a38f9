import { airportByCode } from '@spotter/domain/aircraft/airports';
import { normalizeFlightNumber } from '@spotter/domain/sightings/flight-number';
import type { FlightRecord } from '@spotter/domain/sightings/flight-record';
import { inferLanding, type Flying } from '@spotter/domain/sightings/inbound';
import { MINUTE_MS } from '@spotter/domain/time/units';
import { sql } from 'kysely';
import type { Context } from '../../core/context.ts';
import type { Db } from '../../core/database/connect.ts';
import type { AircraftFeed } from '../../services/flights/aircraft-feed.ts';
import type { TrackedAircraft } from '../../services/flights/aircraft-json.ts';
import type { FlightSource } from '../../services/flights/source.ts';
import { retractArrivals } from './retract-arrivals.ts';
import { hasRouteTable } from './route-table.ts';
import { readWatchlist } from './watchlist.ts';

type Airborne = TrackedAircraft & { callsign: string; flying: Flying };

/** A feed whose clock has stopped would otherwise keep its last aircraft in the air. */
const MAX_POSITION_AGE_MS = 10 * MINUTE_MS;

function airborneOf(aircraft: TrackedAircraft[], now: Date): Airborne[] {
  const unique = new Map(aircraft.map((each) => [each.hex, each]));
  return [...unique.values()].flatMap(({ flying, ...each }) => {
    const callsign = normalizeFlightNumber(each.callsign);
    const isFresh = flying && +now - Date.parse(flying.at) <= MAX_POSITION_AGE_MS;
    return callsign && isFresh && !each.isPrivate ? [{ ...each, callsign, flying }] : [];
  });
}

async function routesOf(db: Db, aircraft: Airborne[]) {
  const callsigns = aircraft.map(({ callsign }) => callsign);
  const routes = await db
    .selectFrom('routes')
    .selectAll()
    .where('callsign', '=', sql<string>`any (${callsigns})`)
    .execute();
  return new Map(routes.map((route) => [route.callsign, route]));
}

/** A plain receiver knows only the transponder's address. */
async function airframesOf(db: Db, aircraft: Airborne[]) {
  const addresses = aircraft.filter(({ registration }) => !registration).map(({ hex }) => hex);
  if (addresses.length === 0) return undefined;
  const airframes = await db
    .selectFrom('aircraft')
    .selectAll()
    .where('icao24', '=', sql<string>`any (${addresses})`)
    .execute();
  return new Map(airframes.map((airframe) => [airframe.icao24, airframe]));
}

async function inferArrivals(db: Db, aircraft: Airborne[]): Promise<FlightRecord[]> {
  const routes = await routesOf(db, aircraft);
  const airframes = await airframesOf(db, aircraft);
  return aircraft.flatMap(({ hex, callsign, registration, type, flying }) => {
    const route = routes.get(callsign);
    const landing =
      route &&
      inferLanding(
        flying,
        route.airports.map((code) => airportByCode(code)),
      );
    if (!landing) return [];
    const { lat, lng, track, altitudeFeet, at } = flying;
    return {
      airport: landing.to.code,
      direction: 'arr',
      scheduledAt: landing.at,
      estimatedAt: landing.at,
      status: 'airborne',
      callsign,
      registration: registration ?? airframes?.get(hex)?.registration,
      type: type ?? airframes?.get(hex)?.type,
      airlineIcao: route.airline,
      farAirport: landing.from.code,
      position: { lat, lng, track, altitudeFeet, at },
    };
  });
}

/** Turns aircraft that are in the air and plausibly bound for an airport into estimated arrivals. */
export const adsbSource = ({ db }: Context, feed: AircraftFeed): FlightSource => ({
  name: feed.name,
  kind: 'live',
  async read({ now }) {
    if (!(await hasRouteTable(db, now))) throw new Error('The route table has not been loaded yet.');
    const { aircraft, ...sweep } = await feed.sweep(await readWatchlist(db));
    const arrivals = await inferArrivals(db, airborneOf(aircraft, now));
    return { ...sweep, flights: [...arrivals, ...(await retractArrivals(db, aircraft, now))] };
  },
});
