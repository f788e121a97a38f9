import type { Attachment } from '@spotter/domain/attachments/attachment';
import { pictureUrl } from '@spotter/domain/attachments/files';
import { fitInto, type Size } from '@spotter/domain/studio/geometry';
import { Image } from 'expo-image';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '@/ui/controls/icon-button';
import { HStack } from '@/ui/layout/stack';
import { Photo } from '@/ui/pictures/photo';
import { space } from '@/ui/theme/tokens';
import { aspectOf } from './shape';
import { useTexts } from './texts';
import { useZoom } from './use-zoom';
import type { Swipe } from './zoom';

const LEAST_MAX_SCALE = 4;
/** Android refuses to draw a bitmap of more than 100 MB. */
const MAX_ANDROID_PIXELS = 25_000_000;

interface Props {
  attachment: Attachment;
  label: string;
  stage: Size;
  onSwipe: (direction: Swipe) => void;
}

/** Keeps its zoom, so give it a new key for another photo or stage. */
export function ZoomablePhoto({ attachment, label, stage, onSwipe }: Props) {
  const t = useTexts();
  const insets = useSafeAreaInsets();
  const [wantsFull, setWantsFull] = useState(false);
  const photo = fitInto(aspectOf(attachment), stage);
  const [width, height] = [attachment.width ?? 0, attachment.height ?? 0];
  const maxScale = Math.max(LEAST_MAX_SCALE, width / photo.width);
  const { gesture, style, zoomBy } = useZoom(
    { stage, photo, maxScale },
    { onCloseUp: () => setWantsFull(true), onSwipe },
  );
  const wheel = {
    onWheel: ({ deltaY, clientX, clientY }: WheelEvent) =>
      zoomBy(2 ** (-deltaY / 300), { x: clientX, y: clientY }, false),
  };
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
      <GestureHandlerRootView>
        <GestureDetector gesture={gesture}>
          <View testID="viewer-stage" {...wheel} style={styles.stage}>
            <Animated.View testID="viewer-photo" style={[photo, styles.photo, style]}>
              <Photo
                uri={pictureUrl(attachment, 'feed')}
                thumbhash={attachment.thumbhash}
                alt={label}
                {...photo}
              >
                {attachment.kind === 'image' && sharper('screen')}
                {attachment.kind === 'image' && wantsFull && canDrawFull && sharper('full')}
              </Photo>
            </Animated.View>
          </View>
        </GestureDetector>
      </GestureHandlerRootView>
      <HStack style={[styles.zoom, { right: insets.right, bottom: insets.bottom + space.lg }]}>
        <IconButton
          variant="photo"
          icon={ZoomOut}
          label={t('zoomOut')}
          onPress={() => zoomBy(1 / 2, null, true)}
        />
        <IconButton variant="photo" icon={ZoomIn} label={t('zoomIn')} onPress={() => zoomBy(2, null, true)} />
      </HStack>
    </>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  photo: { pointerEvents: 'none' },
  zoom: { position: 'absolute', marginRight: space.gutter },
});
