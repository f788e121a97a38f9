import { secondsInDay } from 'date-fns/constants';
import { z } from 'zod';
import type { Settings } from '../../core/settings/index.ts';
import { fetchJson, VendorRefusal } from '../fetch-json.ts';
import type { AircraftFeed, Watchlist } from './aircraft-feed.ts';
import { readAircraftJson, type TrackedAircraft } from './aircraft-json.ts';
import { describeFailure } from './failure.ts';

const ITEMS_PER_CALL = 100;
/** Airlines cannot be looked up, so they are found in two circles that cover the region and its approaches. */
const REGION = ['point/51.6/9.2/250', 'point/47.6/12.0/250'];
/** Sweeps further apart than this would miss short flights altogether. */
const LONGEST_PAUSE_SECONDS = 30 * 60;
const QUOTA_SHARE = 0.95;

function lookups(by: string, items: string[]) {
  // The service refuses a whole list for one odd character, such as the plus in a military serial.
  const plain = items.filter((item) => /^[A-Z0-9-]+$/.test(item));
  return Array.from({ length: Math.ceil(plain.length / ITEMS_PER_CALL) }, (_, index) => {
    return `${by}/${plain.slice(index * ITEMS_PER_CALL, (index + 1) * ITEMS_PER_CALL).join(',')}`;
  });
}

const callsFor = ({ registrations, types, airlines, callsigns }: Watchlist) => [
  ...lookups('reg', registrations),
  ...lookups('type', types),
  ...lookups('callsign', callsigns),
  ...(airlines.length > 0 ? REGION : []),
];

export function adsbLol(settings: Settings): AircraftFeed {
  const { ADSB_LOL_URL: url = 'https://api.adsb.lol', ADSB_LOL_KEY: key } = settings;
  const secondsPerCall =
    secondsInDay / ((settings.ADSB_LOL_CALLS_PER_DAY ?? (key ? 1000 : 500)) * QUOTA_SHARE);

  return {
    name: 'adsb.lol',
    async sweep(watchlist) {
      const wanted = callsFor(watchlist);
      const calls = wanted.slice(0, Math.floor(LONGEST_PAUSE_SECONDS / secondsPerCall));
      const aircraft: TrackedAircraft[] = [];
      const problems =
        calls.length < wanted.length
          ? [`The quota allows ${calls.length} of ${wanted.length} look-ups. A key raises it.`]
          : [];
      let pauseSeconds = 0;
      // One after another: the service answers parallel calls with 429.
      for (const call of calls) {
        pauseSeconds += secondsPerCall;
        try {
          const answer = await fetchJson(`${url}/v2/${call}`, z.unknown(), {
            headers: key ? { 'x-api-key': key } : {},
          });
          aircraft.push(...readAircraftJson(answer));
        } catch (error) {
          problems.push(describeFailure(error));
          if (error instanceof VendorRefusal && [401, 403, 429].includes(error.status)) {
            pauseSeconds = Math.max(
              pauseSeconds,
              Math.min(error.retryAfterSeconds ?? LONGEST_PAUSE_SECONDS, secondsInDay),
            );
            break;
          }
        }
      }
      return { aircraft, problems, pauseSeconds };
    },
  };
}
