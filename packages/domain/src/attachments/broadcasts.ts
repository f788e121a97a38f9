import { defineBroadcast } from '../api/broadcast.ts';

/** To the owner, when processing has ended. */
export const attachmentProcessed = defineBroadcast<{ id: string; status: 'ready' | 'failed' }>(
  'attachment.processed',
);
