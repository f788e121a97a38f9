import { Platform, Share } from 'react-native';
import { serverAddress } from '../server/server-address';
import { toast, type ToastHint } from './toast';

/** Opens the share sheet with a link to a route, such as `/post/…`. */
export async function shareLink(path: string, title?: string, hint?: ToastHint) {
  const url = `${serverAddress}${path}`;
  await Share.share(Platform.OS === 'ios' ? { url, title } : { message: url, title });
  if (hint) toast.info(hint.text, hint.action);
}
