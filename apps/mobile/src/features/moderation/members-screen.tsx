import { role as roles, type Role } from '@spotter/domain/account/member';
import type { ManagedMember } from '@spotter/domain/moderation/endpoints';
import { dotted } from '@spotter/domain/text/dotted';
import { router } from 'expo-router';
import Ban from 'lucide-react-native/icons/ban';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Shield from 'lucide-react-native/icons/shield';
import User from 'lucide-react-native/icons/user';
import { useState } from 'react';
import { grantPremiumItem } from '@/features/billing';
import { useApiMutation, useApiPages } from '@/platform/data/queries';
import { useDebounced } from '@/platform/hooks/use-debounced';
import { useFormat } from '@/platform/language/format';
import { useMe } from '@/platform/session/me';
import { SearchInput } from '@/ui/forms/input';
import { Screen } from '@/ui/layout/screen';
import { PagedList } from '@/ui/lists/paged-list';
import { Row } from '@/ui/lists/row';
import { confirm, showMenu } from '@/ui/overlays/dialogs';
import { Avatar } from '@/ui/pictures/avatar';
import { Icon } from '@/ui/pictures/icon';
import { Badge } from '@/ui/status/badge';
import { useCaseTexts } from './case-texts';
import { DecisionSheet, type Decision } from './decision-sheet';
import { useStaffTexts } from './staff-texts';

export function MembersScreen() {
  const t = useStaffTexts();
  const caseText = useCaseTexts();
  const format = useFormat();
  const me = useMe();
  const [search, setSearch] = useState('');
  const [decision, setDecision] = useState<Decision>();
  const q = useDebounced(search);
  const members = useApiPages('GET /admin/members', { query: { q } }, { keepPrevious: true, persist: false });
  const setRole = useApiMutation('PUT /admin/members/:id/role');

  async function askForRole(id: string, name: string, role: Role) {
    const question = { title: t('roleQuestion', { name }), message: t(`${role}Rights`) };
    if (await confirm({ ...question, action: t('makeRole', { role: t(role) }) }))
      setRole.mutate({ params: { id }, body: { role } });
  }

  function manage({ id, displayName, role: current, suspended }: ManagedMember) {
    const label = caseText(suspended ? 'unsuspend' : 'suspend');
    const isAdmin = me.role === 'admin';
    const otherRoles = isAdmin && id !== me.id ? roles.options.filter((role) => role !== current) : [];
    showMenu(
      [
        { label: t('openProfile'), icon: User, onPress: () => router.push(`/member/${id}`) },
        ...otherRoles.map((role) => ({
          label: t('makeRole', { role: t(role) }),
          icon: Shield,
          onPress: () => askForRole(id, displayName, role),
        })),
        isAdmin && grantPremiumItem({ id, displayName }),
        id !== me.id &&
          (isAdmin || current === 'user') && {
            label,
            icon: Ban,
            danger: !suspended,
            onPress: () =>
              setDecision({
                about: 'member',
                id,
                decision: suspended ? 'cleared' : 'removed',
                label,
                name: displayName,
              }),
          },
      ],
      displayName,
    );
  }

  return (
    <Screen title={t('members')} scroll={false}>
      <PagedList
        query={members}
        header={
          <SearchInput label={t('findMember')} value={search} onChangeText={setSearch} maxLength={50} />
        }
        empty={{ text: t('noMembers'), action: { label: t('showAll'), onPress: () => setSearch('') } }}
        renderItem={(member) => (
          <Row
            title={member.displayName}
            subtitle={dotted(
              t(member.role),
              member.premium && t('premium'),
              t('since', { date: format.date(member.createdAt) }),
            )}
            leading={<Avatar member={{ ...member, avatarUrl: null }} />}
            badge={member.suspended && <Badge tone="danger" label={caseText('suspended')} />}
            trailing={<Icon icon={Ellipsis} color="muted" />}
            onPress={() => manage(member)}
          />
        )}
      />
      {decision && <DecisionSheet {...decision} onClose={() => setDecision(undefined)} />}
    </Screen>
  );
}
