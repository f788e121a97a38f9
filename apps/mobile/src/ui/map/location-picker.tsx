import type { Point } from '@spotter/domain/api/schemas';
import MapPinIcon from 'lucide-react-native/icons/map-pin';
import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAirport } from '@/platform/data/use-airport';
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

/** The middle of a view from farther away is nobody's choice. */
const LEAST_ZOOM = 9;

interface LocationPickerProps {
  value?: Point | null;
  /** The code of the airport on which the map opens without a value. */
  airport?: string | null;
  onPick: (point: Point) => void;
  onClose: () => void;
}

/** The pin stays in the middle, so that the arrow keys can choose a point too. */
export function LocationPicker({ value, airport, onPick, onClose }: LocationPickerProps) {
  const t = useTexts();
  const map = useRef<MapHandle>(null);
  const near = useAirport(airport);
  const start = value ?? near;
  const [chosen, setChosen] = useState<Point>();
  const point = chosen ?? start;

  function take() {
    if (point) onPick({ lat: point.lat, lng: point.lng });
    onClose();
  }

  function moveTo(center: Point) {
    setChosen(center);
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
          // It opens anew once a far airport's place has come.
          key={start ? 'placed' : 'open'}
          ref={map}
          label={t('map')}
          initialView={start && { center: start, zoom: value ? 15 : 12 }}
          onPress={moveTo}
          onRegionChange={({ center, zoom }) => (point || zoom >= LEAST_ZOOM) && setChosen(center)}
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
