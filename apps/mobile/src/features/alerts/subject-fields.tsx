import type { RuleKind } from '@spotter/domain/alerts/rule';
import { AirlinePicker, RegistrationField, TypePicker } from '@/features/aircraft';
import { Segmented } from '@/ui/controls/segmented';
import { Text } from '@/ui/text/text';
import { useTexts } from './texts';

export function KindChoice<Kind extends RuleKind>(props: {
  kinds: readonly Kind[];
  value: Kind;
  onChange: (kind: Kind) => void;
}) {
  const t = useTexts();
  return (
    <Segmented
      aria-label={t('kind')}
      options={props.kinds.map((kind) => ({
        value: kind,
        label: t(kind === 'registration' ? 'registrationShort' : (kind as RuleKind)),
      }))}
      value={props.value}
      onChange={(kind) => kind !== props.value && props.onChange(kind)}
    />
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
