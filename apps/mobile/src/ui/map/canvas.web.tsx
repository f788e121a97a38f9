import type * as MapLibre from 'maplibre-gl';
import { useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { getServerConfig } from '@/platform/server/server-config';
import { Text } from '../text/text';
import { useScheme } from '../theme/theme';
import { cameraTarget, FIT_MARGIN } from './camera';
import { MAP_COLORS } from './colors';
import { useTexts } from './texts';
import type { MapCanvasProps, MapLine, MapRegion, MapView } from './types';
import { loadMapLibre } from './web-engine';
import { releaseMap, takeMap } from './web-instance';
import { WebMarker } from './web-marker';
import { Skippable } from './web-skip';
import { webStyle } from './web-style';

interface Engine {
  library: typeof MapLibre;
  map: MapLibre.Map;
  withTiles: boolean;
}

function move(map: MapLibre.Map, view: MapView, duration: number) {
  const target = cameraTarget(view);
  if ('center' in target)
    return void map.easeTo({ center: target.center, zoom: target.zoom ?? map.getZoom(), duration });
  const { west, south, east, north } = target.bounds;
  map.fitBounds([west, south, east, north], {
    padding: FIT_MARGIN,
    maxZoom: target.maxZoom,
    duration,
    linear: true,
  });
}

function regionOf(map: MapLibre.Map): MapRegion {
  const { lat, lng } = map.getCenter().wrap();
  const bounds = map.getBounds();
  return {
    center: { lat, lng },
    zoom: map.getZoom(),
    bounds: {
      west: bounds.getWest(),
      south: bounds.getSouth(),
      east: bounds.getEast(),
      north: bounds.getNorth(),
    },
  };
}

const toGeoJson = (lines: readonly MapLine[]): GeoJSON.FeatureCollection => ({
  type: 'FeatureCollection',
  features: lines.map(({ points, dashed = false }) => ({
    type: 'Feature',
    properties: { dashed },
    geometry: { type: 'LineString', coordinates: points.map(({ lat, lng }) => [lng, lat]) },
  })),
});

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
  const t = useTexts();
  const colors = MAP_COLORS[useScheme()];
  const container = useRef<HTMLDivElement>(null);
  const startView = useRef(initialView);
  const [engine, setEngine] = useState<Engine | 'failed'>();
  const ready = engine === 'failed' ? undefined : engine;

  useImperativeHandle(ref, () => ({
    moveTo(view) {
      if (ready) move(ready.map, view, 450);
      else startView.current = view;
    },
  }));

  const reportPress = useEffectEvent(({ lat, lng }: MapLibre.LngLat) => events.onPress?.({ lat, lng }));
  const reportRegion = useEffectEvent((map: MapLibre.Map) => events.onRegionChange(regionOf(map)));
  const attach = useEffectEvent((library: typeof MapLibre, parent: HTMLElement) => {
    const map = takeMap(library, parent, interactive);
    map.getCanvas().setAttribute('aria-label', label);
    map.setPadding(padding);
    move(map, startView.current, 0);
    const subscriptions = [
      map.on('click', ({ lngLat, originalEvent }) => {
        if (originalEvent.target === map.getCanvas()) reportPress(lngLat.wrap());
      }),
      map.on('moveend', () => reportRegion(map)),
    ];
    reportRegion(map);
    function detach() {
      for (const subscription of subscriptions) subscription.unsubscribe();
      releaseMap(map, interactive);
    }
    return { map, detach };
  });

  useEffect(() => {
    let attached: { map: MapLibre.Map; detach: () => void } | undefined;
    let mounted = true;
    Promise.all([loadMapLibre(), getServerConfig()])
      .then(([library, { offline }]) => {
        if (!mounted || !container.current) return;
        attached = attach(library, container.current);
        setEngine({ library, map: attached.map, withTiles: !offline });
      })
      .catch(() => setEngine('failed'));
    return () => {
      mounted = false;
      attached?.detach();
    };
  }, []);

  // As text, so that equal lines in a new array cause no work.
  const drawnLines = JSON.stringify(toGeoJson(lines));
  useEffect(() => {
    ready?.map.setStyle(webStyle(colors, ready.withTiles, JSON.parse(drawnLines)));
  }, [ready, colors, drawnLines]);

  const { top, right, bottom, left } = padding;
  useEffect(() => {
    const next = { top, right, bottom, left };
    if (ready && JSON.stringify(ready.map.getPadding(), Object.keys(next)) !== JSON.stringify(next))
      ready.map.setPadding(next);
  }, [ready, top, right, bottom, left]);

  return (
    <View testID="map" style={[styles.frame, { backgroundColor: colors.ground }]}>
      <Skippable pins={markers.filter(({ onPress }) => onPress).length} padding={padding}>
        <div ref={container} style={{ position: 'absolute', inset: 0 }} />
      </Skippable>
      {ready &&
        markers.map((marker) => (
          <WebMarker key={marker.id} library={ready.library} map={ready.map} marker={marker} />
        ))}
      <View style={[styles.overlay, padding]}>
        {engine === 'failed' && (
          <Text center color="muted" style={styles.failure}>
            {t('unavailable')}
          </Text>
        )}
        {ready && (
          <Text maxFontSizeMultiplier={1} style={[styles.credit, { color: colors.label }]}>
            {ready.withTiles
              ? 'OpenFreeMap © OpenMapTiles © OpenStreetMap · GeoNames'
              : 'Natural Earth · GeoNames · OurAirports'}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
  overlay: { position: 'absolute', justifyContent: 'center', pointerEvents: 'none' },
  credit: { position: 'absolute', left: 16, bottom: 0, fontSize: 10 },
  failure: { padding: 16 },
});
