import { Platform, Share } from 'react-native';
import { serverAddress } from '../server/server-address';

/** Opens the share sheet with a link to a route, such as `/post/…`. */
export async function shareLink(path: string, title?: string) {
  const url = `${serverAddress}${path}`;
  await Share.share(Platform.OS === 'ios' ? { url, title } : { message: url, title });
}
