import { defineBroadcast } from '../api/broadcast.ts';

/** On the `lounge` topic. */
export const showChanged = defineBroadcast<Record<string, never>>('show-changed');
