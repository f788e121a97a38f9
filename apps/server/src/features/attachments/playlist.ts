/** One quality of a video. Its playlist is `<name>.m3u8`. */
export interface Rung {
  name: string;
  width: number;
  height: number;
  bitsPerSecond: number;
  /** The seconds of each segment, where each is a file. Otherwise there is one file, and a stored playlist of its ranges. */
  segments?: number[];
  /** More segments will follow. */
  growing?: boolean;
}

export const SEGMENT_SECONDS = 2;
/** Players read BANDWIDTH as the peak, which the encoder's buffer keeps near this multiple of the average. */
const PEAK_FACTOR = 1.5;

export const playlistFile = (name: string) => `${name}.m3u8`;
export const segmentFile = (name: string, index: number | string) => `${name}-${index}.ts`;

export const streamFilesOf = ({ name, segments }: Pick<Rung, 'name' | 'segments'>) =>
  segments?.map((_, index) => segmentFile(name, index)) ?? [`${name}.ts`];

/** Written per request, so that it lists each rung from the moment it is stored. */
export const masterPlaylist = (rungs: Rung[]) =>
  [
    '#EXTM3U',
    ...rungs.flatMap(({ name, width, height, bitsPerSecond }) => [
      `#EXT-X-STREAM-INF:BANDWIDTH=${Math.round(bitsPerSecond * PEAK_FACTOR)},AVERAGE-BANDWIDTH=${bitsPerSecond},RESOLUTION=${width}x${height}`,
      playlistFile(name),
    ]),
    '',
  ].join('\n');

/** A player reloads such a playlist until it ends, and finds more segments added. */
export const segmentPlaylist = ({ name, segments = [], growing }: Rung) =>
  [
    '#EXTM3U',
    '#EXT-X-VERSION:6',
    '#EXT-X-PLAYLIST-TYPE:EVENT',
    `#EXT-X-TARGETDURATION:${Math.round(Math.max(SEGMENT_SECONDS, ...segments))}`,
    '#EXT-X-INDEPENDENT-SEGMENTS',
    // Without it, a player would join at the end.
    '#EXT-X-START:TIME-OFFSET=0',
    ...segments.flatMap((seconds, index) => [`#EXTINF:${seconds.toFixed(6)},`, segmentFile(name, index)]),
    ...(growing ? [] : ['#EXT-X-ENDLIST']),
    '',
  ].join('\n');
