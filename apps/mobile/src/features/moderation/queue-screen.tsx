import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState } from 'react';
import { useApiPages } from '@/platform/data/queries';
import { optionsOf, Segmented } from '@/ui/controls/segmented';
import { Screen } from '@/ui/layout/screen';
import { PagedList } from '@/ui/lists/paged-list';
import { CaseCard } from './case-card';
import { useCaseTexts } from './case-texts';
import { DecisionSheet, type Decision } from './decision-sheet';

const LISTS = ['open', 'decided'] as const;

export function QueueScreen() {
  const t = useCaseTexts();
  const [list, setList] = useState<(typeof LISTS)[number]>('open');
  const [decision, setDecision] = useState<Decision>();
  const decided = list === 'decided';
  const cases = useApiPages('GET /admin/cases', { query: { decided } }, { persist: false, staleTime: 0 });
  return (
    <Screen title={t('queue')} scroll={false}>
      <PagedList
        query={cases}
        separator="gap"
        header={<Segmented options={optionsOf(LISTS, t)} value={list} onChange={setList} />}
        empty={{
          icon: ShieldCheck,
          text: t(decided ? 'decidedEmpty' : 'queueEmpty'),
          action: { label: t('toFeed'), href: '/' },
        }}
        renderItem={(item) => <CaseCard item={item} onDecide={setDecision} />}
      />
      {decision && <DecisionSheet {...decision} onClose={() => setDecision(undefined)} />}
    </Screen>
  );
}
