import type { Stream } from '@spotter/domain/streams/endpoints';
import { watchUrl } from '@spotter/domain/streams/video-id';
import { useIsFocused } from 'expo-router';
import Play from 'lucide-react-native/icons/play';
import { useState } from 'react';
import { Platform, View } from 'react-native';
import { openExternal } from '@/platform/device/open-external';
import { Button } from '@/ui/controls/button';
import { VStack } from '@/ui/layout/stack';
import { AircraftIllustration } from '@/ui/pictures/aircraft-illustration';
import { Photo } from '@/ui/pictures/photo';
import { Text } from '@/ui/text/text';
import { makeStyles } from '@/ui/theme/theme';
import { radius, space } from '@/ui/theme/tokens';
import { Embed } from './embed';
import { useTexts } from './texts';

export function Player({ stream: { videoId, title, embeddable } }: { stream: Stream }) {
  const t = useTexts();
  const styles = useStyles();
  // A browser would send YouTube the member's cookies, so there it waits for a click.
  const [wanted, setWanted] = useState(Platform.OS !== 'web');
  // YouTube's terms forbid playing out of sight.
  const inSight = useIsFocused();

  function content() {
    if (videoId.startsWith('demo-')) {
      return (
        <Photo
          style={styles.drawing}
          fallback={<AircraftIllustration typeIcao="A388" phase="landing" sky="evening" />}
        >
          <Text variant="caption" center color="onPhoto" style={styles.caption}>
            {t('demo')}
          </Text>
        </Photo>
      );
    }
    if (embeddable && wanted) return inSight && <Embed videoId={videoId} title={title} />;
    return (
      <VStack align="center" style={styles.waiting}>
        <Button
          icon={Play}
          label={t(embeddable ? 'play' : 'openOnYouTube')}
          onPress={() => (embeddable ? setWanted(true) : openExternal(watchUrl(videoId)))}
        />
        <Text center variant="caption" color="muted">
          {t('playHint')}
        </Text>
      </VStack>
    );
  }

  return <View style={styles.frame}>{content()}</View>;
}

const useStyles = makeStyles((colors) => ({
  frame: {
    width: '100%',
    aspectRatio: 16 / 9,
    // YouTube's least size for a player.
    minHeight: 200,
    justifyContent: 'center',
    borderRadius: radius.card,
    overflow: 'hidden',
    backgroundColor: colors.surface,
  },
  drawing: { flex: 1, justifyContent: 'flex-end' },
  caption: { padding: space.sm, backgroundColor: colors.overPhoto },
  waiting: { padding: space.lg },
}));
