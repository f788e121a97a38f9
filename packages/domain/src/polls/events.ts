import { liveEvent } from '../api/live-event.ts';

/** On the `community` topic. */
export const pollChanged = liveEvent<{ id: string; counts: number[]; closesAt: string; closed: boolean }>(
  'poll-changed',
);
