import { useApiPages } from '@/platform/data/queries';
import { Badge } from '@/ui/status/badge';
import { useStaffTexts } from './staff-texts';

export function OpenCasesBadge() {
  const t = useStaffTexts();
  const { data, hasNextPage } = useApiPages(
    'GET /admin/cases',
    { query: { decided: false } },
    { persist: false },
  );
  if (!data?.length) return null;
  return <Badge tone="accent" label={t('openCases', { cases: `${data.length}${hasNextPage ? '+' : ''}` })} />;
}
