import type { MapStyleElement } from 'react-native-maps';
import type { MapColors } from './colors';

const paint = (featureType: string, elementType: string, color: string) => ({
  featureType,
  elementType,
  stylers: [{ color }],
});

export const googleStyle = (colors: MapColors): MapStyleElement[] => [
  paint('all', 'geometry', colors.ground),
  paint('all', 'labels.text.fill', colors.label),
  paint('all', 'labels.text.stroke', colors.ground),
  paint('administrative', 'geometry.stroke', colors.border),
  paint('poi.park', 'geometry', colors.wood),
  paint('road', 'geometry', colors.road),
  paint('transit.station.airport', 'geometry', colors.airfield),
  paint('transit.station.airport', 'geometry.stroke', colors.runway),
  paint('water', 'geometry', colors.inlandWater),
  { featureType: 'poi', elementType: 'labels', stylers: [{ visibility: 'off' }] },
];
