import type { Notification } from '@spotter/domain/notifications/notification';
import { useFocusEffect } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import Settings from 'lucide-react-native/icons/settings';
import { useCallback } from 'react';
import { View } from 'react-native';
import { invalidate, useApiPages } from '@/platform/data/queries';
import { useNow } from '@/platform/hooks/use-now';
import { useFormat } from '@/platform/language/format';
import { useLanguage } from '@/platform/language/texts';
import { IconButton } from '@/ui/controls/icon-button';
import { Screen } from '@/ui/layout/screen';
import { VStack } from '@/ui/layout/stack';
import { PagedList } from '@/ui/lists/paged-list';
import { Row } from '@/ui/lists/row';
import { Text } from '@/ui/text/text';
import { makeStyles } from '@/ui/theme/theme';
import { space } from '@/ui/theme/tokens';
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
