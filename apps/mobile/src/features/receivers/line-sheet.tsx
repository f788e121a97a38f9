import { API_PATH } from '@spotter/domain/api/endpoint';
import { pushLine } from '@spotter/domain/receivers/receiver';
import { setStringAsync } from 'expo-clipboard';
import Copy from 'lucide-react-native/icons/copy';
import { toast } from '@/platform/device/toast';
import { getServerConfig } from '@/platform/server/server-config';
import { Button } from '@/ui/controls/button';
import { Sheet } from '@/ui/overlays/sheet';
import { Notice } from '@/ui/status/notice';
import { Text } from '@/ui/text/text';
import { makeStyles } from '@/ui/theme/theme';
import { radius, space } from '@/ui/theme/tokens';
import { useTexts } from './texts';

export const lineFor = async (token: string) =>
  pushLine((await getServerConfig()).supabaseUrl + API_PATH, token);

export function LineSheet({ line, onClose }: { line: string; onClose: () => void }) {
  const t = useTexts();
  const styles = useStyles();
  const copy = () => setStringAsync(line).then(() => toast.success(t('copied')), toast.error);
  return (
    <Sheet
      title={t('lineTitle')}
      onClose={onClose}
      footer={<Button icon={Copy} label={t('copy')} onPress={copy} />}
    >
      <Text>{t('lineHelp')}</Text>
      <Text variant="caption" mono selectable style={styles.line}>
        {line}
      </Text>
      <Notice text={t('lineSecret')} />
    </Sheet>
  );
}

const useStyles = makeStyles((colors) => ({
  line: { padding: space.md, borderRadius: radius.button, backgroundColor: colors.raised },
}));
