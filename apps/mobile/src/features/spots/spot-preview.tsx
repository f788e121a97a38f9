import { pictureUrl } from '@spotter/domain/attachments/files';
import type { Spot, SpotSummary } from '@spotter/domain/spots/spot';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Star from 'lucide-react-native/icons/star';
import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';
import { FenceButton } from '@/features/fence';
import { PanelContent, useMapFocus } from '@/features/map';
import { useApiPages } from '@/platform/data/queries';
import { Button } from '@/ui/controls/button';
import { ChipRow } from '@/ui/controls/chip';
import { IconButton } from '@/ui/controls/icon-button';
import { Touchable } from '@/ui/controls/touchable';
import { HStack, VStack } from '@/ui/layout/stack';
import { present } from '@/ui/overlays/dialogs';
import { Sheet } from '@/ui/overlays/sheet';
import { Icon } from '@/ui/pictures/icon';
import { Photo } from '@/ui/pictures/photo';
import { Text } from '@/ui/text/text';
import { useCommonTexts } from '@/ui/texts';
import { space } from '@/ui/theme/tokens';
import { useSpot } from './queries';
import { SpotActions, StarPicker } from './spot-actions';
import { FactChips, SpotByline, StatusBadge } from './spot-facts';
import { useTexts } from './texts';

const THUMBNAILS = 3;

function Thumbnails({ spot }: { spot: Spot }) {
  const t = useTexts();
  const posts = useApiPages('GET /posts', { query: { spot: spot.id } }).data ?? [];
  const pictures = [
    { href: `/spot/${spot.id}`, label: t('details'), file: spot.photo },
    ...posts.map((post) => ({
      href: `/post/${post.id}`,
      label: t('photoOf', { name: post.author.displayName }),
      file: post.media[0],
    })),
  ].filter(({ file }) => file);
  if (pictures.length === 0) {
    return spot.description ? (
      <Text color="muted" numberOfLines={2}>
        {spot.description}
      </Text>
    ) : null;
  }
  return (
    <HStack>
      {Array.from({ length: THUMBNAILS }, (_, position) => {
        const picture = pictures[position];
        if (!picture?.file) return <View key={position} style={styles.grow} />;
        return (
          <Touchable key={position} href={picture.href} aria-label={picture.label} style={styles.grow}>
            <Photo
              aspectRatio={1.55}
              radius="thumbnail"
              uri={pictureUrl(picture.file, 'thumb')}
              thumbhash={picture.file.thumbhash}
            />
          </Touchable>
        );
      })}
    </HStack>
  );
}

/** Offline, a spot that was never opened still has what the list knew. */
const withoutDetails = (summary: SpotSummary): Spot => ({
  description: '',
  accessNotes: '',
  closedReason: null,
  photo: null,
  creatorId: null,
  myStars: null,
  checkedIn: false,
  friendsPresent: [],
  goodLight: [],
  ...summary,
});

export function SpotPreview({ summary, onClose }: { summary: SpotSummary; onClose: () => void }) {
  const t = useTexts();
  const common = useCommonTexts();
  const { fix } = useMapFocus();
  const spot = useSpot(summary.id).data ?? withoutDetails(summary);
  const { myStars } = spot;
  const friends = spot.friendsPresent.map(({ displayName }) => displayName);
  const askForStars = () =>
    present((close) => (
      <Sheet wide="prompt" title={t('yourRating')} onClose={close}>
        <StarPicker spot={spot} onRated={close} />
      </Sheet>
    ));

  return (
    <PanelContent>
      <HStack style={styles.heading} align="flex-start">
        <Touchable href={`/spot/${spot.id}`} style={styles.grow}>
          <HStack gap="xs" wrap>
            <Text variant="section" style={styles.name}>
              {spot.name}
            </Text>
            <Icon icon={ChevronRight} color="muted" size={20} />
            <StatusBadge spot={spot} />
          </HStack>
          <SpotByline spot={spot} from={fix} />
          {friends.length > 0 && (
            <Text variant="caption" strong color="accent" numberOfLines={1}>
              {t('friendsNamed', { count: friends.length, names: friends.join(', ') })}
            </Text>
          )}
        </Touchable>
        <IconButton icon={X} label={common('close')} onPress={onClose} />
      </HStack>
      {spot.checkedIn ? <FenceButton spot={spot} /> : <Thumbnails spot={spot} />}
      <VStack gap="xs">
        <SpotActions spot={spot}>
          <IconButton
            variant="secondary"
            icon={Star}
            filled={myStars !== null}
            label={t('rate')}
            onPress={askForStars}
          />
        </SpotActions>
        <ChipRow wrap>
          <FactChips spot={spot} />
        </ChipRow>
        <Button variant="text" label={t('details')} href={`/spot/${spot.id}`} />
      </VStack>
    </PanelContent>
  );
}

const styles = StyleSheet.create({
  heading: { marginRight: -space.md },
  grow: { flex: 1 },
  name: { flexShrink: 1 },
});
