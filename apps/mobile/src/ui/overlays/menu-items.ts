import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import { useCommonTexts } from '../texts';
import { confirmDelete, type MenuItem, type Wording } from './dialogs';

type Action = MenuItem['onPress'];

const t = useCommonTexts.translate;

export const shareItem = (onPress: Action): MenuItem => ({ label: t('share'), icon: Share, onPress });

export const editItem = (onPress: Action): MenuItem => ({ label: t('edit'), icon: Pencil, onPress });

/** Asks the question first, where one is given. */
export const deleteItem = (remove: Action, question?: Wording): MenuItem => ({
  label: t('delete'),
  icon: Trash,
  danger: true,
  onPress: async () => (!question || (await confirmDelete(question))) && remove(),
});
