import { showChanged } from '@spotter/domain/lounge/broadcasts';
import Film from 'lucide-react-native/icons/film';
import Music from 'lucide-react-native/icons/music';
import Trash from 'lucide-react-native/icons/trash';
import { attachmentUpload, UploadStatus } from '@/features/attachments';
import { newId } from '@/platform/data/new-id';
import { invalidate, useApiMutation, useApiQuery } from '@/platform/data/queries';
import { pickFile } from '@/platform/device/files';
import { toast } from '@/platform/device/toast';
import { queueWrite, useOutbox } from '@/platform/outbox';
import { useBroadcast } from '@/platform/server/broadcasts';
import { Button } from '@/ui/controls/button';
import { IconButton } from '@/ui/controls/icon-button';
import { Card } from '@/ui/layout/card';
import { Screen } from '@/ui/layout/screen';
import { HStack, VStack } from '@/ui/layout/stack';
import { Row } from '@/ui/lists/row';
import { confirm } from '@/ui/overlays/dialogs';
import { StateView } from '@/ui/status/state-view';
import { Text } from '@/ui/text/text';
import { useCommonTexts } from '@/ui/texts';
import { useTexts } from './texts';

const ITEMS = 'GET /admin/lounge/items';

async function upload(kind: 'video' | 'audio') {
  const picked = await pickFile();
  if (!picked) return;
  const attachmentId = newId();
  const title = picked.name.replace(/(.)\.\w+$/, '$1').slice(0, 120);
  const uploads = [await attachmentUpload('lounge', { id: attachmentId, kind, file: picked.file })];
  await queueWrite(
    'PUT /admin/lounge/items/:id',
    { params: { id: newId() }, body: { attachmentId, title } },
    { label: title, uploads },
  );
}

export function ContentScreen() {
  const t = useTexts();
  const common = useCommonTexts();
  const items = useApiQuery(ITEMS, {}, { staleTime: 0 });
  const uploads = useOutbox('lounge');
  const remove = useApiMutation('DELETE /admin/lounge/items/:id');
  useBroadcast(showChanged, () => invalidate(ITEMS), 'lounge');

  async function askAndRemove(id: string, title: string) {
    if (await confirm({ title: `${t('remove', { title })}?`, action: common('remove'), danger: true }))
      remove.mutate({ params: { id } });
  }

  return (
    <Screen
      title={t('content')}
      footer={<Button variant="secondary" label={t('openLounge')} href="/lounge" />}
    >
      <Text color="muted">{t('contentHint')}</Text>
      <HStack wrap>
        <Button grow icon={Film} label={t('addVideo')} onPress={() => upload('video').catch(toast.error)} />
        <Button grow icon={Music} label={t('addMusic')} onPress={() => upload('audio').catch(toast.error)} />
      </HStack>
      {uploads.map((item) => (
        <VStack key={item.id} gap="xs">
          <Text strong>{item.label}</Text>
          <UploadStatus item={item} />
        </VStack>
      ))}
      <StateView query={items} empty={{ icon: Music, text: t('noContent') }}>
        {(all) => (
          <Card list>
            {all.map(({ id, title, kind, mixed }) => (
              <Row
                key={id}
                icon={kind === 'video' ? Film : Music}
                title={title}
                subtitle={mixed ? t(kind === 'video' ? 'video' : 'music') : t('mixing')}
                action={
                  <IconButton
                    icon={Trash}
                    label={t('remove', { title })}
                    onPress={() => askAndRemove(id, title)}
                  />
                }
              />
            ))}
          </Card>
        )}
      </StateView>
    </Screen>
  );
}
