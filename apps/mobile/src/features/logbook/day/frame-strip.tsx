import Check from 'lucide-react-native/icons/check';
import { FlatList, View } from 'react-native';
import { LocalPicture } from '@/features/attachments';
import { Touchable } from '@/ui/controls/touchable';
import { Icon } from '@/ui/pictures/icon';
import { makeStyles } from '@/ui/theme/theme';
import { radius, space } from '@/ui/theme/tokens';
import type { Shot } from './types';

interface FrameStripProps {
  frames: Shot[];
  marked: Shot[];
  onPress: (frame: Shot) => void;
}

export function FrameStrip({ frames, marked, onPress }: FrameStripProps) {
  const styles = useStyles();
  return (
    <FlatList
      horizontal
      data={frames}
      extraData={marked}
      initialNumToRender={6}
      windowSize={3}
      style={styles.strip}
      contentContainerStyle={styles.frames}
      renderItem={({ item }) => (
        <Touchable
          role="checkbox"
          aria-label={item.name}
          aria-checked={marked.includes(item)}
          onPress={() => onPress(item)}
        >
          <LocalPicture media={item} style={styles.frame}>
            {marked.includes(item) && (
              <View style={styles.mark}>
                <Icon icon={Check} color="onAccent" size={16} />
              </View>
            )}
          </LocalPicture>
        </Touchable>
      )}
    />
  );
}

const useStyles = makeStyles((colors) => ({
  strip: { flexGrow: 0, flexShrink: 0 },
  frames: { gap: space.sm },
  frame: { width: 96, height: 64 },
  mark: {
    position: 'absolute',
    top: space.xs,
    right: space.xs,
    padding: 3,
    borderRadius: radius.round,
    backgroundColor: colors.accent,
  },
}));
