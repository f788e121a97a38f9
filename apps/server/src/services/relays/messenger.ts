import type { Destination } from '@spotter/domain/relays/relay';

/** All of it is plain text, which each vendor's file must keep so. */
export interface RelayMessage {
  title: string;
  lines: string[];
  /** A member's words. Not even a link or a mention in them may come alive. */
  note?: string | null;
  link?: string;
}

export interface Messenger {
  /** Returns the message's id. */
  send(to: Destination, message: RelayMessage): Promise<string>;
  /** Does nothing if the message has been deleted there. */
  edit(to: Destination, messageId: string, message: RelayMessage): Promise<void>;
}

/** A redirect could lead to another host. */
export const jsonCall = (method: string, body: object) => ({
  method,
  redirect: 'error' as const,
  megabytes: 1,
  headers: { 'content-type': 'application/json' },
  body: JSON.stringify(body),
});
