import { chatLane } from '@spotter/domain/chat/changes';
import type { MessageInput } from '@spotter/domain/chat/endpoints';
import { newId } from '@/platform/data/new-id';
import { queueWrite, useOutbox, type Upload } from '@/platform/outbox';
import { useTexts } from './texts';

export type Draft = Partial<Omit<MessageInput, 'conversationId'>>;

/** A conversation, or a member whose conversation this device does not know yet. */
export type Addressee = { conversationId: string } | { recipientId: string };

export const idOf = (to: Addressee) => ('conversationId' in to ? to.conversationId : to.recipientId);

/** `preview` stands for the message while it waits. */
export function sendMessage(to: Addressee, draft: Draft, preview: string, upload?: Upload) {
  const id = newId();
  const options = { id, uploads: upload && [upload], label: useTexts.translate('message'), meta: preview };
  return 'conversationId' in to
    ? queueWrite('PUT /messages/:id', { params: { id }, body: { ...to, ...draft } }, options)
    : queueWrite('PUT /direct-messages/:id', { params: { id }, body: { ...to, ...draft } }, options);
}

/** Oldest first. `peerId` adds what was written to that member before this device knew their conversation. */
export const useUnsentMessages = (conversationId: string, peerId?: string) =>
  useOutbox<string>(chatLane('')).filter(
    ({ call }) =>
      (call?.key === 'PUT /messages/:id' && call.request.body.conversationId === conversationId) ||
      (call?.key === 'PUT /direct-messages/:id' && call.request.body.recipientId === peerId),
  );
