import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import { useCommonTexts } from '../texts';
import { confirmDelete, type MenuItem, type Wording } from './dialogs';

type Action = MenuItem['onPress'];

const t = useCommonTexts.translate;

export const shareItem = (onPress: Action): MenuItem => ({ label: t('share'), icon: Share, onPress });

export const editItem = (onPress: Action): MenuItem => ({ label: t('edit'), icon: Pencil, onPress });

/** Always asks first. The question's message says what goes with the item. */
export const deleteItem = (remove: Action, question: Wording = { title: `${t('delete')}?` }): MenuItem => ({
  label: t('delete'),
  icon: Trash,
  danger: true,
  onPress: async () => (await confirmDelete(question)) && remove(),
});
