import type { FlightRecord } from '@spotter/domain/sightings/flight-record';
import { provide } from '../core/context.ts';
import { flightSources } from '../features/sightings/jobs.ts';
import { withinWindow, type FlightSource } from '../services/flights/source.ts';
import { serveOnLoopback } from './loopback.ts';

/** A timetable that shows what a test has put on it, or fails with the error that it was given. */
export function fakeTimetable(flights: FlightRecord[] = []) {
  let board: FlightRecord[] | Error = flights;
  const source: FlightSource = {
    name: 'test',
    kind: 'timetable',
    async read(request) {
      if (board instanceof Error) throw board;
      return { flights: withinWindow(board, request) };
    },
  };
  return { services: [provide(flightSources, [source])], show: (next: typeof board) => void (board = next) };
}

/** A Lufthansa A320 landing in Frankfurt, unless told otherwise. */
export const flight = (
  flightNo: string,
  scheduledAt: string,
  details: Partial<FlightRecord> = {},
): FlightRecord => ({
  airport: 'FRA',
  direction: 'arr',
  type: 'A320',
  flightNo,
  scheduledAt,
  ...details,
});

/** A flight data vendor on loopback, whose answer depends on what is asked. */
export async function startFlightVendor(
  answer: (url: URL, request: Request) => Response | Promise<Response>,
) {
  const requests: Request[] = [];
  const { url, stop } = await serveOnLoopback((request) => {
    requests.push(request);
    return answer(new URL(request.url), request);
  });
  return { url, requests, [Symbol.dispose]: stop };
}
