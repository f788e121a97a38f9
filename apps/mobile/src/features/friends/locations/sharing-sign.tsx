import Radio from 'lucide-react-native/icons/radio';
import { View } from 'react-native';
import { Badge } from '@/ui/status/badge';
import { space } from '@/ui/theme/tokens';
import { useSharing } from './sharing';
import { useTexts } from './texts';

/** Stands below every screen's header, so that nobody forgets a share. */
export function SharingSign() {
  const t = useTexts();
  if (useSharing().until === null) return null;
  return (
    <View role="status" style={{ alignItems: 'center', paddingBottom: space.xs, pointerEvents: 'none' }}>
      <Badge tone="accent" icon={Radio} label={t('sharing')} />
    </View>
  );
}
