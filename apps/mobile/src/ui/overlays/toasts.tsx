import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import { useEffect } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';
import { carryToastOver, type ToastAction } from '@/platform/device/toast';
import { useDrawn } from '@/platform/hooks/use-drawn';
import { Button } from '../controls/button';
import { Icon } from '../pictures/icon';
import { Text } from '../text/text';
import { makeStyles } from '../theme/theme';
import { radius, size, space } from '../theme/tokens';

type ToastProps = ToastConfigParams<{ action?: ToastAction }>;

function ToastCard({ type, text1, props, hide, isVisible }: ToastProps) {
  const styles = useStyles();
  const { width } = useWindowDimensions();
  const { action } = props;
  if (!isVisible) return null;
  return (
    <View role="alert" style={[styles.toast, { width: Math.min(width - 2 * space.gutter, size.panel) }]}>
      {type === 'error' ? (
        <Icon icon={CircleAlert} color="danger" />
      ) : (
        <Icon icon={type === 'success' ? CircleCheck : Info} color="accent" />
      )}
      <Text style={styles.text}>{text1}</Text>
      {action && (
        <Button
          variant="text"
          label={action.label}
          onPress={() => {
            hide();
            action.onPress();
          }}
        />
      )}
    </View>
  );
}

const render = (props: ToastProps) => <ToastCard {...props} />;
const config = { success: render, info: render, error: render };

/** Below the header, so that a toast covers neither the way back nor a screen's main button. */
export function Toasts() {
  useEffect(() => carryToastOver, []);
  return <Toast config={config} topOffset={useSafeAreaInsets().top + 56} />;
}

/** For the app's frame, whose first paint they need not hold up. A toast that came sooner is shown then. */
export function LateToasts() {
  const isDrawn = useDrawn();
  useEffect(() => carryToastOver(), [isDrawn]);
  return isDrawn && <Toasts />;
}

const useStyles = makeStyles((colors) => ({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.raised,
  },
  text: { flex: 1, paddingVertical: space.md },
}));
