import { useEffect, useEffectEvent, useRef } from 'react';
import type { VideoPlayerProps } from './playback';

const FILL = { position: 'absolute', inset: 0, width: '100%', height: '100%' } as const;

async function attachStream(video: HTMLVideoElement, url: string, onFatal: () => void) {
  // iPhones lack MediaSource and play HLS themselves.
  if (!('MediaSource' in window)) {
    video.src = url;
    return undefined;
  }
  const { default: Hls } = await import('hls.js/light');
  const hls = new Hls({ capLevelToPlayerSize: true });
  hls.on(Hls.Events.ERROR, (_, { fatal }) => fatal && onFatal());
  hls.loadSource(url);
  hls.attachMedia(video);
  return hls;
}

export function VideoPlayer({ url, loop, muted, controls = true, onError }: VideoPlayerProps) {
  const video = useRef<HTMLVideoElement>(null);
  const fail = useEffectEvent(() => onError?.());

  useEffect(() => {
    if (!video.current) return;
    const attached = attachStream(video.current, url, () => fail()).catch(() => fail());
    return () => void attached.then((hls) => hls?.destroy());
  }, [url]);

  return (
    <video
      ref={video}
      autoPlay
      playsInline
      loop={loop}
      muted={muted}
      controls={controls}
      onError={onError}
      style={FILL}
    />
  );
}
