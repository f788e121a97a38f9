import { KM_PER_NAUTICAL_MILE, LEVEL_FEET_PER_MINUTE } from '../positions/report.ts';
import type { Track } from '../positions/track.ts';
import { iso } from '../time/iso.ts';
import { HOUR_MS, MINUTE_MS } from '../time/units.ts';
import type { NearbyAircraft } from './sky.ts';

const RECENT_MS = 15 * MINUTE_MS;
const APPROACH_KNOTS = 140;

/** What an aircraft is doing at this airport, to the second once it is on a runway's centre line. */
export function movementAt(airport: string, track: Track): NearbyAircraft['movement'] {
  const { last, flight, bound } = track;
  const isRecent = (time?: string | null): time is string =>
    !!time && last.time - Date.parse(time) <= RECENT_MS;
  const other = (code?: string | null) => (code && code !== airport ? code : null);
  const arrival = { direction: 'arr', farAirport: other(flight?.planned?.from ?? flight?.from) } as const;
  const departure = { direction: 'dep', farAirport: other(flight?.planned?.to) } as const;
  const linedUp =
    track.linedUp?.airport === airport && track.linedUp.time === last.time ? track.linedUp : null;
  const climbs = (last.feetPerMinute ?? 0) > LEVEL_FEET_PER_MINUTE;

  if (last.onGround) {
    if (flight?.to === airport && isRecent(flight.landing))
      return { ...arrival, at: flight.landing, runway: flight.landingRunway };
    return linedUp && { ...departure, at: iso(last.time), runway: linedUp.runway };
  }
  if (linedUp && !climbs && linedUp.pastThresholdKm < 1) {
    const hours = -linedUp.pastThresholdKm / ((last.knots || APPROACH_KNOTS) * KM_PER_NAUTICAL_MILE);
    return { ...arrival, at: iso(last.time + hours * HOUR_MS), runway: linedUp.runway };
  }
  if (bound?.airport === airport) return { ...arrival, at: bound.at, runway: null };
  if (flight?.from === airport && isRecent(flight.takeOff))
    return { ...departure, at: flight.takeOff, runway: flight.takeOffRunway };
  return null;
}
