import type { Size } from '@spotter/domain/studio/geometry';

/** Measured from the middle of the stage. */
export interface Offset {
  x: number;
  y: number;
}

export interface Zoom extends Offset {
  scale: number;
}

export interface Stage {
  stage: Size;
  photo: Size;
  maxScale: number;
}

export type Swipe = 'left' | 'right' | 'vertical';

export const FITTED: Zoom = { scale: 1, x: 0, y: 0 };
const SWIPE_DISTANCE = 80;

/** Keeps the photo centred along a side where it is smaller than the stage, and covering it where larger. */
export function keepInView({ scale, x, y }: Zoom, { photo, stage }: Stage): Zoom {
  'worklet';
  function limit(offset: number, side: keyof Size) {
    const slack = Math.max(0, (photo[side] * scale - stage[side]) / 2);
    return Math.min(slack, Math.max(-slack, offset));
  }
  return { scale, x: limit(x, 'width'), y: limit(y, 'height') };
}

/** Scales so that what lies under `at` stays there. */
export function zoomed(zoom: Zoom, factor: number, at: Offset, stage: Stage): Zoom {
  'worklet';
  const scale = Math.min(stage.maxScale, Math.max(1, zoom.scale * factor));
  const grown = scale / zoom.scale;
  return keepInView({ scale, x: at.x - (at.x - zoom.x) * grown, y: at.y - (at.y - zoom.y) * grown }, stage);
}

/** A fitted photo follows the finger anywhere, on its way to a swipe. */
export function dragged(zoom: Zoom, by: Offset, stage: Stage): Zoom {
  'worklet';
  const moved = { scale: zoom.scale, x: zoom.x + by.x, y: zoom.y + by.y };
  return zoom.scale > 1 ? keepInView(moved, stage) : moved;
}

export function swipeOf({ x, y, scale }: Zoom): Swipe | null {
  'worklet';
  if (scale > 1 || Math.hypot(x, y) < SWIPE_DISTANCE) return null;
  return Math.abs(y) > Math.abs(x) ? 'vertical' : x < 0 ? 'left' : 'right';
}
