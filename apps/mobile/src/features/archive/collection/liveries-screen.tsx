import { useState } from 'react';
import { useApiPages } from '@/platform/data/queries';
import { optionsOf, Segmented } from '@/ui/controls/segmented';
import { Screen } from '@/ui/layout/screen';
import { PagedList } from '@/ui/lists/paged-list';
import { AircraftRow } from './aircraft-row';
import { useTexts } from './texts';

const LISTS = ['seen', 'missing'] as const;

export function LiveryProgressScreen() {
  const t = useTexts();
  const [list, setList] = useState<(typeof LISTS)[number]>('seen');
  const seen = list === 'seen';
  const liveries = useApiPages('GET /collection/liveries', { query: { seen, limit: 40 } });
  return (
    <Screen title={t('liveries')} scroll={false}>
      <PagedList
        query={liveries}
        header={<Segmented options={optionsOf(LISTS, t)} value={list} onChange={setList} />}
        empty={{
          text: t(seen ? 'noneSeen' : 'noneMissing'),
          action: { label: t('toToday'), href: '/today' },
        }}
        renderItem={(livery) => <AircraftRow aircraft={{ ...livery, livery: livery.name }} />}
      />
    </Screen>
  );
}
