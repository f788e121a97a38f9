import X from 'lucide-react-native/icons/x';
import { createContext, use, useEffect, useState, type ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '@/ui/controls/icon-button';
import { HStack } from '@/ui/layout/stack';
import { DialogHost } from '@/ui/overlays/dialogs';
import { FullModal } from '@/ui/overlays/full-modal';
import { Toasts } from '@/ui/overlays/toasts';
import { Text } from '@/ui/text/text';
import { useCommonTexts } from '@/ui/texts';
import { makeStyles, useSideInsets } from '@/ui/theme/theme';
import { space } from '@/ui/theme/tokens';
import { useTexts } from './texts';

const CloseRequests = createContext(new Set<() => void>());

/** One modal for loading and editing: iOS cannot present a second while the first is leaving. */
export function StudioModal({ children }: { children: ReactNode }) {
  const t = useTexts();
  const [listeners] = useState(() => new Set<() => void>());
  return (
    <FullModal aria-label={t('title')} onRequestClose={() => listeners.forEach((close) => close())}>
      <CloseRequests value={listeners}>{children}</CloseRequests>
      <DialogHost />
      <Toasts />
    </FullModal>
  );
}

interface StudioFrameProps {
  subtitle: string;
  /** Also for Escape and Android's back button. */
  onClose: () => void;
  history?: ReactNode;
  action?: ReactNode;
  children: ReactNode;
}

export function StudioFrame({ subtitle, onClose, history, action, children }: StudioFrameProps) {
  const t = useTexts();
  const common = useCommonTexts();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const sides = useSideInsets();
  const closeRequests = use(CloseRequests);

  useEffect(() => {
    closeRequests.add(onClose);
    return () => void closeRequests.delete(onClose);
  }, [closeRequests, onClose]);

  return (
    <View style={[styles.frame, sides, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
      <HStack gap="none" style={styles.header}>
        <HStack gap="none" style={styles.side}>
          <IconButton icon={X} label={common('close')} onPress={onClose} />
          {history}
        </HStack>
        <View style={styles.titles}>
          <Text variant="headline" role="heading" center maxFontSizeMultiplier={1.3}>
            {t('title')}
          </Text>
          <Text variant="caption" color="muted" center numberOfLines={1} maxFontSizeMultiplier={1.3}>
            {subtitle}
          </Text>
        </View>
        <HStack justify="flex-end" style={styles.side}>
          {action}
        </HStack>
      </HStack>
      {children}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  frame: { flex: 1, backgroundColor: colors.bg },
  header: { minHeight: 60, paddingLeft: space.xs, paddingRight: space.md },
  // Only a browser keeps an equal share from getting narrower than its buttons.
  side: { flexGrow: 1, flexBasis: Platform.OS === 'web' ? 0 : 'auto', minWidth: 'auto' },
  titles: { flexShrink: 1, paddingHorizontal: space.xs },
}));
