import type { LogbookTable } from '@spotter/domain/logbook/columns';
import type { DateOrder } from '@spotter/domain/table/dates';
import { router } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useMemo, useState } from 'react';
import { errorText } from '@/platform/language/error-text';
import { useFormat } from '@/platform/language/format';
import { Button } from '@/ui/controls/button';
import { DateOrderQuestion } from '@/ui/import/date-order-question';
import { ProblemList } from '@/ui/import/problem-list';
import { useImportTexts } from '@/ui/import/texts';
import { Card } from '@/ui/layout/card';
import { Screen } from '@/ui/layout/screen';
import { Section } from '@/ui/layout/section';
import { VStack } from '@/ui/layout/stack';
import { Notice } from '@/ui/status/notice';
import { ProgressBar } from '@/ui/status/progress-bar';
import { EmptyState } from '@/ui/status/state-view';
import { Text } from '@/ui/text/text';
import { EntryRow } from '../entry-row';
import { ColumnMapping } from './column-mapping';
import { UndoButton } from './earlier-imports';
import { previewOf } from './preview';
import { useProblemTexts, useTexts } from './texts';
import { useImport } from './use-import';

const PREVIEW_ROWS = 3;

export interface OpenedFile {
  name: string;
  tables: LogbookTable[];
}

/** Preview, then progress, then the result with its undo. */
export function ImportSteps({ file, onLeave }: { file: OpenedFile; onLeave: () => void }) {
  const t = useTexts();
  const importTexts = useImportTexts();
  const problemText = useProblemTexts();
  const format = useFormat();
  const [tables, setTables] = useState(file.tables);
  const [order, setOrder] = useState<DateOrder>();
  const preview = useMemo(() => previewOf(tables, order), [tables, order]);
  const { entries = [], problems = [], question, lacksColumns } = preview;
  const { id, status, error, sent, added, start } = useImport(file.name);
  const { counted } = format;
  const frame = { title: t('title'), subtitle: file.name, width: 'form' } as const;
  const problemList = <ProblemList problems={problems} textOf={problemText} />;
  const undo = added > 0 && <UndoButton id={id} name={file.name} variant="secondary" onUndone={onLeave} />;

  if (status === 'success') {
    const outcome = [t('added', counted(added)), sent > added && t('known', counted(sent - added))];
    return (
      <Screen {...frame}>
        <EmptyState icon={CircleCheck} text={outcome.filter(Boolean).join(' ')} />
        <Button label={t('toLogbook')} onPress={() => router.dismissTo('/logbook')} />
        {undo}
        {problemList}
      </Screen>
    );
  }

  if (status !== 'idle') {
    const progress = t('progress', { done: format.number(sent), total: format.number(entries.length) });
    return (
      <Screen {...frame}>
        <Text variant="section">{progress}</Text>
        <ProgressBar label={progress} share={sent / entries.length} />
        {error && (
          <>
            <Notice tone="danger" text={t('interrupted', { reason: errorText(error) })} />
            <Button label={t('resume')} onPress={() => start(entries)} />
            {undo}
          </>
        )}
      </Screen>
    );
  }

  return (
    <Screen
      {...frame}
      footer={
        entries.length > 0 && (
          <Button label={t('start', counted(entries.length))} onPress={() => start(entries)} />
        )
      }
    >
      {lacksColumns && <Notice tone="danger" text={t('columnsMissing')} />}
      {preview.entries?.length === 0 && <Notice tone="danger" text={t('noEntries')} />}
      {question && <DateOrderQuestion question={question} answer={order} onAnswer={setOrder} />}
      {entries.length > 0 && (
        <Section title={t('preview')} aside={t('entries', counted(entries.length))}>
          <Card list>
            {entries.slice(0, PREVIEW_ROWS).map((entry, index) => (
              <EntryRow key={index} entry={entry} when={format.date(entry.day)} />
            ))}
          </Card>
        </Section>
      )}
      {problemList}
      <Section title={t('columns')}>
        {tables.map((table, index) => (
          <VStack key={index} gap="sm">
            {tables.length > 1 && <Text color="muted">{table.sheet}</Text>}
            <ColumnMapping
              table={table}
              onChange={(changed) => setTables(tables.map((old) => (old === table ? changed : old)))}
            />
          </VStack>
        ))}
      </Section>
      <Button variant="secondary" label={importTexts('other')} onPress={onLeave} />
    </Screen>
  );
}
