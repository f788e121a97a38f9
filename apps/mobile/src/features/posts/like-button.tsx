import type { Post } from '@spotter/domain/posts/post';
import Heart from 'lucide-react-native/icons/heart';
import { setSwitch } from '@/platform/outbox/switch';
import { CountButton } from '@/ui/controls/count-button';
import { useTexts } from './texts';

export function LikeButton({ post }: { post: Post }) {
  const t = useTexts();
  const { id, liked, likeCount } = post;
  const toggle = () => setSwitch('/posts/:id/like', id, !liked, t('like'));
  return <CountButton icon={Heart} label={t('like')} count={likeCount} on={liked} onPress={toggle} />;
}
