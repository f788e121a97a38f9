import type { SpotSummary } from '@spotter/domain/spots/spot';
import { router, useIsFocused, useLocalSearchParams } from 'expo-router';
import Camera from 'lucide-react-native/icons/camera';
import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import Sun from 'lucide-react-native/icons/sun';
import { useEffect, useEffectEvent } from 'react';
import { LayerMap, useMapFocus } from '@/features/map';
import { useApiQuery } from '@/platform/data/queries';
import { IconButton } from '@/ui/controls/icon-button';
import type { MapPoint } from '@/ui/map';
import { MapPin } from '@/ui/map/map-pin';
import { useSpots } from './queries';
import { SpotList } from './spot-list';
import { SpotPin } from './spot-pin';
import { SpotPreview } from './spot-preview';
import { useTexts } from './texts';

type Pin = SpotSummary | (MapPoint & { airport: string; spots: number });

const select = (id: string | undefined) => router.setParams({ spot: id });

/** A cluster shows its first spot: the selected one, else the busiest, else the best rated. */
const byProminence = (spots: SpotSummary[], selected?: SpotSummary) =>
  [...spots].sort((a, b) => Number(b === selected) - Number(a === selected) || b.present - a.present);

/** Frames the spot that the address names, whichever airport the map was at, and again on coming back to the map. */
function useFraming(id: string | undefined, listed: SpotSummary | undefined) {
  const { showAtAirport } = useMapFocus();
  const read = useApiQuery('GET /spots/:id', { params: { id: id ?? '' } }, { enabled: !!id && !listed }).data;
  const spot = listed ?? read;
  const frame = useEffectEvent(() => spot && showAtAirport(spot.airport, spot));
  const focused = useIsFocused();
  useEffect(() => {
    if (focused) frame();
  }, [spot?.id, focused]);
}

export function SpotsLayer() {
  const t = useTexts();
  const { airport, overview, spotAirports, showAirport, showAtAirport } = useMapFocus();
  const spots = useSpots(airport);
  const link = useLocalSearchParams<{ spot?: string }>();
  const selected = spots.data?.find(({ id }) => id === link.spot);
  useFraming(link.spot, selected);
  const pins: Pin[] = overview
    ? spotAirports.map((place) => ({ ...place, id: place.airport, count: place.spots }))
    : byProminence(spots.data ?? [], selected);

  function open(pin: Pin) {
    if ('spots' in pin) return showAirport(pin.airport);
    select(pin.id);
    showAtAirport(pin.airport, pin);
  }

  return (
    <LayerMap
      label={t('map')}
      pins={pins}
      selectedId={selected?.id}
      pinLabel={(pin) =>
        'spots' in pin
          ? `${pin.airport}, ${t('spots', { count: pin.spots })}`
          : [pin.name, pin.present > 0 && t('active'), pin.unconfirmed && t('unconfirmed')]
              .filter(Boolean)
              .join(', ')
      }
      renderPin={(pin) =>
        'spots' in pin ? (
          <MapPin mono label={`${pin.airport} ${pin.spots}`} />
        ) : (
          <SpotPin spot={pin} selected={pin === selected} />
        )
      }
      renderCluster={({ count, first }) =>
        'spots' in first ? (
          <MapPin icon={Camera} label={String(count)} />
        ) : (
          <SpotPin spot={first} selected={first === selected} others={count - 1} />
        )
      }
      onPinPress={open}
      onPress={() => select(undefined)}
      action={
        <>
          <IconButton variant="map" icon={Sun} label={t('plan')} href={`/plan/${airport}`} />
          <IconButton
            variant="map"
            icon={MapPinPlus}
            label={t('add')}
            href={`/spot/new?airport=${airport}`}
          />
        </>
      }
    >
      {selected ? (
        <SpotPreview key={selected.id} summary={selected} onClose={() => select(undefined)} />
      ) : (
        <SpotList query={spots} onOpen={open} />
      )}
    </LayerMap>
  );
}
