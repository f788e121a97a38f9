import type { Point } from '@spotter/domain/api/schemas';
import { useImperativeHandle, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import NativeMap, { Polyline, PROVIDER_GOOGLE, type Region } from 'react-native-maps';
import { useScheme } from '../theme/theme';
import { AIRPORT_ZOOM } from './camera';
import { MAP_COLORS } from './colors';
import { isGoogleMap } from './engine-name';
import { googleStyle } from './google-style';
import { NativeMarker } from './native-marker';
import { fromNativeRegion, toNativeRegion, type Viewport } from './native-region';
import type { MapCanvasProps } from './types';

const CENTRE = { x: 0.5, y: 0.5 };
const coordinate = ({ lat, lng }: Point) => ({ latitude: lat, longitude: lng });

export function MapCanvas({
  ref,
  label,
  initialView,
  padding,
  markers,
  lines,
  interactive,
  ...events
}: MapCanvasProps) {
  const scheme = useScheme();
  const colors = MAP_COLORS[scheme];
  const map = useRef<NativeMap>(null);
  const zoom = useRef(AIRPORT_ZOOM);
  const [startView, setStartView] = useState(initialView);
  const [loaded, setLoaded] = useState(false);
  const [frame, setFrame] = useState<Viewport>();
  const viewport = frame && {
    width: Math.max(1, frame.width - padding.left - padding.right),
    height: Math.max(1, frame.height - padding.top - padding.bottom),
  };

  useImperativeHandle(ref, () => ({
    moveTo(view) {
      if (loaded && viewport) map.current?.animateToRegion(toNativeRegion(view, viewport, zoom.current), 450);
      else setStartView(view);
    },
  }));

  function report(nativeRegion: Region, shown: Viewport) {
    const region = fromNativeRegion(nativeRegion, shown);
    zoom.current = region.zoom;
    events.onRegionChange(region);
  }

  // The padding only counts once the map is ready, so the first view is set again then.
  function start(shown: Viewport) {
    const region = toNativeRegion(startView, shown, AIRPORT_ZOOM);
    map.current?.animateToRegion(region, 1);
    setLoaded(true);
    report(region, shown);
  }

  return (
    <View testID="map-frame" style={styles.fill} onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout)}>
      {viewport && (
        <NativeMap
          ref={map}
          aria-label={label}
          style={styles.fill}
          provider={isGoogleMap ? PROVIDER_GOOGLE : undefined}
          customMapStyle={googleStyle(colors)}
          userInterfaceStyle={scheme}
          initialRegion={toNativeRegion(startView, viewport, AIRPORT_ZOOM)}
          mapPadding={padding}
          scrollEnabled={interactive}
          zoomEnabled={interactive}
          rotateEnabled={false}
          pitchEnabled={false}
          toolbarEnabled={false}
          moveOnMarkerPress={false}
          onMapReady={() => start(viewport)}
          onRegionChangeComplete={(region) => report(region, viewport)}
          onPress={({ nativeEvent: { action, coordinate: at } }) =>
            action !== 'marker-press' && events.onPress?.({ lat: at.latitude, lng: at.longitude })
          }
        >
          {lines.map(({ id, points, dashed }) => (
            <Polyline
              key={id}
              coordinates={points.map(coordinate)}
              strokeColor={colors.line}
              strokeWidth={dashed ? 2 : 3}
              lineDashPattern={dashed ? [2, 8] : undefined}
            />
          ))}
          {markers.map((marker) => (
            <NativeMarker
              key={marker.id}
              coordinate={coordinate(marker)}
              anchor={CENTRE}
              zIndex={marker.selected ? 1 : 0}
              accessibilityLabel={marker.label}
              stopPropagation
              onPress={marker.onPress}
            >
              {marker.content}
            </NativeMarker>
          ))}
        </NativeMap>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
