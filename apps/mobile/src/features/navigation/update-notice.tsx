import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { View } from 'react-native';
import { toast } from '@/platform/device/toast';
import { useOutdated } from '@/platform/server/outdated';
import { updateApp } from '@/platform/updates/update-app';
import { Button } from '@/ui/controls/button';
import { Notice } from '@/ui/status/notice';
import { space } from '@/ui/theme/tokens';
import { useTexts } from './texts';

/** Covers nothing: what the device holds can still be read, and what is written waits in the outbox. */
export function UpdateNotice() {
  const t = useTexts();
  if (!useOutdated()) return null;
  const update = (
    <Button compact variant="text" label={t('update')} onPress={() => updateApp().catch(toast.error)} />
  );
  return (
    <View role="status" style={{ paddingHorizontal: space.gutter, paddingBottom: space.sm }}>
      <Notice compact icon={RefreshCw} text={t('outdated')} action={update} />
    </View>
  );
}
