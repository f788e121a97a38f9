import { readLiveryFile } from '@spotter/domain/aircraft/livery-file';
import { DateOrderError, type DateOrder } from '@spotter/domain/table/dates';
import { useMutation } from '@tanstack/react-query';
import { useApiMutation, write } from '@/platform/data/queries';
import { toast } from '@/platform/device/toast';
import { errorCode, errorText } from '@/platform/language/error-text';
import { Button } from '@/ui/controls/button';
import { DateOrderQuestion } from '@/ui/import/date-order-question';
import { pickTable } from '@/ui/import/pick-table';
import { ProblemList } from '@/ui/import/problem-list';
import { useImportTexts } from '@/ui/import/texts';
import { Card } from '@/ui/layout/card';
import { useExit } from '@/ui/layout/go-back';
import { Screen } from '@/ui/layout/screen';
import { Section } from '@/ui/layout/section';
import { Row } from '@/ui/lists/row';
import { Badge } from '@/ui/status/badge';
import { Notice } from '@/ui/status/notice';
import { Text } from '@/ui/text/text';
import { useCommonTexts } from '@/ui/texts';
import { useProblemTexts } from './problem-texts';
import { useTexts } from './texts';

const LISTED_CHANGES = 200;

async function previewOf({ bytes, order }: { bytes: Uint8Array; order?: DateOrder }) {
  const { rows, problems } = await readLiveryFile(bytes, new Date().getFullYear(), order);
  const { outcomes } = await write('POST /liveries/import', { body: { rows, preview: true } });
  const changes = rows.flatMap((row, index) => {
    const outcome = outcomes[index];
    return outcome && outcome !== 'unchanged' ? { ...row, outcome } : [];
  });
  return { rows, problems, changes };
}

export function LiveryImportScreen() {
  const t = useTexts();
  const exit = useExit();
  const common = useCommonTexts();
  const importTexts = useImportTexts();
  const problemText = useProblemTexts();
  const preview = useMutation({ mutationFn: previewOf });
  const apply = useApiMutation('POST /liveries/import', {
    onSuccess() {
      toast.success(common('saved'));
      exit.back('/admin/liveries');
    },
  });
  const { data, error, variables } = preview;
  const choose = () => pickTable().then((file) => file && preview.mutate(file), toast.error);

  return (
    <Screen
      title={t('importTitle')}
      width="form"
      footer={
        !!data?.changes.length && (
          <Button
            label={t('apply', { count: data.changes.length })}
            loading={apply.isPending}
            onPress={() => apply.mutate({ body: { rows: data.rows, preview: false } })}
          />
        )
      }
    >
      <Text color="muted">{t('importHint')}</Text>
      <Button
        variant={data ? 'secondary' : 'primary'}
        label={importTexts(data ? 'other' : 'choose')}
        loading={preview.isPending}
        onPress={choose}
      />
      {error instanceof DateOrderError && variables ? (
        <DateOrderQuestion
          question={error}
          answer={undefined}
          onAnswer={(order) => preview.mutate({ ...variables, order })}
        />
      ) : (
        error && (
          <Notice
            tone="danger"
            text={errorCode(error) === 'table_columns_missing' ? t('columnsMissing') : errorText(error)}
          />
        )
      )}
      {data && <ProblemList problems={data.problems} textOf={problemText} />}
      {data && (
        <Section title={t('changes')}>
          {data.rows.length > data.changes.length && (
            <Text color="muted">{t('unchanged', { count: data.rows.length - data.changes.length })}</Text>
          )}
          {data.changes.length > 0 && (
            <Card list>
              {data.changes.slice(0, LISTED_CHANGES).map(({ registration, name, outcome }, index) => (
                <Row
                  key={index}
                  mono
                  title={registration}
                  subtitle={name}
                  badge={<Badge tone="accent" label={t(outcome)} />}
                />
              ))}
            </Card>
          )}
          {data.changes.length > LISTED_CHANGES && (
            <Text color="muted">{t('andMore', { count: data.changes.length - LISTED_CHANGES })}</Text>
          )}
        </Section>
      )}
    </Screen>
  );
}
