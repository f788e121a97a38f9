import { scanHorizon } from '@spotter/domain/sightings/day';
import { direction, type Direction } from '@spotter/domain/sightings/flight-record';
import { berlinClockOf } from '@spotter/domain/time/berlin';
import { HOUR_MS } from '@spotter/domain/time/units';
import { z } from 'zod';
import type { Settings } from '../../core/settings/index.ts';
import { fetchJson, VendorRefusal } from '../fetch-json.ts';
import { readLufthansaPage } from './lufthansa-board.ts';
import { pacedCalls, type AirportBoard, type Verdict } from './paced-calls.ts';
import type { FlightSource } from './source.ts';

const BOARDS = { arr: 'arrivals', dep: 'departures' };
const WINDOW_MS = 4 * HOUR_MS;
/** A board is asked for by the schedule, and a late flight must stay on it. */
const LATE_MS = 2 * HOUR_MS;
/** The description allows 100, but users of the service report pages of 50 at most. */
const PAGE_ROWS = 50;
/** Several times what the busiest airport has in four hours. */
const MOST_ROWS = 1000;
const CALLS_PER_HOUR = 1000;

const tokenAnswer = z.object({ access_token: z.string() });

/** The gateway answers 403 to a burst, to a used-up hour and to a bad key, and only its words tell them apart. */
function judge(refusal: VendorRefusal): Verdict {
  if ([429, 503].includes(refusal.status) || /per second/i.test(refusal.reason())) return 'busy';
  if (/rate limit/i.test(refusal.reason())) return 'spent';
  return [401, 403].includes(refusal.status) ? 'denied' : undefined;
}

/** An empty board, or a page past its end, is a 404. */
function unlessEmpty(error: unknown) {
  if (error instanceof VendorRefusal && error.status === 404) return null;
  throw error;
}

/** By the airport's clock, which is Berlin's all over the region. */
function windowsAt(now: Date) {
  const start = +now - LATE_MS;
  const length = Math.ceil((+scanHorizon(now) - start) / WINDOW_MS);
  return Array.from({ length }, (_, index) => berlinClockOf(start + index * WINDOW_MS).slice(0, 16));
}

export function lufthansa(settings: Settings): FlightSource {
  const base = settings.LUFTHANSA_URL ?? 'https://api.lufthansa.com/v1';

  async function signIn() {
    if (!settings.LUFTHANSA_CLIENT_ID || !settings.LUFTHANSA_CLIENT_SECRET)
      throw new Error('Set both LUFTHANSA_CLIENT_ID and LUFTHANSA_CLIENT_SECRET.');
    const body = new URLSearchParams({
      client_id: settings.LUFTHANSA_CLIENT_ID,
      client_secret: settings.LUFTHANSA_CLIENT_SECRET,
      grant_type: 'client_credentials',
    });
    const token = await fetchJson(`${base}/oauth/token`, tokenAnswer, { method: 'POST', body });
    return { authorization: `Bearer ${token.access_token}` };
  }

  return {
    name: 'lufthansa',
    kind: 'timetable',
    async read({ airports, now }) {
      // A token for each scan costs one call in several hundred, and can never have expired.
      const headers = await signIn();
      const calls = pacedCalls(settings.LUFTHANSA_CALLS_PER_SECOND, judge);
      let spent = 1;

      function fetchPage(path: string, offset: number) {
        if (++spent >= CALLS_PER_HOUR)
          calls.stop("The hour's quota is spent. Set SCAN_AIRPORTS to need less.");
        const query = `serviceType=all&limit=${PAGE_ROWS}&offset=${offset}`;
        return fetchJson(`${base}/operations/flightstatus/${path}?${query}`, z.unknown(), {
          headers,
          seconds: 30,
        }).catch(unlessEmpty);
      }

      async function readBoard(airport: string, side: Direction, from: string) {
        const board: AirportBoard = { flights: [], problems: [] };
        for (let offset = 0; offset < MOST_ROWS;) {
          const answer = await calls.call(() => fetchPage(`${BOARDS[side]}/${airport}/${from}`, offset));
          if (!answer) break;
          const { flights, problems, rows, total } = readLufthansaPage(answer, airport, side);
          board.flights.push(...flights);
          board.problems.push(...problems);
          offset += rows;
          if (rows === 0 || (total === undefined ? rows < PAGE_ROWS : offset >= total)) break;
        }
        return board;
      }

      return calls.collect(
        windowsAt(now).flatMap((from) =>
          airports.flatMap((airport) =>
            direction.options.map((side) => [airport, readBoard(airport, side, from)] as const),
          ),
        ),
      );
    },
  };
}
