import { nextStep } from '@spotter/domain/onboarding/progress';
import { Redirect } from 'expo-router';
import { useApiQuery } from '@/platform/data/queries';

/** After a sign-in: to where the member was headed, else to the first steps while they are open, else to the feed. */
export function Onward({ next }: { next?: string }) {
  const { data, isLoading } = useApiQuery('GET /onboarding', {}, { enabled: !next });
  if (next) return <Redirect href={next} />;
  if (isLoading) return null;
  return <Redirect href={data && !data.skipped && nextStep(data.done) ? '/onboarding' : '/'} />;
}
