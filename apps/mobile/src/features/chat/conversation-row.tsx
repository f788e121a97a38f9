import type { Conversation } from '@spotter/domain/chat/endpoints';
import BellOff from 'lucide-react-native/icons/bell-off';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Users from 'lucide-react-native/icons/users';
import { View } from 'react-native';
import { useFormat } from '@/platform/language/format';
import type { PressProps } from '@/ui/controls/touchable';
import { VStack } from '@/ui/layout/stack';
import { Row } from '@/ui/lists/row';
import { Avatar } from '@/ui/pictures/avatar';
import { Badge } from '@/ui/status/badge';
import { Text } from '@/ui/text/text';
import { useLayout } from '@/ui/theme/theme';
import { useTexts } from './texts';

export const nameOf = ({ title, peer }: Conversation) =>
  title ?? peer?.displayName ?? useTexts.translate('formerMember');

export function ConversationRow({ conversation, ...press }: { conversation: Conversation } & PressProps) {
  const t = useTexts();
  const format = useFormat();
  const { largeText } = useLayout();
  const { kind, peer, latest, unread, muted, isRequest } = conversation;
  const words = latest && (latest.body || t(latest.kind ?? 'message'));
  return (
    <Row
      {...press}
      tall
      icon={peer ? undefined : kind === 'event' ? CalendarDays : Users}
      leading={peer && <Avatar member={peer} />}
      title={nameOf(conversation)}
      badge={
        isRequest ? (
          <Badge tone="accent" label={t('request')} />
        ) : (
          muted && <Badge icon={BellOff} label={t('muted')} />
        )
      }
      subtitle={
        <Text variant="caption" color={unread ? 'text' : 'muted'} numberOfLines={1}>
          {latest ? (kind === 'direct' ? words : `${latest.authorName}: ${words}`) : t('noMessages')}
        </Text>
      }
      trailing={
        <VStack gap="xs" align="flex-end">
          {!largeText && (
            <Text variant="label" color="muted">
              {format.relative(conversation.activeAt)}
            </Text>
          )}
          {unread > 0 && (
            <View role="img" aria-label={t('unread', { count: unread })}>
              <Badge tone={muted ? 'neutral' : 'accent'} label={String(unread)} />
            </View>
          )}
        </VStack>
      }
    />
  );
}
