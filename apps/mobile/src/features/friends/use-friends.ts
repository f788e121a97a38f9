import { friendsChanged } from '@spotter/domain/friends/events';
import { useLiveEvent } from '@/platform/live';
import { invalidate, useApiQuery } from '@/platform/queries';

/** Friends and open requests, kept current. */
export function useFriends() {
  useLiveEvent(friendsChanged, () => invalidate('GET /friends'));
  return useApiQuery('GET /friends');
}
