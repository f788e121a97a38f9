import { setStringAsync } from 'expo-clipboard';
import { defineTexts } from '../language/texts';
import { serverAddress } from '../server/server-address';
import { toast } from './toast';

const useTexts = defineTexts('share', { de: { copied: 'Link kopiert' }, en: { copied: 'Link copied' } });

export async function shareLink(path: string, title?: string) {
  const url = `${serverAddress}${path}`;
  // Closing the share sheet rejects.
  if (navigator.share) return navigator.share({ url, title }).catch(() => {});
  if (await setStringAsync(url)) toast.success(useTexts.translate('copied'));
  else toast.info(url);
}
