import { pollInput, type Poll } from '@spotter/domain/polls/endpoints';
import { MAX_OPTIONS, MIN_OPTIONS } from '@spotter/domain/polls/limits';
import { daysAfter } from '@spotter/domain/time/days-after';
import { useLocalSearchParams } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { newId } from '@/platform/data/new-id';
import { saveRecord, useApiQueryToEdit } from '@/platform/data/queries';
import { Button } from '@/ui/controls/button';
import { IconButton } from '@/ui/controls/icon-button';
import { DateTimeFields, dayAndTime, dayAndTimeOf } from '@/ui/dates/date-time-fields';
import { TextField } from '@/ui/forms/field';
import { SubmitButton, useDiscardGuard, useForm } from '@/ui/forms/form';
import { PendingForm } from '@/ui/forms/pending-form';
import { useExit } from '@/ui/layout/go-back';
import { Screen } from '@/ui/layout/screen';
import { useCommonTexts } from '@/ui/texts';
import { useTexts } from './texts';

const DEFAULT_DAYS = 3;
const fields = pollInput.extend({ closesAt: dayAndTime });

const valuesOf = (poll?: Poll) => ({
  question: poll?.question ?? '',
  options: poll?.options ?? ['', ''],
  closesAt: poll ? dayAndTimeOf(poll.closesAt) : dayAndTimeOf(daysAfter(Date.now(), DEFAULT_DAYS), '20:00'),
});

function PollForm({ poll }: { poll?: Poll }) {
  const t = useTexts();
  const exit = useExit();
  const common = useCommonTexts();
  const [id] = useState(() => poll?.id ?? newId());
  const save = saveRecord('/polls/:id', id, !!poll);
  const form = useForm(fields, {
    defaultValues: valuesOf(poll),
    async onSubmit(body, changed) {
      await save(body, changed);
      exit.back('/polls');
    },
  });
  useDiscardGuard(form);
  const { control } = form;
  const options = useWatch({ control, name: 'options' });
  const setOptions = (changed: string[]) => form.setValue('options', changed, { shouldDirty: true });
  const editable = !poll?.counts.some(Boolean);

  return (
    <Screen
      title={t(poll ? 'edit' : 'start')}
      back="close"
      width="form"
      footer={<SubmitButton form={form} label={poll ? common('save') : t('start')} />}
    >
      <TextField
        control={control}
        name="question"
        label={t('question')}
        readOnly={!editable}
        maxLength={200}
      />
      {options.map((_, index) => (
        <TextField
          key={index}
          control={control}
          name={`options.${index}`}
          label={t('option', { number: index + 1 })}
          readOnly={!editable}
          maxLength={80}
          trailing={
            editable &&
            options.length > MIN_OPTIONS && (
              <IconButton
                icon={X}
                label={t('removeOption', { number: index + 1 })}
                onPress={() => setOptions(options.filter((_, other) => other !== index))}
              />
            )
          }
        />
      ))}
      {editable && options.length < MAX_OPTIONS && (
        <Button
          variant="secondary"
          icon={Plus}
          label={t('addOption')}
          onPress={() => setOptions([...options, ''])}
        />
      )}
      <DateTimeFields control={control} name="closesAt" label={t('closingDay')} />
    </Screen>
  );
}

export function PollFormScreen() {
  const t = useTexts();
  const { id = '' } = useLocalSearchParams<{ id?: string }>();
  const query = useApiQueryToEdit('GET /polls/:id', { params: { id } }, { enabled: !!id });
  if (!id || query.data) return <PollForm poll={query.data} />;
  return <PendingForm title={t('edit')} back="close" query={query} />;
}
