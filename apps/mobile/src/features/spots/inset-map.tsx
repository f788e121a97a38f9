import { StyleSheet, View } from 'react-native';
import { Map, type MapPoint, type MapProps } from '@/ui/map';
import { radius } from '@/ui/tokens';

/** A map as a card in a scrolling page. */
export function InsetMap<Pin extends MapPoint>({ height, ...props }: MapProps<Pin> & { height: number }) {
  return (
    <View style={[styles.frame, { height }]}>
      <Map {...props} />
    </View>
  );
}

const styles = StyleSheet.create({ frame: { borderRadius: radius.card, overflow: 'hidden' } });
