import { z } from 'zod';

const ref = z.union([z.string().max(40), z.number()]).nullable();
const frame = z.tuple([
  ref,
  ref,
  z.string().max(100),
  z.string().max(40),
  z.object({ access_token: z.string().nullish() }),
]);

/** Reads a frame of Realtime's protocol 2.0.0. Gives nothing for any other text. */
export function parseFrame(text: string) {
  try {
    const [joinRef, ref, channel, event, payload] = frame.parse(JSON.parse(text));
    return { joinRef, ref, channel, event, token: payload.access_token ?? '' };
  } catch {
    return undefined;
  }
}

export type Frame = NonNullable<ReturnType<typeof parseFrame>>;

/** Clients put a prefix before the topic that the database names. */
export const channelOf = (topic: string) => `realtime:${topic}`;

export function replyFrame({ joinRef, ref, channel }: Frame, refusal?: string) {
  const reply = refusal ? { status: 'error', response: { reason: refusal } } : { status: 'ok', response: {} };
  return JSON.stringify([joinRef, ref, channel, 'phx_reply', reply]);
}

export const closeFrame = ({ joinRef, channel }: Frame) =>
  JSON.stringify([joinRef, joinRef, channel, 'phx_close', {}]);

export const broadcastFrame = (topic: string, event: string, payload: unknown) =>
  JSON.stringify([null, null, channelOf(topic), 'broadcast', { type: 'broadcast', event, payload }]);
