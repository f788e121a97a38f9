import type { Attachment } from '@spotter/domain/attachments/attachment';
import { useEffect, useEffectEvent, useState } from 'react';
import { toast } from '@/platform/device/toast';
import type { MediaKind } from '@/platform/media/types';
import type { Previewable } from '@/platform/media/use-preview';
import { discard, enqueue, onSent, useOutbox } from '@/platform/outbox';
import { api } from '@/platform/server/api';
import { attachmentUpload, pickAttachment, type Attachable, type Purpose } from './keep-attachment';

/** Picks and uploads one file for a form, and calls `onReady` once it is processed. Leaving the form cancels it. */
export function useAttachment(purpose: Purpose, onReady: (attachment: Attachment) => void) {
  const [current, setCurrent] = useState<{ file: Attachable; preview?: Previewable }>();
  const id = current?.file.id;
  const [item] = useOutbox(`attachment:${id}`);

  const finish = useEffectEvent((attachment: Attachment) => {
    setCurrent(undefined);
    onReady(attachment);
  });

  useEffect(() => {
    if (!id) return;
    let isSent = false;
    const stop = onSent((sent, answer) => {
      if (sent.id !== id) return;
      isSent = true;
      if (answer) finish(answer as Attachment);
      else api('GET /attachments/:id', { params: { id } }).then(finish, toast.error);
    });
    return () => {
      stop();
      if (!isSent) void discard(id);
    };
  }, [id]);

  async function upload(file: Attachable, preview?: Previewable) {
    setCurrent({ file, preview });
    try {
      await enqueue({
        id: file.id,
        lane: `attachment:${file.id}`,
        uploads: [await attachmentUpload(purpose, file)],
      });
    } catch (error) {
      setCurrent(undefined);
      toast.error(error);
    }
  }

  return {
    /** True from the pick until the file is ready or cancelled. A form should not be sent meanwhile. */
    busy: current !== undefined,
    file: current?.file,
    preview: current?.preview,
    item,
    upload,
    async pick(kinds?: MediaKind[]) {
      const picked = await pickAttachment(purpose, kinds);
      if (picked) await upload(picked, picked);
    },
    cancel: () => setCurrent(undefined),
  };
}
