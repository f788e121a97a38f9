import { decisionInput } from '@spotter/domain/moderation/endpoints';
import { useApiMutation } from '@/platform/data/queries';
import { TextField } from '@/ui/forms/field';
import { useForm } from '@/ui/forms/form';
import { FormSheet } from '@/ui/forms/form-sheet';
import { useCaseTexts } from './case-texts';

export interface Decision {
  /** A case, or a member's account. */
  about: 'case' | 'member';
  id: string;
  decision: 'removed' | 'cleared';
  /** The verb on the button. */
  label: string;
  /** Whose account it is about. */
  name?: string | null;
}

const ENDPOINTS = {
  case: 'PUT /admin/cases/:id/decision',
  member: 'PUT /admin/members/:id/suspension',
} as const;

export function DecisionSheet({
  about,
  id,
  decision,
  label,
  name,
  onClose,
}: Decision & { onClose: () => void }) {
  const t = useCaseTexts();
  const decide = useApiMutation(ENDPOINTS[about], {
    onSuccess: onClose,
    onError: false,
  });
  const form = useForm(decisionInput, {
    defaultValues: { decision, reason: '' },
    onSubmit: (body) => decide.mutateAsync({ params: { id }, body }),
  });
  return (
    <FormSheet
      form={form}
      title={name ? `${label}: ${name}` : label}
      submit={{ label, variant: decision === 'removed' ? 'danger' : 'primary' }}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="reason"
        label={t('reason')}
        hint={t('reasonHint')}
        multiline
        autoFocus
      />
    </FormSheet>
  );
}
