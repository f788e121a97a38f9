import type { Attachment } from '@spotter/domain/attachments/attachment';
import { useState } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import type { Bound } from '@/ui/forms/field';
import type { Attachable, Purpose } from '../keep-attachment';
import { AttachmentField } from './attachment-field';

interface ImageFieldOptions<Values extends FieldValues> extends Bound<Values> {
  purpose: Purpose;
  label: string;
  initial: Attachment | null | undefined;
}

/** A form's picture, whose id is the value of `name`. Hold the save button while it is `uploading`, or send the `unsent` file later. */
export function useImageField<Values extends FieldValues>(options: ImageFieldOptions<Values>) {
  const { control, name, initial = null, ...props } = options;
  const { onChange } = useController({ control, name }).field;
  const [image, setImage] = useState(initial);
  const [unsent, setUnsent] = useState<Attachable>();

  function change(picked: Attachment | null) {
    setImage(picked);
    onChange(picked?.id ?? null);
  }

  const field = <AttachmentField {...props} value={image} onChange={change} onUnsentChange={setUnsent} />;
  return { field, unsent, uploading: !!unsent };
}
