import { entryFor } from '@spotter/domain/fence/logged';
import { identityOf, type Subject } from '@spotter/domain/fence/passes';
import { berlinDayAndTimeOf } from '@spotter/domain/time/berlin';
import Check from 'lucide-react-native/icons/check';
import Eye from 'lucide-react-native/icons/eye';
import { StyleSheet } from 'react-native';
import { saveEntries, unlog } from '@/features/logbook';
import { newId } from '@/platform/data/new-id';
import { haptics } from '@/platform/device/haptics';
import { toast } from '@/platform/device/toast';
import { Button } from '@/ui/controls/button';
import { IconButton } from '@/ui/controls/icon-button';
import { radius } from '@/ui/theme/tokens';
import type { Scene } from './scene';
import { useTexts } from './texts';

/** For a thumb in a glove. */
const TARGET = 52;

/** One tap logs it, also with no signal, and another takes that back. */
export function LogButton({
  scene,
  subject,
  compact,
}: {
  scene: Scene;
  subject: Subject;
  compact?: boolean;
}) {
  const t = useTexts();
  const { registration, type, airline, flightNo, callsign } = identityOf(subject, scene.fence);
  if (!registration) return null;
  const { flight, aircraft } = subject;
  const at = aircraft?.movement?.at ?? flight?.expectedAt ?? scene.now;
  const entryId = flight?.logged ? flight.id : entryFor(scene.entries, registration, at)?.id;

  function log(registration: string) {
    return saveEntries([
      {
        // The flight's own id, so that its other screens show it as seen.
        id: flight?.id ?? newId(),
        registration,
        ...berlinDayAndTimeOf(at),
        airport: scene.airport.code,
        flightNo: flightNo ?? callsign,
        type: type ?? undefined,
        airline: airline ?? undefined,
      },
    ]);
  }
  const press = {
    icon: entryId ? Check : Eye,
    variant: entryId ? 'secondary' : 'primary',
    onPress() {
      haptics.tap();
      const entry = scene.entries.find(({ id }) => id === entryId);
      (entryId ? unlog(entryId, registration, entry) : log(registration)).catch(toast.error);
    },
  } as const;

  return compact ? (
    <IconButton
      {...press}
      label={t(entryId ? 'unlogNamed' : 'logNamed', { registration })}
      style={styles.square}
    />
  ) : (
    <Button {...press} label={t(entryId ? 'logged' : 'log')} style={styles.wide} />
  );
}

const styles = StyleSheet.create({
  square: { width: TARGET, height: TARGET, borderRadius: radius.button },
  wide: { minHeight: TARGET },
});
