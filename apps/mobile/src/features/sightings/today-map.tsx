import { regionalAirport } from '@spotter/domain/aircraft/regional-airports';
import type { ListedSighting } from '@spotter/domain/sightings/sighting';
import { currentPosition } from '@spotter/domain/sightings/timing';
import { dotted } from '@spotter/domain/text/dotted';
import { router } from 'expo-router';
import Plane from 'lucide-react-native/icons/plane';
import { useEffect, useRef, useState } from 'react';
import { View } from 'react-native';
import { useMe } from '@/platform/session/me';
import {
  degreesPerPixel,
  Map,
  usePanelPadding,
  WHOLE_REGION,
  type MapHandle,
  type MapMarker,
} from '@/ui/map';
import { MapPin } from '@/ui/map/map-pin';
import { Icon } from '@/ui/pictures/icon';
import { makeStyles } from '@/ui/theme/theme';
import { radius, size } from '@/ui/theme/tokens';
import { airportPins, makeRoom, type AirportPin } from './airport-pins';
import { nameOf } from './flight-words';
import { useTexts } from './texts';

const ICON_HEADING = 45;
/** Shows what is on its way in. */
const AROUND_AIRPORT_ZOOM = 5.5;

function viewOf(code: string | undefined) {
  const center = regionalAirport(code ?? '');
  return center ? { center, zoom: AROUND_AIRPORT_ZOOM } : WHOLE_REGION;
}

interface TodayMapProps {
  sightings: ListedSighting[];
  airport?: string;
  onAirport: (airport?: string) => void;
  panelShare: number;
  now: number;
}

export function TodayMap({ sightings, airport, onAirport, panelShare, now }: TodayMapProps) {
  const t = useTexts();
  const styles = useStyles();
  const padding = usePanelPadding(panelShare);
  const [zoom, setZoom] = useState(4);
  const { labelled, crowded } = makeRoom(airportPins(sightings), degreesPerPixel(zoom), useMe().homeAirport);
  const map = useRef<MapHandle>(null);
  useEffect(() => map.current?.moveTo(viewOf(airport)), [airport]);
  const labelOf = ({ id, count }: AirportPin) => t('pin', { airport: id, count });

  const inbound = sightings.flatMap((sighting) => {
    const position = currentPosition(sighting, now);
    const goal = regionalAirport(sighting.airport);
    return position && goal ? [{ sighting, position, goal }] : [];
  });
  const aircraft = inbound.map(({ sighting, position }): MapMarker => ({
    id: sighting.id,
    lat: position.lat,
    lng: position.lng,
    label: dotted(nameOf(sighting), t('airborne')),
    selected: false,
    onPress: () => router.navigate(`/flight/${sighting.id}`),
    content: (
      <View style={[styles.aircraft, { transform: [{ rotate: `${position.track - ICON_HEADING}deg` }] }]}>
        <Icon filled icon={Plane} color={sighting.livery ? 'livery' : 'accent'} />
      </View>
    ),
  }));
  const dots = crowded.map((pin): MapMarker => ({
    ...pin,
    label: labelOf(pin),
    selected: false,
    content: <View style={[styles.dot, pin.hasLivery && styles.liveryDot]} />,
  }));

  return (
    <Map
      ref={map}
      label={t('map')}
      initialView={viewOf(airport)}
      padding={padding}
      pins={labelled}
      markers={[...dots, ...aircraft]}
      lines={inbound.map(({ sighting, position, goal }) => ({
        id: sighting.id,
        points: [position, goal],
        dashed: true,
      }))}
      selectedId={airport}
      pinLabel={labelOf}
      renderPin={({ id, count, hasLivery }) => (
        <MapPin
          mono
          label={`${id} ${count}`}
          tone={id === airport ? 'selected' : hasLivery ? 'livery' : 'neutral'}
        />
      )}
      onPinPress={({ id }) => onAirport(id === airport ? undefined : id)}
      onRegionChange={(region) => setZoom(region.zoom)}
    />
  );
}

const useStyles = makeStyles((colors) => ({
  aircraft: { width: size.target, height: size.target, alignItems: 'center', justifyContent: 'center' },
  dot: { width: 8, height: 8, borderRadius: radius.round, backgroundColor: colors.outline },
  liveryDot: { backgroundColor: colors.livery },
}));
