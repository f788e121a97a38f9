import { defineBroadcast } from '../api/broadcast.ts';

/** The member's role, premium, suspension or deletion request has changed. */
export const standingChanged = defineBroadcast<Record<string, never>>('standing-changed');

/** One of the member's devices was signed out. */
export const sessionEnded = defineBroadcast<{ sessionId: string }>('session-ended');
