import { clamp, type Size } from '@spotter/domain/studio/geometry';

/** Measured from the middle of the stage. */
export interface Offset {
  x: number;
  y: number;
}

export interface Zoom extends Offset {
  scale: number;
}

export const FITTED: Zoom = { scale: 1, x: 0, y: 0 };

/** Scales so that what was under `from` comes to lie under `to`. */
export function zoomAround(zoom: Zoom, scale: number, from: Offset, to = from): Zoom {
  const factor = scale / zoom.scale;
  return { scale, x: to.x - (from.x - zoom.x) * factor, y: to.y - (from.y - zoom.y) * factor };
}

/** Keeps the photo centred along a side where it is smaller than the stage, and covering it where larger. */
export function keepInView({ scale, x, y }: Zoom, photo: Size, stage: Size): Zoom {
  function limit(offset: number, side: keyof Size) {
    const slack = Math.max(0, (photo[side] * scale - stage[side]) / 2);
    return clamp(offset, -slack, slack);
  }
  return { scale, x: limit(x, 'width'), y: limit(y, 'height') };
}
