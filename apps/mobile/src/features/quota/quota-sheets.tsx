import type { MemberStorage } from '@spotter/domain/quota/endpoints';
import { typedGigabytes, typedQuota } from '@spotter/domain/quota/quota';
import { z } from 'zod';
import { write } from '@/platform/data/queries';
import { useFormat } from '@/platform/language/format';
import { TextField } from '@/ui/forms/field';
import { useForm } from '@/ui/forms/form';
import { FormSheet } from '@/ui/forms/form-sheet';
import { useTexts } from './texts';

const defaultQuota = z.object({ quotaBytes: typedQuota });
const ownQuota = z.object({
  quotaBytes: z
    .string()
    .transform((text) => text.trim() || null)
    .pipe(typedQuota.nullable()),
});

interface QuotaSheetProps {
  defaultBytes: number;
  onClose: () => void;
}

export function DefaultQuotaSheet({ defaultBytes, onClose }: QuotaSheetProps) {
  const t = useTexts();
  const form = useForm(defaultQuota, {
    defaultValues: { quotaBytes: typedGigabytes(defaultBytes) },
    onSubmit: (body) => write('PUT /admin/storage', { body }).then(onClose),
  });
  return (
    <FormSheet form={form} title={t('everyone')} onClose={onClose}>
      <TextField
        control={form.control}
        name="quotaBytes"
        label={t('gigabytes')}
        hint={t('nothingIsDeleted')}
        inputMode="decimal"
      />
    </FormSheet>
  );
}

export function OwnQuotaSheet({
  member,
  defaultBytes,
  onClose,
}: QuotaSheetProps & { member: MemberStorage }) {
  const t = useTexts();
  const { id, displayName, ownQuotaBytes } = member;
  const hint = t('emptyForEveryones', { quota: useFormat().bytes(defaultBytes) });
  const form = useForm(ownQuota, {
    defaultValues: { quotaBytes: ownQuotaBytes === null ? '' : typedGigabytes(ownQuotaBytes) },
    onSubmit: (body) => write('PUT /admin/storage/members/:id', { params: { id }, body }).then(onClose),
  });
  return (
    <FormSheet form={form} title={t('quotaOf', { name: displayName })} onClose={onClose}>
      <TextField
        control={form.control}
        name="quotaBytes"
        label={t('gigabytes')}
        hint={hint}
        inputMode="decimal"
      />
    </FormSheet>
  );
}
