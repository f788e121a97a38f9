import { scanHorizon } from '@spotter/domain/sightings/day';
import { DAY_MS, MINUTE_MS } from '@spotter/domain/time/units';
import { z } from 'zod';
import type { Settings } from '../../core/settings/index.ts';
import { fetchJson, type VendorRefusal } from '../fetch-json.ts';
import { readAeroDataBoxBoard } from './aerodatabox-board.ts';
import { pacedCalls, type Verdict } from './paced-calls.ts';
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

/** The gateway answers 429 both to a burst and to a used-up plan, and only its words tell them apart. */
function judge(refusal: VendorRefusal): Verdict {
  if (refusal.status === 429) return /quota/i.test(refusal.reason()) ? 'spent' : 'busy';
  if (refusal.status === 503) return 'busy';
  return [401, 403].includes(refusal.status) ? 'denied' : undefined;
}

/** When a plan with no units left is worth asking again. Past that point, a paid plan bills each call. */
function spentUntil(headers: Headers, now: Date) {
  const remaining = headers.get('x-ratelimit-api-units-remaining');
  if (!remaining || !(Number(remaining) <= 0)) return null;
  const resetMs = Number(headers.get('x-ratelimit-api-units-reset')) * 1000;
  return new Date(+now + Math.min(resetMs || DAY_MS, DAY_MS));
}

export function aeroDataBox(key: string, settings: Settings): FlightSource {
  const channel = CHANNELS[settings.AERODATABOX_CHANNEL];
  let restsUntil: Date | null = null;

  return {
    name: 'aerodatabox',
    kind: 'timetable',
    async read({ airports, now }) {
      const calls = pacedCalls(settings.AERODATABOX_CALLS_PER_SECOND, judge);
      function restIfSpent() {
        if (restsUntil && restsUntil > now)
          calls.stop(`The quota is spent. The next try is after ${restsUntil.toISOString()}.`);
      }

      async function readWindow(airport: string, window: Record<string, string>) {
        const query = new URLSearchParams({
          ...window,
          withLeg: 'true',
          withCodeshared: 'false',
          withCancelled: 'true',
        });
        const url = `${settings.AERODATABOX_URL ?? channel.url}/flights/airports/iata/${airport}?${query}`;
        const answer = await fetchJson(url, z.unknown(), {
          headers: channel.headers(key),
          seconds: 30,
          onHeaders(headers) {
            restsUntil = spentUntil(headers, now) ?? restsUntil;
            restIfSpent();
          },
        });
        return readAeroDataBoxBoard(answer ?? {}, airport);
      }

      restIfSpent();
      return calls.collect(
        windowsAt(now).flatMap((window) =>
          airports.map((airport) => [airport, calls.call(() => readWindow(airport, window))] as const),
        ),
      );
    },
  };
}
