import type { Attachment } from '@spotter/domain/attachments/attachment';
import { pictureUrl } from '@spotter/domain/attachments/files';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import X from 'lucide-react-native/icons/x';
import { useEffect, useEffectEvent } from 'react';
import { Button } from '@/ui/controls/button';
import { IconButton } from '@/ui/controls/icon-button';
import { Labelled, type LabelProps } from '@/ui/forms/input';
import { HStack, VStack } from '@/ui/layout/stack';
import { Photo } from '@/ui/pictures/photo';
import { useCommonTexts } from '@/ui/texts';
import type { Attachable, Purpose } from '../keep-attachment';
import { LocalPicture } from '../local-picture';
import { useTexts } from '../texts';
import { UploadStatus } from '../upload-status';
import { useAttachment } from '../use-attachment';

interface AttachmentFieldProps extends LabelProps {
  purpose: Purpose;
  value: Pick<Attachment, 'baseUrl' | 'thumbhash'> | null;
  onChange: (attachment: Attachment | null) => void;
  /** Names the file for as long as it is on its way. */
  onUnsentChange?: (file: Attachable | undefined) => void;
}

const THUMBNAIL = { width: 96, height: 72 };

export function AttachmentField({
  purpose,
  value,
  onChange,
  onUnsentChange,
  ...label
}: AttachmentFieldProps) {
  const t = useTexts();
  const common = useCommonTexts();
  const { busy, file, preview, item, pick, cancel } = useAttachment(purpose, onChange);
  const report = useEffectEvent((unsent?: Attachable) => onUnsentChange?.(unsent));
  useEffect(() => {
    report(file);
  }, [file]);

  return (
    <Labelled {...label}>
      <HStack gap="md">
        {preview && <LocalPicture media={preview} style={THUMBNAIL} />}
        {!busy && value && (
          <Photo
            {...THUMBNAIL}
            radius="thumbnail"
            uri={pictureUrl(value, 'thumb')}
            thumbhash={value.thumbhash}
            alt={label.label}
          />
        )}
        <VStack grow>
          {item && <UploadStatus item={item} />}
          {!busy && (
            <Button
              variant="secondary"
              icon={ImagePlus}
              label={t(value ? 'replace' : purpose === 'lounge' ? 'chooseVideo' : 'choosePhoto')}
              onPress={() => pick()}
            />
          )}
        </VStack>
        {(busy || value) && (
          <IconButton
            icon={X}
            label={`${common(busy ? 'cancel' : 'remove')}: ${label.label}`}
            onPress={busy ? cancel : () => onChange(null)}
          />
        )}
      </HStack>
    </Labelled>
  );
}
