import { embedUrl } from '@spotter/domain/streams/video-id';
import type { EmbedProps } from './embed';

export function Embed({ videoId, title }: EmbedProps) {
  return (
    <iframe
      title={title}
      src={embedUrl(videoId)}
      allow="autoplay; encrypted-media; fullscreen; picture-in-picture"
      referrerPolicy="strict-origin-when-cross-origin"
      style={{ width: '100%', height: '100%', border: 0 }}
    />
  );
}
