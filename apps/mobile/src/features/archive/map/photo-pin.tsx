import type { Entry } from '@spotter/domain/logbook/entry';
import { View } from 'react-native';
import { useFormat } from '@/platform/language/format';
import { AircraftIllustration } from '@/ui/pictures/aircraft-illustration';
import { Photo } from '@/ui/pictures/photo';
import { Badge } from '@/ui/status/badge';
import { Text } from '@/ui/text/text';
import { makeStyles } from '@/ui/theme/theme';
import { radius, size } from '@/ui/theme/tokens';

export function PhotoPin({ entry, count }: { entry: Entry; count: number }) {
  const styles = useStyles();
  const format = useFormat();
  const drawing = (
    <AircraftIllustration typeIcao={entry.type} airlineIcao={entry.airline} width={240} height={240} />
  );
  return (
    <View style={styles.pin}>
      <Photo
        uri={entry.photoUrl}
        fallback={drawing}
        width={size.target}
        height={size.target}
        radius="round"
      />
      {count > 1 && <Badge mono tone="accent" label={format.number(count)} style={styles.count} />}
    </View>
  );
}

export function CountedCircle({ count, airport }: { count: number; airport?: string }) {
  const styles = useStyles();
  const format = useFormat();
  return (
    <View style={[styles.pin, styles.circle]}>
      <Text mono strong color="onAccent" maxFontSizeMultiplier={1.2}>
        {format.number(count)}
      </Text>
      {!!airport && (
        <Text variant="label" mono color="onAccent" maxFontSizeMultiplier={1} style={styles.airport}>
          {airport}
        </Text>
      )}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  pin: {
    borderRadius: radius.round,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.surface,
  },
  count: { position: 'absolute', right: -6, bottom: -4 },
  circle: {
    minWidth: size.control + 4,
    minHeight: size.control + 4,
    paddingHorizontal: 6,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.accent,
  },
  airport: { marginTop: -3 },
}));
