import type { Poll } from '@spotter/domain/polls/endpoints';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Lock from 'lucide-react-native/icons/lock';
import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash-2';
import { router } from 'expo-router';
import { useMe } from '@/platform/me';
import { useApiMutation } from '@/platform/queries';
import { shareLink } from '@/platform/share';
import { confirm, showMenu } from '@/ui/dialogs';
import { IconButton } from '@/ui/icon-button';
import { useCommonTexts } from '@/ui/texts';
import { reportItem } from '../moderation';
import { POLL_LISTS } from './queries';
import { useTexts } from './texts';

export function PollMenu({ poll, open }: { poll: Poll; open: boolean }) {
  const t = useTexts();
  const common = useCommonTexts();
  const isOwn = useMe().id === poll.author?.id;
  const params = { id: poll.id };
  const close = useApiMutation('POST /polls/:id/close', { invalidates: [...POLL_LISTS] });
  const remove = useApiMutation('DELETE /polls/:id', { invalidates: [...POLL_LISTS] });

  const show = () =>
    showMenu([
      { label: common('share'), icon: Share, onPress: () => shareLink(`/poll/${poll.id}`, poll.question) },
      isOwn &&
        open && {
          label: common('edit'),
          icon: Pencil,
          onPress: () => router.push(`/poll/edit?id=${poll.id}`),
        },
      isOwn &&
        open && {
          label: t('closeNow'),
          icon: Lock,
          onPress: async () =>
            (await confirm({ title: t('closeQuestion'), action: t('closeNow') })) && close.mutate({ params }),
        },
      isOwn && {
        label: common('delete'),
        icon: Trash,
        danger: true,
        onPress: async () =>
          (await confirm({ title: t('deleteQuestion'), action: common('delete'), danger: true })) &&
          remove.mutate({ params }),
      },
      !isOwn && reportItem('poll', poll.id),
    ]);

  return <IconButton icon={Ellipsis} label={common('more')} onPress={show} style={{ margin: -10 }} />;
}
