import { conversations } from '@spotter/domain/chat/changes';
import type { Conversation } from '@spotter/domain/chat/endpoints';
import { useLocalSearchParams } from 'expo-router';
import { useApiMutation, useApiQuery, useCutOff, useKnown } from '@/platform/data/queries';
import { isGone } from '@/platform/language/error-text';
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
import { useUnsentMessages } from './send';
import { useTexts } from './texts';

function RequestAnswer({ conversation }: { conversation: Conversation }) {
  const t = useTexts();
  const params = { id: conversation.id };
  const accept = useApiMutation('PUT /conversations/:id/membership');
  const decline = useLeave(conversation);
  return (
    <VStack gap="sm">
      <Notice text={`${t('requestNotice', { name: nameOf(conversation) })} ${t('declineHint')}`} />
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

function Footer({ id, conversation }: { id: string; conversation?: Conversation }) {
  const t = useTexts();
  const peer = conversation?.peer;
  const unsent = useUnsentMessages(id, peer?.id);
  if (conversation?.kind === 'direct' && !peer) return <Notice text={t('peerGone')} />;
  if (conversation?.isRequest) return <RequestAnswer conversation={conversation} />;
  // While a first message waits, the next ones go the same way, so that none overtakes it.
  const followsFirst =
    peer && unsent.some(({ call, failed }) => call?.key === 'PUT /direct-messages/:id' && !failed);
  return <MessageInput chatId={id} to={followsFirst ? { recipientId: peer.id } : { conversationId: id }} />;
}

export function ConversationScreen() {
  const t = useTexts();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useApiQuery('GET /conversations/:id', { params: { id } }, { staleTime: 0 });
  const typistId = useTypists((typists) => typists[id]?.memberId);
  const listed = useKnown(conversations, id);
  const isCutOff = useCutOff(query);
  const conversation = query.data ?? (listed && { ...listed, members: [], removable: [] });
  if (isGone(query.error) || (!conversation && !isCutOff)) {
    return (
      <Screen title={t('chat')}>
        <StateView query={query}>{() => null}</StateView>
      </Screen>
    );
  }

  const { kind, peer, members = [] } = conversation ?? {};
  const typist = [peer, ...members].find((member) => member?.id === typistId && typistId);
  const size = query.data && kind !== 'direct' ? t('members', { count: members.length }) : undefined;
  return (
    <Screen
      title={conversation ? nameOf(conversation) : t('chat')}
      subtitle={typist ? t(peer ? 'peerTyping' : 'typing', { name: typist.displayName }) : size}
      scroll={false}
      actions={conversation && <ConversationMenu conversation={conversation} />}
      footer={<Footer id={id} conversation={conversation} />}
    >
      <MessageList conversationId={id} peerId={peer?.id} showsAuthors={kind !== 'direct'} />
    </Screen>
  );
}
