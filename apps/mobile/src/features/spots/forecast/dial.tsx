import { toRadians } from '@spotter/domain/geo/sphere';
import type { Advice } from '@spotter/domain/spots/forecast/advice';
import type { Direction } from '@spotter/domain/spots/forecast/runway';
import Camera from 'lucide-react-native/icons/camera';
import Plane from 'lucide-react-native/icons/plane';
import Sun from 'lucide-react-native/icons/sun';
import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import Svg, { Circle, Line, Path } from 'react-native-svg';
import { Icon } from '@/ui/pictures/icon';
import { Text } from '@/ui/text/text';
import { useColors } from '@/ui/theme/theme';
import { useTexts } from './texts';

const RADIUS = 76;
const TOKEN = 26;
const CONE_DEGREES = 28;
/** The icon's nose points up and to the right. */
const PLANE_ICON_HEADING = 45;
const CENTRE = { x: RADIUS, y: RADIUS };

type Spot = typeof CENTRE;

const step = ({ x, y }: Spot, degrees: number, length: number): Spot => ({
  x: x + Math.sin(toRadians(degrees)) * length,
  y: y - Math.cos(toRadians(degrees)) * length,
});
const between = (a: Spot, b: Spot) => ({ x1: a.x, y1: a.y, x2: b.x, y2: b.y });

function cone(from: Spot, facing: number, length: number) {
  const [left, right] = [
    step(from, facing - CONE_DEGREES, length),
    step(from, facing + CONE_DEGREES, length),
  ];
  return `M${from.x} ${from.y}L${left.x} ${left.y}A${length} ${length} 0 0 1 ${right.x} ${right.y}Z`;
}

function Token({ at, style, children }: { at: Spot; style?: ViewStyle; children: ReactNode }) {
  return (
    <View style={[styles.token, { left: at.x - TOKEN / 2, top: at.y - TOKEN / 2 }, style]}>{children}</View>
  );
}

/** Runway, aircraft, sun and best spot as seen from above, north up. It is a sketch, not to scale. */
export function Dial({
  advice: { runway, sun, spots },
  direction,
}: {
  advice: Advice;
  direction: Direction;
}) {
  const t = useTexts();
  const colors = useColors();
  const { heading } = runway;
  const forwards = direction === 'arr' ? -1 : 1;
  const along = (length: number) => step(CENTRE, heading ?? 0, length * forwards);
  const facing = spots[0]?.facing;
  const camera = facing === undefined ? undefined : step(along(22), facing, -30);
  const sunAt = sun.altitude >= 0 ? step(CENTRE, sun.azimuth, RADIUS - TOKEN / 2 - 1) : undefined;

  return (
    <View aria-hidden style={styles.dial}>
      <Svg width={2 * RADIUS} height={2 * RADIUS}>
        <Circle cx={RADIUS} cy={RADIUS} r={RADIUS} fill={colors.raised} />
        {Array.from({ length: 24 }, (_, tick) => tick * 15)
          .filter((degrees) => degrees % 90 !== 0)
          .map((degrees) => (
            <Line
              key={degrees}
              {...between(step(CENTRE, degrees, RADIUS - 8), step(CENTRE, degrees, RADIUS - 4))}
              stroke={colors.outline}
            />
          ))}
        {camera && <Path d={cone(camera, facing ?? 0, 62)} fill={colors.accent} opacity={0.25} />}
        {sunAt && (
          <Line
            {...between(sunAt, step(CENTRE, sun.azimuth, 12))}
            stroke={colors.text}
            strokeWidth={1.5}
            strokeDasharray="2 4"
          />
        )}
        {heading !== null && (
          <>
            <Line {...between(along(-48), along(28))} stroke={colors.text} strokeWidth={9} />
            <Line
              {...between(along(-44), along(25))}
              stroke={colors.raised}
              strokeWidth={1}
              strokeDasharray="5 4"
            />
          </>
        )}
      </Svg>
      {['N', t('east'), 'S', 'W'].map((letter, quarter) => (
        <Token key={letter} at={step(CENTRE, quarter * 90, RADIUS - 10)}>
          <Text variant="label" color="muted" strong maxFontSizeMultiplier={1}>
            {letter}
          </Text>
        </Token>
      ))}
      {heading !== null && (
        <Token at={along(44)} style={{ transform: [{ rotate: `${heading - PLANE_ICON_HEADING}deg` }] }}>
          <Icon icon={Plane} size={20} filled />
        </Token>
      )}
      {sunAt && (
        <Token at={sunAt} style={{ backgroundColor: colors.text }}>
          <Icon icon={Sun} size={16} color="bg" />
        </Token>
      )}
      {camera && (
        <Token at={camera} style={{ backgroundColor: colors.accent }}>
          <Icon icon={Camera} size={15} color="onAccent" />
        </Token>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  dial: { width: 2 * RADIUS, height: 2 * RADIUS },
  token: {
    position: 'absolute',
    width: TOKEN,
    height: TOKEN,
    borderRadius: TOKEN / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
