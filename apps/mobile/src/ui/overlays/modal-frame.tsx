import X from 'lucide-react-native/icons/x';
import { useEffect, useState, type ReactNode } from 'react';
import {
  Animated,
  KeyboardAvoidingView,
  Platform,
  Pressable,
  ScrollView,
  View,
  type ModalProps,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSheetFocus } from '../controls/focus';
import { IconButton } from '../controls/icon-button';
import { useStrayTap } from '../controls/touchable';
import { Text } from '../text/text';
import { useCommonTexts } from '../texts';
import { makeStyles, useLayout, useSideInsets } from '../theme/theme';
import { radius, size, space } from '../theme/tokens';
import { FullModal } from './full-modal';

export interface ModalFrameProps {
  title?: string;
  onClose: () => void;
  /** What it becomes on wide screens. */
  wide?: 'dialog' | 'panel' | 'prompt';
  /** False gives a list of its own the full height. */
  scroll?: boolean;
  footer?: ReactNode;
  children?: ReactNode;
}

export function ModalFrame(
  props: ModalFrameProps & Pick<ModalProps, 'visible' | 'onDismiss'> & { above?: ReactNode },
) {
  const { title, onClose, wide: wideShape = 'dialog', scroll = true, footer, children, above } = props;
  const styles = useStyles();
  const t = useCommonTexts();
  const insets = useSafeAreaInsets();
  const sides = useSideInsets();
  const shape = useLayout().wide ? wideShape : 'bottom';
  const sheet = useSheetFocus(title);
  const isStrayTap = useStrayTap();
  const [offset] = useState(() => new Animated.Value(space.xxl));

  // The modal itself is not animated: iOS cannot present one while another is still sliding out.
  useEffect(() => {
    Animated.timing(offset, { toValue: 0, duration: 140, useNativeDriver: Platform.OS !== 'web' }).start();
  }, [offset]);

  return (
    <FullModal
      transparent
      aria-label={title ?? t('more')}
      visible={props.visible ?? true}
      onRequestClose={onClose}
      onDismiss={props.onDismiss}
    >
      <KeyboardAvoidingView behavior="padding" style={[styles.scrim, sides]}>
        <View style={[styles.stage, { marginTop: insets.top }, shape === 'bottom' && styles.stageBottom]}>
          {/* With any tab index, even -1, the web's focus trap would stop on the backdrop. */}
          <Pressable
            aria-hidden
            tabIndex={null as never}
            onPress={(event) => isStrayTap(event) || onClose()}
            style={styles.backdrop}
          />
          <Animated.View
            ref={sheet}
            style={[
              styles.sheet,
              styles[shape],
              !scroll && styles.tall,
              { paddingBottom: insets.bottom, transform: [{ translateY: offset }] },
            ]}
          >
            <View style={styles.header}>
              <Text
                variant="section"
                role={title ? 'heading' : undefined}
                aria-level={title ? 2 : undefined}
                style={styles.title}
              >
                {title}
              </Text>
              <IconButton icon={X} label={t('close')} onPress={onClose} />
            </View>
            {scroll ? (
              <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
                {children}
              </ScrollView>
            ) : (
              <View style={[styles.content, styles.tall]}>{children}</View>
            )}
            {footer && <View style={styles.footer}>{footer}</View>}
          </Animated.View>
        </View>
      </KeyboardAvoidingView>
      {above}
    </FullModal>
  );
}

const useStyles = makeStyles((colors) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  stage: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: space.lg },
  stageBottom: { justifyContent: 'flex-end', padding: 0, paddingTop: space.xl },
  backdrop: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0 },
  sheet: { width: '100%', maxHeight: '100%', borderRadius: radius.sheet, backgroundColor: colors.surface },
  bottom: { borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
  dialog: { maxWidth: size.form },
  prompt: { maxWidth: size.panel },
  panel: { maxWidth: size.panel, flex: 1, alignSelf: 'flex-end' },
  tall: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: space.sm,
    paddingLeft: space.gutter,
    paddingBottom: 0,
  },
  title: { flex: 1 },
  content: { gap: space.lg, padding: space.gutter, paddingTop: space.sm },
  footer: { gap: space.sm, padding: space.gutter, paddingTop: 0 },
}));
