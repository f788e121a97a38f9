import { UploadStatus } from '@/features/attachments';
import { toast } from '@/platform/device/toast';
import { discard, retry, useStatusText, type OutboxItem } from '@/platform/outbox';
import { reconnect } from '@/platform/server/online';
import { Button } from '@/ui/controls/button';
import { Bubble } from '@/ui/layout/bubble';
import { HStack } from '@/ui/layout/stack';
import { Text } from '@/ui/text/text';
import { useCommonTexts } from '@/ui/texts';
import { useTexts } from '../texts';

/** The outbox keeps trying while the server is slow or down, but the writer should know at once. */
function isStuck({ failed, status, waitsFor, error, uploads }: OutboxItem) {
  const showsProgress = uploads && status !== 'waiting';
  return failed || (!showsProgress && (waitsFor ? waitsFor === 'network' : !!error));
}

async function tryAgain({ id, waitsFor }: OutboxItem) {
  if (waitsFor && !(await reconnect())) return toast.error({ code: 'offline' });
  await retry(id);
}

export function PendingRow({ item }: { item: OutboxItem<string> }) {
  const t = useTexts();
  const common = useCommonTexts();
  const status = useStatusText()(item);
  const stuck = isStuck(item);
  const waiting = item.waitsFor ? status : t('keepsTrying');
  return (
    <Bubble own wide={!!item.uploads}>
      <Text>{item.meta}</Text>
      {stuck ? (
        <Text variant="caption" color="danger">
          {item.failed ? status : `${t('notSent')}. ${waiting}.`}
        </Text>
      ) : (
        <UploadStatus item={item} />
      )}
      {(stuck || item.uploads) && (
        <HStack wrap gap="lg" justify="flex-end" style={{ rowGap: 0 }}>
          <Button variant="text" label={common('discard')} onPress={() => discard(item.id)} />
          {stuck && (
            <Button
              variant="text"
              label={common('retry')}
              onPress={() => tryAgain(item)}
              style={{ flexShrink: 1 }}
            />
          )}
        </HStack>
      )}
    </Bubble>
  );
}
