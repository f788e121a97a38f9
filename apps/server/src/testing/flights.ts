import { serve } from '@hono/node-server';
import type { FlightRecord } from '@spotter/domain/sightings/flight-record';
import { once } from 'node:events';
import type { Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { provide } from '../core/context.ts';
import { flightSources } from '../features/sightings/jobs.ts';
import { withinWindow, type FlightSource } from '../services/flights/source.ts';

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
  const server = serve({
    fetch: (request) => (requests.push(request), answer(new URL(request.url), request)),
    hostname: '127.0.0.1',
    port: 0,
  }) as Server;
  await once(server, 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    requests,
    [Symbol.dispose]: () => server.close().closeAllConnections(),
  };
}
