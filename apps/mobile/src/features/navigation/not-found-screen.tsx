import { Screen } from '@/ui/screen';
import { EmptyState } from '@/ui/state-view';
import { useTexts } from './texts';

export function NotFoundScreen() {
  const t = useTexts();
  return (
    <Screen title={t('notFound')}>
      <EmptyState text={t('notFoundText')} action={{ label: t('toFeed'), href: '/' }} />
    </Screen>
  );
}
