import { StyleSheet, View } from 'react-native';
import { Button } from '@/ui/controls/button';
import { Card } from '@/ui/layout/card';
import { ProgressBar } from '@/ui/status/progress-bar';
import { Text } from '@/ui/text/text';
import { useCommonTexts } from '@/ui/texts';
import { makeStyles } from '@/ui/theme/theme';
import { space } from '@/ui/theme/tokens';
import { useTexts } from './texts';

export function SavingCover({ share, onCancel }: { share: number; onCancel: () => void }) {
  const t = useTexts();
  const common = useCommonTexts();
  const styles = useStyles();
  return (
    <View testID="saving" style={[StyleSheet.absoluteFill, styles.cover]}>
      <Card style={styles.card}>
        <Text center role="alert">
          {t(share < 1 ? 'saving' : 'finishing')}
        </Text>
        <ProgressBar label={t('saving')} share={share} />
        <Button variant="text" label={common('cancel')} onPress={onCancel} />
      </Card>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  cover: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.overPhoto },
  card: { width: 280, gap: space.md, padding: space.xl, paddingBottom: space.md },
}));
