import Bell from 'lucide-react-native/icons/bell';
import { useApiQuery } from '@/platform/queries';
import { IconButton } from '@/ui/icon-button';
import { useTexts } from './texts';

export function InboxBell() {
  const t = useTexts();
  const count = useApiQuery('GET /notifications/unread').data?.count;
  return (
    <IconButton icon={Bell} label={count ? t('bell', { count }) : t('inbox')} count={count} href="/inbox" />
  );
}
