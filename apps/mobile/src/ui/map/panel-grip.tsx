import { Pressable, View } from 'react-native';
import { useCommonTexts } from '../texts';
import { makeStyles } from '../theme/theme';
import { radius } from '../theme/tokens';

export const HANDLE_HEIGHT = 24;

export interface GripProps {
  /** Collapsed, at rest and expanded. */
  heights: number[];
  stop: number;
  onStop: (stop: number) => void;
}

export function PanelHandle({ stop, onStop }: Omit<GripProps, 'heights'>) {
  const styles = useStyles();
  const t = useCommonTexts();
  return (
    <Pressable
      role="button"
      aria-label={t(stop === 2 ? 'collapse' : 'expand')}
      hitSlop={10}
      onPress={() => onStop(stop === 1 ? 2 : 1)}
      style={styles.target}
    >
      <View style={styles.handle} />
    </Pressable>
  );
}

/** Gives the panel its height. This one only takes presses. */
export const PlainGrip = (props: GripProps) => (
  <View style={{ height: props.heights[props.stop] }}>
    <PanelHandle {...props} />
  </View>
);

const useStyles = makeStyles((colors) => ({
  target: {
    height: HANDLE_HEIGHT,
    borderRadius: radius.sheet,
    outlineOffset: -2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  handle: { width: 36, height: 4, borderRadius: radius.round, backgroundColor: colors.outline },
}));
