import { registrationKey } from '../../aircraft/registration.ts';
import type { Point } from '../../api/schemas.ts';
import { berlinClockOf, berlinDayAndTimeOf, berlinInstantOf } from '../../time/berlin.ts';
import type { NewEntry } from '../changes.ts';
import type { Entry } from '../entry.ts';
import { ONE_SIGHTING_MS } from '../one-sighting.ts';

/** A burst whose aircraft the member has confirmed. */
export interface Seen {
  /** For its line, unless its flight has an id. */
  id: string;
  registration: string;
  /** By the corrected clock. */
  at: number;
  flight?: { id?: string; flightNo: string | null };
  type?: string;
  airline?: string;
  location: Point | null;
}

type Line = NewEntry & Partial<Pick<Entry, 'postId'>>;

function shows(line: Line, { registration, flight, at }: Seen, airport: string | null) {
  if (registrationKey(line.registration) !== registrationKey(registration)) return false;
  if (line.id === flight?.id) return true;
  const differ = (a?: string | null, b?: string | null) =>
    a && b && a.replace(/ /g, '') !== b.replace(/ /g, '');
  if (differ(line.flightNo, flight?.flightNo) || differ(line.airport, airport)) return false;
  if (!line.time) return berlinClockOf(at).startsWith(line.day);
  return Math.abs(berlinInstantOf(`${line.day}T${line.time.slice(0, 5)}:00`) - at) <= ONE_SIGHTING_MS;
}

/**
 * One line for each sighting, however many bursts show it, and none for what is `logged` already: such a line only
 * gains the photos' place. `entryIds` has the line of each of `seen`.
 */
export function linesOf(seen: Seen[], logged: Entry[], airport: string | null) {
  const lines = logged.flatMap(({ registration, ...entry }): Line[] =>
    registration ? [{ ...entry, registration }] : [],
  );
  const added: Line[] = [];
  const located: { id: string; location: Point }[] = [];

  function add({ id, registration, at, flight, type, airline }: Seen) {
    // The flight's own id, as with "Seen it", so that neither can log it a second time.
    const ownId = flight?.id && !logged.some((entry) => entry.id === flight.id) ? flight.id : id;
    const line: Line = {
      id: ownId,
      registration,
      ...berlinDayAndTimeOf(at),
      airport,
      type,
      airline,
      flightNo: flight?.flightNo,
    };
    lines.push(line);
    added.push(line);
    return line;
  }

  const entryIds = seen.map((sighting) => {
    const line = lines.find((each) => shows(each, sighting, airport)) ?? add(sighting);
    if (sighting.location && !line.location && !line.postId) {
      line.location = sighting.location;
      if (!added.includes(line)) located.push({ id: line.id, location: sighting.location });
    }
    return line.id;
  });
  return { added, located, entryIds };
}
