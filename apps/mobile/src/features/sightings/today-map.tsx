import { regionalAirport } from '@spotter/domain/aircraft/regional-airports';
import type { Sighting } from '@spotter/domain/sightings/sighting';
import { currentPosition } from '@spotter/domain/sightings/timing';
import { router } from 'expo-router';
import Navigation2 from 'lucide-react-native/icons/navigation-2';
import { View } from 'react-native';
import { Map, usePanelPadding } from '@/ui/map';
import { MapPin } from '@/ui/map-pin';
import { dotted, nameOf } from './flight-words';
import { useTexts } from './texts';

export const PANEL_SHARE = 0.4;

function airportPins(sightings: Sighting[]) {
  return [...new Set(sightings.map(({ airport }) => airport))].flatMap((code) => {
    const airport = regionalAirport(code);
    const here = sightings.filter((sighting) => sighting.airport === code);
    const hasLivery = here.some(({ livery }) => livery);
    return airport ? [{ id: code, lat: airport.lat, lng: airport.lng, count: here.length, hasLivery }] : [];
  });
}

function aircraftPins(sightings: Sighting[], now: number) {
  return sightings.flatMap((sighting) => {
    const position = currentPosition(sighting, now);
    return position ? [{ id: sighting.id, ...position, sighting }] : [];
  });
}

interface TodayMapProps {
  sightings: Sighting[];
  airport?: string;
  onAirport: (airport?: string) => void;
  now: number;
}

export function TodayMap({ sightings, airport, onAirport, now }: TodayMapProps) {
  const t = useTexts();
  const padding = usePanelPadding(PANEL_SHARE);
  const aircraft = aircraftPins(sightings, now).filter(
    ({ sighting }) => !airport || sighting.airport === airport,
  );
  const lines = aircraft.flatMap((pin) => {
    const goal = regionalAirport(pin.sighting.airport);
    return goal ? [{ id: pin.id, points: [pin, goal], dashed: true }] : [];
  });
  return (
    <Map
      label={t('map')}
      padding={padding}
      pins={[...aircraft, ...airportPins(sightings).sort((a, b) => a.count - b.count)]}
      lines={lines}
      selectedId={airport}
      pinLabel={(pin) =>
        'sighting' in pin
          ? dotted(nameOf(pin.sighting), t('airborne'))
          : t('pin', { airport: pin.id, count: pin.count })
      }
      renderPin={(pin) =>
        'sighting' in pin ? (
          <View style={{ transform: [{ rotate: `${pin.track}deg` }] }}>
            <MapPin filled icon={Navigation2} tone={pin.sighting.livery ? 'livery' : 'accent'} />
          </View>
        ) : (
          <MapPin
            mono
            label={`${pin.id} ${pin.count}`}
            tone={pin.id === airport ? 'selected' : pin.hasLivery ? 'livery' : 'neutral'}
          />
        )
      }
      onPinPress={(pin) =>
        'sighting' in pin
          ? router.navigate(`/flight/${pin.id}`)
          : onAirport(pin.id === airport ? undefined : pin.id)
      }
    />
  );
}
