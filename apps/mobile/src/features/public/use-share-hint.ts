import { router } from 'expo-router';
import type { ToastHint } from '@/platform/device/toast';
import { defineTexts } from '@/platform/language/texts';
import { useMe } from '@/platform/session/me';

const useTexts = defineTexts('share-hint', {
  de: { text: 'Nur Mitglieder können den Link öffnen.', change: 'Ändern' },
  en: { text: 'Only members can open the link.', change: 'Change' },
});

/** For the link to a profile or its posts: their author would not know that it leads others to the sign-in. */
export function useShareHint(authorId: string): ToastHint | undefined {
  const t = useTexts();
  const { id, isPublic } = useMe();
  if (id !== authorId || isPublic) return undefined;
  return {
    text: t('text'),
    action: { label: t('change'), onPress: () => router.navigate('/settings/public') },
  };
}
