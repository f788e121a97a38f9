import type { Conversation } from '@spotter/domain/chat/endpoints';
import { useLocalSearchParams } from 'expo-router';
import { useApiMutation, useApiQuery } from '@/platform/data/queries';
import { Button } from '@/ui/controls/button';
import { Screen } from '@/ui/layout/screen';
import { HStack, VStack } from '@/ui/layout/stack';
import { Notice } from '@/ui/status/notice';
import { StateView } from '@/ui/status/state-view';
import { ConversationMenu, useLeave } from './conversation-menu';
import { nameOf } from './conversation-row';
import { useTypists } from './incoming';
import { MessageInput } from './input/message-input';
import { MessageList } from './room/message-list';
import { useTexts } from './texts';

function RequestAnswer({ conversation }: { conversation: Conversation }) {
  const t = useTexts();
  const params = { id: conversation.id };
  const accept = useApiMutation('PUT /conversations/:id/membership');
  const decline = useLeave(conversation);
  return (
    <VStack gap="sm">
      <Notice text={t('requestNotice', { name: nameOf(conversation) })} />
      <HStack>
        <Button grow variant="secondary" label={t('decline')} onPress={decline} />
        <Button
          grow
          label={t('accept')}
          loading={accept.isPending}
          onPress={() => accept.mutate({ params })}
        />
      </HStack>
    </VStack>
  );
}

function Footer({ conversation }: { conversation: Conversation }) {
  const t = useTexts();
  const { id, kind, peer, isRequest } = conversation;
  if (kind === 'direct' && !peer) return <Notice text={t('peerGone')} />;
  return isRequest ? <RequestAnswer conversation={conversation} /> : <MessageInput conversationId={id} />;
}

export function ConversationScreen() {
  const t = useTexts();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useApiQuery('GET /conversations/:id', { params: { id } }, { staleTime: 0 });
  const typistId = useTypists((typists) => typists[id]?.memberId);
  const conversation = query.data;
  if (!conversation) {
    return (
      <Screen title={t('chat')}>
        <StateView query={query}>{() => null}</StateView>
      </Screen>
    );
  }

  const { kind, peer, members } = conversation;
  const typist = [peer, ...members].find((member) => member?.id === typistId && typistId);
  const size = kind === 'direct' ? undefined : t('members', { count: members.length });
  return (
    <Screen
      title={nameOf(conversation)}
      subtitle={typist ? t(peer ? 'peerTyping' : 'typing', { name: typist.displayName }) : size}
      scroll={false}
      actions={<ConversationMenu conversation={conversation} />}
      footer={<Footer conversation={conversation} />}
    >
      <MessageList conversationId={id} showsAuthors={kind !== 'direct'} />
    </Screen>
  );
}
