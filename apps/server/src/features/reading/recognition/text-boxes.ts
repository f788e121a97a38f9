/** A rectangle around a line of text, by its middle. `angle` is in radians, clockwise. */
export interface Box {
  x: number;
  y: number;
  width: number;
  height: number;
  angle: number;
  /** The detector's mean belief that this is text. */
  score: number;
}

export interface TextMap {
  /** For each pixel, the probability that it lies in the core of a line. */
  cores: ArrayLike<number>;
  width: number;
  height: number;
}

/** Far below PaddleOCR's 0.3: a registration is small and faint, and a false box only costs a look. */
const LEAST_CORE = 0.1;
const LEAST_PIXELS = 12;

function* patches({ cores, width, height }: TextMap) {
  const seen = new Uint8Array(width * height);
  const isNew = (at: number) => !seen[at] && (cores[at] ?? 0) > LEAST_CORE;
  for (let start = 0; start < seen.length; start++) {
    if (!isNew(start)) continue;
    seen[start] = 1;
    const patch = [start];
    for (const at of patch) {
      const column = at % width;
      for (const next of [
        at - width,
        at + width,
        column > 0 ? at - 1 : at,
        column < width - 1 ? at + 1 : at,
      ]) {
        if (!isNew(next)) continue;
        seen[next] = 1;
        patch.push(next);
      }
    }
    if (patch.length >= LEAST_PIXELS) yield patch;
  }
}

/** The rectangle with the patch's own second moments. */
function boxOf(patch: number[], { cores, width: stride }: TextMap): Box {
  const mean = (value: (x: number, y: number) => number) =>
    patch.reduce((sum, at) => sum + value(at % stride, Math.floor(at / stride)), 0) / patch.length;
  const [midX, midY] = [mean((x) => x), mean((_, y) => y)];
  const xx = mean((x) => (x - midX) ** 2);
  const yy = mean((_, y) => (y - midY) ** 2);
  const xy = mean((x, y) => (x - midX) * (y - midY));
  const skew = Math.hypot(xx - yy, 2 * xy);
  return {
    x: midX + 0.5,
    y: midY + 0.5,
    width: Math.sqrt(6 * (xx + yy + skew) + 1),
    height: Math.sqrt(6 * (xx + yy - skew) + 1),
    angle: Math.atan2(2 * xy, xx - yy) / 2,
    score: mean((x, y) => cores[y * stride + x] ?? 0),
  };
}

/** The cores of the lines. The detector is trained to find them shrunk, so a reader has to pad them. */
export const textBoxes = (map: TextMap) => Array.from(patches(map), (patch) => boxOf(patch, map));
