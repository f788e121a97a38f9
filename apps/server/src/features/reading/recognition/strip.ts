import type { Box } from './text-boxes.ts';

/** Three bytes a pixel: red, green, blue. */
export interface Raster {
  pixels: Uint8Array;
  width: number;
  height: number;
}

/** How a line is cut out. Small, blurred lettering reads differently with each cut. */
export interface Cut {
  /** What is added to the core's length and to its height, in heights of the core. */
  along: number;
  across: number;
  /** Widens the letters, which are narrow on an aircraft that is seen at an angle. */
  stretch?: number;
  /** Sets italics upright. */
  slant?: number;
  /** Either takes the colour out and spreads the contrast. */
  tone?: 'grey' | 'negative';
}

export const STRIP_HEIGHT = 48;
const MAX_STRIP_WIDTH = 400;

/** Bilinear, as in the recogniser's training. With sharper kernels it takes JPEG's ringing for strokes. */
function sample({ pixels, width, height }: Raster, x: number, y: number, channel: number) {
  const left = Math.max(0, Math.min(width - 2, Math.floor(x)));
  const top = Math.max(0, Math.min(height - 2, Math.floor(y)));
  const right = Math.max(0, Math.min(1, x - left));
  const down = Math.max(0, Math.min(1, y - top));
  const at = 3 * (top * width + left) + channel;
  const inRow = (start: number) => (pixels[start] ?? 0) * (1 - right) + (pixels[start + 3] ?? 0) * right;
  return inRow(at) * (1 - down) + inRow(at + 3 * width) * down;
}

function inGrey(planes: Float32Array, sign: number) {
  const size = planes.length / 3;
  const grey = planes
    .subarray(0, size)
    .map(
      (blue, at) => 0.114 * blue + 0.587 * (planes[size + at] ?? 0) + 0.299 * (planes[2 * size + at] ?? 0),
    );
  const [low, high] = [Math.min(...grey), Math.max(...grey)];
  return planes.map((_, at) => (sign * (2 * (grey[at % size] ?? 0) - low - high)) / (high - low || 1));
}

/** The box upright at the recogniser's height, as planes of blue, green and red from -1 to 1. */
export function cutStrip(raster: Raster, box: Box, { stretch = 1, slant = 0, tone, ...cut }: Cut) {
  const long = box.width + cut.along * box.height;
  const high = (1 + cut.across) * box.height;
  const width = Math.min(MAX_STRIP_WIDTH, 8 * Math.ceil((STRIP_HEIGHT * stretch * long) / high / 8));
  const [cos, sin] = [Math.cos(box.angle), Math.sin(box.angle)];
  const size = width * STRIP_HEIGHT;
  const planes = new Float32Array(3 * size);
  for (let at = 0; at < size; at++) {
    const across = ((Math.floor(at / width) + 0.5) / STRIP_HEIGHT - 0.5) * high;
    const along = (((at % width) + 0.5) / width - 0.5) * long - slant * across;
    const x = box.x + along * cos - across * sin - 0.5;
    const y = box.y + along * sin + across * cos - 0.5;
    for (let plane = 0; plane < 3; plane++)
      planes[plane * size + at] = sample(raster, x, y, 2 - plane) / 127.5 - 1;
  }
  return { planes: tone ? inGrey(planes, tone === 'negative' ? -1 : 1) : planes, width };
}
