/** One quality of a video. Its playlist is `<name>.m3u8`. */
export interface Rung {
  name: string;
  width: number;
  height: number;
  bitsPerSecond: number;
}

/** Players read BANDWIDTH as the peak, which the encoder's buffer keeps near this multiple of the average. */
const PEAK_FACTOR = 1.5;

/** Written per request, so that it lists each rung from the moment it is stored. */
export const masterPlaylist = (rungs: Rung[]) =>
  [
    '#EXTM3U',
    ...rungs.flatMap(({ name, width, height, bitsPerSecond }) => [
      `#EXT-X-STREAM-INF:BANDWIDTH=${Math.round(bitsPerSecond * PEAK_FACTOR)},AVERAGE-BANDWIDTH=${bitsPerSecond},RESOLUTION=${width}x${height}`,
      `${name}.m3u8`,
    ]),
    '',
  ].join('\n');
