import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Radio from 'lucide-react-native/icons/radio';
import { StyleSheet } from 'react-native';
import { Card } from '@/ui/layout/card';
import { Icon } from '@/ui/pictures/icon';
import { Badge } from '@/ui/status/badge';
import { Text } from '@/ui/text/text';
import { useLayout } from '@/ui/theme/theme';
import { space } from '@/ui/theme/tokens';
import { useStreams } from './queries';
import { useTexts } from './texts';

export function StreamBanner() {
  const t = useTexts();
  const { desktop: isInAside, largeText } = useLayout();
  const stream = useStreams().data?.findLast(({ state }) => state === 'live');
  if (!stream) return null;
  return (
    <Card href={`/live?stream=${stream.id}`} style={styles.banner}>
      <Badge tone="live" icon={Radio} label={t('badge')} style={styles.badge} />
      <Text strong numberOfLines={1} style={styles.title}>
        {stream.title}
      </Text>
      {!isInAside && !largeText && (
        <Text strong color="accent">
          {t('watch')}
        </Text>
      )}
      <Icon icon={ChevronRight} color="accent" size={16} />
    </Card>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingVertical: space.md,
    paddingHorizontal: space.md,
  },
  badge: { flexShrink: 0 },
  title: { flex: 1 },
});
