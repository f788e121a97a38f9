import { MINUTE_MS } from '../time/units.ts';

/** Photos of an aircraft that lie this close to a log line belong to it: from the gate to the runway. */
export const ONE_SIGHTING_MS = 30 * MINUTE_MS;
