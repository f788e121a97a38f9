import { createElement } from 'react';

// An icon needs none of react-native-svg's styles and gestures. Metro gives these to Lucide too.
export const Svg = ({ testID, ...props }: { testID?: string }) =>
  createElement('svg', { 'data-testid': testID, ...props });
export const Circle = 'circle';
export const Ellipse = 'ellipse';
export const Line = 'line';
export const Path = 'path';
export const Polygon = 'polygon';
export const Polyline = 'polyline';
export const Rect = 'rect';
