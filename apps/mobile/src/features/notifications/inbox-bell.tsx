import Bell from 'lucide-react-native/icons/bell';
import { useApiQuery } from '@/platform/data/queries';
import { IconButton } from '@/ui/controls/icon-button';
import { useTexts } from './texts';

export function InboxBell() {
  const t = useTexts();
  const count = useApiQuery('GET /notifications/unread').data?.count;
  return (
    <IconButton icon={Bell} label={count ? t('bell', { count }) : t('inbox')} count={count} href="/inbox" />
  );
}
