import { setTimeout as pause } from 'node:timers/promises';
import { scanHorizon } from '@spotter/domain/sightings/day';
import { MINUTE_MS } from '@spotter/domain/time/units';
import { z } from 'zod';
import type { Settings } from '../../core/settings/index.ts';
import { fetchJson, VendorRefusal } from '../fetch-json.ts';
import { readAeroDataBoxBoard, type AirportBoard } from './aerodatabox-board.ts';
import { describeFailure } from './failure.ts';
import type { FlightSource } from './source.ts';

const RAPID_API_HOST = 'aerodatabox.p.rapidapi.com';
const CHANNELS = {
  rapidapi: {
    url: `https://${RAPID_API_HOST}`,
    headers: (key: string) => ({ 'X-RapidAPI-Key': key, 'X-RapidAPI-Host': RAPID_API_HOST }),
  },
  apimarket: {
    url: 'https://prod.api.market/api/v1/aedbx/aerodatabox',
    headers: (key: string) => ({ 'x-api-market-key': key }),
  },
  direct: { url: 'https://api.aerodatabox.com', headers: (key: string) => ({ 'X-Api-Key': key }) },
};
const MAX_WINDOW_MINUTES = 720;
const KEY_REFUSED = [401, 403];

/** Each call is paid for, so this source reads only as far as a scan must see. */
function windowsAt(now: Date) {
  const minutes = Math.ceil((+scanHorizon(now) - +now) / MINUTE_MS);
  return Array.from({ length: Math.ceil(minutes / MAX_WINDOW_MINUTES) }, (_, index) => {
    const offset = index * MAX_WINDOW_MINUTES;
    return {
      offsetMinutes: String(offset),
      durationMinutes: String(Math.min(MAX_WINDOW_MINUTES, minutes - offset)),
    };
  });
}

export function aeroDataBox(key: string, settings: Settings): FlightSource {
  const channel = CHANNELS[settings.AERODATABOX_CHANNEL];
  const spacingMs = 1000 / settings.AERODATABOX_CALLS_PER_SECOND;

  async function readWindow(airport: string, window: Record<string, string>) {
    const query = new URLSearchParams({
      ...window,
      withLeg: 'true',
      withCodeshared: 'false',
      withCancelled: 'true',
    });
    const url = `${settings.AERODATABOX_URL ?? channel.url}/flights/airports/iata/${airport}?${query}`;
    const answer = await fetchJson(url, z.unknown(), { headers: channel.headers(key), seconds: 30 });
    return readAeroDataBoxBoard(answer ?? {}, airport);
  }

  return {
    name: 'aerodatabox',
    kind: 'timetable',
    async read({ airports, now }) {
      const boards: Promise<AirportBoard>[] = [];
      let refusal: VendorRefusal | undefined;
      let answered = 0;
      // Calls start at the plan's rate and do not wait for each other, so an airport that hangs holds up no other.
      for (const window of windowsAt(now)) {
        for (const airport of airports) {
          if (boards.length > 0) await pause(spacingMs);
          if (refusal && answered === 0 && boards.length >= 3) throw refusal;
          const board = readWindow(airport, window).then(
            (read) => (answered++, read),
            (error: unknown) => {
              if (error instanceof VendorRefusal && KEY_REFUSED.includes(error.status)) refusal = error;
              return { flights: [], problems: [`${airport}: ${describeFailure(error)}`] };
            },
          );
          boards.push(board);
        }
      }
      const read = await Promise.all(boards);
      const problems = read.flatMap((board) => board.problems);
      if (answered === 0 && problems.length > 0) throw new Error(problems[0]);
      return { flights: read.flatMap((board) => board.flights), problems };
    },
  };
}
