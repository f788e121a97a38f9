import Plus from 'lucide-react-native/icons/plus';
import { useApiPages } from '@/platform/data/queries';
import { IconButton } from '@/ui/controls/icon-button';
import { Screen } from '@/ui/layout/screen';
import { PagedList } from '@/ui/lists/paged-list';
import { PollCard } from './poll-card';
import { useTexts } from './texts';

export function PollsScreen() {
  const t = useTexts();
  const polls = useApiPages('GET /polls');
  const start = { label: t('start'), href: '/poll/edit' };
  return (
    <Screen title={t('polls')} scroll={false} actions={<IconButton icon={Plus} {...start} />}>
      <PagedList
        query={polls}
        separator="gap"
        empty={{ text: t('empty'), action: start }}
        renderItem={(poll) => <PollCard poll={poll} />}
      />
    </Screen>
  );
}
