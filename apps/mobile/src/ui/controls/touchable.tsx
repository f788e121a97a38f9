import { router } from 'expo-router';
import { useId } from 'react';
import {
  Pressable,
  StyleSheet,
  type GestureResponderEvent,
  type PressableProps,
  type ViewProps,
} from 'react-native';
import { choiceKeys } from './choice-keys';
import { isSecondTap } from './double-tap';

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

let lastPressed: string | undefined;

/** A double tap's second half lands on whatever the first brought under the finger: the next row, a menu, a backdrop. */
export function useStrayTap() {
  const id = useId();
  return (event?: GestureResponderEvent) => isStray(id, event);
}

function isStray(control: string, event?: GestureResponderEvent) {
  const stray = isSecondTap(event) && lastPressed !== control;
  lastPressed = control;
  return stray;
}

/** The base of everything that can be pressed. */
export function Touchable({ href, navigate, onPress, style, ...props }: TouchableProps) {
  const isStrayTap = useStrayTap();
  function press(event?: GestureResponderEvent) {
    if (isStrayTap(event)) return event?.preventDefault();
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
