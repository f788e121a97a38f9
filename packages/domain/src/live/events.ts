import { liveEvent } from '../api/live-event.ts';

/** On the `community` topic. */
export const streamsChanged = liveEvent<Record<string, never>>('streams-changed');
