import { Screen } from '@/ui/layout/screen';
import { NotFound } from '@/ui/status/state-view';
import { useTexts } from './texts';

export function NotFoundScreen() {
  const t = useTexts();
  return (
    <Screen title={t('notFound')}>
      <NotFound text={t('notFoundText')} />
    </Screen>
  );
}
