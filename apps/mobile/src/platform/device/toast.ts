import { AccessibilityInfo } from 'react-native';
import Toast, { type ToastShowParams } from 'react-native-toast-message';
import { errorText } from '../language/error-text';

export interface ToastAction {
  label: string;
  onPress: () => void;
}

export interface ToastHint {
  text: string;
  action?: ToastAction;
}

let current: ToastShowParams | undefined;

function show(type: 'success' | 'info' | 'error', text: string, action?: ToastAction) {
  const params: ToastShowParams = {
    type,
    text1: text,
    props: { action },
    visibilityTime: action || type === 'error' ? 6000 : 3500,
    onHide() {
      if (current === params) current = undefined;
    },
  };
  current = params;
  Toast.show(params);
  // The card's role is enough only on the web.
  AccessibilityInfo.announceForAccessibility(text);
}

/** An open sheet shows the toasts itself. When it closes, its toast moves to what lies below. */
export function carryToastOver() {
  if (current) setTimeout(() => current && Toast.show(current));
}

export const toast = {
  success: (text: string, action?: ToastAction) => show('success', text, action),
  info: (text: string, action?: ToastAction) => show('info', text, action),
  /** Takes a finished text, or an error to translate. */
  error: (error: unknown) => show('error', typeof error === 'string' ? error : errorText(error)),
};
