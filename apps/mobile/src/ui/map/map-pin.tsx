import Sparkles from 'lucide-react-native/icons/sparkles';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconType } from '../pictures/icon';
import { Text } from '../text/text';
import { useColors } from '../theme/theme';
import { radius, size, space, type ColorName } from '../theme/tokens';

const TONES = {
  neutral: { fill: 'surface', ink: 'text', edge: 'outline' },
  accent: { fill: 'accent', ink: 'onAccent', edge: 'accent' },
  livery: { fill: 'liveryFill', ink: 'onLivery', edge: 'onLivery' },
  selected: { fill: 'text', ink: 'bg', edge: 'text' },
} satisfies Record<string, Record<'fill' | 'ink' | 'edge', ColorName>>;

interface MapPinProps {
  label?: string;
  icon?: IconType;
  filled?: boolean;
  mono?: boolean;
  tone?: keyof typeof TONES;
}

/** The look of a marker, padded to a full target. The map handles the press. */
export function MapPin({ label, icon, filled, mono, tone = 'neutral' }: MapPinProps) {
  const colors = useColors();
  const { fill, ink, edge } = TONES[tone];
  const glyph = icon ?? (tone === 'livery' ? Sparkles : undefined);
  return (
    <View style={styles.target}>
      <View
        style={[
          styles.pin,
          !label && styles.round,
          { backgroundColor: colors[fill], borderColor: colors[edge] },
        ]}
      >
        {glyph && <Icon icon={glyph} color={ink} filled={filled} size={label ? 14 : 18} />}
        {!!label && (
          <Text
            variant="caption"
            strong
            mono={mono}
            color={ink}
            numberOfLines={1}
            maxFontSizeMultiplier={1.3}
          >
            {label}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  target: { minWidth: size.target, minHeight: size.target, alignItems: 'center', justifyContent: 'center' },
  pin: {
    minHeight: 28,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: 10,
    borderRadius: radius.round,
    borderWidth: 1,
  },
  round: { width: 36, height: 36, paddingHorizontal: 0 },
});
