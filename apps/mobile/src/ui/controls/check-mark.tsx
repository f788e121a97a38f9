import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { Icon } from '../pictures/icon';

export const CheckMark = ({ checked }: { checked: boolean }) => (
  <Icon icon={checked ? CircleCheck : Circle} color={checked ? 'accent' : 'outline'} />
);
