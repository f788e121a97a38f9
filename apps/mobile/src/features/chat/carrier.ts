import type { connectTwilio } from '@/platform/chat-carrier/twilio';
import { invalidate, write } from '@/platform/data/queries';
import { api } from '@/platform/server/api';
import { receiveMessage, receiveTyping, refreshConversations } from './incoming';

const RETRY_MS = 15_000;

let twilio: ReturnType<typeof connectTwilio> | undefined;

const twilioAccess = async () => (await api('GET /chat/delivery')).twilio;

/** Stays connected to Twilio, where the server uses it, until stopped. Its client is large, so it loads only then. */
export function followCarrier() {
  let stopped = false;
  let retry: ReturnType<typeof setTimeout> | undefined;

  function disconnect() {
    clearTimeout(retry);
    twilio?.close();
    twilio = undefined;
  }

  function startOver() {
    if (stopped) return;
    disconnect();
    retry = setTimeout(() => connect().catch(startOver), RETRY_MS);
  }

  async function connect() {
    const access = await twilioAccess();
    if (!access) return;
    const adapter = await import('@/platform/chat-carrier/twilio');
    if (stopped) return;
    twilio = adapter.connectTwilio(access, {
      // The API decides what this member may see, so a message that is not theirs to read is simply not found.
      onMessage: (id) => api('GET /messages/:id', { params: { id } }).then(receiveMessage, () => {}),
      onTyping: receiveTyping,
      onReconnect: () => Promise.all([invalidate('GET /conversations/:id/messages'), refreshConversations()]),
      onLost: startOver,
      renew: twilioAccess,
    });
  }

  connect().catch(startOver);
  return () => {
    stopped = true;
    disconnect();
  };
}

export const signalTyping = (id: string) =>
  (twilio ? twilio.signalTyping(id) : write('POST /conversations/:id/typing', { params: { id } })).catch(
    () => {},
  );
