import { View } from 'react-native';
import { Map, type MapPoint, type MapProps } from '@/ui/map';
import { makeStyles } from '@/ui/theme';
import { radius } from '@/ui/tokens';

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
