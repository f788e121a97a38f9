import Share from 'lucide-react-native/icons/share';
import { shareLink } from '@/platform/device/share';
import { useCommonTexts } from '../texts';
import { IconButton } from './icon-button';

export function ShareButton({ path, title }: { path: string; title: string }) {
  const t = useCommonTexts();
  return <IconButton icon={Share} label={t('share')} onPress={() => shareLink(path, title)} />;
}
