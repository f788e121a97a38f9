import { chatEndpoints } from '@spotter/domain/chat/endpoints';
import { sql } from 'kysely';
import { implement } from '../../core/http/implement.ts';
import { chatCarrier } from '../../services/chat/index.ts';
import { countUnread, listConversations, markRead, readConversation, setMuted } from './conversations.ts';
import { signalTyping } from './delivery.ts';
import { editMessage, listMessages, readMessage, sendMessage } from './messages.ts';

export const chatRoutes = implement(chatEndpoints, {
  'GET /conversations': (scope) => listConversations(scope, scope.query),
  'GET /conversations/unread': ({ db }) => countUnread(db),
  'GET /conversations/:id': (scope) => readConversation(scope, scope.params.id),
  'PUT /members/:id/conversation': ({ db, params }) =>
    db
      .selectNoFrom(sql<string>`private.direct_conversation(${params.id})`.as('id'))
      .executeTakeFirstOrThrow(),
  'PUT /groups/:id': ({ db, params, body }) =>
    sql`select private.add_to_group(${params.id}, ${body.title}, ${body.add})`.execute(db),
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
  'PATCH /messages/:id': (scope) => editMessage(scope, scope.params.id, scope.body.body),
  'DELETE /messages/:id': ({ db, params }) => db.deleteFrom('messages').where('id', '=', params.id).execute(),
  'GET /chat/delivery': async ({ use, member }) => ({
    twilio: (await use(chatCarrier)?.access(member.id)) ?? null,
  }),
});
