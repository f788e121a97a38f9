import type { Direction } from '@spotter/domain/sightings/flight-record';
import { Chip } from '@/ui/controls/chip';
import { useTexts } from './texts';

interface DirectionChipsProps {
  value?: Direction;
  onChange: (direction?: Direction) => void;
  total?: number;
}

export function DirectionChips({ value, onChange, total }: DirectionChipsProps) {
  const t = useTexts();
  return ([undefined, 'arr', 'dep'] as const).map((direction) => (
    <Chip
      key={direction ?? 'all'}
      label={direction ? t(direction) : `${t('all')} ${total ?? ''}`.trim()}
      selected={value === direction}
      onPress={() => onChange(direction)}
    />
  ));
}
