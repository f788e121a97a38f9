import { MAX_STUDIO_PIXELS } from '@spotter/domain/studio/edit';
import ImageOff from 'lucide-react-native/icons/image-off';
import { useEffect, useState } from 'react';
import { ActivityIndicator } from 'react-native';
import { VStack } from '@/ui/layout/stack';
import { EmptyState } from '@/ui/status/state-view';
import { Text } from '@/ui/text/text';
import { useCommonTexts } from '@/ui/texts';
import { useColors } from '@/ui/theme/theme';
import { loadSkia } from './load-skia';
import { StudioFrame, StudioModal } from './studio-frame';
import { useTexts } from './texts';
import type { StudioProps } from './types';

async function load(media: StudioProps['media']) {
  const editor = await loadSkia()
    .then(() => import('./editor'))
    .catch(() => null);
  if (!editor) return 'notLoaded';
  const { Editor, openPhoto } = editor;
  const photo = await openPhoto(media);
  return photo ? { Editor, photo } : 'tooManyPixels';
}

/** Skia is large, so nothing but this component loads it. */
export function Studio(props: StudioProps) {
  const t = useTexts();
  const common = useCommonTexts();
  const colors = useColors();
  const [loaded, setLoaded] = useState<Awaited<ReturnType<typeof load>> | 'cannotOpen'>();
  const { id, type } = props.media;

  useEffect(() => {
    const loading = load({ id, type }).catch(() => 'cannotOpen' as const);
    void loading.then(setLoaded);
    return () => void loading.then((result) => typeof result === 'object' && result.photo.close());
  }, [id, type]);

  return (
    <StudioModal>
      {typeof loaded === 'object' ? (
        <loaded.Editor {...props} photo={loaded.photo} />
      ) : (
        <StudioFrame subtitle={props.subtitle} onClose={props.onClose}>
          <VStack grow align="center" justify="center">
            {loaded ? (
              <EmptyState
                icon={ImageOff}
                text={t(loaded, { limit: MAX_STUDIO_PIXELS / 1e6 })}
                action={{ label: common('back'), onPress: props.onClose }}
              />
            ) : (
              <>
                <ActivityIndicator aria-hidden color={colors.accent} />
                <Text color="muted">{t('opening')}</Text>
              </>
            )}
          </VStack>
        </StudioFrame>
      )}
    </StudioModal>
  );
}
