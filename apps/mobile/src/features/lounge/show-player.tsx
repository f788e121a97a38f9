import type { Show } from '@spotter/domain/lounge/endpoints';
import { useEvent } from 'expo';
import { useVideoPlayer, VideoAirPlayButton, VideoView, type VideoPlayer } from 'expo-video';
import { lazy, Suspense } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { useColors } from '@/ui/theme';
import { size } from '@/ui/tokens';
import { positionMs } from './position';
import { Stage } from './stage';
import { useTexts } from './texts';

// The Cast SDK is linked only where it is configured.
const GoogleCastButton = process.env.EXPO_PUBLIC_CAST_APP_ID
  ? lazy(() => import('./google-cast-button'))
  : undefined;

function joinIn(player: VideoPlayer, show: Show) {
  player.currentTime = positionMs(show) / 1000;
  player.play();
}

const setMuted = (player: VideoPlayer, muted: boolean) => void (player.muted = muted);

export function ShowPlayer({ show }: { show: Show }) {
  const t = useTexts();
  const colors = useColors();
  const player = useVideoPlayer(show.url, (created) => {
    created.loop = true;
    created.muted = true;
    joinIn(created, show);
  });
  const { muted } = useEvent(player, 'mutedChange', { muted: true });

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
          label={t('cast')}
          positionSeconds={() => positionMs(show) / 1000}
          onCasting={(casting) => (casting ? player.pause() : joinIn(player, show))}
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
