import type { CommunityStorage } from '@spotter/domain/quota/endpoints';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { useApiPages, useApiQuery } from '@/platform/data/queries';
import { useDebounced } from '@/platform/hooks/use-debounced';
import { useFormat } from '@/platform/language/format';
import { SearchInput } from '@/ui/forms/input';
import { Screen } from '@/ui/layout/screen';
import { Section } from '@/ui/layout/section';
import { PagedList } from '@/ui/lists/paged-list';
import { Row } from '@/ui/lists/row';
import { present } from '@/ui/overlays/dialogs';
import { Avatar } from '@/ui/pictures/avatar';
import { Icon } from '@/ui/pictures/icon';
import { Badge } from '@/ui/status/badge';
import { StateView } from '@/ui/status/state-view';
import { CommunityStorageView } from './community-storage';
import { OwnQuotaSheet } from './quota-sheets';
import { useTexts } from './texts';

function MemberQuotas({ storage }: { storage: CommunityStorage }) {
  const t = useTexts();
  const format = useFormat();
  const [search, setSearch] = useState('');
  const query = { q: useDebounced(search) };
  const members = useApiPages(
    'GET /admin/storage/members',
    { query },
    { keepPrevious: true, persist: false },
  );
  return (
    <PagedList
      query={members}
      header={
        <>
          <CommunityStorageView {...storage} />
          <Section title={t('members')}>
            <SearchInput label={t('findMember')} value={search} onChangeText={setSearch} maxLength={50} />
          </Section>
        </>
      }
      empty={{ text: t('noMembers'), action: { label: t('showAll'), onPress: () => setSearch('') } }}
      renderItem={(member) => (
        <Row
          title={member.displayName}
          subtitle={t('usedOf', {
            used: format.bytes(member.usedBytes),
            total: format.bytes(member.ownQuotaBytes ?? storage.quotaBytes),
          })}
          leading={<Avatar member={{ ...member, avatarUrl: null }} />}
          badge={member.ownQuotaBytes !== null && <Badge label={t('ownQuota')} />}
          trailing={<Icon icon={Pencil} color="muted" size={18} />}
          onPress={() =>
            present((close) => (
              <OwnQuotaSheet member={member} defaultBytes={storage.quotaBytes} onClose={close} />
            ))
          }
        />
      )}
    />
  );
}

export function QuotasScreen() {
  const t = useTexts();
  const storage = useApiQuery('GET /admin/storage', {}, { persist: false, staleTime: 0 });
  return (
    <Screen title={t('title')} scroll={false}>
      <StateView query={storage}>{(data) => <MemberQuotas storage={data} />}</StateView>
    </Screen>
  );
}
