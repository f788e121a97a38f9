import Moon from 'lucide-react-native/icons/moon';
import { useApiQuery } from '@/platform/data/queries';
import { Button } from '@/ui/controls/button';
import { HStack, VStack } from '@/ui/layout/stack';
import { Icon } from '@/ui/pictures/icon';
import { Text } from '@/ui/text/text';
import { useTexts } from './texts';

export function NightLine({ held }: { held: number }) {
  const t = useTexts();
  const { data: settings } = useApiQuery('GET /notifications/settings');
  if (!settings) return null;
  const { nightMode, nightStart, nightEnd } = settings;
  return (
    <HStack>
      <Icon icon={Moon} color="muted" size={16} />
      <VStack grow gap="none">
        <Text variant="caption" color="muted">
          {nightMode ? `${t('night')} ` : t('noNight')}
          {nightMode && <Text mono>{`${nightStart}–${nightEnd}`}</Text>}
        </Text>
        {nightMode && held > 0 && <Text variant="caption">{t('held', { count: held, time: nightEnd })}</Text>}
      </VStack>
      <Button
        variant="text"
        label={t('change')}
        aria-label={`${t('change')}: ${t('night')}`}
        href="/settings/notifications"
      />
    </HStack>
  );
}
