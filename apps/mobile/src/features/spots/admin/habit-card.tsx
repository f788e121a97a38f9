import type { RunwayHabit } from '@spotter/domain/spots/forecast/habits';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Trash from 'lucide-react-native/icons/trash';
import X from 'lucide-react-native/icons/x';
import { Controller, useFieldArray } from 'react-hook-form';
import { Button } from '@/ui/controls/button';
import { IconButton } from '@/ui/controls/icon-button';
import { optionsOf } from '@/ui/controls/segmented';
import { DateField, SegmentedField, TextField } from '@/ui/forms/field';
import type { Form } from '@/ui/forms/form';
import { Card, Divider } from '@/ui/layout/card';
import { HStack, VStack } from '@/ui/layout/stack';
import { NumberField } from '../number-field';
import { RunwayChips } from '../runway-chips';
import { useTexts } from './texts';

const DAYS = ['daily', 'weekdays', 'weekend'] as const;

interface HabitCardProps {
  control: Form<{ habits: RunwayHabit[] }>['control'];
  position: number;
  runways: string[];
  onMoveUp: () => void;
  onRemove: () => void;
}

export function HabitCard({ control, position, runways, onMoveUp, onRemove }: HabitCardProps) {
  const t = useTexts();
  const habit = `habits.${position}` as const;
  const hours = useFieldArray({ control, name: `${habit}.hours` });
  return (
    <Card>
      <HStack gap="none" align="flex-end">
        <VStack grow>
          <TextField
            control={control}
            name={`${habit}.name`}
            label={t('habitName', { position: position + 1 })}
          />
        </VStack>
        {position > 0 && <IconButton icon={ArrowUp} label={t('moveUp')} onPress={onMoveUp} />}
        <IconButton icon={Trash} label={t('removeHabit')} onPress={onRemove} />
      </HStack>
      {(['arrivals', 'departures'] as const).map((list) => (
        <Controller
          key={list}
          control={control}
          name={`${habit}.${list}`}
          render={({ field: { value, onChange }, fieldState }) => (
            <RunwayChips
              label={t(list)}
              hint={value.length > 1 ? t('order', { names: value.join(', ') }) : undefined}
              error={fieldState.error?.message}
              options={runways}
              value={value}
              onChange={onChange}
            />
          )}
        />
      ))}
      <NumberField control={control} name={`${habit}.maxTailwind`} label={t('maxTailwind')} />
      {hours.fields.map(({ id }, span) => (
        <VStack key={id}>
          <Divider />
          <SegmentedField
            control={control}
            name={`${habit}.hours.${span}.days`}
            label={t('days')}
            options={optionsOf(DAYS, t)}
          />
          <HStack align="flex-end">
            {(['from', 'to'] as const).map((end) => (
              <VStack key={end} grow>
                <DateField
                  control={control}
                  name={`${habit}.hours.${span}.${end}`}
                  mode="time"
                  label={t(end)}
                />
              </VStack>
            ))}
            <IconButton icon={X} label={t('removeHours')} onPress={() => hours.remove(span)} />
          </HStack>
        </VStack>
      ))}
      <Button
        compact
        variant="text"
        label={t('addHours')}
        onPress={() => hours.append({ days: 'daily', from: '22:00', to: '06:00' })}
      />
    </Card>
  );
}
