import type { MemberSummary } from '@spotter/domain/account/member';
import type { Comment } from '@spotter/domain/posts/post';
import { MINUTE_MS } from '@spotter/domain/time/units';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Trash from 'lucide-react-native/icons/trash';
import { StyleSheet } from 'react-native';
import { blockItem } from '@/features/friends';
import { reportItem } from '@/features/moderation';
import { toast } from '@/platform/device/toast';
import { useNow } from '@/platform/hooks/use-now';
import { useFormat } from '@/platform/language/format';
import { discard, retry, useStatusText } from '@/platform/outbox';
import { useMe } from '@/platform/session/me';
import { MoreButton } from '@/ui/controls/more-button';
import { Touchable } from '@/ui/controls/touchable';
import { HStack, VStack } from '@/ui/layout/stack';
import { showMenu, type MenuItem } from '@/ui/overlays/dialogs';
import { deleteItem, editItem } from '@/ui/overlays/menu-items';
import { Avatar } from '@/ui/pictures/avatar';
import { LinkedText } from '@/ui/text/linked-text';
import { Text } from '@/ui/text/text';
import { useCommonTexts } from '@/ui/texts';
import { space } from '@/ui/theme/tokens';
import { deleteComment, type UnsentComment } from './comments';
import { useTexts } from './texts';

interface FrameProps {
  author: MemberSummary;
  note: string;
  failed?: boolean;
  body: string;
  menu: () => (MenuItem | false)[];
}

function Frame({ author, note, failed, body, menu }: FrameProps) {
  const t = useTexts();
  return (
    <HStack testID="comment" gap="sm" align="flex-start" style={styles.row}>
      <Touchable href={`/member/${author.id}`} aria-label={author.displayName} style={styles.avatar}>
        <Avatar member={author} size={32} />
      </Touchable>
      <VStack grow gap="none" style={styles.words}>
        <Text variant="caption" color={failed ? 'danger' : 'muted'}>
          <Text strong color="text">
            {author.displayName}
          </Text>
          {` · ${note}`}
        </Text>
        <LinkedText selectable>{body}</LinkedText>
      </VStack>
      <MoreButton
        color="muted"
        label={t('commentMenu', { name: author.displayName })}
        onPress={() => showMenu(menu())}
      />
    </HStack>
  );
}

interface CommentRowProps {
  comment: Comment;
  isOwnPost: boolean;
  onEdit: (comment: Comment) => void;
}

export function CommentRow({ comment, isOwnPost, onEdit }: CommentRowProps) {
  const t = useTexts();
  const when = useFormat().relative(comment.createdAt, useNow(MINUTE_MS));
  const isOwn = useMe().id === comment.author.id;
  const remove = () => deleteComment(comment).catch(toast.error);
  return (
    <Frame
      author={comment.author}
      note={comment.editedAt ? `${when} · ${t('edited')}` : when}
      body={comment.body}
      menu={() => [
        isOwn ? editItem(() => onEdit(comment)) : reportItem('comment', comment.id),
        !isOwn && blockItem(comment.author),
        (isOwn || isOwnPost) && deleteItem(remove, { title: t('deleteComment') }),
      ]}
    />
  );
}

export function UnsentCommentRow({ body, item }: UnsentComment) {
  const common = useCommonTexts();
  const statusText = useStatusText();
  return (
    <Frame
      author={useMe()}
      note={statusText(item)}
      failed={item.failed}
      body={body}
      menu={() => [
        item.failed && { label: common('retry'), icon: RotateCw, onPress: () => retry(item.id) },
        { label: common('discard'), icon: Trash, danger: true, onPress: () => discard(item.id) },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  row: { paddingLeft: 10, paddingRight: space.sm, paddingVertical: space.xs },
  avatar: { padding: 6 },
  words: { paddingTop: 2 },
});
