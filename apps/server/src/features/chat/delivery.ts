import { userTopic } from '@spotter/domain/api/broadcast';
import { messageAdded, messageRemoved, typingStarted } from '@spotter/domain/chat/broadcasts';
import type { Message } from '@spotter/domain/chat/endpoints';
import { LOUNGE_ID } from '@spotter/domain/chat/limits';
import { dotted } from '@spotter/domain/text/dotted';
import { sql } from 'kysely';
import { publish } from '../../core/broadcast.ts';
import type { Db } from '../../core/database/connect.ts';
import type { Scope } from '../../core/http/implement.ts';
import { enqueue } from '../../core/queue/job.ts';
import { chatCarrier } from '../../services/chat/index.ts';
import { notify } from '../notifications/index.ts';
import { carryJob } from './queue.ts';

interface Recipient {
  memberId: string;
  muted: boolean;
  requested: boolean;
}

const WORDLESS = { de: 'Neuer Anhang', en: 'New attachment' };
const REQUEST = { de: 'möchte dir schreiben', en: 'would like to message you' };

export const recipientsIn = async (db: Db, conversationId: string) =>
  (await sql<Recipient>`select * from private.recipients_in(${conversationId})`.execute(db)).rows;

const topicsOf = (recipients: Recipient[]) => recipients.map(({ memberId }) => userTopic(memberId));

/** One broadcast for the whole room. Those with a block on the author are told first to leave it out. */
async function deliverInLounge({ db }: Scope, message: Message) {
  const { rows } = await sql<{ id: string }>`
    select unnest(private.unreachable_members()) as id
    except select blocked_id from blocks where private.is_staff(blocked_id)
  `.execute(db);
  if (rows.length > 0)
    await publish(
      db,
      rows.map(({ id }) => userTopic(id)),
      messageRemoved,
      { id: message.id },
    );
  await publish(db, 'lounge', messageAdded, message);
}

async function tell(
  { db, member }: Scope,
  recipients: Recipient[],
  { id, conversationId, author, body }: Message,
) {
  const { title: group } = await db
    .selectFrom('conversations')
    .select('title')
    .where('id', '=', conversationId)
    .executeTakeFirstOrThrow();
  const title = dotted(author?.displayName, group);
  // A stranger's words stay off the lock screen.
  const isRequest = recipients.some(({ requested }) => requested);
  const standIn = isRequest ? REQUEST : WORDLESS;
  await notify(db, {
    to: recipients.filter(({ muted }) => !muted).map(({ memberId }) => memberId),
    category: 'chat',
    link: `/chat/${conversationId}`,
    actorId: member.id,
    key: `message:${id}`,
    text: { de: { title, body: standIn.de }, en: { title, body: standIn.en } },
    quote: isRequest ? undefined : body,
  });
}

export async function deliver(scope: Scope, message: Message) {
  const { conversationId, id: messageId } = message;
  if (conversationId === LOUNGE_ID) return deliverInLounge(scope, message);
  const recipients = await recipientsIn(scope.db, conversationId);
  if (scope.use(chatCarrier)) await enqueue(scope.db, carryJob, { conversationId, messageId });
  else await publish(scope.db, topicsOf(recipients), messageAdded, message);
  if (!message.editedAt) await tell(scope, recipients, message);
}

export async function signalTyping({ db, member }: Scope, conversationId: string) {
  const others = (await recipientsIn(db, conversationId)).filter(({ memberId }) => memberId !== member.id);
  await publish(db, topicsOf(others), typingStarted, { conversationId, memberId: member.id });
}
