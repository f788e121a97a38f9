import { useEventListener } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import { StyleSheet } from 'react-native';
import type { VideoPlayerProps } from './playback';

/** Fills its parent and starts at once. */
export function VideoPlayer({
  url,
  loop = false,
  muted = false,
  controls = true,
  onError,
}: VideoPlayerProps) {
  const player = useVideoPlayer({ uri: url, contentType: 'hls' }, (created) => {
    created.loop = loop;
    created.muted = muted;
    created.play();
  });
  useEventListener(player, 'statusChange', ({ status }) => status === 'error' && onError?.());
  return (
    <VideoView
      player={player}
      nativeControls={controls}
      contentFit="contain"
      style={StyleSheet.absoluteFill}
    />
  );
}
