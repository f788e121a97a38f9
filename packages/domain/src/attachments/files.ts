/** Pictures, smallest first. A video has them too: they show its cover frame. */
export const PICTURE_SIZES = ['thumb', 'feed', 'screen', 'full'] as const;
export type PictureSize = (typeof PICTURE_SIZES)[number];

export const STREAM_FILE = 'stream.m3u8';
export const AUDIO_FILE = 'audio.m4a';

interface Served {
  baseUrl: string;
}

/** A size that is not rendered yet is answered with the feed's size. */
export const pictureUrl = ({ baseUrl }: Served, size: PictureSize) => `${baseUrl}/${size}`;
export const streamUrl = ({ baseUrl }: Served) => `${baseUrl}/${STREAM_FILE}`;
export const audioUrl = ({ baseUrl }: Served) => `${baseUrl}/${AUDIO_FILE}`;

/** What stays the same of a link while its signature changes from day to day. */
export const cacheKeyOf = (url: string) => url.replace(/\?.*/, '').replace(/(\/files\/[^./]+)[^/]*/, '$1');
