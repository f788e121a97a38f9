import { View } from 'react-native';
import { makeStyles } from '../theme/theme';
import { radius } from '../theme/tokens';
import { Map, type MapProps } from './map';
import type { MapPoint } from './types';

/** A map as a card in a scrolling page. */
export function InsetMap<Pin extends MapPoint>({ height, ...props }: MapProps<Pin> & { height: number }) {
  const styles = useStyles();
  return (
    <View style={[styles.frame, { height }]}>
      <Map {...props} />
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  frame: { borderRadius: radius.card, borderWidth: 1, borderColor: colors.line, overflow: 'hidden' },
}));
