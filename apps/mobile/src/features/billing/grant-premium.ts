import { addMonths } from 'date-fns/addMonths';
import Gem from 'lucide-react-native/icons/gem';
import { write } from '@/platform/data/queries';
import { toast } from '@/platform/device/toast';
import { showMenu, type MenuItem } from '@/ui/overlays/dialogs';
import { useCommonTexts } from '@/ui/texts';
import { useTexts } from './texts';

const MONTHS = [1, 3, 12];

async function grant(id: string, until: string | null) {
  await write('PUT /admin/members/:id/premium', { params: { id }, body: { until } });
  toast.success(useCommonTexts.translate('saved'));
}

/** For an admin's menu about a member. */
export function grantPremiumItem({ id, displayName }: { id: string; displayName: string }): MenuItem {
  const t = useTexts.translate;
  const spans = MONTHS.map((count) => ({
    label: t('months', { count }),
    onPress: () => grant(id, addMonths(new Date(), count).toISOString()).catch(toast.error),
  }));
  const revoke = { label: t('revoke'), danger: true, onPress: () => grant(id, null).catch(toast.error) };
  return {
    label: t('grant'),
    icon: Gem,
    onPress: () => showMenu([...spans, revoke], `${t('grant')}: ${displayName}`),
  };
}
