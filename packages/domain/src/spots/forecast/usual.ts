import { airlineOfFlight } from '../../aircraft/airlines.ts';
import { entryOf } from '../../lists/entry-of.ts';
import type { UsualArrival } from './week.ts';

export const USUAL_WEEKS = 4;
/** Landings this close to the middle one are at its time. */
const SAME_TIME_MINUTES = 90;

/** A past landing of a special livery or a rare type, by the airport's clock. */
export interface PastLanding {
  day: string;
  minute: number;
  registration: string;
  livery: string | null;
  typeIcao: string | null;
  flight: string | null;
  from: string | null;
}

const dayCountOf = (landings: PastLanding[]) => new Set(landings.map(({ day }) => day)).size;

function clockOf(minute: number) {
  const rounded = (Math.round(minute / 5) * 5) % (24 * 60);
  return [Math.floor(rounded / 60), rounded % 60].map((part) => String(part).padStart(2, '0')).join(':');
}

/** What came on most of the `ofDays` days that these landings are from, by time. */
export function usualAmong(landings: PastLanding[], ofDays: number): UsualArrival[] {
  const groups = new Map<string, PastLanding[]>();
  for (const each of landings) {
    const key = each.livery ? each.registration : `${each.flight ?? each.registration} ${each.typeIcao}`;
    entryOf(groups, key, () => []).push(each);
  }
  const isUsual = (some: PastLanding[]) => dayCountOf(some) > ofDays / 2;
  return [...groups.values()]
    .filter(isUsual)
    .map((group) => {
      const middle = group.sort((a, b) => a.minute - b.minute)[group.length >> 1] as PastLanding;
      const { registration, livery, typeIcao, flight, from, minute } = middle;
      const alike = group.filter((each) => Math.abs(each.minute - minute) <= SAME_TIME_MINUTES);
      return {
        registration: livery && registration,
        livery,
        typeIcao,
        airlineIcao: airlineOfFlight(flight)?.icao ?? null,
        from: isUsual(alike.filter((each) => each.from === from)) ? from : null,
        time: isUsual(alike) ? clockOf(minute) : null,
        days: dayCountOf(group),
        ofDays,
      };
    })
    .sort((a, b) => (a.time ?? '99').localeCompare(b.time ?? '99'));
}
