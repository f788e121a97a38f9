import { Client } from '@twilio/conversations';
import { newId } from '../new-id';

interface Access {
  token: string;
  region?: string;
}

interface Listeners {
  onMessage(messageId: string): void;
  onTyping(conversationId: string, memberId: string): void;
  /** Whatever was sent in between must be fetched. */
  onReconnect(): void;
  renew(): Promise<Access | null>;
}

export function connectTwilio(
  { token, region }: Access,
  { onMessage, onTyping, onReconnect, renew }: Listeners,
) {
  // Twilio's client needs this, and Hermes has none.
  globalThis.crypto ??= {} as Crypto;
  crypto.randomUUID ??= newId as Crypto['randomUUID'];

  const client = new Client(token, { region });
  const renewToken = () =>
    renew()
      .then((access) => access && client.updateToken(access.token))
      .catch(() => {});

  client.on('messageAdded', ({ attributes }) => {
    const { messageId } = (attributes ?? {}) as { messageId?: unknown };
    if (typeof messageId === 'string') onMessage(messageId);
  });
  client.on('typingStarted', ({ conversation: { uniqueName }, identity }) => {
    if (uniqueName && identity) onTyping(uniqueName, identity);
  });
  client.on('connectionStateChanged', (state) => state === 'connected' && onReconnect());
  client.on('conversationJoined', onReconnect);
  client.on('tokenAboutToExpire', renewToken);
  client.on('tokenExpired', renewToken);

  return {
    signalTyping: async (conversationId: string) =>
      (await client.getConversationByUniqueName(conversationId)).typing(),
    close: () => client.shutdown(),
  };
}
