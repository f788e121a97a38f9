import { replyInput, type Reply } from '@spotter/domain/forum/endpoints';
import { useState } from 'react';
import { useImageField } from '@/features/attachments/image-field';
import { newId } from '@/platform/data/new-id';
import { saveRecord } from '@/platform/data/queries';
import { toast } from '@/platform/device/toast';
import { TextField } from '@/ui/forms/field';
import { useForm } from '@/ui/forms/form';
import { FormSheet } from '@/ui/forms/form-sheet';
import { useCommonTexts } from '@/ui/texts';
import { useTexts } from './texts';

export function ReplySheet({
  threadId,
  reply,
  onClose,
}: {
  threadId: string;
  reply?: Reply;
  onClose: () => void;
}) {
  const t = useTexts();
  const common = useCommonTexts();
  const [id] = useState(() => reply?.id ?? newId());
  const save = saveRecord('/replies/:id', id, !!reply);
  const form = useForm(replyInput, {
    defaultValues: { threadId, body: reply?.body ?? '', imageId: reply?.image?.id ?? null },
    async onSubmit(body, changed) {
      await save(body, changed);
      onClose();
      toast.success(reply ? common('saved') : t('replySent'));
    },
  });
  const image = useImageField({
    control: form.control,
    name: 'imageId',
    purpose: 'forum',
    label: t('image'),
    initial: reply?.image,
  });
  return (
    <FormSheet
      form={form}
      title={t('reply')}
      submit={{ label: reply ? common('save') : t('sendReply'), disabled: image.uploading }}
      onClose={onClose}
    >
      <TextField control={form.control} name="body" label={t('yourReply')} multiline autoFocus />
      {image.field}
    </FormSheet>
  );
}
