import { liveEvent } from '../api/live-event.ts';

/** The member's role, premium, suspension or deletion request has changed. */
export const standingChanged = liveEvent<Record<string, never>>('standing-changed');
