import { dotted } from '@spotter/domain/text/dotted';
import { berlinDayAndTimeOf } from '@spotter/domain/time/berlin';
import { MAX_TIP_NOTE, type Tip } from '@spotter/domain/tips/tip';
import { useLocalSearchParams } from 'expo-router';
import Send from 'lucide-react-native/icons/send';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { newId } from '@/platform/data/new-id';
import { useApiQueryToEdit, write } from '@/platform/data/queries';
import { useNow } from '@/platform/hooks/use-now';
import { submitWrite } from '@/platform/outbox';
import { useMe } from '@/platform/session/me';
import { SwitchField, TextField } from '@/ui/forms/field';
import { SubmitButton, useDiscardGuard, useForm } from '@/ui/forms/form';
import { PendingForm } from '@/ui/forms/pending-form';
import { useExit } from '@/ui/layout/go-back';
import { Screen } from '@/ui/layout/screen';
import { Text } from '@/ui/text/text';
import { useCommonTexts } from '@/ui/texts';
import { useTexts } from './texts';
import { SubjectFields, TimeFields } from './tip-fields';
import { tipForm } from './tip-form';

function TipForm({ tip, airport }: { tip?: Tip; airport?: string }) {
  const t = useTexts();
  const common = useCommonTexts();
  const exit = useExit();
  const now = useNow();
  const { homeAirport } = useMe();
  const [params] = useState(() => ({ id: tip?.id ?? newId() }));
  const form = useForm(tipForm, {
    defaultValues: {
      registration: tip?.registration ?? '',
      type: tip?.type ?? null,
      airline: tip?.airline ?? null,
      airport: tip?.airport ?? airport ?? homeAirport ?? '',
      direction: tip?.direction ?? 'arr',
      expectedAt: tip ? berlinDayAndTimeOf(tip.expectedAt) : { ...berlinDayAndTimeOf(now), time: '' },
      body: tip?.body ?? '',
      bodyPublic: tip?.bodyPublic ?? false,
    },
    async onSubmit(body, changed) {
      if (tip) await write('PATCH /tips/:id', { params, body: changed });
      else
        await submitWrite(
          'PUT /tips/:id',
          { params, body },
          { label: dotted(t('tip'), body.registration ?? body.type) },
        );
      // One that was begun in the feed leads on to its channel, where it shows.
      const leave = tip || airport ? exit.back : exit.to;
      leave(`/channel/${body.airport}`);
    },
  });
  useDiscardGuard(form);
  const { control } = form;
  const hasNote = !!useWatch({ control, name: 'body' });

  return (
    <Screen
      width="form"
      back="close"
      title={t(tip ? 'edit' : 'give')}
      footer={
        <SubmitButton form={form} icon={tip ? undefined : Send} label={tip ? common('save') : t('send')} />
      }
    >
      {tip ? (
        <Text variant="section" mono>
          {dotted(tip.registration ?? tip.type, tip.airport)}
        </Text>
      ) : (
        <SubjectFields control={control} />
      )}
      <TimeFields control={control} />
      <TextField
        control={control}
        name="body"
        label={t('note')}
        placeholder={t('noteExample')}
        maxLength={MAX_TIP_NOTE}
      />
      {hasNote && <SwitchField control={control} name="bodyPublic" label={t('notePublic')} />}
      <Text variant="caption" color="muted">
        {t('publicHint')}
      </Text>
    </Screen>
  );
}

export function TipFormScreen() {
  const t = useTexts();
  const { id = '', airport } = useLocalSearchParams<{ id?: string; airport?: string }>();
  const tip = useApiQueryToEdit('GET /tips/:id', { params: { id } }, { enabled: !!id });
  if (!id || tip.data) return <TipForm tip={tip.data} airport={airport || undefined} />;
  return <PendingForm title={t('edit')} back="close" query={tip} />;
}
