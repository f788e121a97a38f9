import type { Point } from '@spotter/domain/api/schemas';
import { nearestTo } from '@spotter/domain/fence/nearest';
import { flightOf, passesOf, type Subject } from '@spotter/domain/fence/passes';
import { bestOf, type NearbyAircraft } from '@spotter/domain/fence/sky';
import { distanceMetres } from '@spotter/domain/geo/sphere';
import type { Direction } from '@spotter/domain/sightings/flight-record';
import { GRACE_MS } from '@spotter/domain/sightings/timing';
import { useIsFocused } from 'expo-router';
import Camera from 'lucide-react-native/icons/camera';
import Radar from 'lucide-react-native/icons/radar';
import ScanSearch from 'lucide-react-native/icons/scan-search';
import { useState } from 'react';
import { ScrollView, View } from 'react-native';
import { DirectionChips, SilenceNote, SourceCredit } from '@/features/sightings';
import { useLocation } from '@/platform/location';
import { Button } from '@/ui/controls/button';
import { ChipRow } from '@/ui/controls/chip';
import { HStack } from '@/ui/layout/stack';
import { InsetMap, Map } from '@/ui/map';
import { MapPin } from '@/ui/map/map-pin';
import { Icon } from '@/ui/pictures/icon';
import { Text } from '@/ui/text/text';
import { makeStyles, useLayout } from '@/ui/theme/theme';
import { radius, size, space } from '@/ui/theme/tokens';
import { aircraftMarkers } from './aircraft-markers';
import { AircraftSheet, type Viewpoint } from './aircraft-sheet';
import { PassList } from './pass-list';
import type { Scene } from './scene';
import { useTexts } from './texts';
import { useBuzz } from './use-buzz';
import { useWords } from './words';

/** Further off, the member is not at this airport. */
const AT_AIRPORT_METRES = 25_000;
const FINAL_APPROACH_ZOOM = 8.6;

function useViewpoint(airport: Point, spot?: Point): Viewpoint {
  const { fix } = useLocation(useIsFocused());
  if (fix && distanceMetres(fix, airport) <= AT_AIRPORT_METRES) return { point: fix, kind: 'fromYou' };
  return spot ? { point: spot, kind: 'fromSpot' } : { point: airport, kind: 'fromAirport' };
}

export function FenceView({ scene, nearby, spot }: { scene: Scene; nearby: NearbyAircraft[]; spot?: Point }) {
  const t = useTexts();
  const styles = useStyles();
  const words = useWords(scene);
  const { sidePanel } = useLayout();
  const { airport, fence, now } = scene;
  const from = useViewpoint(airport, spot);
  const [direction, setDirection] = useState<Direction>();
  const [opened, setOpened] = useState<{ subject?: Subject; isAnswer?: boolean }>();
  const passes = passesOf(fence.flights, nearby, now);
  const shown = passes.filter((pass) => !direction || pass.direction === direction);
  useBuzz(scene, shown);

  /** As it is now. An open sheet keeps its aircraft, also once that is out of hearing. */
  function current({ aircraft, flight }: Subject): Subject {
    if (!aircraft)
      return (
        passes.find(({ key }) => key === flight?.id) ?? {
          flight: fence.flights.find(({ id }) => id === flight?.id),
        }
      );
    const heard = nearby.find(({ hex }) => hex === aircraft.hex) ?? aircraft;
    return { aircraft: heard, flight: flightOf(heard, fence.flights) };
  }
  function answer() {
    const aircraft = nearestTo(from.point, nearby, now);
    const offset = ({ time }: { time: number }) => Math.abs(time - now);
    const [due] = passes.filter((pass) => offset(pass) <= GRACE_MS).sort((a, b) => offset(a) - offset(b));
    setOpened({ subject: aircraft ? { aircraft } : due, isAnswer: true });
  }

  const aircraft = bestOf(nearby);
  const flight = fence.flights.find(({ inferred }) => !inferred) ?? fence.flights[0];
  const credited = new Set([...nearby, ...fence.flights].map(({ source }) => source));
  const map = {
    label: t('map'),
    initialView: {
      center: { lat: airport.lat, lng: airport.lng },
      zoom: FINAL_APPROACH_ZOOM + Number(sidePanel),
    },
    markers: aircraftMarkers(nearby, now, (pressed) => setOpened({ subject: { aircraft: pressed } })),
    pins: from.kind === 'fromAirport' ? [] : [{ ...from.point, id: 'viewpoint' }],
    renderPin: () => <MapPin icon={Camera} tone="accent" />,
  };

  return (
    <View style={styles.columns}>
      <View style={sidePanel ? styles.column : styles.fill}>
        <ScrollView contentContainerStyle={styles.content}>
          <View>
            <HStack testID="source">
              <Icon icon={Radar} color={aircraft ? 'accent' : 'muted'} size={18} />
              <Text strong maxFontSizeMultiplier={1.3} style={styles.fill}>
                {aircraft || flight || fence.timetableAt ? words.source({ aircraft, flight }) : t('noSource')}
              </Text>
            </HStack>
            <ChipRow>
              <DirectionChips value={direction} onChange={setDirection} />
            </ChipRow>
            <SilenceNote />
          </View>
          <PassList scene={scene} passes={shown} onOpen={(subject) => setOpened({ subject })} />
          {!sidePanel && <InsetMap {...map} height={300} interactive={false} />}
          {[...credited].map((source) => (
            <SourceCredit key={source} source={source} />
          ))}
        </ScrollView>
        <View style={styles.footer}>
          <Button variant="secondary" icon={ScanSearch} label={t('whatIsThat')} onPress={answer} />
        </View>
      </View>
      {sidePanel && (
        <View style={styles.map}>
          <Map {...map} />
        </View>
      )}
      {opened && (
        <AircraftSheet
          scene={scene}
          subject={opened.subject && current(opened.subject)}
          from={from}
          isAnswer={!!opened.isAnswer}
          onClose={() => setOpened(undefined)}
        />
      )}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  columns: { flex: 1, flexDirection: 'row' },
  column: { width: size.panel + 4 * space.gutter },
  fill: { flex: 1 },
  content: { gap: space.md, paddingHorizontal: space.gutter, paddingBottom: space.xl },
  footer: {
    paddingHorizontal: space.gutter,
    paddingVertical: space.md,
    borderTopWidth: 1,
    borderColor: colors.line,
  },
  map: {
    flex: 1,
    marginRight: space.gutter,
    marginBottom: space.md,
    borderRadius: radius.card,
    overflow: 'hidden',
  },
}));
