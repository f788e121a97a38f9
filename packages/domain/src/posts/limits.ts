export const MAX_POST_IMAGES = 5;
export const MAX_CAPTION_LENGTH = 2000;
export const MAX_COMMENT_LENGTH = 1000;

export const MEDIA_FORMATS = ['original', '4:5', '1:1', '3:2', '16:9'] as const;
export type MediaFormat = (typeof MEDIA_FORMATS)[number];

/** A post holds up to five images or one video. */
export function fitsOnePost(files: readonly { kind: string }[]) {
  if (files.every(({ kind }) => kind === 'image')) return files.length <= MAX_POST_IMAGES;
  return files.length === 1 && files[0]?.kind === 'video';
}
