import type { RowProblem } from '@spotter/domain/table/problem';
import { dotted } from '@spotter/domain/text/dotted';
import { useState } from 'react';
import { useFormat } from '@/platform/language/format';
import { Button } from '../controls/button';
import { Card } from '../layout/card';
import { Section } from '../layout/section';
import { Row } from '../lists/row';
import { Badge } from '../status/badge';
import { useImportTexts } from './texts';

const AT_FIRST = 10;
const MORE = 100;

interface ProblemListProps<Cause extends string> {
  problems: RowProblem<Cause>[];
  textOf: (cause: Cause, values: { value: string }) => string;
}

/** Rows that are left out come first. */
export function ProblemList<Cause extends string>({ problems, textOf }: ProblemListProps<Cause>) {
  const t = useImportTexts();
  const format = useFormat();
  const [shown, setShown] = useState(AT_FIRST);
  if (!problems.length) return null;
  const worstFirst = [...problems].sort((a, b) => Number(b.skipped) - Number(a.skipped));
  const hidden = problems.length - shown;
  return (
    <Section title={t('problems')} aside={format.number(problems.length)}>
      <Card list>
        {worstFirst.slice(0, shown).map(({ sheet, line, cause, value, skipped }, index) => (
          <Row
            key={index}
            title={dotted(sheet, t('row', { line }))}
            badge={skipped && <Badge tone="danger" label={t('skipped')} />}
            subtitle={textOf(cause, { value })}
          />
        ))}
      </Card>
      {hidden > 0 && (
        <Button
          variant="text"
          label={t('more', { count: Math.min(hidden, MORE) })}
          onPress={() => setShown(shown + MORE)}
        />
      )}
    </Section>
  );
}
