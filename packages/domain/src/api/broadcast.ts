import type { EndpointKey } from './endpoint.ts';

/** A Realtime broadcast, named once for the server that publishes it and the app that listens. */
export interface Broadcast<Payload> {
  name: string;
  /** For a payload that holds more than ids: the endpoint that gives it, with those ids as its parameters. */
  readAt?: EndpointKey;
  /** Never set: it only carries the payload's type. */
  payload?: Payload;
}

export const defineBroadcast = <Payload extends object>(
  name: string,
  readAt?: EndpointKey,
): Broadcast<Payload> => ({ name, readAt });

/** Hosted Realtime stores what it carries, so there `private.publish` sends a payload's ids alone, under this name. */
export const hintOf = (name: string) => `${name}:hint`;

/** Rights are checked only on joining, so anything private goes to each recipient's own topic. */
export type Topic = `user:${string}` | 'community' | 'lounge' | `fence:${string}`;

export const userTopic = (userId: string): Topic => `user:${userId}`;
