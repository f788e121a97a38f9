import type { Airport } from '../aircraft/airport.ts';
import type { Leg } from '../legs/leg.ts';
import { advance } from './advance.ts';
import { aim } from './bound.ts';
import { isWithinReach, type Report } from './report.ts';
import type { Airframe, Flight, Followed, Track } from './track.ts';

interface Circumstances {
  airframe: Airframe;
  route: (Airport | undefined)[];
  /** Somebody wants to hear that it is in the air, even if nobody saw it leave. */
  awaitsTakeOff: boolean;
}

/** Works an aircraft's new reports, in order of time, into its track. `flights` are those that have changed. */
export function follow(
  known: Followed | undefined,
  reports: (Report & Pick<Followed, 'heardBy'>)[],
  { airframe, route, awaitsTakeOff }: Circumstances,
) {
  let track: Track | null = known?.track ?? null;
  let heardBy = known?.heardBy ?? 'feed';
  const flights: Flight[] = [];

  for (const report of reports) {
    // The operator's feed overrules a track that members' receivers have led astray.
    const isAstray =
      track && heardBy === 'member' && report.heardBy === 'feed' && !isWithinReach(track.last, report.fix);
    const next = advance(isAstray ? null : track, report.fix, report.callsign);
    if (next !== track) heardBy = report.heardBy;
    if (next?.flight?.landing && next.flight !== track?.flight) flights.push(next.flight);
    track = next;
  }
  if (!track) return undefined;

  track = aim(track, airframe, route);
  if (awaitsTakeOff && track.flight && !track.flight.takeOff && !track.last.onGround)
    track = { ...track, flight: { ...track.flight, takeOff: new Date(track.last.time).toISOString() } };
  if (track.flight?.takeOff && !track.flight.landing && track.flight !== known?.track.flight)
    flights.push(track.flight);
  return { track, heardBy, flights };
}

export const legsOf = ({ registration, type }: Airframe, flights: Flight[]): Leg[] =>
  registration ? flights.map((flight) => ({ ...flight, registration, typeIcao: type, flightNo: null })) : [];
