import type { ApiResponse } from '@spotter/domain/api/client';
import { router } from 'expo-router';
import BellOff from 'lucide-react-native/icons/bell-off';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import LogOut from 'lucide-react-native/icons/log-out';
import Pencil from 'lucide-react-native/icons/pencil';
import User from 'lucide-react-native/icons/user';
import UserMinus from 'lucide-react-native/icons/user-minus';
import Users from 'lucide-react-native/icons/users';
import { blockItem } from '@/features/friends';
import { useApiMutation } from '@/platform/data/queries';
import { toast } from '@/platform/device/toast';
import { queueWrite } from '@/platform/outbox';
import { setSwitch } from '@/platform/outbox/switch';
import { MoreButton } from '@/ui/controls/more-button';
import { useExit } from '@/ui/layout/go-back';
import { confirm, present, showMenu } from '@/ui/overlays/dialogs';
import { useCommonTexts } from '@/ui/texts';
import { nameOf } from './conversation-row';
import { GroupSheet } from './group-sheet';
import { useTexts } from './texts';

const LOST_BY_LEAVING = { direct: 'leaveDirect', group: 'leaveGroup', event: 'leaveEvent' } as const;

export function useLeave({ id }: { id: string }) {
  const exit = useExit();
  const label = useTexts()('leave');
  return () =>
    queueWrite('DELETE /conversations/:id/membership', { params: { id } }, { label }).then(
      () => exit.back('/chat'),
      toast.error,
    );
}

export function ConversationMenu({ conversation }: { conversation: ApiResponse<'GET /conversations/:id'> }) {
  const t = useTexts();
  const { id, kind, peer, members, removable, muted } = conversation;
  const common = useCommonTexts();
  const remove = useApiMutation('DELETE /groups/:id/members/:memberId');

  const leave = useLeave(conversation);
  const exit = useExit();

  const memberItems = members.map((member) => ({
    label: member.displayName,
    icon: User,
    onPress: () => router.push(`/member/${member.id}`),
  }));
  const removalItems = removable.map(({ id: memberId, displayName: name }) => ({
    label: name,
    icon: UserMinus,
    async onPress() {
      const question = { title: t('removeQuestion', { name }), message: t('removeEffect', { name }) };
      if (await confirm({ ...question, action: common('remove'), danger: true }))
        remove.mutate({ params: { id, memberId } });
    },
  }));
  async function askToLeave() {
    const message = kind === 'lounge' ? undefined : t(LOST_BY_LEAVING[kind]);
    if (await confirm({ title: `${t('leave')}?`, message, action: t('leave'), danger: true })) await leave();
  }

  const show = () =>
    showMenu(
      [
        peer && { label: t('showProfile'), icon: User, onPress: () => router.push(`/member/${peer.id}`) },
        kind !== 'direct' && {
          label: t('showMembers'),
          icon: Users,
          onPress: () => showMenu(memberItems, t('showMembers')),
        },
        kind === 'group' && {
          label: t('editGroup'),
          icon: Pencil,
          onPress: () => present((close) => <GroupSheet group={conversation} onClose={close} />),
        },
        removalItems.length > 0 && {
          label: t('removeMember'),
          icon: UserMinus,
          onPress: () => showMenu(removalItems, t('removeMember')),
        },
        kind === 'event'
          ? { label: t('showEvent'), icon: CalendarDays, onPress: () => router.navigate(`/event/${id}`) }
          : {
              label: t('planEvent'),
              icon: CalendarDays,
              onPress: () => router.push(`/event/edit?chat=${id}`),
            },
        {
          label: t(muted ? 'unmute' : 'mute'),
          icon: BellOff,
          onPress: () => setSwitch('/conversations/:id/mute', id, !muted, t('mute')),
        },
        { label: t('leave'), icon: LogOut, danger: true, onPress: askToLeave },
        peer && blockItem(peer, () => exit.back('/chat')),
      ],
      nameOf(conversation),
    );

  return <MoreButton onPress={show} />;
}
