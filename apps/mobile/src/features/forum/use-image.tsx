import type { Attachment } from '@spotter/domain/attachments/attachment';
import { useState } from 'react';
import { AttachmentField } from '@/features/attachments';
import { useTexts } from './texts';

/** The image field of a topic's or a reply's form. */
export function useImage(initial: Attachment | null, onChange: (id: string | null) => void) {
  const t = useTexts();
  const [image, setImage] = useState(initial);
  const [uploading, setUploading] = useState(false);
  function change(picked: Attachment | null) {
    setImage(picked);
    onChange(picked?.id ?? null);
  }
  const field = (
    <AttachmentField
      purpose="forum"
      label={t('image')}
      value={image}
      onChange={change}
      onBusyChange={setUploading}
    />
  );
  return { field, uploading };
}
