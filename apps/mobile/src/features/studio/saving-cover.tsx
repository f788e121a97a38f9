import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Button } from '@/ui/controls/button';
import { Card } from '@/ui/layout/card';
import { HStack } from '@/ui/layout/stack';
import { ProgressBar } from '@/ui/status/progress-bar';
import { Text } from '@/ui/text/text';
import { useCommonTexts } from '@/ui/texts';
import { makeStyles, useColors } from '@/ui/theme/theme';
import { size, space } from '@/ui/theme/tokens';
import { useTexts } from './texts';

export function SavingCover({ share, onCancel }: { share: number; onCancel: () => void }) {
  const t = useTexts();
  const common = useCommonTexts();
  const styles = useStyles();
  const colors = useColors();
  return (
    <View testID="saving" style={[StyleSheet.absoluteFill, styles.cover]}>
      <Card style={styles.card}>
        <Text center role="alert">
          {t('saving')}
        </Text>
        <ProgressBar label={t('saving')} share={share} />
        {share < 1 ? (
          <Button variant="text" label={common('cancel')} onPress={onCancel} />
        ) : (
          <HStack justify="center" style={styles.finishing}>
            <ActivityIndicator aria-hidden color={colors.accent} />
            <Text color="muted">{t('finishing')}</Text>
          </HStack>
        )}
      </Card>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  cover: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.overPhoto },
  finishing: { minHeight: size.control },
  card: { width: 280, gap: space.md, padding: space.xl, paddingBottom: space.md },
}));
