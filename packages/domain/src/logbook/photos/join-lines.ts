import { registrationKey } from '../../aircraft/registration.ts';
import type { Point } from '../../api/schemas.ts';
import { entryOf } from '../../lists/entry-of.ts';
import { ONE_SIGHTING_MS } from '../one-sighting.ts';

/** One aircraft at one time and place: a log line, or an aircraft in a photo. */
export interface Sighted {
  registration: string;
  day: string;
  time: string | null;
  airport: string | null;
  location: Point | null;
}

type Line = Sighted & { id: string };

const clockOf = (time: string) => Date.parse(`1970-01-01T${time}Z`);

/** What one of the two leaves open contradicts nothing, but counts as the farthest that still fits. */
function msApart(line: Sighted, shot: Sighted) {
  if (line.airport && shot.airport && line.airport !== shot.airport) return Infinity;
  return line.time && shot.time ? Math.abs(clockOf(line.time) - clockOf(shot.time)) : ONE_SIGHTING_MS;
}

const dayKey = ({ registration, day }: Sighted) => `${registrationKey(registration)} ${day}`;

/** In order of time. Those with none come last, so that they join a line that has one. */
export const byCapture = (a: Pick<Sighted, 'day' | 'time'>, b: Pick<Sighted, 'day' | 'time'>) => {
  const [first, second] = [a.day + (a.time ?? 'none'), b.day + (b.time ?? 'none')];
  return Number(first > second) - Number(first < second);
};

/**
 * Gives each shot the nearest line of its aircraft, and adds one where there is none. A line with no point takes
 * its first photo's, which `lent` then holds.
 */
export function joinLines<Shot extends Sighted>(shots: Shot[], logged: Line[], newId: () => string) {
  const linesByDay = new Map<string, Line[]>();
  const file = (line: Line) => entryOf(linesByDay, dayKey(line), () => []).push(line);
  for (const line of logged) file({ ...line });
  const added = new Set<Line>();

  function add({ registration, day, time, airport, location }: Sighted) {
    const line = { id: newId(), registration, day, time, airport, location };
    added.add(line);
    file(line);
    return line;
  }

  const joins = [...shots].sort(byCapture).map((shot) => {
    const [line = add(shot)] = (linesByDay.get(dayKey(shot)) ?? [])
      .filter((each) => msApart(each, shot) <= ONE_SIGHTING_MS)
      .sort((a, b) => msApart(a, shot) - msApart(b, shot));
    const lent = line.location || added.has(line) ? null : shot.location;
    line.location ??= shot.location;
    if (added.has(line)) line.airport ??= shot.airport;
    return { shot, entryId: line.id, lent };
  });
  return { added: [...added], joins };
}
