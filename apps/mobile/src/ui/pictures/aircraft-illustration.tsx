import { aircraftSvg, type Illustration } from '@spotter/domain/illustration/aircraft-svg';
import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';

/** Fills its parent. As one image, it costs a list row no more than a photo does. */
export function AircraftIllustration({
  typeIcao,
  airlineIcao,
  livery,
  sky,
  phase,
  seed,
  width,
  height,
}: Illustration) {
  const svg = aircraftSvg({ typeIcao, airlineIcao, livery, sky, phase, seed, width, height });
  return (
    <Image
      source={{ uri: `data:image/svg+xml;base64,${btoa(svg)}` }}
      accessibilityLabel=""
      contentFit="cover"
      cachePolicy="memory"
      style={StyleSheet.absoluteFill}
    />
  );
}
