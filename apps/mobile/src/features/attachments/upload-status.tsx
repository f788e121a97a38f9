import { filesOf, retry, useStatusText, type OutboxItem } from '@/platform/outbox';
import { Button } from '@/ui/controls/button';
import { VStack } from '@/ui/layout/stack';
import { ProgressBar } from '@/ui/status/progress-bar';
import { Text } from '@/ui/text/text';
import { useCommonTexts } from '@/ui/texts';

/** What an outbox item is waiting for, a bar over all its files, and a retry once it has failed. */
export function UploadStatus({ item }: { item: OutboxItem }) {
  const t = useCommonTexts();
  const status = useStatusText()(item);
  const failed = item.status === 'failed';
  const files = filesOf(item);
  const sum = (values: number[]) => values.reduce((total, value) => total + value, 0);
  const share = sum(Object.values(item.sentBytes)) / sum(files.map(({ bytes }) => bytes));
  return (
    <VStack gap="xs">
      <Text variant="caption" color={failed ? 'danger' : 'muted'} aria-live="polite">
        {status}
      </Text>
      {!failed && files.length > 0 && <ProgressBar label={status} share={share} />}
      {failed && (
        <Button
          variant="text"
          label={t('retry')}
          onPress={() => retry(item.id)}
          style={{ alignSelf: 'flex-start' }}
        />
      )}
    </VStack>
  );
}
