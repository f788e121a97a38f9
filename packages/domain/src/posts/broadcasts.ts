import { defineBroadcast } from '../api/broadcast.ts';

/** To the author, when processing has ended. */
export const postProcessed = defineBroadcast<{ id: string; status: 'published' | 'failed' }>(
  'post.processed',
);
