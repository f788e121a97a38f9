import type { MemberSummary } from '@spotter/domain/account/member';
import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import { useApiQuery } from '@/platform/data/queries';
import { useFormat } from '@/platform/language/format';
import { setSwitch } from '@/platform/outbox/switch';
import { Button } from '@/ui/controls/button';
import { useTexts } from './texts';

const useFollow = (id: string) => useApiQuery('GET /members/:id/follow', { params: { id } }).data;

/** "12 followers", or nothing while there are none. */
export function useFollowerCount(id: string) {
  const t = useTexts();
  const format = useFormat();
  const count = useFollow(id)?.followerCount;
  return count ? t('count', format.counted(count)) : undefined;
}

export function FollowButton({ member: { id, displayName: name } }: { member: MemberSummary }) {
  const t = useTexts();
  const state = useFollow(id);
  const followed = state?.followed ?? false;
  const label = t(followed ? 'unfollowName' : 'followName', { name });
  return (
    <Button
      compact
      grow
      variant="secondary"
      icon={followed ? Check : Plus}
      label={t(followed ? 'followed' : 'follow')}
      disabled={!state}
      onPress={() => setSwitch('/members/:id/follow', id, !followed, label)}
    />
  );
}
