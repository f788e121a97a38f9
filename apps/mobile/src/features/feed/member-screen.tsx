import type { Profile } from '@spotter/domain/account/endpoints';
import { canModerate } from '@spotter/domain/account/member';
import { useLocalSearchParams } from 'expo-router';
import Search from 'lucide-react-native/icons/search';
import type { ComponentType } from 'react';
import { StyleSheet } from 'react-native';
import { AlbumStrip } from '@/features/albums';
import { FollowButton, useFollowerCount } from '@/features/following';
import { blockItem, FriendButton } from '@/features/friends';
import { reportItem } from '@/features/moderation';
import { EndlessPhotoGrid, searchLink } from '@/features/posts';
import { useShareHint } from '@/features/public';
import { useApiQuery } from '@/platform/data/queries';
import { shareLink } from '@/platform/device/share';
import { useFormat } from '@/platform/language/format';
import { useMe } from '@/platform/session/me';
import { Button } from '@/ui/controls/button';
import { IconButton } from '@/ui/controls/icon-button';
import { MoreButton } from '@/ui/controls/more-button';
import { goBack } from '@/ui/layout/go-back';
import { Screen } from '@/ui/layout/screen';
import { HStack, VStack } from '@/ui/layout/stack';
import { showMenu } from '@/ui/overlays/dialogs';
import { shareItem } from '@/ui/overlays/menu-items';
import { Avatar } from '@/ui/pictures/avatar';
import { Badge } from '@/ui/status/badge';
import { StateView } from '@/ui/status/state-view';
import { Text } from '@/ui/text/text';
import { space } from '@/ui/theme/tokens';
import { useTexts } from './texts';

interface MemberScreenProps {
  /** Stands beside the friend button on another member's page. */
  contact?: ComponentType<{ member: Profile }>;
}

function MemberHeader({
  member,
  isOwn,
  contact: Contact,
}: MemberScreenProps & { member: Profile; isOwn: boolean }) {
  const t = useTexts();
  const format = useFormat();
  const followers = useFollowerCount(member.id);
  return (
    <VStack style={styles.header}>
      <HStack gap="lg">
        <Avatar member={member} size={72} />
        <VStack grow gap="xs">
          <Text variant="section">{member.displayName}</Text>
          <Text variant="caption" color="muted">
            {t('memberSince', { month: format.month(member.createdAt) })}
            {!!member.homeAirport && ' · '}
            <Text mono strong color="text">
              {member.homeAirport}
            </Text>
          </Text>
          {!!followers && (
            <Text variant="caption" color="muted">
              {followers}
            </Text>
          )}
          {canModerate(member.role) && <Badge tone="accent" label={t(member.role)} />}
        </VStack>
      </HStack>
      {!!member.bio && <Text selectable>{member.bio}</Text>}
      <HStack wrap>
        {isOwn ? (
          <Button compact variant="secondary" label={t('editProfile')} href="/settings/profile" />
        ) : (
          <FriendButton member={member} />
        )}
        {!isOwn && <FollowButton member={member} />}
        {!isOwn && Contact && <Contact member={member} />}
      </HStack>
    </VStack>
  );
}

export function MemberScreen({ contact }: MemberScreenProps) {
  const t = useTexts();
  const { id } = useLocalSearchParams<{ id: string }>();
  const profile = useApiQuery('GET /members/:id', { params: { id } });
  const isOwn = useMe().id === id;
  const shareHint = useShareHint(id);

  const openMenu = (member: Profile) =>
    showMenu(
      [
        shareItem(() => shareLink(`/member/${id}`, member.displayName, shareHint)),
        !isOwn && reportItem('profile', id),
        !isOwn && blockItem(member, goBack),
      ],
      member.displayName,
    );
  const actions = profile.data && (
    <>
      <IconButton icon={Search} label={t('searchPosts')} href={searchLink({ author: id })} />
      <MoreButton onPress={() => profile.data && openMenu(profile.data)} />
    </>
  );

  return (
    <Screen title={t('author')} scroll={false} actions={actions}>
      <StateView query={profile}>
        {(member) => (
          <EndlessPhotoGrid
            filter={{ author: id }}
            header={
              <>
                <MemberHeader member={member} isOwn={isOwn} contact={contact} />
                <AlbumStrip memberId={id} />
              </>
            }
            empty={isOwn ? undefined : { text: t('nothingPosted', { name: member.displayName }) }}
          />
        )}
      </StateView>
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { paddingHorizontal: space.gutter, paddingVertical: space.xs } });
