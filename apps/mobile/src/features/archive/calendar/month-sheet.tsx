import { useState } from 'react';
import { useApiQuery } from '@/platform/data/queries';
import { useFormat } from '@/platform/language/format';
import { Chip, ChipRow } from '@/ui/controls/chip';
import { Labelled } from '@/ui/forms/input';
import { Sheet } from '@/ui/overlays/sheet';
import { useTexts } from '../texts';

const MONTHS = Array.from({ length: 12 }, (_, index) => String(index + 1).padStart(2, '0'));

interface MonthSheetProps {
  month: string;
  onChoose: (month: string) => void;
  onClose: () => void;
}

export function MonthSheet({ month, onChoose, onClose }: MonthSheetProps) {
  const t = useTexts();
  const format = useFormat();
  const [year, setYear] = useState(month.slice(0, 4));
  const logged = useApiQuery('GET /collection/summary').data?.byYear.map(({ label }) => label) ?? [];
  const years = [...new Set([String(new Date().getFullYear()), month.slice(0, 4), ...logged])]
    .sort()
    .reverse();

  function choose(chosen: string) {
    onChoose(chosen);
    onClose();
  }

  return (
    <Sheet title={t('jump')} onClose={onClose}>
      <Labelled label={t('year')}>
        <ChipRow wrap>
          {years.map((each) => (
            <Chip key={each} mono label={each} selected={each === year} onPress={() => setYear(each)} />
          ))}
        </ChipRow>
      </Labelled>
      <ChipRow wrap>
        {MONTHS.map((number) => `${year}-${number}`).map((each) => (
          <Chip
            key={each}
            label={format.month(`${each}-01`)}
            selected={each === month}
            onPress={() => choose(each)}
          />
        ))}
      </ChipRow>
    </Sheet>
  );
}
