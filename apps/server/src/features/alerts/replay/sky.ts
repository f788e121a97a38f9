import { normalizeFlightNumber } from '@spotter/domain/sightings/flight-number';
import { MINUTE_MS } from '@spotter/domain/time/units';
import type { Db } from '../../../core/database/connect.ts';
import type { AircraftFeed } from '../../../services/flights/aircraft-feed.ts';
import { readAircraftJson } from '../../../services/flights/aircraft-json.ts';
import { replaceRoutes } from '../../positions/jobs.ts';
import type { Recording } from './recording.ts';

/** A landing out of hearing is concluded within this time of the last position. */
const AFTERMATH_MS = 15 * MINUTE_MS;

export const addRoutes = (db: Db, routes: Recording['routes']) =>
  replaceRoutes(
    db,
    routes.map(({ callsign, airports }) => ({
      callsign: normalizeFlightNumber(callsign) ?? callsign,
      airline: null,
      airports,
    })),
  );

/** An own receiver that hears what the recording says. `fail` throws while it is out of order. */
export function recordedReceiver(positions: Recording['positions'], fail: () => void) {
  const coming = positions.toSorted((a, b) => b.at - a.at);
  let lastHeard = -Infinity;
  const feed: AircraftFeed = {
    name: 'receiver',
    listsAll: true,
    async sweep(now) {
      const due = coming.splice(coming.findLastIndex(({ at }) => at > +now) + 1).reverse();
      lastHeard = due[0] ? +now : lastHeard;
      fail();
      return {
        reports: due.flatMap(({ at, aircraft }) => readAircraftJson({ now: at, ac: aircraft }).reports),
        problems: [],
      };
    },
  };
  /** Quiet minutes are skipped, since a recording can span months. */
  const isBusyAt = (time: number) =>
    (coming.at(-1)?.at ?? Infinity) <= time || time - lastHeard <= AFTERMATH_MS;
  return { feed, isBusyAt };
}
