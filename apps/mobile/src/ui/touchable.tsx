import { router } from 'expo-router';
import {
  Pressable,
  StyleSheet,
  type GestureResponderEvent,
  type PressableProps,
  type ViewProps,
} from 'react-native';
import { choiceKeys } from './choice-keys';

export interface PressProps {
  /** A route to open. On the web it is a real link. */
  href?: string;
  onPress?: () => unknown;
  onLongPress?: () => unknown;
  disabled?: boolean;
  testID?: string;
}

type TouchableProps = PressProps &
  Omit<PressableProps, keyof PressProps | 'style'> &
  Pick<ViewProps, 'style'> & {
    /** Opens `href` in another way than by going forward. */
    navigate?: () => void;
    'aria-pressed'?: boolean;
  };

function opensNewTab(event?: GestureResponderEvent) {
  const { metaKey, ctrlKey } = (event ?? {}) as Partial<MouseEvent>;
  return metaKey || ctrlKey;
}

/** The base of everything that can be pressed. */
export function Touchable({ href, navigate, onPress, style, ...props }: TouchableProps) {
  function press(event?: GestureResponderEvent) {
    if (href && opensNewTab(event)) return;
    onPress?.();
    if (!href) return;
    event?.preventDefault();
    if (navigate) navigate();
    else router.navigate(href);
  }

  return (
    <Pressable
      role={href ? 'link' : 'button'}
      {...(href && !props.disabled && { href })}
      // The phones know no `aria-pressed`.
      accessibilityState={{ selected: props['aria-pressed'] }}
      {...choiceKeys(props.role)}
      {...props}
      onPress={press}
      style={({ pressed }) => [style, pressed && styles.pressed, props.disabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.6 }, disabled: { opacity: 0.45 } });
