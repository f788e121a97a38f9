import type { Attachment } from '@spotter/domain/attachments/attachment';
import { pictureUrl } from '@spotter/domain/attachments/files';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useRef, useState, type ComponentRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { IconButton } from '@/ui/controls/icon-button';
import { Touchable } from '@/ui/controls/touchable';
import { Photo } from '@/ui/pictures/photo';
import { Badge } from '@/ui/status/badge';
import { useLayout } from '@/ui/theme/theme';
import { size, space } from '@/ui/theme/tokens';
import { frameAspectOf } from './shape';
import { useTexts } from './texts';
import { VideoView } from './video-view';

interface CarouselProps {
  /** Photos, or one video. */
  media: Attachment[];
  /** What the photos show. */
  subject: string;
  firstPage?: number;
  onOpen: (index: number) => void;
  onPage?: (index: number) => void;
}

/** The first photo gives the frame its shape. None is cropped, since a spotter wants the whole aircraft. */
export function Carousel({ media, subject, firstPage = 0, onOpen, onPage }: CarouselProps) {
  const t = useTexts();
  const { wide } = useLayout();
  const scroller = useRef<ComponentRef<typeof ScrollView>>(null);
  const [width, setWidth] = useState(0);
  const [page, setPage] = useState(firstPage);
  const [first] = media;
  if (!first) return null;
  if (first.kind === 'video') return <VideoView video={first} />;

  const aspectRatio = frameAspectOf(first);
  const slide = (photo: Attachment, index: number) => (
    <Touchable
      key={photo.id}
      aria-label={`${subject}, ${t('photoOf', { number: index + 1, total: media.length })}`}
      onPress={() => onOpen(index)}
      style={width > 0 && { width }}
    >
      <Photo
        uri={index <= page + 1 ? pictureUrl(photo, 'feed') : null}
        thumbhash={photo.thumbhash}
        aspectRatio={aspectRatio}
        fit="contain"
        urgent={index === page}
      />
    </Touchable>
  );
  if (media.length === 1) return slide(first, 0);

  function scrolledTo(offset: number) {
    const nearest = Math.min(media.length - 1, Math.max(0, Math.round(offset / width) || 0));
    setPage(nearest);
    onPage?.(nearest);
  }
  const turn = (by: number) => scroller.current?.scrollTo({ x: (page + by) * width });

  return (
    <View
      style={{ aspectRatio }}
      onLayout={({ nativeEvent }) => nativeEvent.layout.width > 0 && setWidth(nativeEvent.layout.width)}
    >
      {width === 0 && slide(media[page] ?? first, page)}
      <ScrollView
        ref={scroller}
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={50}
        onContentSizeChange={() => scroller.current?.scrollTo({ x: page * width, animated: false })}
        onScroll={({ nativeEvent }) => scrolledTo(nativeEvent.contentOffset.x)}
      >
        {width > 0 && media.map(slide)}
      </ScrollView>
      <Badge tone="photo" mono label={`${page + 1}/${media.length}`} style={styles.counter} />
      {wide && page > 0 && (
        <IconButton
          variant="photo"
          icon={ChevronLeft}
          label={t('previous')}
          onPress={() => turn(-1)}
          style={[styles.arrow, { left: space.md }]}
        />
      )}
      {wide && page < media.length - 1 && (
        <IconButton
          variant="photo"
          icon={ChevronRight}
          label={t('next')}
          onPress={() => turn(1)}
          style={[styles.arrow, { right: space.md }]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  counter: { position: 'absolute', top: space.md, right: space.md, pointerEvents: 'none' },
  arrow: { position: 'absolute', top: '50%', marginTop: -size.target / 2 },
});
