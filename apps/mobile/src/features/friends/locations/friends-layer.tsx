import { regionalAirport } from '@spotter/domain/aircraft/regional-airports';
import { distanceMetres } from '@spotter/domain/geo/sphere';
import { dotted } from '@spotter/domain/text/dotted';
import Navigation from 'lucide-react-native/icons/navigation';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useEffect, useEffectEvent } from 'react';
import { View } from 'react-native';
import { LayerMap, PanelContent, useMapFocus } from '@/features/map';
import { openDirections } from '@/platform/device/open-external';
import { useFormat } from '@/platform/language/format';
import { Button } from '@/ui/controls/button';
import { IconButton } from '@/ui/controls/icon-button';
import { Row } from '@/ui/lists/row';
import { AIRPORT_ZOOM } from '@/ui/map';
import { Avatar } from '@/ui/pictures/avatar';
import { SkeletonRows } from '@/ui/status/skeleton';
import { StateView } from '@/ui/status/state-view';
import { Text } from '@/ui/text/text';
import { makeStyles } from '@/ui/theme/theme';
import { radius } from '@/ui/theme/tokens';
import { SharingControl } from './sharing-control';
import { useTexts } from './texts';
import { useFriendLocations } from './use-friend-locations';

const NEARBY_METRES = 15_000;

type Friend = ReturnType<typeof useFriendLocations>['friends'][number];

function Portrait({ friend }: { friend: Friend }) {
  const styles = useStyles();
  return (
    <View style={[styles.ring, friend.stale && styles.staleRing]}>
      <View style={friend.stale && styles.greyed}>
        <Avatar member={friend.member} size={38} />
      </View>
    </View>
  );
}

export function FriendsLayer() {
  const t = useTexts();
  const format = useFormat();
  const { airport, fix, showPoint, moveTo } = useMapFocus();
  const { query, now, friends, sharingUntil } = useFriendLocations();
  function freshness(friend: Friend) {
    if ('spotId' in friend) return t('checkedInAt', { spot: friend.spotName });
    return friend.stale ? t('lastSeen', { age: format.relative(friend.updatedAt, now) }) : t('live');
  }
  const opening = (friend: Friend) =>
    'spotId' in friend
      ? { href: `/map?layer=spots&airport=${friend.airport}&spot=${friend.spotId}` }
      : { onPress: () => showPoint(friend) };

  // When the first friend appears, and only for those close by: the others are a tap away in the list.
  const showNearby = useEffectEvent(() => {
    const here = fix ?? regionalAirport(airport);
    const nearby = friends.filter((friend) => here && distanceMetres(here, friend) < NEARBY_METRES);
    if (here && nearby.length > 0) moveTo({ fit: [here, ...nearby], maxZoom: AIRPORT_ZOOM - 0.5 });
  });
  const anyone = friends.length > 0;
  useEffect(() => {
    if (anyone) showNearby();
  }, [anyone]);

  return (
    <LayerMap
      label={t('map')}
      pins={friends}
      pinLabel={(friend) => `${friend.member.displayName}, ${freshness(friend)}`}
      renderPin={(friend) => <Portrait friend={friend} />}
      onPinPress={showPoint}
    >
      <PanelContent>
        <SharingControl confirmed={sharingUntil} />
        <StateView query={query} skeleton={<SkeletonRows count={1} />}>
          {() => (
            <View>
              {friends.length === 0 && <Text color="muted">{t('nobody')}</Text>}
              {friends.map((friend) => (
                <Row
                  key={friend.id}
                  leading={<Portrait friend={friend} />}
                  title={friend.member.displayName}
                  subtitle={dotted(freshness(friend), fix && format.distance(distanceMetres(fix, friend)))}
                  {...opening(friend)}
                  action={
                    <IconButton
                      icon={Navigation}
                      color="accent"
                      label={t('routeTo', { name: friend.member.displayName })}
                      onPress={() => openDirections(friend)}
                    />
                  }
                />
              ))}
            </View>
          )}
        </StateView>
        <Button variant="secondary" icon={UserPlus} label={t('manage')} href="/friends" />
      </PanelContent>
    </LayerMap>
  );
}

const useStyles = makeStyles((colors) => ({
  ring: {
    borderWidth: 3,
    borderRadius: radius.round,
    borderColor: colors.accent,
    backgroundColor: colors.surface,
  },
  staleRing: { borderColor: colors.outline },
  greyed: { filter: 'grayscale(1)' },
}));
