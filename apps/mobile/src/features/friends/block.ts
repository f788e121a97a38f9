import type { MemberSummary } from '@spotter/domain/account/member';
import Ban from 'lucide-react-native/icons/ban';
import { write } from '@/platform/data/queries';
import { toast } from '@/platform/device/toast';
import { confirm, type MenuItem } from '@/ui/overlays/dialogs';
import { useTexts } from './texts';

/** The "Blockieren" entry for `showMenu`. */
export function blockItem({ id, displayName: name }: MemberSummary, onBlocked?: () => void): MenuItem {
  const t = useTexts.translate;

  async function block() {
    const question = {
      title: t('blockTitle', { name }),
      message: t('blockText'),
      action: t('block'),
      danger: true,
    };
    if (!(await confirm(question))) return;
    await write('PUT /blocks/:id', { params: { id } });
    onBlocked?.();
    toast.success(t('blockDone', { name }));
  }

  return { label: t('block'), icon: Ban, danger: true, onPress: () => block().catch(toast.error) };
}
