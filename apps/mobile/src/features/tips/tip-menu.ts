import type { Tip } from '@spotter/domain/tips/tip';
import { router } from 'expo-router';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { blockItem } from '@/features/friends';
import { reportItem } from '@/features/moderation';
import { write } from '@/platform/data/queries';
import { toast } from '@/platform/device/toast';
import { confirm, type MenuItem } from '@/ui/overlays/dialogs';
import { editItem } from '@/ui/overlays/menu-items';
import { useTexts } from './texts';

export function tipMenu({ id, author }: Tip, isOwn: boolean, onGone?: () => void): MenuItem[] {
  const t = useTexts.translate;
  if (!isOwn) return [reportItem('tip', id), ...(author ? [blockItem(author, onGone)] : [])];

  async function withdraw() {
    const question = {
      title: t('withdrawTitle'),
      message: t('withdrawText'),
      action: t('withdraw'),
      danger: true,
    };
    if (!(await confirm(question))) return;
    await write('DELETE /tips/:id', { params: { id } });
    onGone?.();
  }

  return [
    editItem(() => router.push(`/tip/edit?id=${id}`)),
    { label: t('withdraw'), icon: Undo2, danger: true, onPress: () => withdraw().catch(toast.error) },
  ];
}
