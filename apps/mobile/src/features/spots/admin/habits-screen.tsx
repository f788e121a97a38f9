import type { ApiRequest, ApiResponse } from '@spotter/domain/api/client';
import { spotEndpoints } from '@spotter/domain/spots/endpoints';
import Plus from 'lucide-react-native/icons/plus';
import { useEffect, useState } from 'react';
import { useFieldArray, useFormState } from 'react-hook-form';
import { AirportPicker } from '@/features/aircraft';
import { useApiQueryToEdit, write } from '@/platform/data/queries';
import { toast } from '@/platform/device/toast';
import { errorCode } from '@/platform/language/error-text';
import { useMe } from '@/platform/session/me';
import { Button } from '@/ui/controls/button';
import { SubmitButton, useDiscardGuard, useForm } from '@/ui/forms/form';
import { PendingForm } from '@/ui/forms/pending-form';
import { Screen } from '@/ui/layout/screen';
import { confirm, confirmDiscard } from '@/ui/overlays/dialogs';
import { Text } from '@/ui/text/text';
import { useCommonTexts } from '@/ui/texts';
import { HabitCard } from './habit-card';
import { useTexts } from './texts';

const SAVE = 'PUT /airports/:airport/habits';

interface AirportChoice {
  airport: string;
  onAirportChange: (airport: string) => void;
}

function HabitsForm({
  airport,
  runways,
  habits,
  onAirportChange,
}: AirportChoice & ApiResponse<'GET /airports/:airport/habits'>) {
  const t = useTexts();
  const common = useCommonTexts();
  const [seen, setSeen] = useState(habits);
  const save = (body: ApiRequest<typeof SAVE>['body']) => write(SAVE, { params: { airport }, body });
  const form = useForm(spotEndpoints[SAVE].body, {
    defaultValues: { habits },
    async onSubmit(edit) {
      await save({ ...edit, seen }).catch(async (error: unknown) => {
        const question = {
          title: t('replaceQuestion'),
          message: t('replaceEffect'),
          action: t('replace'),
          danger: true,
        };
        if (errorCode(error) !== 'conflict' || !(await confirm(question))) throw error;
        await save(edit);
      });
      setSeen(edit.habits);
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

function AirportHabits(choice: AirportChoice) {
  const t = useTexts();
  const params = { airport: choice.airport };
  const query = useApiQueryToEdit('GET /airports/:airport/habits', { params }, { persist: false });
  if (query.data) return <HabitsForm {...query.data} {...choice} />;
  return <PendingForm title={t('habitsTitle')} query={query} />;
}

export function HabitsScreen() {
  const [airport, setAirport] = useState(useMe().homeAirport ?? 'FRA');
  return <AirportHabits key={airport} airport={airport} onAirportChange={setAirport} />;
}
