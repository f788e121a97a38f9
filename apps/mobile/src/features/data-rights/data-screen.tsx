import { Screen } from '@/ui/layout/screen';
import { DeletionSection } from './deletion-section';
import { ExportSection } from './export-section';
import { useTexts } from './texts';

export function DataScreen() {
  const t = useTexts();
  return (
    <Screen title={t('title')} width="form">
      <ExportSection />
      <DeletionSection />
    </Screen>
  );
}
