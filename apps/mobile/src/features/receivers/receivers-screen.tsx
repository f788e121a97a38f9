import type { Receiver } from '@spotter/domain/receivers/receiver';
import KeyRound from 'lucide-react-native/icons/key-round';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { newId } from '@/platform/data/new-id';
import { useApiMutation, useApiQuery } from '@/platform/data/queries';
import { useMe } from '@/platform/session/me';
import { Button } from '@/ui/controls/button';
import { MoreButton } from '@/ui/controls/more-button';
import { Card } from '@/ui/layout/card';
import { Screen } from '@/ui/layout/screen';
import { Section } from '@/ui/layout/section';
import { VStack } from '@/ui/layout/stack';
import { confirm, showMenu } from '@/ui/overlays/dialogs';
import { deleteItem, editItem } from '@/ui/overlays/menu-items';
import { StateView } from '@/ui/status/state-view';
import { Text } from '@/ui/text/text';
import { Coverage } from './coverage';
import { lineFor, LineSheet } from './line-sheet';
import { ReceiverRow } from './receiver-row';
import { ReceiverSheet, type ReceiverDraft } from './receiver-sheet';
import { useTexts } from './texts';

/** Whoever has just pasted the line waits to see it work. */
const REFRESH_MS = 10_000;

export function ReceiversScreen() {
  const t = useTexts();
  const { homeAirport } = useMe();
  const receivers = useApiQuery('GET /receivers', {}, { refetchInterval: REFRESH_MS });
  const [draft, setDraft] = useState<ReceiverDraft>();
  const [line, setLine] = useState<string>();
  const showLine = (token: string) => lineFor(token).then(setLine);
  const renew = useApiMutation('POST /receivers/:id/token', { onSuccess: ({ token }) => showLine(token) });
  const remove = useApiMutation('DELETE /receivers/:id');

  function offerActions(receiver: Receiver) {
    const { id, name } = receiver;
    const question = { title: t('newLineQuestion'), message: t('newLineEffect'), action: t('newLine') };
    showMenu(
      [
        editItem(() => setDraft(receiver)),
        {
          label: t('newLine'),
          icon: KeyRound,
          onPress: async () => (await confirm(question)) && renew.mutate({ params: { id } }),
        },
        deleteItem(() => remove.mutate({ params: { id } }), {
          title: t('deleteQuestion', { name }),
          message: t('deleteEffect'),
        }),
      ],
      name,
    );
  }

  return (
    <Screen title={t('title')} onRefresh={receivers.refetch}>
      <VStack gap="xl">
        <Section title={t('own')}>
          <StateView query={receivers}>
            {(own) =>
              own.length === 0 ? (
                <Text color="muted">{t('invitation')}</Text>
              ) : (
                <Card list>
                  {own.map((receiver) => (
                    <ReceiverRow
                      key={receiver.id}
                      receiver={receiver}
                      action={
                        <MoreButton
                          label={t('menu', { name: receiver.name })}
                          onPress={() => offerActions(receiver)}
                        />
                      }
                    />
                  ))}
                </Card>
              )
            }
          </StateView>
          <Button
            icon={Plus}
            variant={receivers.data?.length ? 'secondary' : undefined}
            label={t('add')}
            onPress={() => setDraft({ id: newId(), name: '', airport: homeAirport ?? '', isNew: true })}
          />
        </Section>
        <Coverage />
      </VStack>
      {draft && (
        <ReceiverSheet
          draft={draft}
          onClose={() => setDraft(undefined)}
          onSaved={(token) => {
            setDraft(undefined);
            if (token) void showLine(token);
          }}
        />
      )}
      {line && <LineSheet line={line} onClose={() => setLine(undefined)} />}
    </Screen>
  );
}
