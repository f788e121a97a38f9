import { registrationKey } from '../aircraft/registration.ts';
import type { Entry } from '../logbook/entry.ts';
import { berlinClockOf } from '../time/berlin.ts';
import { MINUTE_MS } from '../time/units.ts';

/** More than an estimate moves, and less than a turnaround. */
const SAME_PASS_MS = 20 * MINUTE_MS;

const wallTime = (clock: string) => Date.parse(`${clock.slice(0, 16).replace(' ', 'T')}Z`);

/** The log line of an aircraft's pass at about that time. A post is not the fence's to take back. */
export const entryFor = (entries: Entry[], registration: string, at: string | number) =>
  entries.find(
    (entry) =>
      !entry.postId &&
      registrationKey(entry.registration ?? '') === registrationKey(registration) &&
      Math.abs(wallTime(`${entry.day}T${entry.time}`) - wallTime(berlinClockOf(at))) <= SAME_PASS_MS,
  );
