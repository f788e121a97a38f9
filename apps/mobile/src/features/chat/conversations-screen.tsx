import MessageCircle from 'lucide-react-native/icons/message-circle';
import SquarePen from 'lucide-react-native/icons/square-pen';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { useFriends, useMemberSearch } from '@/features/friends';
import { useApiPages } from '@/platform/data/queries';
import { IconButton } from '@/ui/controls/icon-button';
import { SearchInput } from '@/ui/forms/input';
import { Screen } from '@/ui/layout/screen';
import { VStack } from '@/ui/layout/stack';
import { PagedList } from '@/ui/lists/paged-list';
import { Row } from '@/ui/lists/row';
import { Sheet } from '@/ui/overlays/sheet';
import { Avatar } from '@/ui/pictures/avatar';
import { StateView } from '@/ui/status/state-view';
import { ConversationRow } from './conversation-row';
import { GroupSheet } from './group-sheet';
import { useOpenChat } from './message-button';
import { useTexts } from './texts';

function NewChatSheet({
  onChoose,
  onGroup,
  onClose,
}: {
  onChoose: (id: string) => void;
  onGroup: () => void;
  onClose: () => void;
}) {
  const t = useTexts();
  const friends = useFriends();
  const { input, found } = useMemberSearch();
  return (
    <Sheet wide="panel" title={t('newChat')} onClose={onClose}>
      <SearchInput label={t('findMember')} {...input} />
      <VStack gap="none">
        <Row icon={Users} title={t('newGroup')} onPress={onGroup} />
        <StateView query={found ?? friends} empty={{ icon: Users, text: t('nobody') }}>
          {(members) =>
            members.map((member) => (
              <Row
                key={member.id}
                leading={<Avatar member={member} />}
                title={member.displayName}
                onPress={() => onChoose(member.id)}
              />
            ))
          }
        </StateView>
      </VStack>
    </Sheet>
  );
}

export function ConversationsScreen() {
  const t = useTexts();
  const conversations = useApiPages('GET /conversations', {}, { staleTime: 0 });
  const open = useOpenChat();
  const [sheet, setSheet] = useState<'chat' | 'group'>();
  const close = () => setSheet(undefined);
  const start = { label: t('newChat'), onPress: () => setSheet('chat') };

  function choose(id: string) {
    close();
    open.mutate(id);
  }

  return (
    <Screen title={t('chat')} scroll={false} actions={<IconButton icon={SquarePen} {...start} />}>
      <PagedList
        query={conversations}
        empty={{ icon: MessageCircle, text: t('empty'), action: start }}
        renderItem={(conversation) => (
          <ConversationRow conversation={conversation} href={`/chat/${conversation.id}`} />
        )}
      />
      {sheet === 'chat' && (
        <NewChatSheet onChoose={choose} onGroup={() => setSheet('group')} onClose={close} />
      )}
      {sheet === 'group' && <GroupSheet onClose={close} />}
    </Screen>
  );
}
