/** A Realtime broadcast, named once for the server that publishes it and the app that listens. */
export interface Broadcast<Payload> {
  name: string;
  /** Never set: it only carries the payload's type. */
  payload?: Payload;
}

export const defineBroadcast = <Payload extends object>(name: string): Broadcast<Payload> => ({ name });

/** Rights are checked only on joining, so anything private goes to each recipient's own topic. */
export type Topic = `user:${string}` | 'community' | 'lounge';

export const userTopic = (userId: string): Topic => `user:${userId}`;
