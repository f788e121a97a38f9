import { relayInput } from '@spotter/domain/relays/relay';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { AirportField } from '@/features/aircraft';
import { newId } from '@/platform/data/new-id';
import { write } from '@/platform/data/queries';
import { useMe } from '@/platform/session/me';
import { optionsOf } from '@/ui/controls/segmented';
import { SegmentedField, TextField } from '@/ui/forms/field';
import { useForm } from '@/ui/forms/form';
import { FormSheet } from '@/ui/forms/form-sheet';
import { useTexts } from './texts';

const FIELDS = { telegram: ['botToken', 'chat'], discord: ['webhook'] } as const;

export function ConnectSheet({ onClose }: { onClose: () => void }) {
  const t = useTexts();
  const [id] = useState(newId);
  const { homeAirport } = useMe();
  const form = useForm(relayInput, {
    defaultValues: {
      airport: homeAirport ?? '',
      language: 'de',
      vendor: 'telegram',
      webhook: '',
      botToken: '',
      chat: '',
    },
    onSubmit: (body) => write('PUT /admin/relays/:id', { params: { id }, body }).then(onClose),
  });
  const { control } = form;
  const vendor = useWatch({ control, name: 'vendor' });
  return (
    <FormSheet form={form} title={t('add')} submit={{ label: t('connect') }} onClose={onClose}>
      <AirportField control={control} name="airport" label={t('airport')} watched />
      <SegmentedField
        control={control}
        name="vendor"
        label={t('vendor')}
        options={optionsOf(['telegram', 'discord'], t)}
      />
      {FIELDS[vendor].map((name) => (
        <TextField
          key={name}
          control={control}
          name={name}
          label={t(name)}
          hint={t(`${name}Hint`)}
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
        />
      ))}
      <SegmentedField
        control={control}
        name="language"
        label={t('language')}
        options={optionsOf(['de', 'en'], t)}
      />
    </FormSheet>
  );
}
