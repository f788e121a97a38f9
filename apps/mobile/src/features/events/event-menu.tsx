import type { CommunityEvent } from '@spotter/domain/events/endpoints';
import { router } from 'expo-router';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import { shareWithChats } from '@/features/chat';
import { reportItem } from '@/features/moderation';
import { useApiMutation } from '@/platform/data/queries';
import { useMe } from '@/platform/session/me';
import { MoreButton } from '@/ui/controls/more-button';
import { useExit } from '@/ui/layout/go-back';
import { confirm, showMenu } from '@/ui/overlays/dialogs';
import { deleteItem, editItem, shareItem } from '@/ui/overlays/menu-items';
import { useTexts } from './texts';

export function EventMenu({ event: { id, title, author }, isOn }: { event: CommunityEvent; isOn: boolean }) {
  const t = useTexts();
  const exit = useExit();
  const isOwn = useMe().id === author?.id;
  const cancel = useApiMutation('POST /events/:id/cancel');
  const remove = useApiMutation('DELETE /events/:id', {
    onSuccess: () => exit.back('/events'),
  });

  async function askToCancel() {
    const question = {
      title: `${t('cancel')}?`,
      message: t('cancelHint'),
      action: t('cancel'),
      danger: true,
    };
    if (await confirm(question)) cancel.mutate({ params: { id } });
  }

  const show = () =>
    showMenu([
      shareItem(() => shareWithChats(`/event/${id}`, title)),
      isOwn && isOn && editItem(() => router.push(`/event/edit?id=${id}`)),
      isOwn && isOn && { label: t('cancel'), icon: CalendarX, danger: true, onPress: askToCancel },
      isOwn &&
        !isOn &&
        deleteItem(() => remove.mutate({ params: { id } }), {
          title: t('deleteQuestion'),
          message: t('deleteEffect'),
        }),
      !isOwn && reportItem('event', id),
    ]);

  return <MoreButton onPress={show} />;
}
