import { liveEvent } from '../api/live-event.ts';

/** To the author, when processing has ended. */
export const postProcessed = liveEvent<{ id: string; status: 'published' | 'failed' }>('post.processed');
