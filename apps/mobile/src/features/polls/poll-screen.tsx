import { useLocalSearchParams } from 'expo-router';
import { useApiQuery } from '@/platform/data/queries';
import { Screen } from '@/ui/layout/screen';
import { StateView } from '@/ui/status/state-view';
import { PollCard } from './poll-card';
import { useTexts } from './texts';

export function PollScreen() {
  const t = useTexts();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useApiQuery('GET /polls/:id', { params: { id } });
  return (
    <Screen title={t('poll')} onRefresh={query.refetch}>
      <StateView query={query}>{(poll) => <PollCard poll={poll} />}</StateView>
    </Screen>
  );
}
