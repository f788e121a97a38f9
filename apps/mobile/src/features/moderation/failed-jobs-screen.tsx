import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useFormat } from '@/platform/format';
import { useApiMutation, useApiQuery } from '@/platform/queries';
import { toast } from '@/platform/toast';
import { Button } from '@/ui/button';
import { PagedList } from '@/ui/paged-list';
import { Row } from '@/ui/row';
import { Screen } from '@/ui/screen';
import { useStaffTexts } from './staff-texts';

export function FailedJobsScreen() {
  const t = useStaffTexts();
  const format = useFormat();
  const jobs = useApiQuery('GET /admin/failed-jobs', {}, { persist: false, staleTime: 0 });
  const retry = useApiMutation('POST /admin/failed-jobs/:id/retry', {
    invalidates: ['GET /admin/failed-jobs'],
    onSuccess: () => toast.success(t('queued')),
  });
  return (
    <Screen title={t('failedJobs')} scroll={false}>
      <PagedList
        query={jobs}
        empty={{
          icon: CircleCheck,
          text: t('noFailedJobs'),
          action: { label: t('toAdmin'), href: '/admin' },
        }}
        renderItem={({ id, name, failedAt, error }) => (
          <Row
            mono
            title={name}
            subtitle={`${format.relative(failedAt)} · ${error}`}
            action={
              <Button
                compact
                variant="secondary"
                label={t('retry')}
                onPress={() => retry.mutate({ params: { id } })}
              />
            }
          />
        )}
      />
    </Screen>
  );
}
