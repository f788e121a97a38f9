import { z } from 'zod';
import { fetchJson } from '../fetch-json.ts';
import type { AircraftFeed } from './aircraft-feed.ts';
import { readAircraftJson } from './aircraft-json.ts';

/** An own readsb or dump1090, which lists all that it hears. */
export const receiver = (url: string): AircraftFeed => ({
  name: 'receiver',
  sweep: async () => ({
    aircraft: readAircraftJson(await fetchJson(url, z.unknown())),
    problems: [],
    pauseSeconds: 0,
  }),
});
