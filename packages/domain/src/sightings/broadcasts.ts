import { defineBroadcast } from '../api/broadcast.ts';

/** On the `community` topic. */
export const scanFinished = defineBroadcast<Record<string, never>>('sightings.scanned');
