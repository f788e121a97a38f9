import { liveEvent } from '../api/live-event.ts';

/** On the `community` topic. */
export const scanFinished = liveEvent<Record<string, never>>('sightings.scanned');
