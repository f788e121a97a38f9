import { parseRegistration } from '@spotter/domain/aircraft/registration';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useApiPages, useApiQuery } from '@/platform/data/queries';
import { useDebounced } from '@/platform/hooks/use-debounced';
import { SearchInput } from '@/ui/forms/input';
import { Screen } from '@/ui/layout/screen';
import { PagedList } from '@/ui/lists/paged-list';
import { space } from '@/ui/theme/tokens';
import { AircraftRow } from './aircraft-row';
import { useTexts } from './texts';

function Found({ q }: { q: string }) {
  const t = useTexts();
  const query = useApiQuery('GET /aircraft', { query: { q } }, { keepPrevious: true, persist: false });
  // An aircraft has a page even if no table knows it yet.
  const typed = parseRegistration(q);
  const data =
    query.data?.length === 0 && typed
      ? [{ registration: typed, type: null, airline: null, livery: null }]
      : query.data;
  return (
    <PagedList
      query={{ ...query, data }}
      empty={{ text: t('notFound') }}
      renderItem={(aircraft) => <AircraftRow aircraft={aircraft} />}
    />
  );
}

function Photographed() {
  const t = useTexts();
  const query = useApiPages('GET /collection/community');
  return (
    <PagedList
      query={query}
      empty={{ text: t('communityEmpty'), action: { label: t('post'), href: '/compose' } }}
      renderItem={(aircraft) => <AircraftRow aircraft={aircraft} />}
    />
  );
}

export function CommunityCollectionScreen() {
  const t = useTexts();
  const [search, setSearch] = useState('');
  const q = useDebounced(search.trim());
  return (
    <Screen title={t('community')} scroll={false}>
      <View style={styles.search}>
        <SearchInput
          label={t('search')}
          value={search}
          onChangeText={setSearch}
          autoCapitalize="characters"
          maxLength={20}
        />
      </View>
      {q ? <Found q={q} /> : <Photographed />}
    </Screen>
  );
}

const styles = StyleSheet.create({ search: { paddingHorizontal: space.gutter, paddingBottom: space.sm } });
