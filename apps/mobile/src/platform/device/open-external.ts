import type { Point } from '@spotter/domain/api/schemas';
import { directionsUrl } from '@spotter/domain/geo/directions';
import { openURL } from 'expo-linking';
import { Platform } from 'react-native';

export function openExternal(url: string) {
  if (Platform.OS === 'web') window.open(url, '_blank', 'noopener');
  else void openURL(url);
}

export function openDirections(point: Point) {
  openExternal(directionsUrl(point));
}
