/** One quality of a video. Its playlist is `<name>.m3u8`. */
export interface Rung {
  name: string;
  width: number;
  height: number;
  bitsPerSecond: number;
}

export const SEGMENT_SECONDS = 4;
/** The first seconds of the lowest rung, which stand in for it until it is made. */
export const OPENING = 'opening';

export const wholeRungs = (rungs: Rung[]) => rungs.filter(({ name }) => name !== OPENING);

/** Players read BANDWIDTH as the peak, which the encoder's buffer keeps near this multiple of the average. */
const PEAK_FACTOR = 1.5;

/** Written per request, so that it lists each rung from the moment it is stored. */
export const masterPlaylist = (rungs: Rung[]) =>
  [
    '#EXTM3U',
    ...(rungs.length > 1 ? wholeRungs(rungs) : rungs).flatMap(({ name, width, height, bitsPerSecond }) => [
      `#EXT-X-STREAM-INF:BANDWIDTH=${Math.round(bitsPerSecond * PEAK_FACTOR)},AVERAGE-BANDWIDTH=${bitsPerSecond},RESOLUTION=${width}x${height}`,
      `${name}.m3u8`,
    ]),
    '',
  ].join('\n');

const segmentsOf = (playlist: string) => playlist.match(/^#EXTINF:.*\n(#.*\n)*.+/gm) ?? [];

/** A player reloads such a playlist until it ends, and finds the lowest rung's later segments added. */
export function openingPlaylist(opening: string, lowest: string | undefined) {
  const first = segmentsOf(opening);
  const later = lowest
    ? ['#EXT-X-DISCONTINUITY', ...segmentsOf(lowest).slice(first.length), '#EXT-X-ENDLIST']
    : [];
  return [
    '#EXTM3U',
    '#EXT-X-VERSION:6',
    '#EXT-X-PLAYLIST-TYPE:EVENT',
    `#EXT-X-TARGETDURATION:${SEGMENT_SECONDS}`,
    // Without it, a player would join at the end.
    '#EXT-X-START:TIME-OFFSET=0',
    ...first,
    ...later,
    '',
  ].join('\n');
}
