import type { Post } from '@spotter/domain/posts/post';
import Heart from 'lucide-react-native/icons/heart';
import { haptics } from '@/platform/haptics';
import { call, enqueue, onSent, useOutbox } from '@/platform/outbox';
import { toast } from '@/platform/toast';
import { changeCachedPost } from './cache';
import { CountButton } from './count-button';
import { useTexts } from './texts';

const LANE = 'like:';

type Likes = Pick<Post, 'liked' | 'likeCount'>;

const withLike = (post: Likes, liked: boolean): Likes => ({
  liked,
  likeCount: post.likeCount + Number(liked) - Number(post.liked),
});

onSent(({ lane, meta }, answer) => {
  if (!lane.startsWith(LANE)) return;
  changeCachedPost(
    lane.slice(LANE.length),
    (post) => (answer as Likes | undefined) ?? withLike(post, meta as boolean),
  );
});

/** An unsent like is read from the outbox, so every list agrees on it, also after a restart. */
export function LikeButton({ post }: { post: Post }) {
  const t = useTexts();
  const unsent = useOutbox<boolean>(LANE + post.id).at(-1);
  const { liked, likeCount } = unsent && !unsent.failed ? withLike(post, unsent.meta) : post;

  function toggle() {
    haptics.tap();
    enqueue({
      lane: LANE + post.id,
      latestOnly: true,
      label: t('like'),
      meta: !liked,
      call: call(liked ? 'DELETE /posts/:id/like' : 'PUT /posts/:id/like', { params: { id: post.id } }),
    }).catch(toast.error);
  }

  return <CountButton icon={Heart} label={t('like')} count={likeCount} on={liked} onPress={toggle} />;
}
