import { View } from 'react-native';
import { useFormat } from '@/platform/language/format';
import { Text } from '../text/text';
import { makeStyles } from '../theme/theme';
import { radius, size } from '../theme/tokens';

/** Leads a row whose text gives the full date. */
export function DateTile({ instant }: { instant: string }) {
  const styles = useStyles();
  const format = useFormat();
  return (
    <View aria-hidden style={styles.tile}>
      <Text variant="label" color="muted">
        {format.weekday(instant)}
      </Text>
      <Text variant="headline" mono>
        {new Date(instant).getDate()}
      </Text>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  tile: {
    minWidth: size.control,
    minHeight: size.control,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.thumbnail,
    backgroundColor: colors.raised,
  },
}));
