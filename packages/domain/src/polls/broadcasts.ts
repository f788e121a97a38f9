import { defineBroadcast } from '../api/broadcast.ts';

/** On the `community` topic. */
export const pollChanged = defineBroadcast<{
  id: string;
  counts: number[];
  closesAt: string;
  closed: boolean;
}>('poll-changed');
