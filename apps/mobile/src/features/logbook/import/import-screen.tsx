import { openLogbook } from '@spotter/domain/logbook/read-logbook';
import { useMutation } from '@tanstack/react-query';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import { pickFile } from '@/platform/device/files';
import { toast } from '@/platform/device/toast';
import { errorText } from '@/platform/language/error-text';
import type { ChosenFile } from '@/platform/media/types';
import { useDroppedFiles } from '@/platform/media/use-dropped-files';
import { DropZone } from '@/ui/forms/drop-zone';
import { loadTable } from '@/ui/import/pick-table';
import { useImportTexts } from '@/ui/import/texts';
import { Screen } from '@/ui/layout/screen';
import { Notice } from '@/ui/status/notice';
import { Text } from '@/ui/text/text';
import { EarlierImports } from './earlier-imports';
import { ImportSteps, type OpenedFile } from './import-steps';
import { useTexts } from './texts';

async function open(chosen: ChosenFile): Promise<OpenedFile> {
  const { name, bytes } = await loadTable(chosen);
  return { name, tables: await openLogbook(bytes, new Date().getFullYear()) };
}

export function LogbookImportScreen() {
  const t = useTexts();
  const importTexts = useImportTexts();
  const { data, error, isPending, mutate, reset } = useMutation({
    mutationFn: open,
    networkMode: 'always',
    gcTime: 0,
  });
  const isHovered = useDroppedFiles(([file]) => file && !data && mutate(file));
  if (data) return <ImportSteps file={data} onLeave={reset} />;
  return (
    <Screen title={t('title')} width="form">
      <DropZone
        icon={FileSpreadsheet}
        label={importTexts('choose')}
        hint={t('formats')}
        isReading={isPending}
        isHovered={isHovered}
        onPress={() => pickFile().then((file) => file && mutate(file), toast.error)}
      />
      {error && <Notice tone="danger" text={errorText(error)} />}
      <Text color="muted">{t('hint')}</Text>
      <EarlierImports />
    </Screen>
  );
}
