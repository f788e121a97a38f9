import { friendsChanged } from '@spotter/domain/friends/broadcasts';
import { invalidate, useApiQuery } from '@/platform/data/queries';
import { useBroadcast } from '@/platform/server/broadcasts';

/** Friends and open requests, kept current. */
export function useFriends() {
  useBroadcast(friendsChanged, () => invalidate('GET /friends'));
  return useApiQuery('GET /friends');
}
