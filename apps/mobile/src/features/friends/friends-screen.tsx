import type { RelatedMember } from '@spotter/domain/friends/endpoints';
import Share from 'lucide-react-native/icons/share';
import UserCheck from 'lucide-react-native/icons/user-check';
import { useApiQuery } from '@/platform/data/queries';
import { shareLink } from '@/platform/device/share';
import { useMe } from '@/platform/session/me';
import { IconButton } from '@/ui/controls/icon-button';
import { SearchInput } from '@/ui/forms/input';
import { Card } from '@/ui/layout/card';
import { Screen } from '@/ui/layout/screen';
import { Section } from '@/ui/layout/section';
import { Row } from '@/ui/lists/row';
import { Avatar } from '@/ui/pictures/avatar';
import { StateView } from '@/ui/status/state-view';
import { Text } from '@/ui/text/text';
import { FriendButton } from './friend-button';
import { useTexts } from './texts';
import { useFriends } from './use-friends';
import { useMemberSearch } from './use-member-search';

function Members({ members }: { members: RelatedMember[] }) {
  return (
    <Card list>
      {members.map((member) => (
        <Row
          key={member.id}
          href={`/member/${member.id}`}
          leading={<Avatar member={member} />}
          title={member.displayName}
          subtitle={member.homeAirport && <Text mono>{member.homeAirport}</Text>}
          action={<FriendButton inRow member={member} />}
        />
      ))}
    </Card>
  );
}

function Groups({ related }: { related: RelatedMember[] }) {
  const t = useTexts();
  return (['received', 'friends', 'sent'] as const).map((friendship) => {
    const members = related.filter((member) => member.friendship === friendship);
    return (
      members.length > 0 && (
        <Section key={friendship} title={t(`list_${friendship}`)} aside={String(members.length)}>
          <Members members={members} />
        </Section>
      )
    );
  });
}

export function FriendsScreen() {
  const t = useTexts();
  const me = useMe();
  const friends = useFriends();
  const suggested =
    useApiQuery('GET /friends/suggestions').data?.filter(
      ({ id }) => !friends.data?.some((related) => related.id === id),
    ) ?? [];
  const { input, found } = useMemberSearch();
  const invite = {
    icon: Share,
    label: t('invite'),
    onPress: () => shareLink(`/member/${me.id}`, t('inviteTitle', { name: me.displayName })),
  };
  return (
    <Screen title={t('title')} actions={<IconButton {...invite} />} onRefresh={friends.refetch}>
      <SearchInput label={t('search')} {...input} />
      {found ? (
        <StateView query={found} empty={{ text: t('noMatch'), action: invite }}>
          {(members) => <Members members={members} />}
        </StateView>
      ) : (
        <>
          <Card list>
            <Row href="/following" icon={UserCheck} title={t('following')} subtitle={t('followingHint')} />
          </Card>
          <StateView
            query={friends}
            empty={{ text: t('nobody'), action: invite, compact: suggested.length > 0 }}
          >
            {(related) => <Groups related={related} />}
          </StateView>
          {friends.data && suggested.length > 0 && (
            <Section title={t('suggested')}>
              <Members members={suggested} />
            </Section>
          )}
        </>
      )}
    </Screen>
  );
}
