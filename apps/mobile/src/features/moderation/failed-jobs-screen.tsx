import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useApiMutation, useApiQuery } from '@/platform/data/queries';
import { toast } from '@/platform/device/toast';
import { useFormat } from '@/platform/language/format';
import { Button } from '@/ui/controls/button';
import { Screen } from '@/ui/layout/screen';
import { PagedList } from '@/ui/lists/paged-list';
import { Row } from '@/ui/lists/row';
import { useStaffTexts } from './staff-texts';

export function FailedJobsScreen() {
  const t = useStaffTexts();
  const format = useFormat();
  const jobs = useApiQuery('GET /admin/failed-jobs', {}, { persist: false, staleTime: 0 });
  const retry = useApiMutation('POST /admin/failed-jobs/:id/retry', {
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
