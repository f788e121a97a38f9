import { berlinDayAndTimeOf, berlinDayOf, berlinHour } from '@spotter/domain/time/berlin';
import { MINUTE_MS } from '@spotter/domain/time/units';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { AirlinePicker, AirportField, RegistrationField, TypePicker } from '@/features/aircraft';
import { useNow } from '@/platform/hooks/use-now';
import { Button } from '@/ui/controls/button';
import { Chip, ChipRow } from '@/ui/controls/chip';
import { optionsOf } from '@/ui/controls/segmented';
import { DateField, SegmentedField, type Bound } from '@/ui/forms/field';
import { Columns } from '@/ui/layout/columns';
import { HStack, VStack } from '@/ui/layout/stack';
import { useTexts } from './texts';
import type { TipFormValues } from './tip-form';

type Fields = Pick<Bound<TipFormValues>, 'control'>;

const SOON_MINUTES = [0, 30];

function AircraftChoice({ control }: Fields) {
  const t = useTexts();
  const [byType, setByType] = useState(false);
  const registration = useController({ control, name: 'registration' });
  const type = useController({ control, name: 'type' }).field;
  const airline = useController({ control, name: 'airline' }).field;
  const error = registration.fieldState.error?.message;

  function toggle() {
    registration.field.onChange('');
    type.onChange(null);
    airline.onChange(null);
    setByType(!byType);
  }

  return (
    <VStack gap="none">
      {byType ? (
        <VStack>
          <TypePicker label={t('type')} value={type.value} onChange={type.onChange} error={error} />
          <AirlinePicker clearable label={t('airline')} value={airline.value} onChange={airline.onChange} />
        </VStack>
      ) : (
        <RegistrationField
          autoFocus
          label={t('registration')}
          value={registration.field.value}
          onChange={registration.field.onChange}
          error={error}
        />
      )}
      <HStack justify="flex-end">
        <Button compact variant="text" label={t(byType ? 'knowRegistration' : 'onlyType')} onPress={toggle} />
      </HStack>
    </VStack>
  );
}

/** What cannot change once others have heard of it. */
export function SubjectFields({ control }: Fields) {
  const t = useTexts();
  return (
    <VStack gap="none">
      <AircraftChoice control={control} />
      <VStack>
        <AirportField control={control} name="airport" label={t('airport')} watched />
        <SegmentedField
          hideLabel
          control={control}
          name="direction"
          label={t('direction')}
          options={optionsOf(['arr', 'dep'], t)}
        />
      </VStack>
    </VStack>
  );
}

export function TimeFields({ control }: Fields) {
  const t = useTexts();
  const now = useNow();
  const day = useController({ control, name: 'expectedAt.day' }).field;
  const time = useController({ control, name: 'expectedAt.time' }).field;
  const tomorrow = berlinDayOf(berlinHour(new Date(now), 12, 1));

  function setIn(minutes: number) {
    const soon = berlinDayAndTimeOf(now + minutes * MINUTE_MS);
    day.onChange(soon.day);
    time.onChange(soon.time);
  }

  return (
    <VStack gap="xs">
      <Columns>
        <DateField control={control} name="expectedAt.day" label={t('day')} />
        <DateField control={control} name="expectedAt.time" mode="time" label={t('time')} />
      </Columns>
      <ChipRow wrap>
        {SOON_MINUTES.map((count) => (
          <Chip
            key={count}
            label={count ? t('inMinutes', { count }) : t('now')}
            onPress={() => setIn(count)}
          />
        ))}
        <Chip label={t('tomorrow')} onPress={() => day.onChange(tomorrow)} />
      </ChipRow>
    </VStack>
  );
}
