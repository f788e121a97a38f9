import { ApiError } from '@spotter/domain/api/errors';
import { MAX_IMPORTED_SPOTS } from '@spotter/domain/spots/spot';
import { useMutation } from '@tanstack/react-query';
import FileUp from 'lucide-react-native/icons/file-up';
import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import { useApiMutation, write } from '@/platform/data/queries';
import { toast } from '@/platform/device/toast';
import { errorCode, errorText } from '@/platform/language/error-text';
import { Button } from '@/ui/controls/button';
import { pickTable } from '@/ui/import/pick-table';
import { ProblemList } from '@/ui/import/problem-list';
import { Card } from '@/ui/layout/card';
import { Screen } from '@/ui/layout/screen';
import { Section } from '@/ui/layout/section';
import { Row } from '@/ui/lists/row';
import { Badge } from '@/ui/status/badge';
import { Notice } from '@/ui/status/notice';
import { Text } from '@/ui/text/text';
import { useTexts } from './texts';

const ROWS_SHOWN = 200;

async function previewFile() {
  const file = await pickTable();
  if (!file) return null;
  const { readSpotFile } = await import('@spotter/domain/spots/spot-file');
  const { spots, problems } = await readSpotFile(file.bytes);
  if (spots.length > MAX_IMPORTED_SPOTS) throw new ApiError('too_large', 'The file has too many spots.');
  const outcomes = await write('POST /spots/import', { body: { spots, dryRun: true } });
  return { name: file.name, spots, problems, outcomes };
}

export function SpotImportScreen() {
  const t = useTexts();
  const preview = useMutation({ mutationFn: previewFile });
  const { name, spots = [], problems = [], outcomes = [] } = preview.data ?? {};
  const countNew = (rows: typeof outcomes) => rows.filter(({ outcome }) => outcome === 'new').length;
  const commit = useApiMutation('POST /spots/import', {
    onSuccess(done) {
      toast.success(t('imported', { count: countNew(done) }));
      preview.reset();
    },
  });
  const explained: Record<string, string> = {
    too_large: t('tooMany', { limit: MAX_IMPORTED_SPOTS }),
    table_columns_missing: t('noHeader'),
  };
  const failure = preview.error && (explained[errorCode(preview.error) ?? ''] ?? errorText(preview.error));
  const count = countNew(outcomes);

  return (
    <Screen
      title={t('importTitle')}
      width="form"
      footer={
        count > 0 && (
          <Button
            label={t('import', { count })}
            loading={commit.isPending}
            onPress={() => commit.mutate({ body: { spots, dryRun: false } })}
          />
        )
      }
    >
      <Button variant="secondary" icon={MapPinPlus} label={t('placeOne')} href="/spot/new" />
      <Section title={t('importList')}>
        <Text color="muted">{t('importHelp')}</Text>
      </Section>
      <Button
        variant="secondary"
        icon={FileUp}
        label={t('pickFile')}
        loading={preview.isPending}
        onPress={() => preview.mutate()}
      />
      {!!failure && <Notice tone="danger" text={failure} />}
      {!!name && outcomes.length + problems.length === 0 && <Notice text={t('noRows')} />}
      <ProblemList
        problems={problems}
        textOf={(cause, { value }) => t('unreadable', { field: t(cause), value })}
      />
      {!!name && outcomes.length > 0 && (
        <Section title={name} aside={String(outcomes.length)}>
          <Card list>
            {outcomes.slice(0, ROWS_SHOWN).map((row, position) => (
              <Row
                key={position}
                title={row.name}
                subtitle={t(row.outcome)}
                danger={row.outcome === 'no_airport'}
                trailing={row.airport && <Badge mono label={row.airport} />}
              />
            ))}
          </Card>
        </Section>
      )}
    </Screen>
  );
}
