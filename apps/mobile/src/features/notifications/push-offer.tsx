import { openSettings } from 'expo-linking';
import BellRing from 'lucide-react-native/icons/bell-ring';
import { Platform } from 'react-native';
import { Button } from '@/ui/controls/button';
import { Card } from '@/ui/layout/card';
import { Text } from '@/ui/text/text';
import { useTexts } from './texts';
import { usePush } from './use-push';

/** Gives the reason for pushes before the system asks, where they are wanted and not yet on. */
export function PushOffer() {
  const t = useTexts();
  const { state, reason, turn, busy } = usePush();
  if (state === 'off') {
    return (
      <Card>
        <Text>{reason}</Text>
        <Button
          variant="secondary"
          icon={BellRing}
          label={t('turnOn')}
          loading={busy}
          onPress={() => turn(true)}
        />
      </Card>
    );
  }
  if (state !== 'denied') return null;
  return (
    <Card>
      <Text>{t('denied')}</Text>
      {Platform.OS !== 'web' && (
        <Button variant="secondary" label={t('openSettings')} onPress={openSettings} />
      )}
    </Card>
  );
}
