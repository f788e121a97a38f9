import type { Message } from '@spotter/domain/chat/endpoints';
import { dotted } from '@spotter/domain/text/dotted';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '@/platform/format';
import { useMe } from '@/platform/me';
import { discard, retry, useStatusText, type OutboxItem } from '@/platform/outbox';
import { Avatar } from '@/ui/avatar';
import { Bubble } from '@/ui/bubble';
import { Button } from '@/ui/button';
import { Icon } from '@/ui/icon';
import { HStack } from '@/ui/stack';
import { Text } from '@/ui/text';
import { useCommonTexts } from '@/ui/texts';
import { space } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';
import { useTexts } from '../texts';
import { MessageContent } from './message-content';
import { showMessageMenu } from './message-menu';

interface MessageRowProps {
  message: Message;
  previous?: Message;
  showsAuthor: boolean;
}

export function MessageRow({ message, previous, showsAuthor }: MessageRowProps) {
  const t = useTexts();
  const format = useFormat();
  const { author, createdAt, attachment, gifId, link } = message;
  const own = useMe().id === author?.id;
  const named = showsAuthor && !own && author;
  const startsDay = !previous || format.date(previous.createdAt) !== format.date(createdAt);
  const onMenu = () => showMessageMenu(message, own);
  return (
    <View testID="message">
      {startsDay && (
        <Text center variant="caption" color="muted" style={styles.day}>
          {format.day(createdAt)}
        </Text>
      )}
      <Bubble
        own={own}
        wide={!!(attachment || gifId || link)}
        leading={named && <Avatar member={named} size={28} />}
      >
        {named && (
          <Text variant="caption" strong color="accent">
            {named.displayName}
          </Text>
        )}
        <MessageContent message={message} onMenu={onMenu} />
        <Touchable
          accessibilityHint={t('messageOptions')}
          aria-haspopup="menu"
          onPress={onMenu}
          style={styles.time}
        >
          <Text variant="label" color="muted">
            {dotted(message.editedAt && t('edited'), format.time(createdAt))}
          </Text>
          <Icon icon={ChevronDown} color="muted" size={14} />
        </Touchable>
      </Bubble>
    </View>
  );
}

export function PendingRow({ item }: { item: OutboxItem<string> }) {
  const common = useCommonTexts();
  const statusText = useStatusText();
  const failed = item.status === 'failed';
  return (
    <Bubble own>
      <Text>{item.meta}</Text>
      <Text variant="label" color={failed ? 'danger' : 'muted'}>
        {statusText(item)}
      </Text>
      {failed && (
        <HStack wrap justify="flex-end">
          <Button compact variant="text" label={common('discard')} onPress={() => discard(item.id)} />
          <Button compact variant="text" label={common('retry')} onPress={() => retry(item.id)} />
        </HStack>
      )}
    </Bubble>
  );
}

const styles = StyleSheet.create({
  day: { paddingVertical: space.md },
  // The padding makes a full target, and the margins give its room back.
  time: {
    alignSelf: 'flex-end',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingVertical: 14,
    marginVertical: -14,
  },
});
