import { NOTHING, type Change, type Changes } from '../api/change.ts';
import { defineRecords, inPages, itself } from '../api/records.ts';
import { withAnswer } from '../events/changes.ts';
import type { chatEndpoints, Conversation, Message } from './endpoints.ts';

export const conversations = defineRecords<Conversation>('conversations', {
  'GET /conversations': inPages(),
  'GET /conversations/:id': itself(),
});

export const messages = defineRecords<Message>('messages', {
  'GET /conversations/:id/messages': inPages({
    takes: ({ conversationId }, { params }) => conversationId === params.id,
    order: (a, b) => b.seq - a.seq,
  }),
});

const LISTS = ['GET /conversations', 'GET /conversations/unread'] as const;

export const chatLane = (id: string) => `chat:${id}`;

// A file gets its own lane, so that it holds up no text.
const messageLane = (id: string, { attachmentId }: { attachmentId?: string }) =>
  chatLane(id) + (attachmentId ? ':files' : '');

const mute = (muted: boolean) =>
  ({
    lane: ({ params }) => `mute:${params.id}`,
    latestOnly: true,
    outdates: ['GET /conversations/unread'],
    shows: ({ params }) => [conversations.change(params.id, () => ({ muted }))],
  }) satisfies Change<'PUT /conversations/:id/mute'>;

export const chatChanges = {
  'PUT /members/:id/conversation': NOTHING,
  'PUT /groups/:id': { outdates: ['GET /conversations', 'GET /conversations/:id'] },
  'PATCH /groups/:id': { outdates: ['GET /conversations/*'] },
  'DELETE /groups/:id/members/:memberId': { outdates: ['GET /conversations/*'] },
  'PUT /conversations/:id/read': { outdates: LISTS },
  'PUT /conversations/:id/mute': mute(true),
  'DELETE /conversations/:id/mute': mute(false),
  'PUT /conversations/:id/membership': {
    outdates: LISTS,
    shows: ({ params }) => [conversations.change(params.id, () => ({ isRequest: false }))],
  },
  'DELETE /conversations/:id/membership': {
    lane: ({ params }) => chatLane(params.id),
    outdates: [...LISTS, 'GET /events/*'],
    // An event's chat has the event's id, and whoever leaves it does not come.
    shows: ({ params }, { me }) => [conversations.remove(params.id), ...withAnswer(params.id, me, 'no')],
  },
  'POST /conversations/:id/typing': NOTHING,
  'PUT /messages/:id': {
    lane: ({ body }) => messageLane(body.conversationId, body),
    outdates: LISTS,
    // Only the server can give it its place in the history.
    shows: ({ body: { conversationId, body } }, { answer, me, at }) => [
      messages.put(...(answer ? [answer] : [])),
      conversations.change(conversationId, () =>
        body ? { activeAt: at, latest: { body, kind: null, authorName: me.displayName } } : {},
      ),
    ],
  },
  'PUT /direct-messages/:id': {
    lane: ({ body }) => messageLane(body.recipientId, body),
    outdates: [...LISTS, 'GET /conversations/:id/messages'],
  },
  'PATCH /messages/:id': { outdates: LISTS, shows: (_, { answer }) => [messages.refresh(answer)] },
  'DELETE /messages/:id': { outdates: LISTS, shows: ({ params }) => [messages.remove(params.id)] },
} satisfies Changes<typeof chatEndpoints>;
