import { setAudioModeAsync, useAudioPlayer, useAudioPlayerStatus } from 'expo-audio';
import { useEffect, useEffectEvent } from 'react';

interface SoundProps {
  url: string;
  startMs: number;
  onProgress: (milliseconds: number) => void;
  onEnd: () => void;
}

/** Plays while it is mounted, so that a long list of voice messages holds one player at most. */
export default function Sound({ url, startMs, onProgress, onEnd }: SoundProps) {
  const player = useAudioPlayer(url, { updateInterval: 100 });
  const { isLoaded, currentTime, didJustFinish } = useAudioPlayerStatus(player);

  const begin = useEffectEvent(async () => {
    await setAudioModeAsync({ playsInSilentMode: true });
    await player.seekTo(startMs / 1000);
    player.play();
  });
  const report = useEffectEvent(() =>
    didJustFinish ? onEnd() : currentTime > 0 && onProgress(currentTime * 1000),
  );

  useEffect(() => void (isLoaded && begin()), [isLoaded]);
  useEffect(() => void report(), [currentTime, didJustFinish]);
  return null;
}
