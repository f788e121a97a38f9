import type { Post } from '@spotter/domain/posts/post';
import Heart from 'lucide-react-native/icons/heart';
import { defineSwitch } from '@/platform/outbox/switch';
import { CountButton } from '@/ui/controls/count-button';
import { changeCachedPost } from './cache';
import { useTexts } from './texts';

const withLike = (post: Post, liked: boolean) => ({
  liked,
  likeCount: post.likeCount + Number(liked) - Number(post.liked),
});

const useLike = defineSwitch('/posts/:id/like', {
  onSwitched: (id, liked, answer) => changeCachedPost(id, (post) => answer ?? withLike(post, liked)),
});

export function LikeButton({ post }: { post: Post }) {
  const t = useTexts();
  const [liked, toggle] = useLike(post.id, post.liked, t('like'));
  const { likeCount } = withLike(post, liked);
  return <CountButton icon={Heart} label={t('like')} count={likeCount} on={liked} onPress={toggle} />;
}
