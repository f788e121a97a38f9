import { LIVERY_KINDS, liveryExtent, proposalInput, type Livery } from '@spotter/domain/aircraft/livery';
import { useState } from 'react';
import { newId } from '@/platform/data/new-id';
import { saveRecord, write } from '@/platform/data/queries';
import { toast } from '@/platform/device/toast';
import { optionsOf } from '@/ui/controls/segmented';
import { ChipField } from '@/ui/forms/chip-field';
import { OptionalDateField, TextField } from '@/ui/forms/field';
import { useForm } from '@/ui/forms/form';
import { FormSheet } from '@/ui/forms/form-sheet';
import { present } from '@/ui/overlays/dialogs';
import { Text } from '@/ui/text/text';
import { useCommonTexts } from '@/ui/texts';
import { AircraftFields } from '../fields';
import { useTexts } from './texts';

/** Members propose and report; moderators add and edit. */
type Task =
  { action: 'propose' | 'add'; livery?: undefined } | { action: 'reportEnded' | 'edit'; livery: Livery };

const BLANK = { registration: '', name: '', kind: 'other' } as const;

function LiverySheet({ action, livery, onClose }: Task & { onClose: () => void }) {
  const t = useTexts();
  const common = useCommonTexts();
  const [id] = useState(() => (action === 'edit' ? livery.id : newId()));
  const isProposal = action === 'propose' || action === 'reportEnded';
  const form = useForm(proposalInput, {
    defaultValues: {
      ...(livery ?? BLANK),
      evidence: '',
      endsLiveryId: action === 'reportEnded' ? livery.id : null,
    },
    async onSubmit(body, changed) {
      if (isProposal) await write('PUT /livery-proposals/:id', { params: { id }, body });
      else await saveRecord('/liveries/:id', id, action === 'edit')(body, changed);

      onClose();
      toast.success(isProposal ? t('sent') : common('saved'));
    },
  });
  const { control } = form;

  return (
    <FormSheet
      form={form}
      title={t(action)}
      submit={isProposal ? { label: t('send') } : undefined}
      onClose={onClose}
    >
      {action === 'reportEnded' ? (
        <>
          <Text>{`${livery.registration} · ${livery.name}`}</Text>
          <OptionalDateField control={control} name="endsOn" label={t('lastDay')} />
        </>
      ) : (
        <>
          <AircraftFields control={control} />
          <TextField control={control} name="name" label={t('name')} />
          <ChipField control={control} name="kind" label={t('kind')} options={optionsOf(LIVERY_KINDS, t)} />
          <ChipField
            control={control}
            name="extent"
            label={t('extent')}
            options={optionsOf(liveryExtent.options, t)}
          />
          <OptionalDateField control={control} name="startsOn" label={t('startsOn')} />
          <OptionalDateField control={control} name="endsOn" label={t('endsOn')} />
        </>
      )}
      {isProposal && (
        <TextField
          multiline
          control={control}
          name="evidence"
          label={t('evidence')}
          hint={t('evidenceHint')}
        />
      )}
    </FormSheet>
  );
}

export const openLiverySheet = (task: Task) => present((close) => <LiverySheet {...task} onClose={close} />);
