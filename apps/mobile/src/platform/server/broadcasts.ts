import { userTopic, type Broadcast, type Topic } from '@spotter/domain/api/broadcast';
import type { RealtimeChannel } from '@supabase/supabase-js';
import { useEffect, useEffectEvent } from 'react';
import { queryClient } from '../data/query-client';
import { useSession } from '../session/session';
import { getSupabase } from './supabase';

type Listener = (event: string, payload: unknown) => void;

const REJOIN_DELAY = 2000;
/** A channel outlasts its last listener a little, so that moving between screens does not rejoin it. */
const LINGER = 5000;

const rooms = new Map<Topic, Set<Listener>>();

function openRoom(topic: Topic) {
  const listeners = new Set<Listener>();
  let channel: RealtimeChannel | undefined;
  let missedBroadcasts = false;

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
        .on('broadcast', { event: '*' }, ({ event, payload }) =>
          listeners.forEach((tell) => tell(event, payload)),
        )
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

function listen<Payload>(topic: Topic, { name }: Broadcast<Payload>, handle: (payload: Payload) => void) {
  const listeners = rooms.get(topic) ?? openRoom(topic);
  const listener: Listener = (event, payload) => event === name && handle(payload as Payload);
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

/** Listens on the member's own topic unless told another. After a reconnect, every shown query is fetched again. */
export function useBroadcast<Payload>(
  event: Broadcast<Payload>,
  handler: (payload: Payload) => unknown,
  topic?: Topic,
) {
  const userId = useSession((session) => session.userId);
  const handle = useEffectEvent(handler);
  useEffect(() => {
    if (userId)
      return listen<Payload>(topic ?? userTopic(userId), { name: event.name }, (payload) => handle(payload));
  }, [event.name, topic, userId]);
}
