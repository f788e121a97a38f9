import { Badge } from '@/ui/status/badge';
import { useTexts } from './texts';
import { useFriends } from './use-friends';

export function RequestsBadge() {
  const t = useTexts();
  const count = useFriends().data?.filter(({ friendship }) => friendship === 'received').length;
  return count ? <Badge tone="accent" label={t('requests', { count })} /> : null;
}
