import { StyleSheet, View } from 'react-native';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { ProgressBar } from '@/ui/progress-bar';
import { Text } from '@/ui/text';
import { useCommonTexts } from '@/ui/texts';
import { makeStyles } from '@/ui/theme';
import { space } from '@/ui/tokens';
import { useTexts } from './texts';

export function SavingCover({ share, onCancel }: { share: number; onCancel: () => void }) {
  const t = useTexts();
  const common = useCommonTexts();
  const styles = useStyles();
  return (
    <View style={[StyleSheet.absoluteFill, styles.cover]}>
      <Card style={styles.card}>
        <Text center role="alert">
          {t('saving')}
        </Text>
        <ProgressBar label={t('saving')} share={share} />
        <Button variant="text" label={common('cancel')} disabled={share === 1} onPress={onCancel} />
      </Card>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  cover: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.overPhoto },
  card: { width: 280, gap: space.md, padding: space.xl, paddingBottom: space.md },
}));
