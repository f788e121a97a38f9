import { tripInput, type Trip } from '@spotter/domain/trips/trip';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { AirportField } from '@/features/aircraft';
import { newId } from '@/platform/data/new-id';
import { saveRecord, useApiQueryToEdit } from '@/platform/data/queries';
import { toast } from '@/platform/device/toast';
import { useMe } from '@/platform/session/me';
import { optionsOf } from '@/ui/controls/segmented';
import { DateField, TextField } from '@/ui/forms/field';
import { SubmitButton, useDiscardGuard, useForm } from '@/ui/forms/form';
import { PendingForm } from '@/ui/forms/pending-form';
import { RadioField } from '@/ui/forms/radio-field';
import { useExit } from '@/ui/layout/go-back';
import { Screen } from '@/ui/layout/screen';
import { useCommonTexts } from '@/ui/texts';
import { useTexts } from './texts';

function TripForm({ trip, day = '' }: { trip?: Trip; day?: string }) {
  const t = useTexts();
  const exit = useExit();
  const common = useCommonTexts();
  const { homeAirport } = useMe();
  const [id] = useState(() => trip?.id ?? newId());
  const save = saveRecord('/trips/:id', id, !!trip);
  const form = useForm(tripInput, {
    defaultValues: {
      flightNo: trip?.flightNo ?? '',
      day: trip?.day ?? day,
      fromAirport: trip?.fromAirport ?? homeAirport ?? '',
      toAirport: trip?.toAirport ?? '',
      nameShownTo: trip?.nameShownTo ?? 'friends',
    },
    async onSubmit(body, changed) {
      await save(body, changed);
      toast.success(common('saved'));
      exit.back('/trips');
    },
  });
  useDiscardGuard(form);
  const { control } = form;
  const audiences = optionsOf(['friends', 'members', 'nobody'], t);

  return (
    <Screen
      width="form"
      back="close"
      title={t(trip ? 'edit' : 'add')}
      footer={<SubmitButton form={form} label={common('save')} />}
    >
      <TextField
        control={control}
        name="flightNo"
        label={t('flightNo')}
        placeholder={t('flightNoExample')}
        autoCapitalize="characters"
        autoCorrect={false}
        maxLength={20}
      />
      <DateField control={control} name="day" label={t('day')} hint={t('dayHint')} />
      <AirportField control={control} name="fromAirport" label={t('fromAirport')} />
      <AirportField control={control} name="toAirport" label={t('toAirport')} />
      <RadioField
        control={control}
        name="nameShownTo"
        label={t('nameShownTo')}
        hint={t('nameHint')}
        options={audiences}
      />
    </Screen>
  );
}

export function TripFormScreen() {
  const t = useTexts();
  const { id = '', day } = useLocalSearchParams<{ id?: string; day?: string }>();
  const trip = useApiQueryToEdit('GET /trips/:id', { params: { id } }, { enabled: !!id });
  if (!id || trip.data) return <TripForm trip={trip.data} day={day} />;
  return <PendingForm title={t('edit')} back="close" query={trip} />;
}
