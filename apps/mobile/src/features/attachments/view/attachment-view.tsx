import type { Attachment } from '@spotter/domain/attachments/attachment';
import { pictureUrl } from '@spotter/domain/attachments/files';
import Clock from 'lucide-react-native/icons/clock';
import { StyleSheet, View } from 'react-native';
import { Touchable } from '@/ui/controls/touchable';
import { Photo } from '@/ui/pictures/photo';
import { Notice } from '@/ui/status/notice';
import { radius } from '@/ui/theme/tokens';
import { AudioView } from './audio-view';
import { openViewer } from './open-viewer';
import { frameAspectOf } from './shape';
import { useTexts } from './texts';
import { VideoView } from './video-view';

/** Any kind of file in a message or a reply, as wide as its parent. */
export function AttachmentView({
  attachment,
  onLongPress,
}: {
  attachment: Attachment;
  onLongPress?: () => void;
}) {
  const t = useTexts();
  const { id, status, kind, thumbhash } = attachment;
  if (status === 'failed') return <Notice text={t('failed')} />;
  if (status !== 'ready') return <Notice icon={Clock} text={t('processing')} />;
  if (kind === 'audio') return <AudioView key={id} audio={attachment} />;
  return (
    <View style={styles.frame}>
      {kind === 'video' ? (
        <VideoView key={id} video={attachment} />
      ) : (
        <Touchable aria-label={t('photo')} onPress={() => openViewer([attachment])} onLongPress={onLongPress}>
          <Photo
            uri={pictureUrl(attachment, 'feed')}
            thumbhash={thumbhash}
            aspectRatio={frameAspectOf(attachment)}
          />
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { borderRadius: radius.thumbnail, overflow: 'hidden' } });
