import type { Point } from '@spotter/domain/api/schemas';
import { MINUTE_MS } from '@spotter/domain/time/units';
import { useMutation } from '@tanstack/react-query';
import Radio from 'lucide-react-native/icons/radio';
import { LocationNotice } from '@/features/map';
import { toast } from '@/platform/device/toast';
import { useFormat } from '@/platform/language/format';
import { useLocation } from '@/platform/location';
import { useStatusText } from '@/platform/outbox';
import { Button } from '@/ui/controls/button';
import { VStack } from '@/ui/layout/stack';
import { Row } from '@/ui/lists/row';
import { showMenu } from '@/ui/overlays/dialogs';
import { Text } from '@/ui/text/text';
import { startSharing, stopSharing, useSharing, useUnsentStop } from './sharing';
import { useTexts } from './texts';

const MINUTES = [30, 60, 120, 240, 480];

/** `confirmed` is the end that the server has named. What this device sends or has yet to stop shows without it. */
export function SharingControl({ confirmed }: { confirmed: string | null }) {
  const t = useTexts();
  const format = useFormat();
  const { permission, fix } = useLocation(false);
  const fromHere = useSharing().until;
  const until = confirmed ?? fromHere;
  const start = useMutation({
    mutationFn: (share: [Point, number]) => startSharing(...share),
    onError: toast.error,
  });
  const stopping = useUnsentStop();
  const statusText = useStatusText();

  if (until || stopping) {
    return (
      <Row
        icon={Radio}
        title={until ? t('sharingUntil', { time: format.when(until) }) : t('sharing')}
        subtitle={stopping ? statusText(stopping) : t(fromHere ? 'sharingHint' : 'sharingElsewhere')}
        action={
          <Button
            compact
            variant="danger"
            label={t('stop')}
            loading={stopping && !stopping.failed}
            onPress={() => stopSharing().catch(toast.error)}
          />
        }
      />
    );
  }
  if (permission !== 'granted') return <LocationNotice reason={t('needsLocation')} />;

  const chooseSpan = () =>
    fix &&
    showMenu(
      MINUTES.map((minutes) => ({
        label: format.duration(minutes * MINUTE_MS),
        onPress: () => start.mutate([fix, minutes]),
      })),
      t('howLong'),
    );
  return (
    <VStack gap="xs">
      <Button
        icon={Radio}
        label={t('share')}
        disabled={!fix}
        loading={start.isPending}
        onPress={chooseSpan}
      />
      <Text variant="caption" color="muted">
        {t(fix ? 'shareHint' : 'waitingForFix')}
      </Text>
    </VStack>
  );
}
