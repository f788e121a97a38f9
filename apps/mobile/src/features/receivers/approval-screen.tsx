import type { Receiver } from '@spotter/domain/receivers/receiver';
import RadioTower from 'lucide-react-native/icons/radio-tower';
import { useApiMutation, useApiQuery } from '@/platform/data/queries';
import { Button } from '@/ui/controls/button';
import { Card } from '@/ui/layout/card';
import { Screen } from '@/ui/layout/screen';
import { HStack, VStack } from '@/ui/layout/stack';
import { confirm } from '@/ui/overlays/dialogs';
import { Notice } from '@/ui/status/notice';
import { StateView } from '@/ui/status/state-view';
import { ReceiverRow } from './receiver-row';
import { useTexts } from './texts';

/** Honest receivers stay below this: one alone hears an aircraft now and then. */
const SUSPECT_SHARE = 0.05;

function ReceiverCard({ receiver }: { receiver: Receiver & { ownerName: string } }) {
  const t = useTexts();
  const { id, name, state, doubted, ownerName } = receiver;
  const approve = useApiMutation('PUT /admin/receivers/:id/approval');
  const revoke = useApiMutation('DELETE /admin/receivers/:id/approval');

  async function askToRevoke() {
    const question = {
      title: t('revokeQuestion', { name }),
      message: t('revokeEffect'),
      action: t('revoke'),
      danger: true,
    };
    if (await confirm(question)) revoke.mutate({ params: { id } });
  }

  return (
    <Card>
      <ReceiverRow receiver={receiver} owner={ownerName} />
      {doubted >= SUSPECT_SHARE && (
        <Notice compact tone="danger" text={t('doubted', { percent: Math.round(doubted * 100) })} />
      )}
      <HStack wrap>
        {state !== 'revoked' && (
          <Button
            grow
            compact
            variant="secondary"
            label={t('revoke')}
            loading={revoke.isPending}
            onPress={askToRevoke}
          />
        )}
        {state !== 'approved' && (
          <Button
            grow
            compact
            label={t('approve')}
            loading={approve.isPending}
            onPress={() => approve.mutate({ params: { id } })}
          />
        )}
      </HStack>
    </Card>
  );
}

export function ApprovalScreen() {
  const t = useTexts();
  const receivers = useApiQuery('GET /admin/receivers', {}, { persist: false });
  return (
    <Screen title={t('title')} onRefresh={receivers.refetch}>
      <StateView
        query={receivers}
        empty={{
          icon: RadioTower,
          text: t('noReceivers'),
          action: { label: t('toCoverage'), href: '/receivers' },
        }}
      >
        {(all) => (
          <VStack>
            {all.map((receiver) => (
              <ReceiverCard key={receiver.id} receiver={receiver} />
            ))}
          </VStack>
        )}
      </StateView>
    </Screen>
  );
}
