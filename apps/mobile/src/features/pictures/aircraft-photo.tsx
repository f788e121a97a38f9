import type { AircraftPicture } from '@spotter/domain/pictures/endpoints';
import type { ComponentProps } from 'react';
import { View } from 'react-native';
import { openExternal } from '@/platform/device/open-external';
import { useFormat } from '@/platform/language/format';
import { Touchable } from '@/ui/controls/touchable';
import { Photo } from '@/ui/pictures/photo';
import { Text } from '@/ui/text/text';
import { makeStyles } from '@/ui/theme/theme';
import { radius, size, space } from '@/ui/theme/tokens';
import { useTexts } from './texts';
import { useAircraftPicture, type PictureSubject } from './use-picture';

/** For a row or a tile. It names a photographer from outside, and the page that it opens has the whole credit. */
export function AircraftPhoto({ of, ...frame }: { of: PictureSubject } & ComponentProps<typeof Photo>) {
  const styles = useStyles();
  const picture = useAircraftPicture(frame.uri ? {} : of);
  return (
    <Photo {...frame} uri={frame.uri ?? picture?.thumbUrl}>
      {picture && 'licence' in picture.origin && (
        <View aria-hidden style={styles.strip}>
          <Text
            variant="label"
            color="onPhoto"
            numberOfLines={1}
            maxFontSizeMultiplier={1}
            style={styles.small}
          >
            © {picture.author}
          </Text>
        </View>
      )}
    </Photo>
  );
}

/** Over a large photo. It leads to the post, or to the page that has the original and its licence. */
export function PictureCredit({ picture: { author, takenOn, origin } }: { picture: AircraftPicture }) {
  const t = useTexts();
  const format = useFormat();
  const styles = useStyles();
  const link =
    'postId' in origin
      ? { href: `/post/${origin.postId}` }
      : { role: 'link' as const, onPress: () => openExternal(origin.pageUrl) };
  return (
    <Touchable {...link} style={styles.target}>
      <View style={styles.credit}>
        <Text variant="label" strong color="onPhoto" numberOfLines={2} maxFontSizeMultiplier={1.4}>
          {t('photoBy', { author, month: format.month(takenOn) })}
        </Text>
        {'licence' in origin && (
          <Text variant="label" color="onPhoto" maxFontSizeMultiplier={1.4}>
            {origin.licence} · Wikimedia Commons
          </Text>
        )}
      </View>
    </Touchable>
  );
}

const useStyles = makeStyles((colors) => ({
  strip: {
    position: 'absolute',
    left: 0,
    right: 0,
    top: 0,
    paddingHorizontal: 6,
    backgroundColor: colors.overPhoto,
  },
  small: { fontSize: 9, lineHeight: 12 },
  target: { minHeight: size.target, flexShrink: 1, justifyContent: 'center', paddingVertical: space.sm },
  credit: {
    paddingHorizontal: space.sm,
    paddingVertical: 3,
    borderRadius: radius.badge,
    backgroundColor: colors.overPhoto,
  },
}));
