import { canModerate } from '@spotter/domain/account/member';
import type { Thread } from '@spotter/domain/forum/endpoints';
import { router } from 'expo-router';
import FolderInput from 'lucide-react-native/icons/folder-input';
import Lock from 'lucide-react-native/icons/lock';
import Pin from 'lucide-react-native/icons/pin';
import { reportItem } from '@/features/moderation';
import { useApiMutation } from '@/platform/data/queries';
import { shareLink } from '@/platform/device/share';
import { useMe } from '@/platform/session/me';
import { Divider } from '@/ui/layout/card';
import { useExit } from '@/ui/layout/go-back';
import { VStack } from '@/ui/layout/stack';
import { showMenu } from '@/ui/overlays/dialogs';
import { deleteItem, editItem, shareItem } from '@/ui/overlays/menu-items';
import { Text } from '@/ui/text/text';
import { Contribution } from './contribution';
import { useCategories } from './queries';
import { useTexts } from './texts';
import { ThreadFigures } from './thread-figures';

function useModeratorItems({ id, pinned, locked }: Thread) {
  const t = useTexts();
  const categories = useCategories();
  const params = { id };
  const pin = useApiMutation(`${pinned ? 'DELETE' : 'PUT'} /admin/threads/:id/pin`);
  const lock = useApiMutation(`${locked ? 'DELETE' : 'PUT'} /admin/threads/:id/lock`);
  const move = useApiMutation('PUT /admin/threads/:id/category');
  const targets = categories.map(({ value, label }) => ({
    label,
    onPress: () => move.mutate({ params, body: { categoryId: value } }),
  }));
  return [
    { label: t(pinned ? 'unpin' : 'pin'), icon: Pin, onPress: () => pin.mutate({ params }) },
    { label: t(locked ? 'unlock' : 'lock'), icon: Lock, onPress: () => lock.mutate({ params }) },
    { label: t('move'), icon: FolderInput, onPress: () => showMenu(targets, t('move')) },
  ];
}

export function OpeningPost({ thread }: { thread: Thread }) {
  const t = useTexts();
  const exit = useExit();
  const me = useMe();
  const moderatorItems = useModeratorItems(thread);
  const remove = useApiMutation('DELETE /threads/:id', {
    onSuccess: () => exit.back('/forum'),
  });
  const { id, title, author } = thread;
  const isOwn = me.id === author?.id;

  const show = () =>
    showMenu([
      shareItem(() => shareLink(`/thread/${id}`, title)),
      isOwn &&
        (!thread.locked || canModerate(me.role)) &&
        editItem(() => router.push(`/thread/edit?id=${id}`)),
      ...(canModerate(me.role) ? moderatorItems : []),
      isOwn &&
        deleteItem(() => remove.mutate({ params: { id } }), {
          title: t('deleteTopic'),
          message: t('deleteTopicHint'),
        }),
      author && !isOwn && reportItem('thread', id),
    ]);

  return (
    <VStack gap="xs">
      <Text variant="section" role="heading" aria-level={2}>
        {title || t('deletedTopic')}
      </Text>
      <Contribution item={thread} onMenu={show} />
      <ThreadFigures thread={thread} />
      <Divider />
    </VStack>
  );
}
