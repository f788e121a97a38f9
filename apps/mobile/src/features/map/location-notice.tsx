import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { askForLocation, openLocationSettings, useLocation } from '@/platform/location';
import { Button } from '@/ui/controls/button';
import { VStack } from '@/ui/layout/stack';
import { Notice } from '@/ui/status/notice';
import { useTexts } from './texts';

/** Says why something needs the position and how to allow it. Nothing once it is allowed. */
export function LocationNotice({ reason }: { reason: string }) {
  const t = useTexts();
  const { permission } = useLocation(false);
  if (!permission || permission === 'granted') return null;
  const denied = permission === 'denied';
  const sentences = [denied && t('denied'), reason, denied && !openLocationSettings && t('allowInBrowser')];
  const action = denied ? openLocationSettings : askForLocation;
  return (
    <VStack gap="sm">
      <Notice icon={MapPinOff} text={sentences.filter(Boolean).join(' ')} />
      {action && <Button variant="secondary" label={t(denied ? 'settings' : 'allow')} onPress={action} />}
    </VStack>
  );
}
