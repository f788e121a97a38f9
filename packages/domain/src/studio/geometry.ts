import type { MediaFormat } from '../posts/limits.ts';

export const MAX_STRAIGHTEN_DEGREES = 20;
export const MAX_ZOOM = 8;

export interface Crop {
  format: MediaFormat;
  /** The frame's centre, as shares of the upright photo's width and height. */
  x: number;
  y: number;
  /** 1 is the largest frame that fits. */
  zoom: number;
  /** How far the photo is turned clockwise under the frame. */
  degrees: number;
}

export interface Size {
  width: number;
  height: number;
}

export interface Vector {
  x: number;
  y: number;
}

const ASPECTS = { '4:5': 4 / 5, '1:1': 1, '3:2': 3 / 2, '16:9': 16 / 9 };

export const clamp = (value: number, min: number, max: number) => Math.min(max, Math.max(min, value));

export const aspectOf = (format: MediaFormat, photo: Size) =>
  format === 'original' ? photo.width / photo.height : ASPECTS[format];

export function turn({ x, y }: Vector, degrees: number): Vector {
  const radians = (degrees * Math.PI) / 180;
  return {
    x: x * Math.cos(radians) - y * Math.sin(radians),
    y: x * Math.sin(radians) + y * Math.cos(radians),
  };
}

/** The upright box around a turned one. */
function boundsOf({ width, height }: Size, degrees: number): Size {
  const { x: cos, y: sin } = turn({ x: 1, y: 0 }, Math.abs(degrees));
  return { width: width * cos + height * sin, height: width * sin + height * cos };
}

/** The frame, in the photo's pixels. */
export function frameSize(crop: Crop, photo: Size): Size {
  const aspect = aspectOf(crop.format, photo);
  const bounds = boundsOf({ width: aspect, height: 1 }, crop.degrees);
  const height = Math.min(photo.width / bounds.width, photo.height / bounds.height) / crop.zoom;
  return { width: height * aspect, height };
}

export function exportSize(crop: Crop, photo: Size): Size {
  const { width, height } = frameSize(crop, photo);
  return { width: Math.max(1, Math.round(width)), height: Math.max(1, Math.round(height)) };
}

/** The nearest crop whose frame shows no empty corner. */
export function keepInside(wanted: Crop, photo: Size): Crop {
  const crop = { ...wanted, zoom: clamp(wanted.zoom, 1, MAX_ZOOM) };
  const bounds = boundsOf(frameSize(crop, photo), crop.degrees);
  const marginX = Math.min(0.5, bounds.width / photo.width / 2);
  const marginY = Math.min(0.5, bounds.height / photo.height / 2);
  return { ...crop, x: clamp(crop.x, marginX, 1 - marginX), y: clamp(crop.y, marginY, 1 - marginY) };
}

/** Moves the photo with a finger that has travelled `by` on a frame shown at `shown`. */
export function swipe(crop: Crop, photo: Size, shown: Size, by: Vector): Crop {
  const pixelsPerPoint = frameSize(crop, photo).width / shown.width;
  const moved = turn({ x: by.x * pixelsPerPoint, y: by.y * pixelsPerPoint }, -crop.degrees);
  return keepInside(
    { ...crop, x: crop.x - moved.x / photo.width, y: crop.y - moved.y / photo.height },
    photo,
  );
}

export function fitInto(aspect: number, room: Size): Size {
  const height = Math.min(room.height, room.width / aspect);
  return { width: height * aspect, height };
}
