import { liveEvent } from '../api/live-event.ts';

/** To the owner, when processing has ended. */
export const attachmentProcessed = liveEvent<{ id: string; status: 'ready' | 'failed' }>(
  'attachment.processed',
);
