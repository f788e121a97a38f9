import { liveEvent } from '../api/live-event.ts';

/** On the `lounge` topic. */
export const showChanged = liveEvent<Record<string, never>>('show-changed');
