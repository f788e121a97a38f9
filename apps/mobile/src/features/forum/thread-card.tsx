import { pictureUrl } from '@spotter/domain/attachments/files';
import type { Thread } from '@spotter/domain/forum/endpoints';
import { dotted } from '@spotter/domain/text/dotted';
import { StyleSheet } from 'react-native';
import { useFormat } from '@/platform/language/format';
import { Touchable } from '@/ui/controls/touchable';
import { Card } from '@/ui/layout/card';
import { VStack } from '@/ui/layout/stack';
import { Photo } from '@/ui/pictures/photo';
import { Text } from '@/ui/text/text';
import { space } from '@/ui/theme/tokens';
import { useCategories } from './queries';
import { useTexts } from './texts';
import { ThreadFigures } from './thread-figures';

export function ThreadCard({ thread, label }: { thread: Thread; label?: string }) {
  const t = useTexts();
  const format = useFormat();
  const category = useCategories().find(({ value }) => value === thread.categoryId);
  return (
    <Card style={styles.card}>
      <Touchable href={`/thread/${thread.id}`} style={styles.link}>
        <VStack grow gap="xs">
          <Text variant="label" strong color="accent">
            {dotted(label, category?.label)}
          </Text>
          <Text variant="headline">{thread.title || t('deletedTopic')}</Text>
          {!!thread.body && (
            <Text color="muted" numberOfLines={2}>
              {thread.body}
            </Text>
          )}
          <Text variant="caption" color="muted">
            {dotted(thread.author?.displayName, format.relative(thread.createdAt))}
          </Text>
        </VStack>
        {thread.image && (
          <Photo
            uri={pictureUrl(thread.image, 'thumb')}
            thumbhash={thread.image.thumbhash}
            width={72}
            height={72}
            radius="thumbnail"
          />
        )}
      </Touchable>
      <ThreadFigures thread={thread} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingBottom: space.xs },
  link: { flexDirection: 'row', gap: space.md },
});
