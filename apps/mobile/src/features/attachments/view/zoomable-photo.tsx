import type { Attachment } from '@spotter/domain/attachments/attachment';
import { pictureUrl } from '@spotter/domain/attachments/files';
import { fitInto } from '@spotter/domain/studio/geometry';
import { Image } from 'expo-image';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useState } from 'react';
import { Animated, Platform, StyleSheet, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '@/ui/controls/icon-button';
import { HStack } from '@/ui/layout/stack';
import { Photo } from '@/ui/pictures/photo';
import { space } from '@/ui/theme/tokens';
import { aspectOf } from './shape';
import { useTexts } from './texts';
import { zoomGestures, type Stage } from './zoom-gestures';

/** From here on, the screen's size looks soft, so the full file is worth its megabytes. */
const FULL_SIZE_SCALE = 1.8;
const LEAST_MAX_SCALE = 4;
/** Android refuses to draw a bitmap of more than 100 MB. */
const MAX_ANDROID_PIXELS = 25_000_000;

type Props = Pick<Stage, 'stage' | 'onSwipe'> & { attachment: Attachment; label: string };

/** Takes its props once, so give it a new key for another photo or stage. */
export function ZoomablePhoto({ attachment, label, stage, onSwipe }: Props) {
  const t = useTexts();
  const insets = useSafeAreaInsets();
  const [wantsFull, setWantsFull] = useState(false);
  const photo = fitInto(aspectOf(attachment), stage);
  const [width, height] = [attachment.width ?? 0, attachment.height ?? 0];
  const [{ handlers, transform, zoomBy }] = useState(() =>
    zoomGestures({
      stage,
      photo,
      maxScale: Math.max(LEAST_MAX_SCALE, width / photo.width),
      onZoom: (scale) => scale >= FULL_SIZE_SCALE && setWantsFull(true),
      onSwipe,
    }),
  );
  const canDrawFull = Platform.OS !== 'android' || width * height <= MAX_ANDROID_PIXELS;

  // Not kept on disk: they are large, and just after publishing the server answers with the feed's size.
  const sharper = (size: 'screen' | 'full') => (
    <Image
      source={pictureUrl(attachment, size)}
      cachePolicy="none"
      allowDownscaling={false}
      accessibilityLabel=""
      style={StyleSheet.absoluteFill}
    />
  );

  return (
    <>
      <View testID="viewer-stage" {...handlers} style={[styles.stage, OWN_GESTURES]}>
        <Animated.View testID="viewer-photo" style={[photo, styles.photo, { transform }]}>
          <Photo uri={pictureUrl(attachment, 'feed')} thumbhash={attachment.thumbhash} alt={label} {...photo}>
            {attachment.kind === 'image' && sharper('screen')}
            {attachment.kind === 'image' && wantsFull && canDrawFull && sharper('full')}
          </Photo>
        </Animated.View>
      </View>
      <HStack style={[styles.zoom, { right: insets.right, bottom: insets.bottom + space.lg }]}>
        <IconButton variant="photo" icon={ZoomOut} label={t('zoomOut')} onPress={() => zoomBy(1 / 2)} />
        <IconButton variant="photo" icon={ZoomIn} label={t('zoomIn')} onPress={() => zoomBy(2)} />
      </HStack>
    </>
  );
}

/** Keeps a browser from scrolling or zooming the page instead. */
const OWN_GESTURES = Platform.select({ web: { touchAction: 'none', userSelect: 'none' } as ViewStyle });

const styles = StyleSheet.create({
  stage: { flex: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  photo: { pointerEvents: 'none' },
  zoom: { position: 'absolute', marginRight: space.gutter },
});
