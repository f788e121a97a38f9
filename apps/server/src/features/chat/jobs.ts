import { LOUNGE_ID } from '@spotter/domain/chat/limits';
import { daysAfter } from '@spotter/domain/time/days-after';
import type { Context } from '../../core/context.ts';
import { defineJob, handle, schedule } from '../../core/queue/job.ts';
import { chatCarrier } from '../../services/chat/index.ts';
import { carryJob } from './queue.ts';

const LOUNGE_KEPT_DAYS = 7;

async function syncMembers({ db, use }: Context, { conversationId }: { conversationId: string }) {
  const carrier = use(chatCarrier);
  if (!carrier) return;
  const members = await db
    .selectFrom('conversationMembers')
    .select('memberId')
    .where('conversationId', '=', conversationId)
    .where('state', 'in', ['active', 'request'])
    .execute();
  await carrier.setMembers(
    conversationId,
    members.map(({ memberId }) => memberId),
  );
}

async function carry(context: Context, message: { conversationId: string; messageId: string }) {
  const announce = () => context.use(chatCarrier)?.announce(message.conversationId, message.messageId);
  // It may be newer than its last sync, or older than the Twilio settings.
  await announce()?.catch(() => syncMembers(context, message).then(announce));
}

const sweepLounge = ({ db, clock }: Context) =>
  db
    .deleteFrom('messages')
    .where('conversationId', '=', LOUNGE_ID)
    .where('createdAt', '<', daysAfter(clock.now(), -LOUNGE_KEPT_DAYS).toISOString())
    .execute();

export const chatJobs = [
  handle(defineJob<{ conversationId: string }>('chat.sync-members'), syncMembers, { retries: 12 }),
  handle(carryJob, carry, { concurrency: 4 }),
  schedule('chat.sweep-lounge', '37 4 * * *', sweepLounge),
];
