import type { Attachment } from '@spotter/domain/attachments/attachment';
import { audioUrl } from '@spotter/domain/attachments/files';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { lazy, Suspense, useState } from 'react';
import { View } from 'react-native';
import { IconButton } from '@/ui/controls/icon-button';
import { HStack } from '@/ui/layout/stack';
import { Text } from '@/ui/text/text';
import { makeStyles } from '@/ui/theme/theme';
import { usePlayback } from './playback';
import { playingTime } from './shape';
import { useTexts } from './texts';

const Sound = lazy(() => import('./sound'));

export function AudioView({ audio }: { audio: Attachment }) {
  const t = useTexts();
  const styles = useStyles();
  const { active, start, stop } = usePlayback();
  const [positionMs, setPositionMs] = useState(0);
  const [bars, durationMs] = [audio.waveform ?? [], audio.durationMs ?? 0];
  const playedBars = (bars.length * positionMs) / durationMs;

  function rewind() {
    stop();
    setPositionMs(0);
  }

  return (
    <HStack>
      <IconButton
        filled
        variant="primary"
        icon={active ? Pause : Play}
        label={t(active ? 'pause' : 'play')}
        onPress={active ? stop : start}
      />
      <View aria-hidden style={styles.waveform}>
        {bars.map((loudness, index) => (
          <View
            key={index}
            style={[styles.bar, index < playedBars && styles.played, { height: `${loudness}%` }]}
          />
        ))}
      </View>
      <Text variant="caption" mono color="muted">
        {playingTime(positionMs || durationMs)}
      </Text>
      <Suspense>
        {active && (
          <Sound url={audioUrl(audio)} startMs={positionMs} onProgress={setPositionMs} onEnd={rewind} />
        )}
      </Suspense>
    </HStack>
  );
}

const useStyles = makeStyles((colors) => ({
  waveform: { flex: 1, minWidth: 120, height: 28, flexDirection: 'row', alignItems: 'center', gap: 1 },
  bar: { flex: 1, minHeight: 2, borderRadius: 1, backgroundColor: colors.outline },
  played: { backgroundColor: colors.accent },
}));
