import { receiverInput, type Receiver } from '@spotter/domain/receivers/receiver';
import { AirportField } from '@/features/aircraft';
import { saveRecord, write } from '@/platform/data/queries';
import { TextField } from '@/ui/forms/field';
import { useForm } from '@/ui/forms/form';
import { FormSheet } from '@/ui/forms/form-sheet';
import { useTexts } from './texts';

export type ReceiverDraft = Pick<Receiver, 'id' | 'name' | 'airport'> & { isNew?: boolean };

interface ReceiverSheetProps {
  draft: ReceiverDraft;
  /** A new receiver's token comes with it. */
  onSaved: (token?: string) => void;
  onClose: () => void;
}

export function ReceiverSheet({ draft: { id, name, airport, isNew }, onSaved, onClose }: ReceiverSheetProps) {
  const t = useTexts();
  const params = { id };
  const form = useForm(receiverInput, {
    defaultValues: { name, airport },
    async onSubmit(values, changed) {
      await saveRecord('/receivers/:id', id, !isNew)(values, changed);
      onSaved(isNew ? (await write('POST /receivers/:id/token', { params })).token : undefined);
    },
  });
  return (
    <FormSheet form={form} title={t(isNew ? 'add' : 'edit')} onClose={onClose}>
      <TextField control={form.control} name="name" label={t('name')} />
      <AirportField control={form.control} name="airport" label={t('airport')} hint={t('airportHint')} />
    </FormSheet>
  );
}
