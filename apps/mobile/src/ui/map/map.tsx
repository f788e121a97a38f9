import type { Point } from '@spotter/domain/api/schemas';
import { useImperativeHandle, useMemo, useRef, useState, type ReactNode, type Ref } from 'react';
import { WHOLE_REGION } from './camera';
import { MapCanvas } from './canvas';
import { clusterPins, type PinCluster, type PlacedPin } from './clusters';
import { useTexts } from './texts';
import type { MapHandle, MapLine, MapMarker, MapPadding, MapPoint, MapRegion, MapView } from './types';

export interface MapProps<Pin extends MapPoint> {
  ref?: Ref<MapHandle>;
  /** What a screen reader calls the map. */
  label: string;
  /** Read once. Later moves go through `ref`. */
  initialView?: MapView;
  padding?: Partial<MapPadding>;
  pins?: readonly Pin[];
  /** Only the look, such as a `MapPin`. The map makes a button of it. */
  renderPin?: (pin: Pin) => ReactNode;
  pinLabel?: (pin: Pin) => string;
  onPinPress?: (pin: Pin) => void;
  /** Lies above the other pins. */
  selectedId?: string | null;
  /** Turns clustering on. A press zooms in until the cluster parts. */
  renderCluster?: (cluster: PinCluster<Pin>) => ReactNode;
  clusterLabel?: (cluster: PinCluster<Pin>) => string;
  /** Shown beside the pins and never clustered, such as the member's own position. */
  markers?: readonly MapMarker[];
  lines?: readonly MapLine[];
  /** False for a map inside a scrolling page. */
  interactive?: boolean;
  onPress?: (point: Point) => void;
  /** Once when the map is ready, and after each move. */
  onRegionChange?: (region: MapRegion) => void;
}

const NONE: never[] = [];
const NO_PADDING = { top: 0, right: 0, bottom: 0, left: 0 };

function usePlacedPins<Pin extends MapPoint>(
  pins: readonly Pin[],
  clustered: boolean,
  region?: MapRegion,
): PlacedPin<Pin>[] {
  const placeIn = useMemo(() => (clustered ? clusterPins(pins) : undefined), [clustered, pins]);
  if (!placeIn) return pins.map((pin) => ({ lat: pin.lat, lng: pin.lng, pin }));
  return region ? placeIn(region) : NONE;
}

/** Fills its parent. */
export function Map<Pin extends MapPoint>({ ref, ...props }: MapProps<Pin>) {
  const { pins = NONE, renderPin, pinLabel, onPinPress, selectedId, renderCluster, clusterLabel } = props;
  const t = useTexts();
  const [region, setRegion] = useState<MapRegion>();
  const canvas = useRef<MapHandle>(null);
  const moveTo = (view: MapView) => canvas.current?.moveTo(view);
  useImperativeHandle(ref, () => ({ moveTo }));

  const placed = usePlacedPins(pins, renderCluster !== undefined, region);

  function toMarker({ lat, lng, ...item }: PlacedPin<Pin>): MapMarker {
    if ('pin' in item) {
      const { pin } = item;
      const onPress = onPinPress && (() => onPinPress(pin));
      return {
        id: pin.id,
        lat,
        lng,
        label: pinLabel?.(pin) ?? '',
        content: renderPin?.(pin),
        selected: pin.id === selectedId,
        onPress,
      };
    }
    const label = clusterLabel?.(item.cluster) ?? t('cluster', { count: item.cluster.count });
    const onPress = () => moveTo({ center: { lat, lng }, zoom: item.openingZoom });
    return { id: item.id, lat, lng, label, content: renderCluster?.(item.cluster), onPress };
  }

  return (
    <MapCanvas
      ref={canvas}
      label={props.label}
      initialView={props.initialView ?? WHOLE_REGION}
      padding={{ ...NO_PADDING, ...props.padding }}
      markers={[...(props.markers ?? NONE), ...placed.map(toMarker)]}
      lines={props.lines ?? NONE}
      interactive={props.interactive ?? true}
      onPress={props.onPress}
      onRegionChange={(next) => {
        setRegion(next);
        props.onRegionChange?.(next);
      }}
    />
  );
}
