import { MAX_COMMENT_LENGTH } from '@spotter/domain/posts/limits';
import type { Comment } from '@spotter/domain/posts/post';
import Send from 'lucide-react-native/icons/send-horizontal';
import X from 'lucide-react-native/icons/x';
import { useState, type Ref } from 'react';
import { StyleSheet, type TextInputInstance } from 'react-native';
import { toast } from '@/platform/device/toast';
import { IconButton } from '@/ui/controls/icon-button';
import { Input } from '@/ui/forms/input';
import { HStack, VStack } from '@/ui/layout/stack';
import { useAskBeforeLeaving } from '@/ui/layout/use-ask-before-leaving';
import { useCommonTexts } from '@/ui/texts';
import { sendComment } from './comments';
import { useTexts } from './texts';

const LINE_HEIGHT = 20;
const CHARACTERS_PER_LINE = 30;
const MAX_LINES = 5;

interface CommentFieldProps {
  ref: Ref<TextInputInstance>;
  postId: string;
  editing?: Comment;
  onDone: () => void;
}

const linesOf = (text: string) =>
  text.split('\n').reduce((lines, line) => lines + (Math.ceil(line.length / CHARACTERS_PER_LINE) || 1), 0);

export function CommentField({ ref, postId, editing, onDone }: CommentFieldProps) {
  const t = useTexts();
  const common = useCommonTexts();
  // One text for each comment, so that editing an old one leaves a half-written new one alone.
  const [texts, setTexts] = useState<Record<string, string | undefined>>({});
  const slot = editing?.id ?? 'new';
  const text = texts[slot] ?? editing?.body ?? '';
  const setText = (next?: string) => setTexts((all) => ({ ...all, [slot]: next }));
  const label = t(editing ? 'editComment' : 'writeComment');

  useAskBeforeLeaving(Object.values(texts).some((typed) => typed?.trim()));

  function finish() {
    setText(undefined);
    onDone();
  }

  function send() {
    finish();
    sendComment(postId, text.trim(), editing?.id).catch((error: unknown) => {
      setText(text);
      toast.error(error);
    });
  }

  return (
    <HStack align="flex-end">
      {editing && <IconButton icon={X} label={common('cancel')} onPress={finish} style={styles.button} />}
      <VStack grow>
        <Input
          ref={ref}
          multiline
          label={label}
          hideLabel={!editing}
          placeholder={t('commentPlaceholder')}
          maxLength={MAX_COMMENT_LENGTH}
          value={text}
          onChangeText={setText}
          style={[styles.input, { minHeight: 26 + LINE_HEIGHT * Math.min(MAX_LINES, linesOf(text)) }]}
          numberOfLines={Math.min(MAX_LINES, linesOf(text))}
        />
      </VStack>
      <IconButton
        variant="primary"
        icon={Send}
        label={t('send')}
        disabled={!text.trim()}
        onPress={send}
        style={styles.button}
      />
    </HStack>
  );
}

const styles = StyleSheet.create({
  input: { maxHeight: 160, lineHeight: LINE_HEIGHT },
  button: { marginBottom: 2 },
});
