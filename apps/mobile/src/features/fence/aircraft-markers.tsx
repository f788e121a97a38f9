import { ageOf, hasLandedUnheard, reckon, RECKONED_MS, type NearbyAircraft } from '@spotter/domain/fence/sky';
import { dotted } from '@spotter/domain/text/dotted';
import { MINUTE_MS } from '@spotter/domain/time/units';
import Plane from 'lucide-react-native/icons/plane';
import { View } from 'react-native';
import type { MapMarker } from '@/ui/map';
import { Icon } from '@/ui/pictures/icon';
import { Text } from '@/ui/text/text';
import { makeStyles } from '@/ui/theme/theme';
import { radius, size, space } from '@/ui/theme/tokens';
import { useTexts } from './texts';

const ICON_HEADING = 45;
const nameOf = ({ registration, callsign, hex }: NearbyAircraft) => registration ?? callsign ?? hex;

/** One that is no longer moved on is hollow, and says how old its place is. */
function AircraftPin({ aircraft, age }: { aircraft: NearbyAircraft; age: number }) {
  const t = useTexts();
  const styles = useStyles();
  const isFresh = age <= RECKONED_MS;
  const oldness = !isFresh && `${Math.ceil(age / MINUTE_MS)} ${t('minutes')}`;
  return (
    <View style={styles.pin}>
      <View style={{ transform: [{ rotate: `${(aircraft.track ?? 0) - ICON_HEADING}deg` }] }}>
        <Icon filled={isFresh} icon={Plane} size={26} color={aircraft.livery ? 'livery' : 'text'} />
      </View>
      {aircraft.heightFeet !== null && (
        <Text variant="label" mono strong maxFontSizeMultiplier={1.3} style={styles.name}>
          {dotted(nameOf(aircraft), oldness)}
        </Text>
      )}
    </View>
  );
}

export const aircraftMarkers = (
  nearby: NearbyAircraft[],
  now: number,
  onPress: (aircraft: NearbyAircraft) => void,
) =>
  nearby
    .filter((aircraft) => !hasLandedUnheard(aircraft, now))
    .map((aircraft): MapMarker => ({
      ...reckon(aircraft, now),
      id: aircraft.hex,
      label: dotted(nameOf(aircraft), aircraft.type),
      onPress: () => onPress(aircraft),
      content: <AircraftPin aircraft={aircraft} age={ageOf(aircraft, now)} />,
    }));

const useStyles = makeStyles((colors) => ({
  // The name hangs below, and the same room above keeps the aircraft on its place.
  pin: { minWidth: size.target, height: 62, alignItems: 'center', paddingTop: 18 },
  name: { paddingHorizontal: space.xs, borderRadius: radius.badge, backgroundColor: colors.surface },
}));
