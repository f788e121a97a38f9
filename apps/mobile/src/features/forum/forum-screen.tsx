import type { ThreadQuery } from '@spotter/domain/forum/endpoints';
import { router, useLocalSearchParams } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useApiPages } from '@/platform/data/queries';
import { useDebounced } from '@/platform/hooks/use-debounced';
import { Chip, ChipRow } from '@/ui/controls/chip';
import { IconButton } from '@/ui/controls/icon-button';
import { optionsOf, Segmented } from '@/ui/controls/segmented';
import { SearchInput } from '@/ui/forms/input';
import { Screen } from '@/ui/layout/screen';
import { PagedList } from '@/ui/lists/paged-list';
import { useLayout } from '@/ui/theme/theme';
import { useCategories } from './queries';
import { useTexts } from './texts';
import { ThreadCard } from './thread-card';

const SORTS = ['new', 'top'] as const;

export function ForumScreen() {
  const t = useTexts();
  const { category: categoryId } = useLocalSearchParams<{ category?: string }>();
  const categories = [{ value: undefined, label: t('all') }, ...useCategories()];
  const [sort, setSort] = useState<ThreadQuery['sort']>('new');
  const [search, setSearch] = useState('');
  const { wide } = useLayout();
  const q = useDebounced(search);
  const threads = useApiPages(
    'GET /threads',
    { query: { categoryId, sort, q } },
    { keepPrevious: true, persist: !q },
  );
  const start = {
    label: t('start'),
    href: categoryId ? `/thread/edit?category=${categoryId}` : '/thread/edit',
  };

  const header = (
    <>
      <SearchInput label={t('search')} value={search} onChangeText={setSearch} maxLength={100} />
      <ChipRow wrap={wide}>
        {categories.map(({ value, label }) => (
          <Chip
            key={value ?? ''}
            label={label}
            selected={value === categoryId}
            onPress={() => router.setParams({ category: value })}
          />
        ))}
      </ChipRow>
      <Segmented options={optionsOf(SORTS, t)} value={sort} onChange={setSort} />
    </>
  );

  return (
    <Screen title={t('forum')} scroll={false} actions={<IconButton icon={Plus} {...start} />}>
      <PagedList
        query={threads}
        header={header}
        separator="gap"
        empty={{ text: t(q ? 'nothingFound' : 'empty'), action: start }}
        renderItem={(thread) => <ThreadCard thread={thread} />}
      />
    </Screen>
  );
}
