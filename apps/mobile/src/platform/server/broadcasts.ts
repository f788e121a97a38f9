import { hintOf, userTopic, type Broadcast, type Topic } from '@spotter/domain/api/broadcast';
import type { ApiError } from '@spotter/domain/api/errors';
import type { RealtimeChannel } from '@supabase/supabase-js';
import { useEffect, useEffectEvent } from 'react';
import { queryClient } from '../data/query-client';
import { useSession } from '../session/session';
import { api } from './api';
import { getSupabase } from './supabase';

interface Listener extends Broadcast<unknown> {
  handle(payload: unknown): void;
}

const REJOIN_DELAY = 2000;
/** A channel outlasts its last listener a little, so that moving between screens does not rejoin it. */
const LINGER = 5000;

const rooms = new Map<Topic, Set<Listener>>();

/** Gives nothing for what is gone already, or is not the member's to see. */
const readContent = (key: string, params: unknown) =>
  (api as (key: string, request: object) => Promise<unknown>)(key, { params }).catch((error: ApiError) => {
    if (error.code !== 'not_found') void queryClient.invalidateQueries();
  });

function openRoom(topic: Topic) {
  const listeners = new Set<Listener>();
  let channel: RealtimeChannel | undefined;
  let missedBroadcasts = false;

  let previous: Promise<unknown> = Promise.resolve();
  let waiting = 0;

  function tell(name: string, payload: unknown) {
    for (const listener of listeners) if (listener.name === name) listener.handle(payload);
  }

  /** What follows a hint waits for its content, so that a deletion cannot overtake what it deletes. */
  function receive(event: string, payload: unknown) {
    const { name = event, readAt } = [...listeners].find((listener) => hintOf(listener.name) === event) ?? {};
    if (!readAt && waiting === 0) return tell(event, payload);
    const content = readAt ? readContent(readAt, payload) : payload;
    waiting++;
    previous = Promise.all([content, previous])
      .then(([read]) => read && tell(name, read))
      .catch(console.error)
      .finally(() => waiting--);
  }

  function rejoinSoon() {
    missedBroadcasts = true;
    channel = undefined;
    setTimeout(() => rooms.get(topic) === listeners && join(), REJOIN_DELAY);
  }

  async function join() {
    try {
      const supabase = await getSupabase();
      await supabase.realtime.setAuth();
      // That waits while there is no network, and the room may have closed since.
      if (rooms.get(topic) !== listeners) return;
      channel = supabase
        .channel(topic, { config: { private: true } })
        .on('broadcast', { event: '*' }, ({ event, payload }) => receive(event, payload))
        .subscribe((status) => {
          // The library retries after errors, but not after the server closed a channel for an expired token.
          if (status === 'CLOSED') return rejoinSoon();
          if (status === 'SUBSCRIBED' && missedBroadcasts) void queryClient.invalidateQueries();
          missedBroadcasts = status !== 'SUBSCRIBED';
        });
    } catch {
      rejoinSoon();
    }
  }

  const sweep = setInterval(() => {
    if (listeners.size > 0) return;
    clearInterval(sweep);
    rooms.delete(topic);
    void channel?.unsubscribe();
  }, LINGER);

  rooms.set(topic, listeners);
  void join();
  return listeners;
}

function listen(topic: Topic, listener: Listener) {
  const listeners = rooms.get(topic) ?? openRoom(topic);
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

/** Listens on the member's own topic unless told another. After a reconnect, every shown query is fetched again. */
export function useBroadcast<Payload>(
  { name, readAt }: Broadcast<Payload>,
  handler: (payload: Payload) => unknown,
  topic?: Topic,
) {
  const userId = useSession((session) => session.userId);
  const handle = useEffectEvent(handler);
  useEffect(() => {
    if (userId)
      return listen(topic ?? userTopic(userId), {
        name,
        readAt,
        handle: (payload: Payload) => handle(payload),
      });
  }, [name, readAt, topic, userId]);
}
