import type { Sighting } from '@spotter/domain/sightings/sighting';
import { flownShare, isComing } from '@spotter/domain/sightings/timing';
import { MINUTE_MS } from '@spotter/domain/time/units';
import Plane from 'lucide-react-native/icons/plane';
import { View } from 'react-native';
import { useFormat } from '@/platform/language/format';
import { HStack } from '@/ui/layout/stack';
import { Icon } from '@/ui/pictures/icon';
import { Text } from '@/ui/text/text';
import { makeStyles } from '@/ui/theme/theme';
import { useTexts } from './texts';

export function FlightProgress({ sighting, now }: { sighting: Sighting; now: number }) {
  const t = useTexts();
  const styles = useStyles();
  const format = useFormat();
  const { airport, farAirport, direction, expectedAt } = sighting;
  const [from, to] = direction === 'arr' ? [farAirport, airport] : [airport, farAirport];
  const share = flownShare(sighting, now);
  const left = Date.parse(expectedAt) - now;
  return (
    <HStack>
      <Text variant="headline" mono>
        {from}
      </Text>
      <HStack grow gap="xs">
        <View style={[share === null ? styles.ahead : styles.flown, { flex: share ?? 0.5 }]} />
        <View style={styles.eastward}>
          <Icon filled icon={Plane} color={share === null ? 'muted' : 'accent'} size={18} />
        </View>
        <View style={[styles.ahead, { flex: 1 - (share ?? 0.5) }]} />
      </HStack>
      <Text variant="headline" mono>
        {to}
      </Text>
      {isComing(sighting, now) && (
        <Text variant="caption" color="muted">
          {left < MINUTE_MS ? t('now') : t('timeLeft', { span: format.duration(left) })}
        </Text>
      )}
    </HStack>
  );
}

const useStyles = makeStyles((colors) => ({
  flown: { height: 2, borderRadius: 1, backgroundColor: colors.accent },
  ahead: { height: 2, borderWidth: 1, borderStyle: 'dotted', borderColor: colors.outline },
  eastward: { transform: [{ rotate: '45deg' }] },
}));
