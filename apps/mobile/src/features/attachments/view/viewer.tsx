import type { Attachment } from '@spotter/domain/attachments/attachment';
import { clamp, type Size } from '@spotter/domain/studio/geometry';
import { StatusBar } from 'expo-status-bar';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import X from 'lucide-react-native/icons/x';
import { useEffect, useEffectEvent, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '@/ui/controls/icon-button';
import { HStack } from '@/ui/layout/stack';
import { FullModal } from '@/ui/overlays/full-modal';
import { Badge } from '@/ui/status/badge';
import { useCommonTexts } from '@/ui/texts';
import { space } from '@/ui/theme/tokens';
import { useTexts } from './texts';
import { ZoomablePhoto } from './zoomable-photo';

const STEP_BY_KEY: Record<string, number> = { ArrowLeft: -1, ArrowRight: 1 };

interface ViewerProps {
  photos: Attachment[];
  first: number;
  onClose: () => void;
}

export function Viewer({ photos, first, onClose }: ViewerProps) {
  const t = useTexts();
  const common = useCommonTexts();
  const insets = useSafeAreaInsets();
  const [index, setIndex] = useState(first);
  const [stage, setStage] = useState<Size>();
  const photo = photos[index];
  const label = t('photoOf', { number: index + 1, total: photos.length });
  const step = (by: number) => setIndex((shown) => clamp(shown + by, 0, photos.length - 1));

  const onKey = useEffectEvent(({ key }: KeyboardEvent) => step(STEP_BY_KEY[key] ?? 0));
  useEffect(() => {
    if (Platform.OS !== 'web') return;
    const listener = (event: KeyboardEvent) => onKey(event);
    document.addEventListener('keydown', listener);
    return () => document.removeEventListener('keydown', listener);
  }, []);

  return (
    <FullModal transparent aria-label={label} onRequestClose={onClose}>
      <StatusBar style="light" />
      <View style={styles.viewer} onLayout={({ nativeEvent }) => setStage(nativeEvent.layout)}>
        {photo && stage && (
          <ZoomablePhoto
            key={[photo.id, stage.width, stage.height].join()}
            attachment={photo}
            label={label}
            stage={stage}
            onSwipe={(direction) =>
              direction === 'vertical' ? onClose() : step(direction === 'left' ? 1 : -1)
            }
          />
        )}
        <IconButton
          variant="photo"
          icon={X}
          label={common('close')}
          onPress={onClose}
          style={[styles.corner, { left: insets.left, top: insets.top + space.sm }]}
        />
        {photos.length > 1 && (
          <HStack style={[styles.corner, { left: insets.left, bottom: insets.bottom + space.lg }]}>
            <IconButton
              variant="photo"
              icon={ChevronLeft}
              label={t('previous')}
              disabled={index === 0}
              onPress={() => step(-1)}
            />
            <Badge tone="photo" mono label={`${index + 1}/${photos.length}`} />
            <IconButton
              variant="photo"
              icon={ChevronRight}
              label={t('next')}
              disabled={index === photos.length - 1}
              onPress={() => step(1)}
            />
          </HStack>
        )}
      </View>
    </FullModal>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, backgroundColor: 'black' },
  corner: { position: 'absolute', marginLeft: space.gutter },
});
