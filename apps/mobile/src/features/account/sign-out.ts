import { router } from 'expo-router';
import { signOut, signOutWarnings } from '@/platform/session/session';
import { confirm } from '@/ui/overlays/dialogs';
import { useTexts } from './texts';

export async function askAndSignOut() {
  const t = useTexts.translate;
  const message = (await signOutWarnings()).join(' ');
  if (message && !(await confirm({ title: t('signOutTitle'), message, action: t('signOut'), danger: true })))
    return;
  // The next member must not find this one's screens behind the back button.
  if (router.canDismiss()) router.dismissAll();
  await signOut();
}
