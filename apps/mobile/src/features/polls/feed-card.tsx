import { useApiQuery } from '@/platform/data/queries';
import { Skeleton } from '@/ui/status/skeleton';
import { PollCard } from './poll-card';

export default function FeedPollCard({ id }: { id: string }) {
  const { data: poll, isLoading } = useApiQuery('GET /polls/:id', { params: { id } });
  if (isLoading) return <Skeleton height={210} radius="card" />;
  return poll ? <PollCard poll={poll} /> : null;
}
