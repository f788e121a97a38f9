import { LOUNGE_ID, MAX_MESSAGE_LENGTH, TYPING_SIGNAL_SECONDS } from '@spotter/domain/chat/limits';
import Image from 'lucide-react-native/icons/image';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import { useRef, useState } from 'react';
import { Platform, StyleSheet, View, type TextInputKeyPressEvent } from 'react-native';
import { create } from 'zustand';
import { attachmentUpload, pickAttachment } from '@/features/attachments';
import { newId } from '@/platform/data/new-id';
import { toast } from '@/platform/device/toast';
import { onSignOut } from '@/platform/session/session';
import { IconButton } from '@/ui/controls/icon-button';
import { Input } from '@/ui/forms/input';
import { HStack } from '@/ui/layout/stack';
import { showMenu } from '@/ui/overlays/dialogs';
import { size } from '@/ui/theme/tokens';
import { signalTyping } from '../carrier';
import { idOf, sendMessage, type Addressee } from '../send';
import { useTexts } from '../texts';
import { useGiphy } from '../use-giphy';
import { GifSheet } from './gif-sheet';
import { useVoice } from './use-voice';
import { MicrophoneButton, RecordingStatus } from './voice-controls';

/** By conversation, so that typed text is still there after a look at another screen. */
export const useTypedTexts = create<Record<string, string>>(() => ({}));
onSignOut({ cleanUp: () => useTypedTexts.setState({}, true) });

export function MessageInput({ to, chatId = idOf(to) }: { to: Addressee; chatId?: string }) {
  const t = useTexts();
  const giphy = useGiphy();
  const text = useTypedTexts((texts) => texts[chatId] ?? '');
  const setText = (next: string) => useTypedTexts.setState({ [chatId]: next });
  const [choosingGif, setChoosingGif] = useState(false);
  const signalledAt = useRef(0);

  async function sendFile(file: Parameters<typeof attachmentUpload>[1]) {
    await sendMessage(to, { attachmentId: file.id }, t(file.kind), await attachmentUpload('chat', file));
  }
  const voice = useVoice((file) => sendFile({ id: newId(), kind: 'audio', file }));

  const pickFile = () =>
    pickAttachment('chat')
      .then((file) => file && sendFile(file))
      .catch(toast.error);
  const attach = () =>
    giphy
      ? showMenu([
          { label: t('fromDevice'), icon: Image, onPress: pickFile },
          { label: t('searchGifs'), icon: Search, onPress: () => setChoosingGif(true) },
        ])
      : pickFile();

  function type(next: string) {
    setText(next);
    if (
      !('conversationId' in to) ||
      to.conversationId === LOUNGE_ID ||
      Date.now() - signalledAt.current < TYPING_SIGNAL_SECONDS * 1000
    )
      return;
    signalledAt.current = Date.now();
    void signalTyping(to.conversationId);
  }

  function sendText() {
    const body = text.trim();
    if (!body) return;
    setText('');
    signalledAt.current = 0;
    sendMessage(to, { body }, body).catch((error: unknown) => {
      setText(text);
      toast.error(error);
    });
  }

  function sendOnEnter(event: TextInputKeyPressEvent) {
    const { key, shiftKey, isComposing } = event.nativeEvent as Partial<KeyboardEvent>;
    if (Platform.OS !== 'web' || key !== 'Enter' || shiftKey || isComposing) return;
    event.preventDefault();
    sendText();
  }

  return (
    <HStack align="flex-end">
      {voice.startedAt ? (
        <RecordingStatus startedAt={voice.startedAt} />
      ) : (
        <>
          <IconButton icon={Plus} label={t('attach')} onPress={attach} style={styles.round} />
          <View style={styles.field}>
            <Input
              hideLabel
              multiline
              label={t('message')}
              placeholder={t('message')}
              numberOfLines={
                Platform.OS === 'web'
                  ? Math.min(5, text.split('\n').length + Math.floor(text.length / 36))
                  : undefined
              }
              maxLength={MAX_MESSAGE_LENGTH}
              value={text}
              onChangeText={type}
              onKeyPress={sendOnEnter}
              style={styles.input}
            />
          </View>
        </>
      )}
      {text.trim() ? (
        <IconButton
          variant="primary"
          icon={SendHorizontal}
          label={t('send')}
          onPress={sendText}
          style={styles.round}
        />
      ) : (
        <MicrophoneButton {...voice} />
      )}
      {choosingGif && (
        <GifSheet
          onChoose={(gifId) => sendMessage(to, { gifId }, t('gif')).catch(toast.error)}
          onClose={() => setChoosingGif(false)}
        />
      )}
    </HStack>
  );
}

const styles = StyleSheet.create({
  field: { flex: 1 },
  input: { minHeight: 0, maxHeight: 132 },
  round: { width: size.control, height: size.control },
});
