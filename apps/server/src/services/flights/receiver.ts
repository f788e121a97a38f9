import type { AircraftFeed } from './aircraft-feed.ts';
import { readAircraftJson } from './aircraft-json.ts';
import { callVendor } from './vendor-call.ts';

/** An own readsb or dump1090, which lists all that it hears. */
export const receiver = (url: string): AircraftFeed => ({
  name: 'receiver',
  sweep: async () => ({
    aircraft: readAircraftJson(await (await callVendor(url)).json()),
    problems: [],
    pauseSeconds: 0,
  }),
});
