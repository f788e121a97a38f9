import type { Show } from '@spotter/domain/lounge/endpoints';
import Music from 'lucide-react-native/icons/music';
import Volume from 'lucide-react-native/icons/volume-2';
import VolumeOff from 'lucide-react-native/icons/volume-x';
import { useEffect, useState, type ReactNode } from 'react';
import { Keyboard, useWindowDimensions, View } from 'react-native';
import { useNow } from '@/platform/hooks/use-now';
import { IconButton } from '@/ui/controls/icon-button';
import { HStack } from '@/ui/layout/stack';
import { Icon } from '@/ui/pictures/icon';
import { Text } from '@/ui/text/text';
import { makeStyles } from '@/ui/theme/theme';
import { radius } from '@/ui/theme/tokens';
import { positionMs } from './position';
import { useTexts } from './texts';

interface StageProps {
  show: Show;
  muted: boolean;
  onMute: (muted: boolean) => void;
  castButtons: ReactNode;
  /** The platform's video. */
  children: ReactNode;
}

/** The chat needs the rest of the screen, and all that a keyboard leaves. */
const SHARE_OF_HEIGHT = 0.34;

function useKeyboardShown() {
  const [shown, setShown] = useState(false);
  useEffect(() => {
    const listeners = [
      Keyboard.addListener('keyboardDidShow', () => setShown(true)),
      Keyboard.addListener('keyboardDidHide', () => setShown(false)),
    ];
    return () => listeners.forEach((listener) => listener.remove());
  }, []);
  return shown;
}

export function Stage({ show, muted, onMute, castButtons, children }: StageProps) {
  const t = useTexts();
  const styles = useStyles();
  const position = positionMs(show, useNow(2000));
  const track = show.tracks.findLast(({ startMs }) => startMs <= position);
  const { height } = useWindowDimensions();
  const maxHeight = useKeyboardShown() ? 0 : height * SHARE_OF_HEIGHT;
  return (
    <View>
      <View style={[styles.frame, { maxHeight }]}>{children}</View>
      <HStack>
        <Icon icon={Music} color="muted" size={16} />
        <Text variant="caption" color="muted" numberOfLines={1} style={styles.track}>
          {track?.title ?? t('noMusic')}
        </Text>
        <IconButton
          icon={muted ? VolumeOff : Volume}
          label={t(muted ? 'soundOn' : 'soundOff')}
          onPress={() => onMute(!muted)}
        />
        {castButtons}
      </HStack>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  frame: {
    width: '100%',
    aspectRatio: 16 / 9,
    borderRadius: radius.card,
    overflow: 'hidden',
    backgroundColor: colors.surface,
  },
  track: { flex: 1 },
}));
