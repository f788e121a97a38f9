import Mic from 'lucide-react-native/icons/mic';
import { useRef } from 'react';
import { View, type GestureResponderEvent } from 'react-native';
import { useNow } from '@/platform/hooks/use-now';
import { HStack } from '@/ui/layout/stack';
import { Icon } from '@/ui/pictures/icon';
import { Text } from '@/ui/text/text';
import { makeStyles } from '@/ui/theme/theme';
import { radius, size } from '@/ui/theme/tokens';
import { useTexts } from '../texts';
import type { useVoice } from './use-voice';

const DISCARD_SWIPE = 80;

export function RecordingStatus({ startedAt }: { startedAt: number }) {
  const t = useTexts();
  const seconds = Math.max(0, Math.floor((useNow(250) - startedAt) / 1000));
  return (
    <HStack grow style={{ minHeight: size.control }}>
      <Text mono strong color="danger">
        {Math.floor(seconds / 60)}:{String(seconds % 60).padStart(2, '0')}
      </Text>
      <Text variant="caption" color="muted" style={{ flex: 1 }}>
        {t('recording')}
      </Text>
    </HStack>
  );
}

/** Held with a finger or the mouse. A keyboard or a screen reader starts with one press and sends with the next. */
export function MicrophoneButton({ startedAt, start, finish }: ReturnType<typeof useVoice>) {
  const t = useTexts();
  const styles = useStyles();
  const pressedAt = useRef(0);
  const toggle = () => (startedAt ? finish(true) : start());
  const onKeyDown = ({ key, repeat }: { key: string; repeat?: boolean }) => {
    if (key === 'Escape') void finish(false);
    else if (!repeat && (key === 'Enter' || key === ' ')) void toggle();
  };

  function press({ nativeEvent }: GestureResponderEvent) {
    pressedAt.current = nativeEvent.pageX;
    start();
    return true;
  }

  return (
    <View
      accessible
      role="button"
      tabIndex={0}
      aria-label={t(startedAt ? 'stopRecording' : 'record')}
      accessibilityActions={[{ name: 'activate' }]}
      onAccessibilityAction={toggle}
      {...({ onKeyDown } as object)}
      onStartShouldSetResponder={() => true}
      onResponderGrant={press}
      onResponderTerminationRequest={() => false}
      onResponderRelease={({ nativeEvent }) =>
        void finish(pressedAt.current - nativeEvent.pageX < DISCARD_SWIPE)
      }
      onResponderTerminate={() => void finish(false)}
      style={[styles.button, !!startedAt && styles.recording]}
    >
      <Icon icon={Mic} color={startedAt ? 'onAccent' : 'text'} />
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  button: {
    width: size.control,
    height: size.control,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.raised,
    userSelect: 'none',
  },
  recording: { backgroundColor: colors.danger },
}));
