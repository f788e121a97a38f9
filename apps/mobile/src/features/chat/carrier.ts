import { api } from '@/platform/api';
import type { connectTwilio } from '@/platform/chat-carrier/twilio';
import { invalidate } from '@/platform/queries';
import { receiveMessage, receiveTyping, refreshConversations } from './incoming';

let twilio: ReturnType<typeof connectTwilio> | undefined;

const twilioAccess = async () => (await api('GET /chat/delivery')).twilio;

/** Connects to Twilio where the server uses it. Its client is large, so it loads only then. */
export async function connectCarrier() {
  const access = await twilioAccess();
  if (!access) return undefined;
  const connection = (await import('@/platform/chat-carrier/twilio')).connectTwilio(access, {
    // The API decides what this member may see, so a message that is not theirs to read is simply not found.
    onMessage: (id) => api('GET /messages/:id', { params: { id } }).then(receiveMessage, () => {}),
    onTyping: receiveTyping,
    onReconnect: () => Promise.all([invalidate('GET /conversations/:id/messages'), refreshConversations()]),
    renew: twilioAccess,
  });
  twilio = connection;
  return () => {
    if (twilio === connection) twilio = undefined;
    return connection.close();
  };
}

export const signalTyping = (id: string) =>
  (twilio ? twilio.signalTyping(id) : api('POST /conversations/:id/typing', { params: { id } })).catch(
    () => {},
  );
