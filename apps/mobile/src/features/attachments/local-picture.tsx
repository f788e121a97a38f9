import { Image } from 'expo-image';
import Film from 'lucide-react-native/icons/film';
import ImageOff from 'lucide-react-native/icons/image-off';
import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { usePreview, type Previewable } from '@/platform/media/use-preview';
import { Icon } from '@/ui/pictures/icon';
import { makeStyles } from '@/ui/theme/theme';
import { radius } from '@/ui/theme/tokens';

interface LocalPictureProps extends Pick<ViewProps, 'style'> {
  media: Previewable;
  /** The longer side, in pixels. */
  edge?: number;
  timeMs?: number;
  fit?: 'cover' | 'contain';
  alt?: string;
  children?: ReactNode;
}

/** A photo, or a frame of a clip, that is still on this device. */
export function LocalPicture({
  media,
  edge = 320,
  timeMs = 0,
  fit,
  alt = '',
  style,
  children,
}: LocalPictureProps) {
  const styles = useStyles();
  const source = usePreview(media, { edge, timeMs });
  return (
    <View style={[styles.frame, style]}>
      {source === null && <Icon icon={media.kind === 'video' ? Film : ImageOff} color="muted" />}
      {!!source && (
        <Image
          source={source}
          contentFit={fit}
          cachePolicy="none"
          accessibilityLabel={alt}
          style={StyleSheet.absoluteFill}
        />
      )}
      {children}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.thumbnail,
    backgroundColor: colors.raised,
  },
}));
