import Plus from 'lucide-react-native/icons/plus';
import type { ViewProps } from 'react-native';
import { IconButton } from '@/ui/controls/icon-button';
import { useTexts } from './texts';

export function ComposeButton({ style }: Pick<ViewProps, 'style'>) {
  const t = useTexts();
  return <IconButton variant="primary" icon={Plus} label={t('compose')} href="/compose" style={style} />;
}
