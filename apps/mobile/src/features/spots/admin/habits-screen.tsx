import type { ApiResponse } from '@spotter/domain/api/client';
import { spotEndpoints } from '@spotter/domain/spots/endpoints';
import Plus from 'lucide-react-native/icons/plus';
import { useEffect, useState } from 'react';
import { useFieldArray, useFormState } from 'react-hook-form';
import { AirportPicker } from '@/features/aircraft';
import { useApiQuery, write } from '@/platform/data/queries';
import { toast } from '@/platform/device/toast';
import { useMe } from '@/platform/session/me';
import { Button } from '@/ui/controls/button';
import { SubmitButton, useDiscardGuard, useForm } from '@/ui/forms/form';
import { PendingForm } from '@/ui/forms/pending-form';
import { Screen } from '@/ui/layout/screen';
import { confirmDiscard } from '@/ui/overlays/dialogs';
import { Text } from '@/ui/text/text';
import { useCommonTexts } from '@/ui/texts';
import { HabitCard } from './habit-card';
import { useTexts } from './texts';

interface HabitsFormProps extends ApiResponse<'GET /airports/:airport/habits'> {
  airport: string;
  onAirportChange: (airport: string) => void;
}

function HabitsForm({ airport, runways, habits, onAirportChange }: HabitsFormProps) {
  const t = useTexts();
  const common = useCommonTexts();
  const form = useForm(spotEndpoints['PUT /airports/:airport/habits'].body, {
    defaultValues: { habits },
    async onSubmit(body) {
      await write('PUT /airports/:airport/habits', { params: { airport }, body });
      toast.success(common('saved'));
    },
  });
  useDiscardGuard(form);
  const { control, reset } = form;
  const { isDirty, isSubmitSuccessful } = useFormState({ control });
  // The screen stays open after a save, and what is typed next needs guarding again.
  useEffect(() => {
    if (isSubmitSuccessful) reset((saved) => saved);
  }, [isSubmitSuccessful, reset]);
  const { fields, append, remove, swap } = useFieldArray({ control, name: 'habits' });

  async function changeAirport(next: string | null) {
    if (next && (!isDirty || (await confirmDiscard()))) onAirportChange(next);
  }

  return (
    <Screen
      title={t('habitsTitle')}
      width="form"
      footer={<SubmitButton form={form} label={common('save')} />}
    >
      <AirportPicker watched label={t('airport')} value={airport} onChange={changeAirport} />
      <Text color="muted">{t('habitsHelp')}</Text>
      {fields.map(({ id }, position) => (
        <HabitCard
          key={id}
          control={control}
          position={position}
          runways={runways}
          onMoveUp={() => swap(position, position - 1)}
          onRemove={() => remove(position)}
        />
      ))}
      <Button
        variant="secondary"
        icon={Plus}
        label={t('addHabit')}
        onPress={() => append({ name: '', arrivals: [], departures: [], maxTailwind: 5, hours: [] })}
      />
    </Screen>
  );
}

export function HabitsScreen() {
  const t = useTexts();
  const [airport, setAirport] = useState(useMe().homeAirport ?? 'FRA');
  const query = useApiQuery('GET /airports/:airport/habits', { params: { airport } }, { persist: false });
  if (query.data) {
    return (
      <HabitsForm
        key={airport + JSON.stringify(query.data)}
        {...query.data}
        airport={airport}
        onAirportChange={setAirport}
      />
    );
  }
  return <PendingForm title={t('habitsTitle')} query={query} />;
}
