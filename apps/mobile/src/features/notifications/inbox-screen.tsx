import type { Notification } from '@spotter/domain/notifications/notification';
import { useFocusEffect } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import Settings from 'lucide-react-native/icons/settings';
import { useCallback } from 'react';
import { View } from 'react-native';
import { useFormat } from '@/platform/format';
import { invalidate, useApiPages } from '@/platform/queries';
import { useLanguage } from '@/platform/texts';
import { useNow } from '@/platform/use-now';
import { IconButton } from '@/ui/icon-button';
import { PagedList } from '@/ui/paged-list';
import { Row } from '@/ui/row';
import { Screen } from '@/ui/screen';
import { VStack } from '@/ui/stack';
import { Text } from '@/ui/text';
import { makeStyles } from '@/ui/theme';
import { space } from '@/ui/tokens';
import { CATEGORY_ICONS } from './categories';
import { PushOffer } from './push-offer';
import { useMarkRead } from './queries';
import { useTexts } from './texts';

function NotificationRow({ category, title, body, link, createdAt, read }: Notification) {
  const t = useTexts();
  const format = useFormat();
  const styles = useStyles();
  const now = Math.max(useNow(), Date.parse(createdAt));
  return (
    <Row
      testID="notification"
      href={link}
      icon={CATEGORY_ICONS[category]}
      title={title}
      subtitle={body}
      trailing={
        <VStack gap="xs" align="flex-end">
          <Text variant="label" color="muted">
            {format.relative(createdAt, now)}
          </Text>
          {!read && <View role="img" aria-label={t('unread')} style={styles.dot} />}
        </VStack>
      }
    />
  );
}

export function InboxScreen() {
  const t = useTexts();
  const language = useLanguage();
  const notifications = useApiPages('GET /notifications', { query: { language } }, { staleTime: 0 });
  useMarkRead(notifications.data, { andOlder: true });
  // What was new keeps its dot for as long as the member looks at the list.
  useFocusEffect(useCallback(() => () => void invalidate('GET /notifications'), []));
  return (
    <Screen
      title={t('inbox')}
      scroll={false}
      actions={<IconButton icon={Settings} label={t('settings')} href="/settings/notifications" />}
    >
      <PagedList
        query={notifications}
        header={<PushOffer />}
        empty={{ icon: Bell, text: t('empty'), action: { label: t('toAlerts'), href: '/alerts' } }}
        renderItem={(notification) => <NotificationRow {...notification} />}
      />
    </Screen>
  );
}

const useStyles = makeStyles((colors) => ({
  dot: { width: space.sm, height: space.sm, borderRadius: space.xs, backgroundColor: colors.accent },
}));
