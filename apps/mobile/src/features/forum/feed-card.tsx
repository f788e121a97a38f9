import { useApiQuery } from '@/platform/data/queries';
import { Skeleton } from '@/ui/status/skeleton';
import { useTexts } from './texts';
import { ThreadCard } from './thread-card';

export default function FeedThreadCard({ id }: { id: string }) {
  const t = useTexts();
  const { data: thread, isLoading } = useApiQuery('GET /threads/:id', { params: { id } });
  if (isLoading) return <Skeleton height={172} radius="card" />;
  return thread?.author ? <ThreadCard thread={thread} label={t('forum')} /> : null;
}
