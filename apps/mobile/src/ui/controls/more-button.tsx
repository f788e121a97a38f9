import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useCommonTexts } from '../texts';
import { IconButton, type IconButtonProps } from './icon-button';

/** The three dots that open a menu. */
export function MoreButton(props: Partial<Omit<IconButtonProps, 'icon'>>) {
  const t = useCommonTexts();
  return <IconButton icon={Ellipsis} label={t('more')} {...props} />;
}
