import { defineService } from '../../core/context.ts';
import { youTube } from './youtube.ts';

export const streamPlatform = defineService(
  ({ settings: { YOUTUBE_URL, YOUTUBE_API_KEY, YOUTUBE_CHANNEL_ID } }) =>
    YOUTUBE_API_KEY ? youTube(YOUTUBE_URL, YOUTUBE_API_KEY, YOUTUBE_CHANNEL_ID) : null,
);
