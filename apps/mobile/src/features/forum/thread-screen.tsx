import { canModerate } from '@spotter/domain/account/member';
import type { Reply, Thread } from '@spotter/domain/forum/endpoints';
import { useLocalSearchParams } from 'expo-router';
import MessageSquare from 'lucide-react-native/icons/message-square';
import { useState } from 'react';
import { reportItem } from '@/features/moderation';
import { useApiMutation, useApiPages, useApiQuery } from '@/platform/data/queries';
import { useMe } from '@/platform/session/me';
import { Button } from '@/ui/controls/button';
import { Screen } from '@/ui/layout/screen';
import { PagedList } from '@/ui/lists/paged-list';
import { showMenu } from '@/ui/overlays/dialogs';
import { deleteItem, editItem } from '@/ui/overlays/menu-items';
import { Notice } from '@/ui/status/notice';
import { StateView } from '@/ui/status/state-view';
import { Contribution } from './contribution';
import { OpeningPost } from './opening-post';
import { useCategories } from './queries';
import { ReplySheet } from './reply-sheet';
import { useTexts } from './texts';

function Replies({ thread, onEdit }: { thread: Thread; onEdit?: (reply: Reply) => void }) {
  const t = useTexts();
  const me = useMe();
  const request = { params: { id: thread.id }, query: { limit: 100 } };
  const replies = useApiPages('GET /threads/:id/replies', request, { staleTime: 0 });
  const remove = useApiMutation('DELETE /replies/:id');

  const menuOf = (reply: Reply) =>
    reply.author?.id === me.id
      ? [
          onEdit && editItem(() => onEdit(reply)),
          deleteItem(() => remove.mutate({ params: { id: reply.id } }), { title: t('deleteReply') }),
        ]
      : [reportItem('reply', reply.id)];

  return (
    <PagedList
      query={replies}
      header={<OpeningPost thread={thread} />}
      separator="gap"
      empty={{ icon: MessageSquare, text: t('noReplies') }}
      renderItem={(reply) => <Contribution item={reply} onMenu={() => showMenu(menuOf(reply))} />}
    />
  );
}

export function ThreadScreen() {
  const t = useTexts();
  const { role } = useMe();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useApiQuery('GET /threads/:id', { params: { id } }, { staleTime: 0 });
  const category = useCategories().find(({ value }) => value === query.data?.categoryId);
  const [writing, setWriting] = useState<{ reply?: Reply }>();
  const canWrite = !query.data?.locked || canModerate(role);
  const footer = canWrite ? (
    <Button icon={MessageSquare} label={t('reply')} onPress={() => setWriting({})} />
  ) : (
    <Notice text={t('lockedNotice')} />
  );

  return (
    <Screen title={category?.label ?? t('topic')} scroll={false} footer={query.data && footer}>
      <StateView query={query}>
        {(thread) => (
          <Replies thread={thread} onEdit={canWrite ? (reply) => setWriting({ reply }) : undefined} />
        )}
      </StateView>
      {writing && <ReplySheet threadId={id} reply={writing.reply} onClose={() => setWriting(undefined)} />}
    </Screen>
  );
}
