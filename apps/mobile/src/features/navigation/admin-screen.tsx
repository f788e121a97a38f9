import Lock from 'lucide-react-native/icons/lock';
import { useMe } from '@/platform/me';
import { LinkList, type HubLink } from '@/ui/link-list';
import { Screen } from '@/ui/screen';
import { EmptyState } from '@/ui/state-view';
import { useTexts } from './texts';

// prettier-ignore
const FOR_MODERATORS: HubLink[] = [
];

// prettier-ignore
const FOR_ADMINS: HubLink[] = [
];

export function AdminScreen() {
  const t = useTexts();
  const { role } = useMe();
  return (
    <Screen title={t('admin')}>
      {role === 'user' ? (
        <EmptyState icon={Lock} text={t('staffOnly')} action={{ label: t('toFeed'), href: '/' }} />
      ) : (
        <LinkList links={FOR_MODERATORS} />
      )}
      {role === 'admin' && <LinkList links={FOR_ADMINS} />}
    </Screen>
  );
}
