import { Chip, ChipRow } from '@/ui/controls/chip';
import { Labelled, type LabelProps } from '@/ui/forms/input';

interface RunwayChipsProps extends LabelProps {
  options: string[];
  /** In the order of choosing. */
  value: string[];
  onChange: (value: string[]) => void;
}

export function RunwayChips({ options, value, onChange, ...label }: RunwayChipsProps) {
  const toggle = (name: string) =>
    onChange(value.includes(name) ? value.filter((other) => other !== name) : [...value, name]);
  return (
    <Labelled {...label}>
      <ChipRow wrap>
        {[...new Set([...options, ...value])].map((name) => (
          <Chip key={name} mono label={name} selected={value.includes(name)} onPress={() => toggle(name)} />
        ))}
      </ChipRow>
    </Labelled>
  );
}
