import { LOGBOOK_COLUMNS, type LogbookField, type LogbookTable } from '@spotter/domain/logbook/columns';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { Card } from '@/ui/layout/card';
import { Row } from '@/ui/lists/row';
import { showMenu } from '@/ui/overlays/dialogs';
import { Icon } from '@/ui/pictures/icon';
import { Text } from '@/ui/text/text';
import { useTexts } from './texts';

const FIELDS = Object.keys(LOGBOOK_COLUMNS) as LogbookField[];
const USES = [...FIELDS, 'extra', 'unused'] as const;
const SAMPLE_ROWS = 200;
const MAX_COLUMNS = 40;

interface ColumnMappingProps {
  table: LogbookTable;
  onChange: (table: LogbookTable) => void;
}

/** A row for each column of the file, with what it is read as. */
export function ColumnMapping({ table, onChange }: ColumnMappingProps) {
  const t = useTexts();
  const { titles, mapping, dropped = [] } = table;
  const sample = table.rows.slice(0, SAMPLE_ROWS);
  const width = Math.min(MAX_COLUMNS, Math.max(titles.length, ...sample.map(({ cells }) => cells.length)));
  const columns = Array.from({ length: width }, (_, column) => ({
    column,
    title: titles[column] || t('column', { number: column + 1 }),
    examples: [...new Set(sample.flatMap(({ cells }) => cells[column] || []))]
      .slice(0, 2)
      .join(' · ')
      .slice(0, 60),
    field:
      FIELDS.find((field) => mapping[field] === column) ??
      (dropped.includes(column) ? ('unused' as const) : ('extra' as const)),
  }));

  function assign(column: number, use: (typeof USES)[number]) {
    const others = Object.fromEntries(Object.entries(mapping).filter(([, at]) => at !== column));
    onChange({
      ...table,
      mapping: use === 'extra' || use === 'unused' ? others : { ...others, [use]: column },
      dropped: use === 'unused' ? [...dropped, column] : dropped.filter((at) => at !== column),
    });
  }

  const offer = (column: number, title: string) =>
    showMenu(
      USES.map((use) => ({ label: t(use), onPress: () => assign(column, use) })),
      title,
    );

  return (
    <Card list>
      {columns
        .filter(({ column, examples }) => examples || titles[column])
        .map(({ column, title, examples, field }) => (
          <Row
            key={column}
            title={title}
            subtitle={examples}
            onPress={() => offer(column, title)}
            trailing={
              <>
                <Text color={field === 'unused' ? 'muted' : 'accent'} strong={field !== 'unused'}>
                  {t(field)}
                </Text>
                <Icon icon={ChevronDown} color="muted" size={18} />
              </>
            }
          />
        ))}
    </Card>
  );
}
