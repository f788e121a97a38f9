import { defineBroadcast } from '../api/broadcast.ts';

/** A request was made, accepted or ended. Both members get it. */
export const friendsChanged = defineBroadcast<Record<string, never>>('friends-changed');
