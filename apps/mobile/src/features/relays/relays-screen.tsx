import type { Relay } from '@spotter/domain/relays/relay';
import { dotted } from '@spotter/domain/text/dotted';
import Plus from 'lucide-react-native/icons/plus';
import Unplug from 'lucide-react-native/icons/unplug';
import { useState } from 'react';
import { useApiMutation, useApiQuery } from '@/platform/data/queries';
import { useFormat } from '@/platform/language/format';
import { IconButton } from '@/ui/controls/icon-button';
import { Card } from '@/ui/layout/card';
import { Screen } from '@/ui/layout/screen';
import { Row } from '@/ui/lists/row';
import { confirm } from '@/ui/overlays/dialogs';
import { Badge } from '@/ui/status/badge';
import { StateView } from '@/ui/status/state-view';
import { Text } from '@/ui/text/text';
import { ConnectSheet } from './connect-sheet';
import { useTexts } from './texts';

/** Often enough to see the first message go out. */
const REFRESH_MS = 3000;

function RelayRow({ relay: { id, airport, vendor, target, sentAt, problem } }: { relay: Relay }) {
  const t = useTexts();
  const format = useFormat();
  const remove = useApiMutation('DELETE /admin/relays/:id');
  const standing = sentAt ? t('sent', { when: format.relative(sentAt) }) : t('waiting');

  async function disconnect() {
    const question = {
      title: t('disconnectTitle'),
      message: t('disconnectText'),
      action: t('disconnect'),
      danger: true,
    };
    if (await confirm(question)) remove.mutate({ params: { id } });
  }

  return (
    <Row
      leading={
        <Text variant="section" mono>
          {airport}
        </Text>
      }
      title={t(vendor)}
      badge={problem && <Badge tone="danger" label={t('failing')} />}
      subtitle={dotted(target, problem ? t(problem) : standing)}
      action={<IconButton icon={Unplug} label={t('disconnect')} onPress={disconnect} />}
    />
  );
}

export function RelaysScreen() {
  const t = useTexts();
  const [adding, setAdding] = useState(false);
  const relays = useApiQuery('GET /admin/relays', undefined, { persist: false, refetchInterval: REFRESH_MS });
  const add = { label: t('add'), onPress: () => setAdding(true) };
  return (
    <Screen title={t('title')} actions={!!relays.data?.length && <IconButton icon={Plus} {...add} />}>
      <Text color="muted">{t('about')}</Text>
      <StateView query={relays} empty={{ text: t('none'), action: add }}>
        {(all) => (
          <Card list>
            {all.map((relay) => (
              <RelayRow key={relay.id} relay={relay} />
            ))}
          </Card>
        )}
      </StateView>
      {adding && <ConnectSheet onClose={() => setAdding(false)} />}
    </Screen>
  );
}
