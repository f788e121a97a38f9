import type { MemberSummary } from '@spotter/domain/account/member';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import UserCheck from 'lucide-react-native/icons/user-check';
import UserMinus from 'lucide-react-native/icons/user-minus';
import UserPlus from 'lucide-react-native/icons/user-plus';
import X from 'lucide-react-native/icons/x';
import { useApiMutation } from '@/platform/data/queries';
import { useMe } from '@/platform/session/me';
import { Button } from '@/ui/controls/button';
import { IconButton } from '@/ui/controls/icon-button';
import { HStack } from '@/ui/layout/stack';
import { showMenu } from '@/ui/overlays/dialogs';
import { useLayout } from '@/ui/theme/theme';
import { blockItem } from './block';
import { useTexts } from './texts';
import { useFriends } from './use-friends';

const ICONS = { none: UserPlus, received: undefined, sent: Clock, friends: Check };

/** Asks, accepts, withdraws or ends a friendship, whichever is next. Shows nothing for oneself. */
export function FriendButton({ member, inRow }: { member: MemberSummary; inRow?: boolean }) {
  const t = useTexts();
  const me = useMe();
  const { largeText } = useLayout();
  const friendship = useFriends().data?.find(({ id }) => id === member.id)?.friendship ?? 'none';
  const request = { params: { id: member.id } };

  const add = useApiMutation('PUT /friends/:id');
  const end = useApiMutation('DELETE /friends/:id');
  const canAdd = friendship === 'none' || friendship === 'received';
  const endLabel = t(friendship === 'sent' ? 'withdraw' : 'unfriend');
  const openMenu = () =>
    showMenu(
      [{ label: endLabel, icon: UserMinus, onPress: () => end.mutate(request) }, blockItem(member)],
      member.displayName,
    );

  if (member.id === me.id) return null;
  if (inRow && friendship === 'friends')
    return <IconButton icon={UserCheck} color="muted" label={t('friends')} onPress={openMenu} />;
  const onPress = canAdd ? () => add.mutate(request) : openMenu;
  return (
    <HStack gap="none">
      {inRow && largeText ? (
        <IconButton
          icon={ICONS[friendship] ?? Check}
          variant={canAdd ? 'primary' : undefined}
          label={t(friendship)}
          onPress={onPress}
        />
      ) : (
        <Button
          compact
          variant={canAdd ? 'primary' : 'secondary'}
          icon={ICONS[friendship]}
          label={t(friendship)}
          loading={add.isPending || end.isPending}
          onPress={onPress}
        />
      )}
      {friendship === 'received' && (
        <IconButton icon={X} label={t('decline')} onPress={() => end.mutate(request)} />
      )}
    </HStack>
  );
}
