import type { ListedSighting } from '@spotter/domain/sightings/sighting';
import { berlinDayAndTimeOf, berlinDayOf } from '@spotter/domain/time/berlin';
import { isFutureDay } from '@spotter/domain/time/future-day';
import Check from 'lucide-react-native/icons/check';
import Eye from 'lucide-react-native/icons/eye';
import { useState } from 'react';
import { View, type ViewProps } from 'react-native';
import { toast } from '@/platform/device/toast';
import { Button } from '@/ui/controls/button';
import { Touchable } from '@/ui/controls/touchable';
import { HStack } from '@/ui/layout/stack';
import { Icon } from '@/ui/pictures/icon';
import { Badge } from '@/ui/status/badge';
import { makeStyles } from '@/ui/theme/theme';
import { size } from '@/ui/theme/tokens';
import { saveEntries } from './queries';
import { useTexts } from './texts';
import { unlog } from './unlog';

function useSeenIt(sighting: ListedSighting) {
  const t = useTexts();
  const [now] = useState(Date.now);
  const { id, registration, airport, expectedAt, flightNo, logged: seen } = sighting;

  async function log(registration: string) {
    // Every scanned airport keeps this time.
    const { day, time } = berlinDayAndTimeOf(expectedAt);
    const [type, airline] = [sighting.typeIcao ?? undefined, sighting.airlineIcao ?? undefined];
    // The flight's own id, so that a second tap or a second device adds nothing.
    await saveEntries([{ id, registration, day, time, airport, flightNo, type, airline }]);
    toast.success(t('logged', { count: 1, registration }));
  }

  const toggle = () =>
    registration && (seen ? unlog(id, registration) : log(registration)).catch(toast.error);
  const isOffered = !!registration && (seen || !isFutureDay(berlinDayOf(expectedAt), now));
  return { isOffered, seen, toggle, label: t(seen ? 'unmarkSeen' : 'markSeen', { registration }) };
}

/** Lies over a corner of the flight's picture. */
export function SeenMark({ sighting, style }: { sighting: ListedSighting } & Pick<ViewProps, 'style'>) {
  const styles = useStyles();
  const { isOffered, seen, toggle, label } = useSeenIt(sighting);
  if (!isOffered) return null;
  return (
    <Touchable aria-label={label} onPress={toggle} style={[styles.target, style]}>
      <View style={[styles.disc, seen && styles.seen]}>
        <Icon icon={seen ? Check : Eye} color={seen ? 'onAccent' : 'onPhoto'} size={15} />
      </View>
    </Touchable>
  );
}

/** The word that marks an aircraft which the member has never logged, or else null. */
export function useNewMark(sighting: ListedSighting) {
  const t = useTexts();
  return sighting.newForMe ? t('isNew') : null;
}

export function SeenItButton({ sighting }: { sighting: ListedSighting }) {
  const t = useTexts();
  const { isOffered, seen, toggle } = useSeenIt(sighting);
  if (!isOffered) return null;
  return (
    <HStack wrap gap="md">
      <Button
        grow
        variant="secondary"
        icon={seen ? Check : Eye}
        label={t(seen ? 'inLogbook' : 'seenIt')}
        {...(seen ? { href: `/logbook/${sighting.id}` } : { onPress: toggle })}
      />
      {sighting.newForMe && <Badge tone="accent" label={t('newForMe')} />}
    </HStack>
  );
}

const useStyles = makeStyles((colors) => ({
  target: { width: size.target, height: size.target, alignItems: 'center', justifyContent: 'center' },
  disc: {
    width: 24,
    height: 24,
    borderRadius: 12,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.overPhoto,
  },
  seen: { backgroundColor: colors.accent },
}));
