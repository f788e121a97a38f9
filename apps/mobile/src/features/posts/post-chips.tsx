import type { Post } from '@spotter/domain/posts/post';
import { router } from 'expo-router';
import MapPin from 'lucide-react-native/icons/map-pin';
import { Chip, ChipRow } from '@/ui/controls/chip';
import { hasPlace, openRouteTo } from './route';
import { searchLink } from './search-link';
import { useTexts } from './texts';

/** A tap filters by the place and a long press opens the route, which the post's menu offers too. */
function LocationChip({ post }: { post: Post }) {
  const t = useTexts();
  const { airport, place } = post;
  const filter = place?.spot ? { spot: place.spot.id } : airport && { airport };
  const openRoute = () => openRouteTo(post);
  return (
    <Chip
      testID="post-place"
      icon={MapPin}
      mono={!!airport}
      label={airport ?? place?.spot?.name ?? t('sharedPoint')}
      onPress={filter ? () => router.navigate(searchLink(filter)) : openRoute}
      onLongPress={openRoute}
    />
  );
}

export function PostChips({ post }: { post: Post }) {
  const { registration, aircraftType } = post;
  return (
    <ChipRow wrap>
      {!!registration && <Chip mono label={registration} href={searchLink({ registration })} />}
      {!!aircraftType && <Chip mono label={aircraftType} href={searchLink({ aircraftType })} />}
      {hasPlace(post) && <LocationChip post={post} />}
    </ChipRow>
  );
}
