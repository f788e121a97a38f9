import { MAX_ENTRIES_AT_ONCE } from '@spotter/domain/logbook/entry';
import { readTypedList } from '@spotter/domain/logbook/typed-list';
import { dotted } from '@spotter/domain/text/dotted';
import { lightFormat } from 'date-fns/lightFormat';
import { useLocalSearchParams } from 'expo-router';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import { newId } from '@/platform/data/new-id';
import { toast } from '@/platform/device/toast';
import { useNow } from '@/platform/hooks/use-now';
import { useMe } from '@/platform/session/me';
import { TextField } from '@/ui/forms/field';
import { SubmitButton, useDiscardGuard, useForm } from '@/ui/forms/form';
import { goBack } from '@/ui/layout/go-back';
import { Screen } from '@/ui/layout/screen';
import { HStack } from '@/ui/layout/stack';
import { Badge } from '@/ui/status/badge';
import { Text } from '@/ui/text/text';
import { entryForm } from './entry-form';
import { saveEntries } from './queries';
import { SightingFields } from './sighting-fields';
import { useTexts } from './texts';

const quickEntry = entryForm.pick({ day: true, time: true, airport: true, note: true }).extend({
  typed: z
    .string()
    .trim()
    .min(1)
    .transform(readTypedList)
    .refine(({ aircraft, refused }) => aircraft.length > 0 && !refused.length, {
      params: { code: 'invalid_registration' },
    })
    .refine(({ aircraft }) => aircraft.length <= MAX_ENTRIES_AT_ONCE, {
      params: { code: 'too_many_registrations' },
    }),
});

const localDay = (now: number) => lightFormat(now, 'yyyy-MM-dd');

export function QuickEntryScreen() {
  const t = useTexts();
  const { homeAirport } = useMe();
  const now = useNow();
  const given = useLocalSearchParams<{ registration?: string; day?: string }>();
  const form = useForm(quickEntry, {
    defaultValues: {
      typed: given.registration ?? '',
      day: given.day ?? localDay(now),
      airport: homeAirport,
      note: '',
    },
    async onSubmit({ typed: { aircraft }, ...shared }) {
      await saveEntries(aircraft.map((one) => ({ ...shared, ...one, id: newId() })));
      toast.success(t('logged', { count: aircraft.length, registration: aircraft[0]?.registration }));
      goBack('/logbook');
    },
  });
  useDiscardGuard(form);
  const { control } = form;
  const { aircraft, refused } = readTypedList(useWatch({ control, name: 'typed' }));

  return (
    <Screen
      title={t('add')}
      back="close"
      width="form"
      footer={<SubmitButton form={form} label={t('saveEntries', { count: aircraft.length })} />}
    >
      <TextField
        control={control}
        name="typed"
        autoFocus
        multiline
        mono
        autoCapitalize="characters"
        autoCorrect={false}
        placeholder={t('registrationsExample')}
        label={t('registrations')}
        hint={t('registrationsHint')}
      />
      {aircraft.length > 0 && (
        <HStack wrap>
          {aircraft.slice(0, MAX_ENTRIES_AT_ONCE).map(({ registration, type, model, flightNo }) => (
            <Badge
              key={registration}
              mono
              tone="accent"
              label={dotted(registration, type, model, flightNo)}
            />
          ))}
        </HStack>
      )}
      {refused.length > 0 && (
        <Text variant="caption" color="muted">
          {t('refused', { texts: refused.join(', ') })}
        </Text>
      )}
      <SightingFields control={control} />
    </Screen>
  );
}
