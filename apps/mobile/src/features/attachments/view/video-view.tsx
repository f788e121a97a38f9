import type { Attachment } from '@spotter/domain/attachments/attachment';
import { pictureUrl, streamUrl } from '@spotter/domain/attachments/files';
import Play from 'lucide-react-native/icons/play';
import { StyleSheet, View } from 'react-native';
import { toast } from '@/platform/device/toast';
import { Touchable } from '@/ui/controls/touchable';
import { Icon } from '@/ui/pictures/icon';
import { Photo } from '@/ui/pictures/photo';
import { Badge } from '@/ui/status/badge';
import { makeStyles } from '@/ui/theme/theme';
import { radius, space } from '@/ui/theme/tokens';
import { usePlayback } from './playback';
import { frameAspectOf, playingTime } from './shape';
import { useTexts } from './texts';
import { VideoPlayer } from './video-player';
import { WhileInView } from './while-in-view';

/** The cover until it is pressed, so that scrolling past costs no data. */
export function VideoView({ video }: { video: Attachment }) {
  const t = useTexts();
  const styles = useStyles();
  const { active, start, stop } = usePlayback();

  function fail() {
    stop();
    toast.error(t('cannotPlay'));
  }

  return (
    <Photo
      uri={pictureUrl(video, 'feed')}
      thumbhash={video.thumbhash}
      aspectRatio={frameAspectOf(video)}
      fit="contain"
    >
      {active ? (
        <WhileInView onLeft={stop}>
          <VideoPlayer url={streamUrl(video)} onError={fail} />
        </WhileInView>
      ) : (
        <Touchable
          aria-label={t('playVideo')}
          onPress={start}
          style={[StyleSheet.absoluteFill, styles.cover]}
        >
          <View style={styles.play}>
            <Icon icon={Play} color="onPhoto" filled size={26} />
          </View>
        </Touchable>
      )}
      {!active && (
        <Badge tone="photo" mono label={playingTime(video.durationMs ?? 0)} style={styles.length} />
      )}
    </Photo>
  );
}

const useStyles = makeStyles((colors) => ({
  cover: { outlineOffset: -2, alignItems: 'center', justifyContent: 'center' },
  play: { padding: space.lg, borderRadius: radius.round, backgroundColor: colors.overPhoto },
  length: { pointerEvents: 'none', position: 'absolute', top: space.md, right: space.md },
}));
