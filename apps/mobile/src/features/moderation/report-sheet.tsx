import { reportInput, reportReason, type TargetType } from '@spotter/domain/moderation/report';
import { useWatch } from 'react-hook-form';
import { write } from '@/platform/data/queries';
import { toast } from '@/platform/device/toast';
import { optionsOf } from '@/ui/controls/segmented';
import { TextField } from '@/ui/forms/field';
import { SubmitButton, useForm } from '@/ui/forms/form';
import { RadioField } from '@/ui/forms/radio-field';
import { Sheet } from '@/ui/overlays/sheet';
import { useReportTexts } from './report-texts';

interface ReportSheetProps {
  targetType: TargetType;
  targetId: string;
  onClose: () => void;
}

export default function ReportSheet({ onClose, ...target }: ReportSheetProps) {
  const t = useReportTexts();
  const form = useForm(reportInput, {
    defaultValues: { ...target, note: '' },
    async onSubmit(body) {
      const { queued } = await write('POST /reports', { body });
      onClose();
      if (queued) toast.success(t('sent'));
      else toast.info(t('decided'));
    },
  });
  const note = useWatch({ control: form.control, name: 'note' });
  const reasons = optionsOf(reportReason.options, t);
  return (
    <Sheet
      title={t('title')}
      dirty={!!note}
      onClose={onClose}
      footer={<SubmitButton form={form} label={t('send')} />}
    >
      <RadioField control={form.control} name="reason" label={t('title')} hideLabel options={reasons} />
      <TextField control={form.control} name="note" label={t('note')} hint={t('anonymous')} multiline />
    </Sheet>
  );
}
