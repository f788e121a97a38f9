import type { CommunityEvent } from '@spotter/domain/events/endpoints';
import { router } from 'expo-router';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash-2';
import { useMe } from '@/platform/me';
import { useApiMutation } from '@/platform/queries';
import { confirm, showMenu } from '@/ui/dialogs';
import { goBack } from '@/ui/go-back';
import { IconButton } from '@/ui/icon-button';
import { useCommonTexts } from '@/ui/texts';
import { shareWithChats } from '../chat';
import { reportItem } from '../moderation';
import { EVENT_VIEWS } from './queries';
import { useTexts } from './texts';

export function EventMenu({ event: { id, title, author }, isOn }: { event: CommunityEvent; isOn: boolean }) {
  const t = useTexts();
  const common = useCommonTexts();
  const isOwn = useMe().id === author?.id;
  const cancel = useApiMutation('POST /events/:id/cancel', { invalidates: EVENT_VIEWS });
  const remove = useApiMutation('DELETE /events/:id', {
    invalidates: ['GET /events'],
    onSuccess: () => goBack('/events'),
  });

  async function askAndCancel() {
    const question = {
      title: `${t('cancel')}?`,
      message: t('cancelHint'),
      action: t('cancel'),
      danger: true,
    };
    if (await confirm(question)) cancel.mutate({ params: { id } });
  }

  async function askAndDelete() {
    if (await confirm({ title: t('deleteQuestion'), action: common('delete'), danger: true }))
      remove.mutate({ params: { id } });
  }

  const show = () =>
    showMenu([
      { label: common('share'), icon: Share, onPress: () => shareWithChats(`/event/${id}`, title) },
      isOwn &&
        isOn && { label: common('edit'), icon: Pencil, onPress: () => router.push(`/event/edit?id=${id}`) },
      isOwn && isOn && { label: t('cancel'), icon: CalendarX, danger: true, onPress: askAndCancel },
      isOwn && !isOn && { label: common('delete'), icon: Trash, danger: true, onPress: askAndDelete },
      !isOwn && reportItem('event', id),
    ]);

  return <IconButton icon={Ellipsis} label={common('more')} onPress={show} />;
}
