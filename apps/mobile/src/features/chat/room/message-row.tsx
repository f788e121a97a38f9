import type { Message } from '@spotter/domain/chat/endpoints';
import { dotted } from '@spotter/domain/text/dotted';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '@/platform/language/format';
import { useMe } from '@/platform/session/me';
import { Touchable } from '@/ui/controls/touchable';
import { Bubble } from '@/ui/layout/bubble';
import { Avatar } from '@/ui/pictures/avatar';
import { Icon } from '@/ui/pictures/icon';
import { Text } from '@/ui/text/text';
import { space } from '@/ui/theme/tokens';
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
  const { author, createdAt, attachment, gifId, link, note } = message;
  const own = useMe().id === author?.id;
  const named = showsAuthor && !own && author;
  const startsDay = !previous || format.date(previous.createdAt) !== format.date(createdAt);
  const continues = !startsDay && !previous.note && previous.author?.id === author?.id;
  const wide = !!(attachment || gifId || link);
  const onMenu = () => showMessageMenu(message, own);
  return (
    <View testID="message">
      {startsDay && (
        <Text center variant="caption" color="muted" style={styles.day}>
          {format.day(createdAt)}
        </Text>
      )}
      {note ? (
        <Text center variant="caption" color="muted" style={styles.note}>
          {dotted(t(note, { name: author?.displayName ?? t('formerMember') }), format.time(createdAt))}
        </Text>
      ) : (
        <Bubble own={own} wide={wide} leading={named && <Avatar member={named} size={28} />}>
          {named && !continues && (
            <Text variant="caption" strong color="accent">
              {named.displayName}
            </Text>
          )}
          <View style={wide ? styles.stacked : styles.inline}>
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
          </View>
        </Bubble>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  day: { paddingVertical: space.md },
  note: { paddingVertical: space.sm },
  stacked: { gap: space.xs },
  // The time stands beside short words, and below long ones.
  inline: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
  // The padding makes a full target, and the margins give its room back.
  time: {
    alignSelf: 'flex-end',
    marginLeft: 'auto',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingVertical: 14,
    marginVertical: -14,
  },
});
