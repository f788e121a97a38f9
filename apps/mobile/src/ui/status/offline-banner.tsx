import WifiOff from 'lucide-react-native/icons/wifi-off';
import { View } from 'react-native';
import { queryClient } from '@/platform/data/query-client';
import { useFormat } from '@/platform/language/format';
import { Icon } from '../pictures/icon';
import { Text } from '../text/text';
import { useCommonTexts } from '../texts';
import { makeStyles } from '../theme/theme';
import { radius, space } from '../theme/tokens';

function lastAnswerAt() {
  const queries = queryClient.getQueryCache().getAll();
  return queries.reduce((latest, { state }) => Math.max(latest, state.dataUpdatedAt), 0);
}

export function OfflineBanner() {
  const styles = useStyles();
  const t = useCommonTexts();
  const format = useFormat();
  const asOf = lastAnswerAt();
  return (
    <View role="status" style={styles.banner}>
      <Icon icon={WifiOff} size={15} />
      <Text variant="caption" strong style={styles.text}>
        {asOf ? t('offlineSince', { time: format.when(asOf) }) : t('offline')}
      </Text>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  text: { flexShrink: 1 },
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    marginHorizontal: space.gutter,
    marginBottom: space.sm,
    padding: 6,
    borderRadius: radius.thumbnail,
    backgroundColor: colors.raised,
  },
}));
