import { FREE_ACTIVE_RULES } from '@spotter/domain/alerts/rule';
import { router } from 'expo-router';
import { confirm } from '@/ui/overlays/dialogs';
import { useTexts } from './texts';

export async function offerPremium() {
  const t = useTexts.translate;
  const message = t('limitMessage', { limit: FREE_ACTIVE_RULES });
  if (await confirm({ title: t('limitTitle'), message, action: t('seePremium') }))
    router.navigate('/premium');
}
