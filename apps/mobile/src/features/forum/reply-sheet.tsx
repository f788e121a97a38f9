import { replyInput, type Reply } from '@spotter/domain/forum/endpoints';
import { useState } from 'react';
import { newId } from '@/platform/new-id';
import { useApiMutation } from '@/platform/queries';
import { toast } from '@/platform/toast';
import { TextField } from '@/ui/field';
import { SubmitButton, useForm } from '@/ui/form';
import { Sheet } from '@/ui/sheet';
import { useCommonTexts } from '@/ui/texts';
import { THREAD_VIEWS } from './queries';
import { useTexts } from './texts';
import { useImage } from './use-image';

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
  const save = useApiMutation('PUT /replies/:id', {
    invalidates: ['GET /threads/:id/replies', ...THREAD_VIEWS],
    onError: false,
  });
  const form = useForm(replyInput, {
    defaultValues: { threadId, body: reply?.body ?? '', imageId: reply?.image?.id ?? null },
    async onSubmit(body) {
      await save.mutateAsync({ params: { id }, body });
      onClose();
      toast.success(reply ? common('saved') : t('replySent'));
    },
  });
  const image = useImage(reply?.image ?? null, (imageId) =>
    form.setValue('imageId', imageId, { shouldDirty: true }),
  );
  return (
    <Sheet title={t('reply')} dirty={form.formState.isDirty} onClose={onClose}>
      <TextField control={form.control} name="body" label={t('yourReply')} multiline autoFocus />
      {image.field}
      <SubmitButton form={form} label={reply ? common('save') : t('sendReply')} disabled={image.uploading} />
    </Sheet>
  );
}
