import { defineBroadcast } from '../api/broadcast.ts';

/** On the `community` topic. */
export const streamsChanged = defineBroadcast<Record<string, never>>('streams-changed');
