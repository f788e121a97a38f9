import { Client } from '@twilio/conversations';
import { newId } from '../data/new-id';

interface Access {
  token: string;
  region?: string;
}

interface Listeners {
  onMessage(messageId: string): void;
  onTyping(conversationId: string, memberId: string): void;
  /** Whatever was sent in between must be fetched. */
  onReconnect(): void;
  /** The client has given up, and only a new one connects again. */
  onLost(): void;
  renew(): Promise<Access | null>;
}

/** On connecting, the client joins each conversation in turn. They share one fetch. */
const SETTLE_MS = 500;

export function connectTwilio(
  { token, region }: Access,
  { onMessage, onTyping, onReconnect, onLost, renew }: Listeners,
) {
  // Twilio's client needs this, and Hermes has none.
  globalThis.crypto ??= {} as Crypto;
  crypto.randomUUID ??= newId as Crypto['randomUUID'];

  const client = new Client(token, { region });
  const renewToken = () =>
    renew()
      .then((access) => access && client.updateToken(access.token))
      .catch(onLost);
  let settling: ReturnType<typeof setTimeout> | undefined;
  function catchUp() {
    clearTimeout(settling);
    settling = setTimeout(onReconnect, SETTLE_MS);
  }

  client.on('messageAdded', ({ attributes }) => {
    const { messageId } = (attributes ?? {}) as { messageId?: unknown };
    if (typeof messageId === 'string') onMessage(messageId);
  });
  client.on('typingStarted', ({ conversation: { uniqueName }, identity }) => {
    if (uniqueName && identity) onTyping(uniqueName, identity);
  });
  client.on('connectionStateChanged', (state) => state === 'connected' && catchUp());
  client.on('conversationJoined', catchUp);
  client.on('initFailed', onLost);
  client.on('tokenAboutToExpire', renewToken);
  client.on('tokenExpired', renewToken);

  return {
    signalTyping: async (conversationId: string) =>
      (await client.getConversationByUniqueName(conversationId)).typing(),
    close() {
      clearTimeout(settling);
      client.removeAllListeners();
      // It rejects for a client that never started.
      client.shutdown().catch(() => {});
    },
  };
}
