import CircleCheck from 'lucide-react-native/icons/circle-check';
import Trash from 'lucide-react-native/icons/trash';
import { usePreferences } from '@/platform/device/preferences';
import { useFormat } from '@/platform/language/format';
import { discard, isUndo, useOutbox, type OutboxItem } from '@/platform/outbox';
import { IconButton } from '@/ui/controls/icon-button';
import { Switch } from '@/ui/controls/switch';
import { Card } from '@/ui/layout/card';
import { Screen } from '@/ui/layout/screen';
import { Section } from '@/ui/layout/section';
import { HStack, VStack } from '@/ui/layout/stack';
import { Row } from '@/ui/lists/row';
import { confirm } from '@/ui/overlays/dialogs';
import { EmptyState } from '@/ui/status/state-view';
import { Text } from '@/ui/text/text';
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
        {!isUndo(item) && (
          <IconButton icon={Trash} label={`${common('discard')}: ${label}`} onPress={askToDiscard} />
        )}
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
