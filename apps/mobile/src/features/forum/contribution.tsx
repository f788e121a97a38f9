import type { Reply } from '@spotter/domain/forum/endpoints';
import { dotted } from '@spotter/domain/text/dotted';
import { AttachmentView } from '@/features/attachments';
import { WithheldBadge } from '@/features/moderation';
import { useFormat } from '@/platform/language/format';
import { MoreButton } from '@/ui/controls/more-button';
import { HStack, VStack } from '@/ui/layout/stack';
import { Row } from '@/ui/lists/row';
import { Avatar } from '@/ui/pictures/avatar';
import { LinkedText } from '@/ui/text/linked-text';
import { Text } from '@/ui/text/text';
import { useTexts } from './texts';

/** A topic's opening text, or a reply. */
export function Contribution({ item, onMenu }: { item: Reply; onMenu: () => void }) {
  const t = useTexts();
  const format = useFormat();
  const { author, body, image } = item;
  const menu = <MoreButton onPress={onMenu} />;
  if (!author) {
    return (
      <HStack justify="space-between">
        <Text variant="caption" color="muted">
          {format.relative(item.createdAt)}
        </Text>
        {menu}
      </HStack>
    );
  }
  return (
    <VStack gap="none">
      <Row
        href={`/member/${author.id}`}
        leading={<Avatar member={author} size={36} />}
        title={author.displayName}
        subtitle={dotted(format.relative(item.createdAt), item.editedAt && t('edited'))}
        trailing={false}
        action={menu}
      />
      <VStack gap="sm">
        {item.withheld && <WithheldBadge />}
        {!!body && <LinkedText selectable>{body}</LinkedText>}
        {image && <AttachmentView attachment={image} />}
      </VStack>
    </VStack>
  );
}
