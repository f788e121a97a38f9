import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import Upload from 'lucide-react-native/icons/upload';
import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';
import { toast } from '@/platform/device/toast';
import { retry, useOutbox, useStatusText, type OutboxItem } from '@/platform/outbox';
import { Button } from '@/ui/controls/button';
import { IconButton } from '@/ui/controls/icon-button';
import { Card } from '@/ui/layout/card';
import { HStack, VStack } from '@/ui/layout/stack';
import { Icon } from '@/ui/pictures/icon';
import { ProgressBar } from '@/ui/status/progress-bar';
import { Text } from '@/ui/text/text';
import { useCommonTexts } from '@/ui/texts';
import { palettes, space } from '@/ui/theme/tokens';
import { uploadOf, type Draft } from './draft';
import { draftFormat } from './draft-format';
import { DraftPicture } from './draft-picture';
import { POST_LANES, reopen } from './publish';
import { useTexts } from './texts';

const ICONS = { waiting: Clock, sending: Upload, processing: Upload, failed: CircleAlert };

function PendingPost({ item }: { item: OutboxItem<Draft> }) {
  const t = useTexts();
  const common = useCommonTexts();
  const statusText = useStatusText();
  const { status } = item;
  const draft = draftFormat.upgrade(item.meta);
  const color = status === 'failed' ? 'danger' : 'muted';
  const openDraft = () => reopen(draft).catch(toast.error);

  return (
    <Card testID="pending-post" style={styles.card}>
      <HStack>
        <VStack grow gap="none">
          <Text variant="headline" numberOfLines={1}>
            {item.label}
          </Text>
          <HStack gap="xs">
            <Icon icon={ICONS[status]} color={color} size={14} />
            <Text variant="caption" color={color} aria-live="polite" style={styles.status}>
              {statusText(item)}
            </Text>
          </HStack>
        </VStack>
        {status !== 'failed' && <IconButton icon={X} color="muted" label={t('stop')} onPress={openDraft} />}
      </HStack>
      <HStack>
        {draft.files.map((file, index) => {
          const { id, bytes } = uploadOf(file);
          return (
            <VStack key={id} gap="xs" style={styles.file}>
              <DraftPicture file={file} style={styles.picture}>
                {item.failed && item.refusedFiles?.includes(id) && (
                  <View
                    role="img"
                    aria-label={t('refusedFile', { number: index + 1 })}
                    style={styles.refused}
                  >
                    <Icon icon={CircleAlert} color="onPhoto" />
                  </View>
                )}
              </DraftPicture>
              <ProgressBar
                label={t('file', { number: index + 1, total: draft.files.length })}
                share={(item.sentBytes[id] ?? 0) / bytes}
              />
            </VStack>
          );
        })}
      </HStack>
      {status === 'failed' && (
        <HStack wrap>
          <Button grow compact variant="secondary" label={t('toDraft')} onPress={openDraft} />
          <Button grow compact label={common('retry')} onPress={() => retry(item.id)} />
        </HStack>
      )}
    </Card>
  );
}

/** The member's posts that are still on their way, newest first. */
export function PendingPosts() {
  return [...useOutbox<Draft>(POST_LANES)].reverse().map((item) => <PendingPost key={item.id} item={item} />);
}

const styles = StyleSheet.create({
  card: { padding: space.md },
  status: { flexShrink: 1 },
  file: { flex: 1, maxWidth: 96 },
  picture: { aspectRatio: 4 / 3 },
  refused: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: palettes.dark.overPhoto,
  },
});
