import type { Point } from '@spotter/domain/api/schemas';
import type { ReactNode, Ref } from 'react';

/** Zoom levels are MapLibre's: 5 shows the three countries, 12 an airport, 17 a fence line. */
export type MapView = { center: Point; zoom?: number } | { fit: readonly Point[]; maxZoom?: number };

export interface MapBounds {
  west: number;
  south: number;
  east: number;
  north: number;
}

export interface MapRegion {
  center: Point;
  zoom: number;
  bounds: MapBounds;
}

export interface MapPoint extends Point {
  id: string;
  /** How many things this pin stands for in a cluster's count. One if left out. */
  count?: number;
}

export interface MapLine {
  id: string;
  points: readonly Point[];
  dashed?: boolean;
}

/** The pixels along each edge that a header or panel covers. The camera aims at what is left. */
export interface MapPadding {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

export interface MapHandle {
  moveTo: (view: MapView) => void;
}

export interface MapMarker extends Point {
  id: string;
  label: string;
  content: ReactNode;
  selected?: boolean;
  onPress?: () => void;
}

/** What each platform's map engine does for `Map`. */
export interface MapCanvasProps {
  ref: Ref<MapHandle>;
  label: string;
  initialView: MapView;
  padding: MapPadding;
  markers: readonly MapMarker[];
  lines: readonly MapLine[];
  interactive: boolean;
  onPress?: (point: Point) => void;
  onRegionChange: (region: MapRegion) => void;
}
