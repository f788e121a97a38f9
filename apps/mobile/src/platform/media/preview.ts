import type { ImageProps } from 'expo-image';
import type { PickedMedia } from './types';

export interface Preview {
  source: ImageProps['source'];
  release(): void;
}

export interface PreviewOptions {
  /** The longer side, in pixels. */
  edge: number;
  /** Which frame of a clip. */
  timeMs: number;
}

export async function makePreview(
  { file, kind }: Pick<PickedMedia, 'file' | 'kind' | 'type'>,
  { edge, timeMs }: PreviewOptions,
): Promise<Preview> {
  // expo-image decodes a photo at the size of its view.
  if (kind !== 'video') return { source: { uri: file as string }, release() {} };

  const { createVideoPlayer } = await import('expo-video');
  const player = createVideoPlayer(null);
  try {
    await player.replaceAsync(file as string);
    const [frame] = await player.generateThumbnailsAsync([timeMs / 1000], {
      maxWidth: edge,
      maxHeight: edge,
    });
    return { source: frame, release: () => frame?.release() };
  } finally {
    player.release();
  }
}
