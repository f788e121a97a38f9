import type { Point } from '@spotter/domain/api/schemas';
import MapPinIcon from 'lucide-react-native/icons/map-pin';
import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { defineTexts } from '@/platform/language/texts';
import { Map } from '.';
import { Button } from '../controls/button';
import { Sheet } from '../overlays/sheet';
import { Text } from '../text/text';
import { radius } from '../theme/tokens';
import { MapPin } from './map-pin';
import type { MapHandle } from './types';

const useTexts = defineTexts('locationPicker', {
  de: {
    title: 'Ort wählen',
    hint: 'Tippe auf den Ort oder schiebe die Karte unter die Nadel.',
    map: 'Karte zur Wahl des Orts',
    take: 'Ort übernehmen',
  },
  en: {
    title: 'Choose a location',
    hint: 'Tap the place, or move the map under the pin.',
    map: 'Map for choosing the location',
    take: 'Use this location',
  },
});

interface LocationPickerProps {
  value?: Point | null;
  /** Where the map opens without a value, such as the entry's airport. */
  near?: Point | null;
  onPick: (point: Point) => void;
  onClose: () => void;
}

/** The pin stays in the middle, so that the arrow keys can choose a point too. */
export function LocationPicker({ value, near, onPick, onClose }: LocationPickerProps) {
  const t = useTexts();
  const map = useRef<MapHandle>(null);
  const start = value ?? near ?? undefined;
  const [point, setPoint] = useState(start);

  function take() {
    if (point) onPick({ lat: point.lat, lng: point.lng });
    onClose();
  }

  function moveTo(center: Point) {
    setPoint(center);
    map.current?.moveTo({ center });
  }

  return (
    <Sheet
      scroll={false}
      title={t('title')}
      onClose={onClose}
      footer={<Button label={t('take')} disabled={!point} onPress={take} />}
    >
      <Text color="muted">{t('hint')}</Text>
      <View style={styles.map}>
        <Map
          ref={map}
          label={t('map')}
          initialView={start && { center: start, zoom: value ? 15 : 12 }}
          onPress={moveTo}
          onRegionChange={({ center }) => setPoint(center)}
        />
        <View aria-hidden style={styles.middle}>
          <MapPin tone="accent" icon={MapPinIcon} />
        </View>
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1, overflow: 'hidden', borderRadius: radius.card },
  middle: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});
