import CircleCheck from 'lucide-react-native/icons/circle-check';
import Trash from 'lucide-react-native/icons/trash';
import { useFormat } from '@/platform/format';
import { discard, useOutbox, type OutboxItem } from '@/platform/outbox';
import { usePreferences } from '@/platform/preferences';
import { Card } from '@/ui/card';
import { confirm } from '@/ui/dialogs';
import { IconButton } from '@/ui/icon-button';
import { Row } from '@/ui/row';
import { Screen } from '@/ui/screen';
import { Section } from '@/ui/section';
import { HStack, VStack } from '@/ui/stack';
import { EmptyState } from '@/ui/state-view';
import { Switch } from '@/ui/switch';
import { Text } from '@/ui/text';
import { useCommonTexts } from '@/ui/texts';
import { useTexts } from './texts';
import { UploadStatus } from './upload-status';

function UnsentItem({ item }: { item: OutboxItem }) {
  const t = useTexts();
  const common = useCommonTexts();
  const format = useFormat();
  const label = item.label ?? t(item.uploads ? 'file' : 'change');

  async function askToDiscard() {
    const question = {
      title: t('discardTitle'),
      message: t('discardMessage'),
      action: common('discard'),
      danger: true,
    };
    if (await confirm(question)) await discard(item.id);
  }

  return (
    <Card>
      <HStack>
        <VStack grow gap="xs">
          <Text strong numberOfLines={2}>
            {label} <Text color="muted">· {format.relative(item.createdAt)}</Text>
          </Text>
          <UploadStatus item={item} />
        </VStack>
        <IconButton icon={Trash} label={`${common('discard')}: ${label}`} onPress={askToDiscard} />
      </HStack>
    </Card>
  );
}

export function UploadsScreen() {
  const t = useTexts();
  const items = useOutbox();
  const wifiOnly = usePreferences((preferences) => preferences.wifiOnly);
  return (
    <Screen title={t('uploads')} width="form">
      <Card list>
        <Row
          title={t('wifiOnly')}
          subtitle={t('wifiOnlyHint')}
          action={
            <Switch
              label={t('wifiOnly')}
              value={wifiOnly}
              onChange={(on) => usePreferences.setState({ wifiOnly: on })}
            />
          }
        />
      </Card>
      {items.length === 0 ? (
        <EmptyState icon={CircleCheck} text={t('allSent')} />
      ) : (
        <Section title={t('outbox')}>
          {items.map((item) => (
            <UnsentItem key={item.id} item={item} />
          ))}
        </Section>
      )}
    </Screen>
  );
}
