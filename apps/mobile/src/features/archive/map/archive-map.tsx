import type { ArchivePin, MapQuery } from '@spotter/domain/archive/endpoints';
import { PIN_ZOOM } from '@spotter/domain/archive/grid';
import { router } from 'expo-router';
import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { entryLink } from '@/features/logbook';
import { useApiQuery } from '@/platform/data/queries';
import { useFormat } from '@/platform/language/format';
import { Chip } from '@/ui/controls/chip';
import { Map, type MapHandle, type MapRegion } from '@/ui/map';
import { present } from '@/ui/overlays/dialogs';
import { StateView } from '@/ui/status/state-view';
import { space } from '@/ui/theme/tokens';
import { useTexts } from '../texts';
import { CountedCircle, PhotoPin } from './photo-pin';
import { StackSheet } from './stack-sheet';

const WORLD: MapQuery = { south: -90, west: -180, north: 90, east: 180, zoom: 0 };
/** Close enough for pins, and wide enough for the spots around an airport. */
const OPENED_ZOOM = 11;

/** Snapped outwards, so that a small move asks for the same view, and a view seen before is there offline. */
function viewOf({ bounds, zoom }: MapRegion): MapQuery {
  if (zoom < PIN_ZOOM) return WORLD;
  const step = 2 ** (7 - Math.floor(zoom));
  const [down, up] = [
    (degrees: number) => Math.floor(degrees / step) * step,
    (degrees: number) => Math.ceil(degrees / step) * step,
  ];
  return {
    south: down(bounds.south),
    west: down(bounds.west),
    north: up(bounds.north),
    east: up(bounds.east),
    zoom: Math.floor(zoom),
  };
}

function Pins({ overview }: { overview: ArchivePin[] }) {
  const t = useTexts();
  const format = useFormat();
  const map = useRef<MapHandle>(null);
  const [view, setView] = useState(WORLD);
  const pins = useApiQuery('GET /archive/map', { query: view }, { keepPrevious: true }).data ?? overview;

  function labelOf(pin: ArchivePin) {
    if (pin.kind === 'entry')
      return [t('pin', { date: format.date(pin.entry.day) }), pin.entry.registration]
        .filter(Boolean)
        .join(': ');
    return [pin.kind === 'airport' && pin.airport, t('entries', { count: pin.count })]
      .filter(Boolean)
      .join(': ');
  }

  function open(pin: ArchivePin) {
    if (pin.kind === 'entry') router.push(entryLink(pin.entry));
    else if (pin.kind === 'stack') present((close) => <StackSheet stack={pin} onClose={close} />);
    else map.current?.moveTo({ center: pin, zoom: OPENED_ZOOM });
  }

  return (
    <Map
      ref={map}
      label={t('mapLabel')}
      initialView={{ fit: overview, maxZoom: 6 }}
      pins={pins}
      pinLabel={labelOf}
      renderPin={(pin) =>
        'entry' in pin ? (
          <PhotoPin entry={pin.entry} count={pin.count} />
        ) : (
          <CountedCircle count={pin.count} airport={pin.kind === 'airport' ? pin.airport : undefined} />
        )
      }
      clusterLabel={({ count }) => t('entries', { count })}
      renderCluster={({ count, first }) =>
        'entry' in first ? <PhotoPin entry={first.entry} count={count} /> : <CountedCircle count={count} />
      }
      onPinPress={open}
      onRegionChange={(region) => setView(viewOf(region))}
    />
  );
}

export default function ArchiveMap() {
  const t = useTexts();
  const overview = useApiQuery('GET /archive/map', { query: WORLD });
  const hasUnlocated = !!useApiQuery('GET /archive/entries', { query: { unlocated: true, limit: 1 } }).data
    ?.items.length;
  const locate = { label: t('addLocation'), href: '/archive/locate' };
  const empty = hasUnlocated
    ? { text: t('unlocated'), action: locate }
    : { text: t('empty'), action: { label: t('post'), href: '/compose' } };
  return (
    <View style={styles.fill}>
      <StateView query={overview} empty={empty}>
        {(pins) => (
          <>
            <Pins overview={pins} />
            {hasUnlocated && (
              <View style={styles.locate}>
                <Chip icon={MapPinPlus} {...locate} />
              </View>
            )}
          </>
        )}
      </StateView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  locate: { position: 'absolute', top: space.sm, left: space.gutter },
});
