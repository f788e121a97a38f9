import type { Audience, FeedItem } from '@spotter/domain/feed/endpoints';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { StyleSheet, View } from 'react-native';
import { useApiQuery } from '@/platform/data/queries';
import { useElapsed } from '@/platform/hooks/use-elapsed';
import { useInSight } from '@/platform/hooks/use-in-sight';
import { Button } from '@/ui/controls/button';
import { space } from '@/ui/theme/tokens';
import { useTexts } from './texts';

/** A broadcast would make every open app ask at the same moment, for each post. */
const LOOK_EVERY_MS = 30_000;

interface OfferProps {
  audience: Audience;
  shown: FeedItem[];
  onTake: () => unknown;
}

/** Floats above the feed once there is something newer, so that the list never moves under the reader. */
export function NewPostsOffer({ audience, shown, onTake }: OfferProps) {
  const t = useTexts();
  const inSight = useInSight();
  const isDue = useElapsed(LOOK_EVERY_MS);
  const top = useApiQuery(
    'GET /feed',
    { query: { audience, limit: 1 } },
    { enabled: inSight && isDue, refetchInterval: LOOK_EVERY_MS, persist: false },
  );
  const newest = top.data?.items[0];
  if (!top.isFetchedAfterMount || !newest || shown.some(({ id }) => id === newest.id)) return null;
  return (
    <View style={styles.offer}>
      <Button compact icon={ArrowUp} label={t('newPosts')} onPress={onTake} />
    </View>
  );
}

const styles = StyleSheet.create({ offer: { position: 'absolute', top: space.sm, alignSelf: 'center' } });
