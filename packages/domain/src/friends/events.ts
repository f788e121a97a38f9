import { liveEvent } from '../api/live-event.ts';

/** A request was made, accepted or ended. Both members get it. */
export const friendsChanged = liveEvent<Record<string, never>>('friends-changed');
