import type { Thread } from '@spotter/domain/forum/endpoints';
import ArrowBigUp from 'lucide-react-native/icons/arrow-big-up';
import Lock from 'lucide-react-native/icons/lock';
import Pin from 'lucide-react-native/icons/pin';
import { StyleSheet } from 'react-native';
import { Badge } from '@/ui/badge';
import { Icon } from '@/ui/icon';
import { HStack } from '@/ui/stack';
import { Text } from '@/ui/text';
import { size, space } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';
import { useToggleUpvote } from './queries';
import { useTexts } from './texts';

export function ThreadFigures({ thread }: { thread: Thread }) {
  const t = useTexts();
  const toggle = useToggleUpvote(thread);
  const color = thread.upvoted ? 'accent' : 'text';
  return (
    <HStack wrap>
      <Touchable
        aria-label={t('upvote', { count: thread.upvoteCount })}
        aria-pressed={thread.upvoted}
        accessibilityState={{ selected: thread.upvoted }}
        onPress={toggle}
        style={styles.upvote}
      >
        <Icon icon={ArrowBigUp} color={color} filled={thread.upvoted} />
        <Text strong color={color}>
          {thread.upvoteCount}
        </Text>
      </Touchable>
      <Text variant="caption" color="muted" style={styles.replies}>
        {t('replies', { count: thread.replyCount })}
      </Text>
      {thread.pinned && <Badge icon={Pin} label={t('pinned')} />}
      {thread.locked && <Badge icon={Lock} label={t('locked')} />}
    </HStack>
  );
}

const styles = StyleSheet.create({
  upvote: {
    minWidth: size.target,
    minHeight: size.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
  },
  replies: { flexGrow: 1 },
});
