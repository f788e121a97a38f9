import type { Thread } from '@spotter/domain/forum/endpoints';
import ArrowBigUp from 'lucide-react-native/icons/arrow-big-up';
import Lock from 'lucide-react-native/icons/lock';
import Pin from 'lucide-react-native/icons/pin';
import { StyleSheet } from 'react-native';
import { setSwitch } from '@/platform/outbox/switch';
import { CountButton } from '@/ui/controls/count-button';
import { HStack } from '@/ui/layout/stack';
import { Badge } from '@/ui/status/badge';
import { Text } from '@/ui/text/text';
import { space } from '@/ui/theme/tokens';
import { useTexts } from './texts';

export function ThreadFigures({ thread }: { thread: Thread }) {
  const t = useTexts();
  const { id, upvoted, upvoteCount } = thread;
  const toggle = () => setSwitch('/threads/:id/upvote', id, !upvoted, t('upvote'));
  return (
    <HStack wrap style={styles.figures}>
      <CountButton icon={ArrowBigUp} label={t('upvote')} count={upvoteCount} on={upvoted} onPress={toggle} />
      <Text variant="caption" color="muted" style={styles.replies}>
        {t('replies', { count: thread.replyCount })}
      </Text>
      {thread.pinned && <Badge icon={Pin} label={t('pinned')} />}
      {thread.locked && <Badge icon={Lock} label={t('locked')} />}
    </HStack>
  );
}

const styles = StyleSheet.create({
  // The arrow lines up with the text above it.
  figures: { marginLeft: -space.sm },
  replies: { flexGrow: 1 },
});
