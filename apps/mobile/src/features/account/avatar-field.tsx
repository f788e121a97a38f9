import { pictureUrl } from '@spotter/domain/attachments/files';
import Camera from 'lucide-react-native/icons/camera';
import { useState } from 'react';
import { UploadStatus, useAttachment } from '@/features/attachments';
import { useMe } from '@/platform/session/me';
import { Button } from '@/ui/controls/button';
import { HStack, VStack } from '@/ui/layout/stack';
import { Avatar } from '@/ui/pictures/avatar';
import { useCommonTexts } from '@/ui/texts';
import { useLayout } from '@/ui/theme/theme';
import { useTexts } from './texts';

export function useAvatarChoice(onChange: (avatarId: string | null) => void) {
  const [url, setUrl] = useState(useMe().avatarUrl);
  const upload = useAttachment('avatar', (attachment) => {
    setUrl(pictureUrl(attachment, 'thumb'));
    onChange(attachment.id);
  });
  function remove() {
    setUrl(null);
    onChange(null);
  }
  return { ...upload, url, remove };
}

export function AvatarField({ choice }: { choice: ReturnType<typeof useAvatarChoice> }) {
  const t = useTexts();
  const common = useCommonTexts();
  const { displayName } = useMe();
  const { largeText } = useLayout();
  return (
    <HStack gap="lg" wrap={largeText}>
      <Avatar member={{ displayName, avatarUrl: choice.url }} size={88} />
      {choice.busy ? (
        <VStack grow gap="none">
          {choice.item && <UploadStatus item={choice.item} />}
          <Button variant="text" label={common('cancel')} onPress={choice.cancel} />
        </VStack>
      ) : (
        <HStack grow={!largeText} wrap gap="lg">
          <Button
            compact
            variant="secondary"
            icon={Camera}
            label={t('changeAvatar')}
            onPress={() => choice.pick()}
          />
          {!!choice.url && <Button variant="text" label={common('remove')} onPress={choice.remove} />}
        </HStack>
      )}
    </HStack>
  );
}
