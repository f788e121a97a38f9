import { ruleInput, type RuleInput, type RuleKind } from '@spotter/domain/alerts/rule';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { AirlinePicker, AirportsPicker } from '@/features/aircraft';
import { askForPush } from '@/features/notifications';
import { ForesightNote } from '@/features/sightings';
import { saveRecord, useApiMutation } from '@/platform/data/queries';
import { toast } from '@/platform/device/toast';
import { errorCode } from '@/platform/language/error-text';
import { IconButton } from '@/ui/controls/icon-button';
import { optionsOf, Segmented } from '@/ui/controls/segmented';
import { SwitchField } from '@/ui/forms/field';
import { SubmitButton, useDiscardGuard, useForm } from '@/ui/forms/form';
import { Labelled } from '@/ui/forms/input';
import { useExit } from '@/ui/layout/go-back';
import { Screen } from '@/ui/layout/screen';
import { confirmDelete } from '@/ui/overlays/dialogs';
import { useCommonTexts } from '@/ui/texts';
import { Exclusions } from './exclusions';
import { KINDS } from './kinds';
import { LeadStepper } from './lead-stepper';
import { offerPremium } from './premium-prompt';
import { RulePreview } from './rule-preview';
import { SpecialSwitches } from './special-switches';
import { KindChoice, SubjectField } from './subject-fields';
import { useTexts } from './texts';
import { useNightEnd } from './use-night-end';

interface RuleFormProps {
  id: string;
  initial: RuleInput;
  stored?: { automatic: boolean };
}

export function RuleForm({ id, initial, stored }: RuleFormProps) {
  const t = useTexts();
  const exit = useExit();
  const common = useCommonTexts();
  const nightEnd = useNightEnd();
  const save = saveRecord('/alerts/rules/:id', id, !!stored);
  const remove = useApiMutation('DELETE /alerts/rules/:id', {
    onSuccess: () => exit.back('/alerts'),
  });
  const form = useForm(ruleInput, {
    defaultValues: initial,
    async onSubmit(body, changed) {
      await save(body, changed).catch((error: unknown) => {
        if (errorCode(error) === 'rule_limit') void offerPremium();
        throw error;
      });
      const created = nightEnd && !body.wakeMe ? t('createdAtNight', { time: nightEnd }) : t('created');
      toast.success(stored ? common('saved') : created);
      exit.back('/alerts');
      if (!stored) void askForPush();
    },
  });
  useDiscardGuard(form);

  const { control } = form;
  const rule = useWatch({ control }) as RuleInput;
  const { kind, value, airports, leadHours, direction, exclude } = rule;
  const specials = useController({ control, name: 'specials' });
  const subject = useController({ control, name: 'value' });
  const places = useController({ control, name: 'airports' });
  // Once the member chooses among the kinds, the focus stays with that choice.
  const [startsTyping, setStartsTyping] = useState(!initial.value);
  const edited = { shouldDirty: true };

  function chooseKind(chosen: RuleKind) {
    setStartsTyping(false);
    form.setValue('kind', chosen, edited);
    form.setValue('value', '', edited);
    form.setValue('airline', null, edited);
    form.clearErrors();
  }

  async function askToDelete() {
    if (!(await confirmDelete({ title: t('deleteQuestion'), message: t('deleteEffect') }))) return;
    form.reset();
    remove.mutate({ params: { id } });
  }

  return (
    <Screen
      title={t(stored ? 'edit' : 'add')}
      width="form"
      back="close"
      actions={
        stored && !stored.automatic && <IconButton icon={Trash} label={t('delete')} onPress={askToDelete} />
      }
      footer={<SubmitButton form={form} label={stored ? common('save') : t('create')} />}
    >
      {!stored?.automatic && (
        <Labelled label={t('kind')}>
          <KindChoice kinds={KINDS} value={kind} onChange={chooseKind} />
        </Labelled>
      )}
      {kind === 'livery' ? (
        <SpecialSwitches
          value={rule.specials}
          error={specials.fieldState.error?.message}
          onChange={specials.field.onChange}
        />
      ) : (
        <SubjectField
          kind={kind}
          value={value}
          error={subject.fieldState.error?.message}
          autoFocus={startsTyping}
          onChange={subject.field.onChange}
          onState={() => {
            chooseKind('livery');
            specials.field.onChange(['state']);
          }}
        />
      )}
      {kind === 'type' && (
        <AirlinePicker
          clearable
          label={t('onlyAirline')}
          value={rule.airline}
          onChange={(airline) => form.setValue('airline', airline, edited)}
        />
      )}
      <AirportsPicker
        label={t('airports')}
        value={airports}
        error={places.fieldState.error?.message}
        onChange={places.field.onChange}
      />
      <RulePreview rule={rule} />
      <ForesightNote kind={kind} value={value} />
      <LeadStepper value={leadHours} onChange={(hours) => form.setValue('leadHours', hours, edited)} />
      <Labelled label={t('direction')}>
        <Segmented
          aria-label={t('direction')}
          options={optionsOf(['both', 'arr', 'dep'], t)}
          value={direction ?? 'both'}
          onChange={(chosen) => form.setValue('direction', chosen === 'both' ? null : chosen, edited)}
        />
      </Labelled>
      <Exclusions value={exclude} onChange={(exclusions) => form.setValue('exclude', exclusions, edited)} />
      {kind === 'registration' && (
        <SwitchField control={control} name="takeOff" label={t('takeOff')} hint={t('takeOffHint')} />
      )}
      <SwitchField
        control={control}
        name="skipRegulars"
        label={t('skipRegulars')}
        hint={t('skipRegularsHint')}
      />
      <SwitchField
        control={control}
        name="confirmedOnly"
        label={t('confirmedOnly')}
        hint={t('confirmedOnlyHint')}
      />
      <SwitchField control={control} name="newOnly" label={t('newOnly')} hint={t('newOnlyHint')} />
      <SwitchField control={control} name="wakeMe" label={t('wakeMe')} hint={t('wakeMeHint')} />
    </Screen>
  );
}
