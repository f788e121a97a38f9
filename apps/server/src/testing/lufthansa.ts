import { scanWindow } from '@spotter/domain/sightings/day';
import { berlinInstantOf } from '@spotter/domain/time/berlin';
import { HOUR_MS } from '@spotter/domain/time/units';
import type { Settings } from '../core/settings/index.ts';
import { lufthansa } from '../services/flights/lufthansa.ts';
import { startFlightVendor } from './flights.ts';

type Side = { AirportCode: string; ScheduledTimeUTC?: { DateTime: string } };
type Row = Record<'Departure' | 'Arrival', Side>;

const BOARD = /^\/operations\/flightstatus\/(arrivals|departures)\/(\w{3})\/(\d{4}-\d\d-\d\dT\d\d:\d\d)$/;

function pageOf(rows: Row[], { pathname, searchParams }: URL) {
  const [, board, airport, from = ''] = BOARD.exec(pathname) ?? [];
  const start = berlinInstantOf(`${from}:00`);
  const listed = rows.filter((row) => {
    const { AirportCode, ScheduledTimeUTC } = row[board === 'arrivals' ? 'Arrival' : 'Departure'];
    const time = ScheduledTimeUTC ? Date.parse(ScheduledTimeUTC.DateTime) : start;
    return AirportCode === airport && time >= start && time < start + 4 * HOUR_MS;
  });
  const offset = Number(searchParams.get('offset'));
  const page = listed.slice(offset, offset + Number(searchParams.get('limit') ?? 20));
  if (page.length === 0) return Response.json({ ProcessingErrors: {} }, { status: 404 });
  const Flight = page.length === 1 ? page[0] : page;
  return Response.json({
    FlightStatusResource: { Flights: { Flight }, Meta: { TotalCount: listed.length } },
  });
}

/** Lufthansa's Open API on loopback, as its documentation describes it. `interfere` may answer a board in its place. */
export async function startLufthansa(rows: Row[], interfere?: (url: URL) => Response | undefined) {
  const vendor = await startFlightVendor(async (url, request) => {
    if (url.pathname === '/oauth/token') {
      const isKnown =
        (await request.text()) === 'client_id=id&client_secret=secret&grant_type=client_credentials';
      return isKnown
        ? Response.json({ access_token: 'token', token_type: 'bearer', expires_in: 129_600 })
        : Response.json({ error: 'invalid_client' }, { status: 401 });
    }
    if (request.headers.get('authorization') !== 'Bearer token') return new Response(null, { status: 401 });
    return interfere?.(url) ?? pageOf(rows, url);
  });

  function read(airports: string[], time: string, settings: Partial<Settings> = {}) {
    const now = new Date(time);
    return lufthansa({
      LUFTHANSA_URL: vendor.url,
      LUFTHANSA_CLIENT_ID: 'id',
      LUFTHANSA_CLIENT_SECRET: 'secret',
      LUFTHANSA_CALLS_PER_SECOND: 1000,
      ...settings,
    } as Settings).read({ airports, now, ...scanWindow(now) });
  }
  return { ...vendor, read };
}
