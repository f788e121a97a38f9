import { readSubject } from '@spotter/domain/alerts/kinds';
import type { RuleInput } from '@spotter/domain/alerts/rule';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { textOfCode } from '@/platform/language/error-text';
import { Button } from '@/ui/controls/button';
import { Chip, ChipRow } from '@/ui/controls/chip';
import { Labelled } from '@/ui/forms/input';
import { Sheet } from '@/ui/overlays/sheet';
import { KIND_ICONS, KINDS } from './kinds';
import { KindChoice, SubjectField } from './subject-fields';
import { useTexts } from './texts';

type Exclusion = RuleInput['exclude'][number];

const EXCLUDABLE = KINDS.filter((kind) => kind !== 'livery').reverse();

function ExclusionSheet({ onAdd, onClose }: { onAdd: (exclusion: Exclusion) => void; onClose: () => void }) {
  const t = useTexts();
  const [{ kind, value, error }, setDraft] = useState<Exclusion & { error?: string }>({
    kind: 'airline',
    value: '',
  });

  function add() {
    const subject = readSubject(kind, value);
    if (!subject)
      return setDraft({ kind, value, error: textOfCode(value ? `unknown_${kind}` : 'no_subject') });
    onAdd({ kind, value: subject.value });
    onClose();
  }

  return (
    <Sheet title={t('addExclusion')} dirty={value !== ''} onClose={onClose}>
      <KindChoice
        kinds={EXCLUDABLE}
        value={kind}
        onChange={(chosen) => setDraft({ kind: chosen, value: '' })}
      />
      <SubjectField
        kind={kind}
        value={value}
        error={error}
        onChange={(typed) => setDraft({ kind, value: typed })}
      />
      <Button label={t('excludeAction')} onPress={add} />
    </Sheet>
  );
}

export function Exclusions({
  value,
  onChange,
}: {
  value: Exclusion[];
  onChange: (value: Exclusion[]) => void;
}) {
  const t = useTexts();
  const [adding, setAdding] = useState(false);
  const without = (one: Exclusion) =>
    value.filter((other) => other.kind !== one.kind || other.value !== one.value);
  return (
    <Labelled label={t('exclude')}>
      <ChipRow wrap>
        {value.map((exclusion) => (
          <Chip
            key={exclusion.kind + exclusion.value}
            icon={KIND_ICONS[exclusion.kind]}
            label={readSubject(exclusion.kind, exclusion.value)?.label ?? exclusion.value}
            onRemove={() => onChange(without(exclusion))}
          />
        ))}
        <Chip icon={Plus} label={t('addExclusion')} onPress={() => setAdding(true)} />
      </ChipRow>
      {adding && (
        <ExclusionSheet
          onAdd={(added) => onChange([...without(added), added])}
          onClose={() => setAdding(false)}
        />
      )}
    </Labelled>
  );
}
