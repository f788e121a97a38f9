import { openLogbook } from '@spotter/domain/logbook/read-logbook';
import { useMutation } from '@tanstack/react-query';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import { errorText } from '@/platform/error-text';
import { toast } from '@/platform/toast';
import { Button } from '@/ui/button';
import { pickTable } from '@/ui/import/pick-table';
import { useImportTexts } from '@/ui/import/texts';
import { Notice } from '@/ui/notice';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { EarlierImports } from './earlier-imports';
import { ImportSteps, type OpenedFile } from './import-steps';
import { useTexts } from './texts';

const open = async ({ name, bytes }: { name: string; bytes: Uint8Array }): Promise<OpenedFile> => ({
  name,
  tables: await openLogbook(bytes, new Date().getFullYear()),
});

export function LogbookImportScreen() {
  const t = useTexts();
  const importTexts = useImportTexts();
  const { data, error, isPending, mutate, reset } = useMutation({
    mutationFn: open,
    networkMode: 'always',
    gcTime: 0,
  });
  if (data) return <ImportSteps file={data} onLeave={reset} />;
  return (
    <Screen title={t('title')} width="form">
      <Text variant="section">{t('intro')}</Text>
      <Text color="muted">{t('hint')}</Text>
      {error && <Notice tone="danger" text={errorText(error)} />}
      <Button
        icon={FileSpreadsheet}
        label={importTexts('choose')}
        loading={isPending}
        onPress={() => pickTable().then((file) => file && mutate(file), toast.error)}
      />
      <EarlierImports />
    </Screen>
  );
}
