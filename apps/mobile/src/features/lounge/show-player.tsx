import type { Show } from '@spotter/domain/lounge/endpoints';
import { useEvent, useEventListener } from 'expo';
import { useVideoPlayer, VideoAirPlayButton, VideoView, type VideoPlayer } from 'expo-video';
import { lazy, Suspense, useEffect, useEffectEvent, useState } from 'react';
import { AppState, Platform, StyleSheet } from 'react-native';
import { useColors } from '@/ui/theme/theme';
import { size } from '@/ui/theme/tokens';
import { positionMs } from './position';
import { Stage } from './stage';

// The Cast SDK is linked only where it is configured.
const GoogleCastButton = process.env.EXPO_PUBLIC_CAST_APP_ID
  ? lazy(() => import('./google-cast-button'))
  : undefined;

function follow(player: VideoPlayer, show: Show, casting: boolean) {
  if (casting) return player.pause();
  player.currentTime = positionMs(show) / 1000;
  player.play();
}

const setMuted = (player: VideoPlayer, muted: boolean) => void (player.muted = muted);

export function ShowPlayer({ show }: { show: Show }) {
  const colors = useColors();
  const player = useVideoPlayer(show.url, (created) => {
    created.loop = true;
    created.muted = true;
  });
  const { muted } = useEvent(player, 'mutedChange', { muted: true });
  const [casting, setCasting] = useState(false);

  // The player pauses in the background and stays so, and a renewed link starts from the beginning.
  const rejoin = useEffectEvent(() => follow(player, show, casting));
  useEffect(() => {
    rejoin();
    const foreground = AppState.addEventListener('change', (state) => state === 'active' && rejoin());
    return () => foreground.remove();
  }, [player, casting]);
  useEventListener(player, 'sourceLoad', () => follow(player, show, casting));
  // AirPlay plays through this player, so the TV would be silent too.
  useEventListener(player, 'isExternalPlaybackActiveChange', ({ isExternalPlaybackActive }) =>
    setMuted(player, !isExternalPlaybackActive),
  );

  const castButtons = (
    <Suspense>
      {Platform.OS === 'ios' && (
        <VideoAirPlayButton
          aria-label="AirPlay"
          tint={colors.text}
          activeTint={colors.accent}
          style={styles.airPlay}
        />
      )}
      {GoogleCastButton && (
        <GoogleCastButton
          url={show.url}
          positionSeconds={() => positionMs(show) / 1000}
          onCasting={setCasting}
        />
      )}
    </Suspense>
  );

  return (
    <Stage show={show} muted={muted} onMute={(next) => setMuted(player, next)} castButtons={castButtons}>
      <VideoView player={player} nativeControls={false} contentFit="cover" style={StyleSheet.absoluteFill} />
    </Stage>
  );
}

const styles = StyleSheet.create({ airPlay: { width: size.target, height: size.target } });
