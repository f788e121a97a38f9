import { Screen } from '@/ui/screen';
import { NotFound } from '@/ui/state-view';
import { useTexts } from './texts';

export function NotFoundScreen() {
  const t = useTexts();
  return (
    <Screen title={t('notFound')}>
      <NotFound text={t('notFoundText')} />
    </Screen>
  );
}
