import type { Post } from '@spotter/domain/posts/post';
import { router } from 'expo-router';
import Download from 'lucide-react-native/icons/download';
import Images from 'lucide-react-native/icons/images';
import Navigation from 'lucide-react-native/icons/navigation';
import { blockItem } from '@/features/friends';
import { reportItem } from '@/features/moderation';
import { write } from '@/platform/data/queries';
import { openExternal } from '@/platform/device/open-external';
import { shareLink } from '@/platform/device/share';
import { toast, type ToastHint } from '@/platform/device/toast';
import { api } from '@/platform/server/api';
import { showMenu } from '@/ui/overlays/dialogs';
import { deleteItem, editItem, shareItem } from '@/ui/overlays/menu-items';
import { hasPlace, openRouteTo } from './route';
import { useTexts } from './texts';

const t = useTexts.translate;

export const subjectOf = (post: Post) => post.registration ?? t('postBy', { name: post.author.displayName });
export const sharePost = (post: Post, hint?: ToastHint) =>
  shareLink(`/post/${post.id}`, subjectOf(post), hint);

async function deletePost({ id }: Post, onGone?: () => void) {
  await write('DELETE /posts/:id', { params: { id } });
  onGone?.();

  toast.success(t('deleted'));
}

const downloadOriginal = (id: string) =>
  api('GET /attachments/:id/original', { params: { id } }).then(({ url }) => openExternal(url), toast.error);

interface MenuOptions {
  isOwn: boolean;
  /** Which of its files is in view. */
  page: number;
  shareHint?: ToastHint;
  onGone?: () => void;
}

export function showPostMenu(post: Post, { isOwn, page, shareHint, onGone }: MenuOptions) {
  const file = post.media[page];
  showMenu(
    [
      shareItem(() => sharePost(post, shareHint)),
      hasPlace(post) && { label: t('route'), icon: Navigation, onPress: () => openRouteTo(post) },
      ...(isOwn
        ? [
            editItem(() => router.navigate(`/compose?edit=${post.id}`)),
            { label: t('albums'), icon: Images, onPress: () => router.navigate(`/album/for/${post.id}`) },
            file && { label: t('original'), icon: Download, onPress: () => downloadOriginal(file.id) },
            deleteItem(() => deletePost(post, onGone).catch(toast.error), {
              title: t('deleteTitle'),
              message: t('deleteMessage'),
            }),
          ]
        : [reportItem('post', post.id), blockItem(post.author, onGone)]),
    ],
    subjectOf(post),
  );
}
