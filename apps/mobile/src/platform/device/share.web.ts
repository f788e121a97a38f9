import { setStringAsync } from 'expo-clipboard';
import { defineTexts } from '../language/texts';
import { serverAddress } from '../server/server-address';
import { toast, type ToastHint } from './toast';

const useTexts = defineTexts('share', { de: { copied: 'Link kopiert' }, en: { copied: 'Link copied' } });

export async function shareLink(path: string, title?: string, hint?: ToastHint) {
  const url = `${serverAddress}${path}`;
  if (navigator.share) {
    // Closing the share sheet rejects.
    await navigator.share({ url, title }).catch(() => {});
    if (hint) toast.info(hint.text, hint.action);
  } else if (await setStringAsync(url)) {
    const copied = useTexts.translate('copied');
    toast.success(hint ? `${copied}. ${hint.text}` : copied, hint?.action);
  } else toast.info(url);
}
