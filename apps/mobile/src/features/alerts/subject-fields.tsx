import type { RuleKind } from '@spotter/domain/alerts/rule';
import { AirlinePicker, RegistrationField, TypePicker } from '@/features/aircraft';
import { Chip, ChipRow } from '@/ui/chip';
import { Text } from '@/ui/text';
import { KIND_ICONS } from './kinds';
import { useTexts } from './texts';

export function KindChips<Kind extends RuleKind>(props: {
  kinds: readonly Kind[];
  value: Kind;
  onChange: (kind: Kind) => void;
}) {
  const t = useTexts();
  return (
    <ChipRow wrap>
      {props.kinds.map((kind) => (
        <Chip
          key={kind}
          icon={KIND_ICONS[kind]}
          label={t(kind as RuleKind)}
          selected={kind === props.value}
          onPress={() => kind !== props.value && props.onChange(kind)}
        />
      ))}
    </ChipRow>
  );
}

interface SubjectFieldProps {
  kind: RuleKind;
  value: string | undefined;
  error?: string;
  onChange: (value: string) => void;
}

export function SubjectField({ kind, value, error, onChange }: SubjectFieldProps) {
  const t = useTexts();
  if (kind === 'livery') return <Text color="muted">{t('liveryHint')}</Text>;
  const field = { label: t(kind), value, error, onChange: (chosen: string | null) => onChange(chosen ?? '') };
  if (kind === 'registration') return <RegistrationField {...field} />;
  return kind === 'type' ? <TypePicker {...field} families /> : <AirlinePicker {...field} />;
}
