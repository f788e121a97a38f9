import { useApiQuery } from '@/platform/data/queries';
import { Badge } from '@/ui/status/badge';
import { useTexts } from './texts';

export function UnreadBadge() {
  const t = useTexts();
  const count = useApiQuery('GET /conversations/unread').data?.count;
  return count ? <Badge tone="accent" label={t('unread', { count })} /> : null;
}
