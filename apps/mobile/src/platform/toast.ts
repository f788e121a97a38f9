import Toast from 'react-native-toast-message';
import { errorText } from './error-text';

export interface ToastAction {
  label: string;
  onPress: () => void;
}

function show(type: 'success' | 'info' | 'error', text: string, action?: ToastAction) {
  Toast.show({
    type,
    text1: text,
    props: { action },
    visibilityTime: action || type === 'error' ? 6000 : 3500,
  });
}

export const toast = {
  success: (text: string, action?: ToastAction) => show('success', text, action),
  info: (text: string, action?: ToastAction) => show('info', text, action),
  /** Takes a finished text, or an error to translate. */
  error: (error: unknown) => show('error', typeof error === 'string' ? error : errorText(error)),
};
