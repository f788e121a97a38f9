import { chatEndpoints } from '@spotter/domain/chat/endpoints';
import { sql } from 'kysely';
import { implement } from '../../core/http/implement.ts';
import { chatCarrier } from '../../services/chat/index.ts';
import {
  countUnread,
  directConversation,
  listConversations,
  markRead,
  readConversation,
  saveGroup,
  setMuted,
} from './conversations.ts';
import { signalTyping } from './delivery.ts';
import { editMessage, listMessages, readMessage, sendMessage } from './messages.ts';

export const chatRoutes = implement(chatEndpoints, {
  'GET /conversations': (scope) => listConversations(scope, scope.query),
  'GET /conversations/unread': ({ db }) => countUnread(db),
  'GET /conversations/:id': (scope) => readConversation(scope, scope.params.id),
  'PUT /members/:id/conversation': ({ db, params }) => directConversation(db, params.id),
  'PUT /groups/:id': ({ db, params, body }) => saveGroup(db, params.id, body.title, body.add),
  'PATCH /groups/:id': async (scope) => {
    const { title, id } = await readConversation(scope, scope.params.id);
    await saveGroup(scope.db, id, scope.body.title ?? title ?? '', scope.body.add ?? []);
  },
  'DELETE /groups/:id/members/:memberId': ({ db, params }) =>
    sql`select private.remove_from_group(${params.id}, ${params.memberId})`.execute(db),
  'PUT /conversations/:id/read': ({ db, params, body }) => markRead(db, params.id, body.seq),
  'PUT /conversations/:id/mute': ({ db, params }) => setMuted(db, params.id, true),
  'DELETE /conversations/:id/mute': ({ db, params }) => setMuted(db, params.id, false),
  'PUT /conversations/:id/membership': ({ db, params }) =>
    sql`select private.accept_conversation(${params.id})`.execute(db),
  'DELETE /conversations/:id/membership': ({ db, params }) =>
    sql`select private.leave_conversation(${params.id})`.execute(db),
  'POST /conversations/:id/typing': (scope) => signalTyping(scope, scope.params.id),

  'GET /conversations/:id/messages': (scope) => listMessages(scope, scope.params.id, scope.query),
  'GET /messages/:id': (scope) => readMessage(scope, scope.params.id),
  'PUT /messages/:id': (scope) => sendMessage(scope, scope.params.id, scope.body),
  'PUT /direct-messages/:id': async (scope) => {
    const { recipientId, ...content } = scope.body;
    const { id: conversationId } = await directConversation(scope.db, recipientId);
    return sendMessage(scope, scope.params.id, { ...content, conversationId });
  },
  'PATCH /messages/:id': (scope) => editMessage(scope, scope.params.id, scope.body.body),
  'DELETE /messages/:id': ({ db, params }) => db.deleteFrom('messages').where('id', '=', params.id).execute(),
  'GET /chat/delivery': async ({ use, member }) => ({
    twilio: (await use(chatCarrier)?.access(member.id)) ?? null,
  }),
});
