import { z } from 'zod';
import { fetchJson } from '../fetch-json.ts';
import type { AircraftFeed } from './aircraft-feed.ts';
import { readAircraftJson } from './aircraft-json.ts';

/** An own readsb or dump1090, which lists all that it hears. */
export const receiver = (url: string): AircraftFeed => ({
  name: 'receiver',
  listsAll: true,
  async sweep() {
    const { reports } = readAircraftJson(await fetchJson(url, z.unknown()));
    return { reports, problems: reports.length > 0 ? [] : ['The receiver hears no aircraft.'] };
  },
});
