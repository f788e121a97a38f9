import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Card } from '@/ui/card';
import { Text } from '@/ui/text';
import { makeStyles, useColors } from '@/ui/theme';
import { space } from '@/ui/tokens';
import { useTexts } from './texts';

const FRAMES_UNTIL_SHOWN = 3;

/** The export holds JavaScript for seconds, so the cover has to be on screen first. Its spinner turns by itself. */
export async function untilPainted() {
  for (let frame = 0; frame < FRAMES_UNTIL_SHOWN; frame++) await new Promise(requestAnimationFrame);
}

export function SavingCover() {
  const t = useTexts();
  const styles = useStyles();
  return (
    <View style={[StyleSheet.absoluteFill, styles.cover]}>
      <Card style={styles.card}>
        <ActivityIndicator aria-hidden size="large" color={useColors().accent} />
        <Text center role="alert">
          {t('saving')}
        </Text>
      </Card>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  cover: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.overPhoto },
  card: { maxWidth: 280, gap: space.md, padding: space.xl },
}));
