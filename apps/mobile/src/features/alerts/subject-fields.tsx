import type { RuleKind } from '@spotter/domain/alerts/rule';
import type { ReactNode } from 'react';
import { AirlinePicker, RegistrationField, TypePicker } from '@/features/aircraft';
import { Segmented } from '@/ui/controls/segmented';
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

type NamedKind = Exclude<RuleKind, 'livery'>;

interface SubjectFieldProps {
  kind: NamedKind;
  value: string | undefined;
  error?: string;
  autoFocus?: boolean;
  onChange: (value: string) => void;
  /** For a member who looks for the military among the types. */
  onState?: () => void;
}

const STATE = {
  value: 'state',
  words: /^(mili|staat|state|regierung|govern|luftwaffe|air ?force|bundeswehr|armee|army)/,
};

export function SubjectField({ kind, value, error, autoFocus, onChange, onState }: SubjectFieldProps) {
  const t = useTexts();
  const field = { label: t(kind), value, error, onChange: (chosen: string | null) => onChange(chosen ?? '') };
  const fields: Record<NamedKind, ReactNode> = {
    registration: <RegistrationField {...field} autoFocus={autoFocus} hint={t('beginningHint')} />,
    type: (
      <TypePicker
        {...field}
        families
        group={
          onState && {
            words: STATE.words,
            choice: { value: STATE.value, title: t('state'), subtitle: t('stateHint') },
          }
        }
        onChange={(chosen) => (chosen === STATE.value ? onState?.() : field.onChange(chosen))}
      />
    ),
    airline: <AirlinePicker {...field} />,
  };
  return fields[kind];
}
