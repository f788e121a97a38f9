import { special, type Special } from '@spotter/domain/alerts/rule';
import { Switch } from '@/ui/controls/switch';
import { Labelled } from '@/ui/forms/input';
import { Card } from '@/ui/layout/card';
import { Row } from '@/ui/lists/row';
import { useTexts } from './texts';

interface SpecialSwitchesProps {
  value: Special[];
  error?: string;
  onChange: (value: Special[]) => void;
}

export function SpecialSwitches({ value, error, onChange }: SpecialSwitchesProps) {
  const t = useTexts();
  const turn = (one: Special, on: boolean) =>
    onChange(special.options.filter((each) => (each === one ? on : value.includes(each))));
  return (
    <Labelled label={t('specials')} error={error}>
      <Card list>
        {special.options.map((each) => (
          <Row
            key={each}
            title={t(each)}
            subtitle={t(`${each}Hint`)}
            action={<Switch label={t(each)} value={value.includes(each)} onChange={(on) => turn(each, on)} />}
          />
        ))}
      </Card>
    </Labelled>
  );
}
