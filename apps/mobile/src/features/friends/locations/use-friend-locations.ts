import { patchOf } from '@spotter/domain/api/records';
import { locationGone, locationMoved } from '@spotter/domain/friends/live-location';
import { isGone, isStale, SEND_EVERY_MS } from '@spotter/domain/friends/location-timing';
import { useIsFocused } from 'expo-router';
import { invalidate, learn, useApiQuery } from '@/platform/data/queries';
import { useNow } from '@/platform/hooks/use-now';
import { useBroadcast } from '@/platform/server/broadcasts';

/** Events move the pins at once; reading again each 15 s repairs what an event missed. Nothing goes to disk. */
export function useFriendLocations() {
  const query = useApiQuery(
    'GET /locations',
    {},
    { persist: false, staleTime: 0, refetchInterval: useIsFocused() && SEND_EVERY_MS },
  );
  const { data, dataUpdatedAt } = query;

  useBroadcast(locationMoved, ({ memberId, ...location }) => {
    if (!data?.friends.some(({ member }) => member.id === memberId)) return invalidate('GET /locations');
    learn(
      patchOf('GET /locations', (old) => ({
        ...old,

        friends: old.friends.map((friend) =>
          friend.member.id === memberId ? { ...friend, ...location } : friend,
        ),
      })),
    );
  });
  useBroadcast(locationGone, ({ memberId }) => {
    learn(
      patchOf('GET /locations', (old) => ({
        ...old,
        friends: old.friends.filter(({ member }) => member.id !== memberId),
      })),
    );
    void invalidate('GET /locations');
  });

  // The server's time, so that a wrong clock on this device neither greys nor keeps a pin.
  const elapsed = Math.max(0, useNow(1000) - dataUpdatedAt);
  const now = data ? Date.parse(data.now) + elapsed : 0;
  const isRunning = (until: string) => Date.parse(until) > now;
  const friends = (data?.friends ?? [])
    .filter(({ sharingUntil, updatedAt }) => isRunning(sharingUntil) && !isGone(updatedAt, now))
    .map((friend) => ({ ...friend, id: friend.member.id, stale: isStale(friend.updatedAt, now) }));
  // A live position says more than a check-in.
  const checkedIn = (data?.checkIns ?? [])
    .filter(({ member }) => !friends.some(({ id }) => id === member.id))
    .map((checkIn) => ({ ...checkIn, id: checkIn.member.id, stale: false }));
  return {
    query,
    now,
    friends: [...friends, ...checkedIn],
    sharingUntil: data?.sharingUntil && isRunning(data.sharingUntil) ? data.sharingUntil : null,
  };
}
