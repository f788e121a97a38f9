import { z } from 'zod';
import type { Db } from '../../core/database/connect.ts';
import type { Settings } from '../../core/settings/index.ts';
import { inBatches } from './expo-batches.ts';
import { dataOf, postJson, type PushMessage, type PushSender, type PushTarget } from './sender.ts';

export const EXPO_RECEIPTS_PER_CALL = 300;

const result = z.object({
  status: z.enum(['ok', 'error']),
  id: z.string().optional(),
  details: z.object({ error: z.string().optional() }).optional(),
});
const receipts = z.object({ data: z.record(z.string(), result) });

const isGone = ({ details }: z.infer<typeof result>) => details?.error === 'DeviceNotRegistered';

function call<Answer>(
  { EXPO_PUSH_URL, EXPO_ACCESS_TOKEN }: Settings,
  method: string,
  answer: z.ZodType<Answer>,
  body: unknown,
) {
  const headers: Record<string, string> = EXPO_ACCESS_TOKEN
    ? { authorization: `Bearer ${EXPO_ACCESS_TOKEN}` }
    : {};
  return postJson(`${EXPO_PUSH_URL}/--/api/v2/push/${method}`, answer, headers, body);
}

const pushOf = ({ address, platform }: PushTarget, message: PushMessage) => ({
  to: address,
  title: message.title,
  body: message.body,
  data: dataOf(message),
  ttl: message.ttlSeconds,
  priority: 'high',
  sound: 'default',
  // The app makes this channel, with high importance, before it asks for permission.
  channelId: 'default',
  // Android replaces a shown notification by its tag, and iOS by its collapse id. Android gets none of those,
  // because Firebase keeps only four for a phone without signal.
  tag: message.id,
  ...(platform === 'ios' && { collapseId: message.id }),
});

export function expoSender(settings: Settings, db: Db): PushSender {
  const sendInBatch = inBatches(db, async (pushes: object[]) => {
    const tickets = z.object({ data: z.array(result).length(pushes.length) });
    return (await call(settings, 'send', tickets, pushes)).data;
  });
  return {
    async send(target, message) {
      const ticket = await sendInBatch(pushOf(target, message), message);
      if (ticket.status === 'ok') return { state: 'accepted', receipt: ticket.id };
      if (isGone(ticket)) return { state: 'gone' };
      throw new Error(`Expo refused a push: ${ticket.details?.error ?? 'no reason given'}`);
    },
  };
}

/** Receipts that Expo does not have yet are left out. */
export async function readExpoReceipts(settings: Settings, ids: string[]) {
  const { data } = await call(settings, 'getReceipts', receipts, { ids });
  return Object.entries(data).map(([id, receipt]) => ({
    id,
    gone: isGone(receipt),
    error: receipt.details?.error,
  }));
}
