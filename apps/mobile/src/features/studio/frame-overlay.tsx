import type { Size, Vector } from '@spotter/domain/studio/geometry';
import { boxOf, type Layer } from '@spotter/domain/studio/layers';
import { StyleSheet, View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { palettes } from '@/ui/theme/tokens';

interface FrameOverlayProps {
  frame: Size;
  corner: Vector;
  cropping: boolean;
  selected?: Layer;
}

const BRACKET = 22;
const BEYOND_ANY_SCREEN = 10_000;
const { onPhoto, scrim, bg } = palettes.dark;

/** Dims what is cut away, and marks thirds, corners and the selected layer. */
export function FrameOverlay({ frame, corner: { x, y }, cropping, selected }: FrameOverlayProps) {
  const { width, height } = frame;
  const outline = `M${x} ${y}h${width}v${height}h${-width}z`;
  const thirds = [1, 2].map(
    (n) => `M${x + (n * width) / 3} ${y}v${height}M${x} ${y + (n * height) / 3}h${width}`,
  );
  const brackets = [0, 1].flatMap((right) =>
    [0, 1].map((bottom) => {
      const [dx, dy] = [right ? -BRACKET : BRACKET, bottom ? -BRACKET : BRACKET];
      return `M${x + right * width + dx} ${y + bottom * height}h${-dx}v${dy}`;
    }),
  );
  const box = selected && boxOf(selected, frame);
  const marker = box && {
    x: x + box.left - 4,
    y: y + box.top - 4,
    width: box.width + 8,
    height: box.height + 8,
    rx: 6,
    fill: 'none',
  };

  return (
    <View aria-hidden style={styles.overlay}>
      <Svg width="100%" height="100%">
        <Path
          d={`M0 0H${BEYOND_ANY_SCREEN}V${BEYOND_ANY_SCREEN}H0z${outline}`}
          fill={scrim}
          fillRule="evenodd"
        />
        {cropping && <Path d={outline + thirds.join('')} fill="none" stroke={onPhoto} strokeOpacity={0.45} />}
        {cropping && <Path d={brackets.join('')} fill="none" stroke={onPhoto} strokeWidth={3} />}
        {marker && <Rect {...marker} stroke={bg} strokeWidth={2} />}
        {marker && <Rect {...marker} stroke={onPhoto} strokeWidth={2} strokeDasharray="6 5" />}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ overlay: { ...StyleSheet.absoluteFill, pointerEvents: 'none' } });
