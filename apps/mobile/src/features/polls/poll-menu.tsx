import type { Poll } from '@spotter/domain/polls/endpoints';
import { router } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import { reportItem } from '@/features/moderation';
import { useApiMutation } from '@/platform/data/queries';
import { shareLink } from '@/platform/device/share';
import { useMe } from '@/platform/session/me';
import { MoreButton } from '@/ui/controls/more-button';
import { confirm, showMenu } from '@/ui/overlays/dialogs';
import { deleteItem, editItem, shareItem } from '@/ui/overlays/menu-items';
import { useTexts } from './texts';

export function PollMenu({ poll, open }: { poll: Poll; open: boolean }) {
  const t = useTexts();
  const isOwn = useMe().id === poll.author?.id;
  const params = { id: poll.id };
  const close = useApiMutation('POST /polls/:id/close');
  const remove = useApiMutation('DELETE /polls/:id');

  const show = () =>
    showMenu([
      shareItem(() => shareLink(`/poll/${poll.id}`, poll.question)),
      isOwn && open && editItem(() => router.push(`/poll/edit?id=${poll.id}`)),
      isOwn &&
        open && {
          label: t('closeNow'),
          icon: Lock,
          onPress: async () =>
            (await confirm({ title: t('closeQuestion'), action: t('closeNow') })) && close.mutate({ params }),
        },
      isOwn && deleteItem(() => remove.mutate({ params }), { title: t('deleteQuestion') }),
      !isOwn && reportItem('poll', poll.id),
    ]);

  return <MoreButton onPress={show} style={{ margin: -10 }} />;
}
